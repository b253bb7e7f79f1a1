import { useMemo, type ReactElement } from 'react';
import { describeOpenFindings } from '../../helpers/safety/safetyBanner.helper';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { useLocale } from '../../hooks/app/useLocale';
import { selectToday } from '../../store/selectors/baseSelectors';
import { selectOpenFindings } from '../../store/selectors/safetySelectors';
import { Banner } from '../Feedback/Banner';
import { getWarningTone } from './findingStyles';

/** Today's one warning. Renders nothing while no finding is open. */
export function SafetyBanner(): ReactElement | null {
  const navigation = useAppNavigation();
  const locale = useLocale();
  const today = useAppSelector(selectToday);
  const findings = useAppSelector(selectOpenFindings);
  const text = useMemo(
    () => describeOpenFindings(findings, today, locale),
    [findings, today, locale],
  );
  return (
    text && (
      <Banner
        tone={getWarningTone(findings)}
        {...text}
        onPress={() => navigation.navigate('SafetyCheck')}
      />
    )
  );
}
