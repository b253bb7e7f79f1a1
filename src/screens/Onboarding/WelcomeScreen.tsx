import type { ReactElement } from 'react';
import { BrandIllustration } from '../../components/Artwork/BrandIllustration';
import { RestoreSheet } from '../../components/Backup/RestoreSheet';
import { Button } from '../../components/Controls/Button';
import { AppText } from '../../components/Display/AppText';
import { Badge } from '../../components/Display/Badge';
import { CenteredColumn, Column, Row } from '../../components/Layout/Flex';
import { ScrollScreen } from '../../components/Layout/ScrollScreen';
import { useFontScale } from '../../hooks/appearance/useFontScale';
import { useRestore } from '../../hooks/backup/useRestore';
import type { ScreenProps } from '../../types/navigation.type';

export function WelcomeScreen({
  navigation,
}: ScreenProps<'Welcome'>): ReactElement {
  const restore = useRestore();
  const fontScale = useFontScale();
  return (
    <ScrollScreen
      footer={
        <>
          <Button
            label="Get started"
            onPress={() => navigation.navigate('OnboardingDisclaimer')}
          />
          <Button
            variant="text"
            label="Restore from a backup"
            onPress={restore.pickBackup}
          />
        </>
      }
    >
      <CenteredColumn gap="lg">
        <BrandIllustration maxSize={330 / Math.max(1, fontScale)} />
        <Column gap="xs">
          <AppText role="heading" variant="display" align="center">
            Vitasprig
          </AppText>
          <AppText variant="lead" color="textSecondary" align="center">
            Know what you take, how it adds up, and&nbsp;when it is too much.
          </AppText>
        </Column>
        <Row wraps gap="xs" justify="center">
          <Badge tone="action" icon="account-off-outline" label="No account" />
          <Badge tone="action" icon="cloud-off-outline" label="No cloud" />
          <Badge tone="action" icon="eye-off-outline" label="No tracking" />
        </Row>
      </CenteredColumn>
      <RestoreSheet restore={restore} />
    </ScrollScreen>
  );
}
