import type { ReactElement } from 'react';
import { BrandIllustration } from '../../components/Artwork/BrandIllustration';
import { BackupRow } from '../../components/Backup/BackupRow';
import { DeleteAllRow } from '../../components/Backup/DeleteAllRow';
import { AppText } from '../../components/Display/AppText';
import { CardList } from '../../components/Display/Card';
import {
  FeatureList,
  type Feature,
} from '../../components/Display/FeatureList';
import { Field } from '../../components/Form/Field';
import { CenteredColumn, Column } from '../../components/Layout/Flex';
import { ScrollScreen } from '../../components/Layout/ScrollScreen';
import { PurchaseControls } from '../../components/Paywall/PurchaseControls';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { useIsCompactLayout } from '../../hooks/appearance/useFontScale';

const FEATURES: Feature[] = [
  {
    icon: 'shield-check-outline',
    title: 'Limit and medicine checks',
    subtitle: 'Across everything you take',
  },
  {
    icon: 'bell-outline',
    title: 'Reminders and refill alerts',
    subtitle: 'Daily, weekly, interval or cycle',
  },
  {
    icon: 'file-document-outline',
    title: 'A report for your doctor',
    subtitle: 'Made on your phone',
  },
  {
    icon: 'lock-outline',
    title: 'Private by design',
    subtitle: 'Works with no connection',
  },
];

export function PaywallScreen(): ReactElement {
  const hasData = useAppSelector(state => state.profile !== null);
  const isCompact = useIsCompactLayout();
  return (
    <ScrollScreen footer={<PurchaseControls />}>
      <CenteredColumn gap="card">
        {!hasData && !isCompact && <BrandIllustration maxSize={210} />}
        <Column>
          <AppText variant="button" color="action" align="center">
            Vitasprig
          </AppText>
          <AppText role="heading" variant="title" align="center">
            {'Pay once.\nKeep it for good.'}
          </AppText>
          <AppText color="textSecondary" align="center">
            No subscription, no tiers, no ads.
          </AppText>
        </Column>
        <FeatureList features={FEATURES} />
        {hasData && (
          <Field label="Your data stays yours">
            <CardList>
              <BackupRow />
              <DeleteAllRow />
            </CardList>
          </Field>
        )}
      </CenteredColumn>
    </ScrollScreen>
  );
}
