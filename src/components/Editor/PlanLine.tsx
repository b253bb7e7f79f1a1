import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import type { EditorControl } from '../../forms/editorForm';
import { getScheduleFormSchema } from '../../forms/scheduleForm';
import { createStockCountSchema } from '../../forms/stockForm';
import { formatNumber } from '../../helpers/number.helper';
import { describePlan } from '../../helpers/plan.helper';
import {
  insertNonBreakingSpaces,
  joinDetails,
} from '../../helpers/text.helper';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { useLocale } from '../../hooks/app/useLocale';
import { selectToday } from '../../store/selectors/baseSelectors';
import { Caption } from '../Display/AppText';

/** With less height above the keyboard, the line would cover the focused field. */
const MIN_VISIBLE_HEIGHT = 420;

/** The schedule and stock that Save would store, in words. */
export function PlanLine({
  control,
}: {
  control: EditorControl;
}): ReactElement | null {
  const locale = useLocale();
  const today = useAppSelector(selectToday);
  const [scheduleValues, unitLabel, stockText] = useWatch({
    control,
    name: ['content.schedule', 'content.servingUnitLabel', 'stockUnits'],
  });

  const keyboardHeight = useKeyboardState(({ height }) => height);
  if (useWindowDimensions().height - keyboardHeight < MIN_VISIBLE_HEIGHT) {
    return null;
  }

  const schedule = getScheduleFormSchema(locale).safeParse(scheduleValues);
  const stockUnits = createStockCountSchema(locale).safeParse(stockText).data;
  const text = joinDetails([
    schedule.success
      ? describePlan(schedule.data, unitLabel, today, locale)
      : 'The schedule isn’t complete yet',
    stockUnits && `${formatNumber(stockUnits, locale)} in stock`,
  ]);
  return <Caption align="center">{insertNonBreakingSpaces(text)}</Caption>;
}
