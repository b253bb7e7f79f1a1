import type { ReactElement } from 'react';
import { formatExcessNames } from '../../helpers/limit.helper';
import { describeFinding } from '../../helpers/safety/finding.helper';
import { insertNonBreakingSpaces } from '../../helpers/text.helper';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { useLocale } from '../../hooks/app/useLocale';
import { selectToday } from '../../store/selectors/baseSelectors';
import type { SafetyFinding } from '../../types/finding.type';
import { Caption } from '../Display/AppText';
import { Icon } from '../Display/Icon';
import { Row } from '../Layout/Flex';

const MAX_NAMED_EXCESS_COUNT = 3;

function FooterNote({
  color,
  text,
}: {
  color: 'danger' | 'warning';
  text: string;
}): ReactElement {
  return (
    <Row gap="xs" justify="center">
      <Icon
        name={color === 'danger' ? 'alert-octagon-outline' : 'alert-outline'}
        color={color}
        size={16}
      />
      <Caption variant="captionStrong" color={color} numberOfLines={2}>
        {insertNonBreakingSpaces(text)}
      </Caption>
    </Row>
  );
}

/** `findings` in at most two lines, for a footer: one for the limits, and one for the rest. */
export function FindingNotes({
  findings,
}: {
  findings: readonly SafetyFinding[];
}): ReactElement {
  const locale = useLocale();
  const today = useAppSelector(selectToday);
  const excesses = findings.flatMap(finding =>
    finding.kind === 'excess' ? finding.excess : [],
  );
  const [firstOtherFinding, ...remaining] = findings.filter(
    ({ kind }) => kind !== 'excess',
  );
  const excessNames =
    excesses.length > MAX_NAMED_EXCESS_COUNT
      ? `${excesses.length} nutrients`
      : formatExcessNames(excesses);
  const remainderText =
    remaining.length > 0 ? `, and ${remaining.length} more` : '';
  return (
    <>
      {excesses.length > 0 && (
        <FooterNote color="danger" text={`Over the limit: ${excessNames}`} />
      )}
      {firstOtherFinding && (
        <FooterNote
          color={firstOtherFinding.level === 'askSoon' ? 'danger' : 'warning'}
          text={`To review: ${describeFinding(firstOtherFinding, today, locale).title}${remainderText}`}
        />
      )}
    </>
  );
}
