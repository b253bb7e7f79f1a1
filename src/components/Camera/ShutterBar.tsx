import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADII, SIZES } from '../../constants/dimensions';
import { createStylesHook } from '../../hooks/appearance/useTheme';
import { PressableArea } from '../Controls/PressableArea';
import { AppText, Caption } from '../Display/AppText';
import { Icon } from '../Display/Icon';
import { Row } from '../Layout/Flex';

const SHUTTER_DIAMETER = 72;

interface ShutterBarProps {
  isShutterDisabled: boolean;
  onTakePhoto: () => void;
  onChoosePhoto: () => void;
}

export function ShutterBar({
  isShutterDisabled,
  onTakePhoto,
  onChoosePhoto,
}: ShutterBarProps): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="xs">
      <PressableArea onPress={onChoosePhoto} style={styles.side}>
        <Icon name="image-outline" size={26} />
        <AppText variant="captionStrong" color="action" align="center">
          Choose a photo
        </AppText>
      </PressableArea>
      <PressableArea
        aria-label="Take photo"
        disabled={isShutterDisabled}
        onPress={onTakePhoto}
        style={styles.shutterRing}
      >
        <View style={styles.shutterDisc} />
      </PressableArea>
      <View style={styles.side}>
        <Caption align="center">Stays on this phone</Caption>
      </View>
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  side: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
  },
  shutterRing: {
    width: SHUTTER_DIAMETER,
    height: SHUTTER_DIAMETER,
    padding: 4,
    borderRadius: RADII.full,
    borderWidth: 3,
    borderColor: colors.action,
  },
  shutterDisc: {
    flex: 1,
    borderRadius: RADII.full,
    backgroundColor: colors.action,
  },
}));
