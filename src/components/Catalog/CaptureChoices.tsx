import type { ReactElement } from 'react';
import { RADII, SPACING } from '../../constants/dimensions';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { createStylesHook } from '../../hooks/appearance/useTheme';
import { PressableArea } from '../Controls/PressableArea';
import { AppText, Caption } from '../Display/AppText';
import { Icon, type IconName } from '../Display/Icon';
import { Row } from '../Layout/Flex';

interface CaptureTileProps {
  icon: IconName;
  title: string;
  subtitle: string;
  onPress: () => void;
}

function CaptureTile({
  icon,
  title,
  subtitle,
  onPress,
}: CaptureTileProps): ReactElement {
  const styles = useStyles();
  return (
    <PressableArea onPress={onPress} style={styles.tile}>
      <Icon name={icon} color="summaryGreen" size={36} />
      <AppText variant="bodyStrong" color="onSummary" align="center">
        {title}
      </AppText>
      <Caption color="onSummarySecondary" align="center">
        {subtitle}
      </Caption>
    </PressableArea>
  );
}

/** The ways of adding a supplement with the camera. */
export function CaptureChoices(): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <Row gap="xs" align="stretch" style={styles.card}>
      <CaptureTile
        icon="barcode-scan"
        title="Scan barcode"
        subtitle="Finds its label"
        onPress={() => navigation.navigate('BarcodeScan')}
      />
      <CaptureTile
        icon="camera-outline"
        title="Photo of label"
        subtitle="Read on this phone"
        onPress={() =>
          navigation.navigate('LabelPhoto', { name: '', earlierPhotos: [] })
        }
      />
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  card: {
    padding: 8,
    borderRadius: RADII.card,
    backgroundColor: colors.summarySurface,
  },
  tile: {
    flex: 1,
    alignItems: 'center',
    padding: SPACING.card,
    borderRadius: RADII.field,
    backgroundColor: colors.summaryTile,
  },
}));
