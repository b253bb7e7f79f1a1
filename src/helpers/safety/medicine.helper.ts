import { uniqBy } from 'es-toolkit/array';
import { SOURCE_NAMES } from '../../constants/interactionText';
import type {
  Medicine,
  MedicineName,
  SourceReference,
} from '../../types/medicine.type';
import type { LocaleSettings } from '../../types/services.type';
import type { Portion } from '../../types/timing.type';
import { formatTime } from '../date.helper';
import { formatNumber } from '../number.helper';
import { capitalizeText, formatCount, formatList } from '../text.helper';

/** "Levothyroxine". */
export function formatMedicineName({ name }: MedicineName): string {
  return capitalizeText(name);
}

/** "8:00 AM and 7:00 PM". Empty without times. */
export function formatMedicineTimes(
  { times }: Medicine,
  locale: LocaleSettings,
): string {
  return formatList(times.map(time => formatTime(time, locale)));
}

/** "30 minutes", "1 hour", "1.5 hours", "2 hours 10 minutes". */
export function formatMinutes(
  minuteCount: number,
  locale: LocaleSettings,
): string {
  if (minuteCount < 60) {
    return formatCount(minuteCount, 'minute');
  }
  const remainder = minuteCount % 60;
  if (remainder === 30) {
    return `${formatNumber(String(minuteCount / 60), locale)} hours`;
  }
  const hoursText = formatCount(Math.floor(minuteCount / 60), 'hour');
  return remainder === 0
    ? hoursText
    : `${hoursText} ${formatCount(remainder, 'minute')}`;
}

/** "1.5 hours apart", "At the same time". */
export function formatDistance(
  minuteCount: number,
  locale: LocaleSettings,
): string {
  return minuteCount === 0
    ? 'At the same time'
    : `${formatMinutes(Math.abs(minuteCount), locale)} apart`;
}

export function formatSource({ sourceId, labelName }: SourceReference): string {
  return SOURCE_NAMES[sourceId] + (labelName ? ` for ${labelName}` : '');
}

export function formatProductNames(portions: readonly Portion[]): string {
  return formatList(
    uniqBy(portions, ({ supplement }) => supplement.id).map(
      ({ supplement }) => supplement.name,
    ),
  );
}
