import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { RADII, SPACING } from '../../constants/dimensions';
import { useLayoutSize } from '../../hooks/appearance/useLayoutSize';
import { createStylesHook } from '../../hooks/appearance/useTheme';
import { IconButton } from '../Controls/IconButton';
import { Row } from '../Layout/Flex';

const MAX_SCALE = 6;
const BUTTON_ZOOM_FACTOR = 1.6;

/** Fills the available height. Pinching or the buttons zoom it, and dragging pans it. */
export function ZoomablePhoto({ uri }: { uri: string }): ReactElement {
  const styles = useStyles();
  const { width, height, onLayout } = useLayoutSize();
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });

  const transformPhoto = (zoomFactor: number, deltaX = 0, deltaY = 0): void => {
    'worklet';
    // Off the UI thread `set` is queued, so a pan could overwrite a simultaneous pinch.
    const { scale, x, y } = transform.get();
    const newScale = clamp(scale * zoomFactor, 1, MAX_SCALE);
    const maxX = (width * (newScale - 1)) / 2;
    const maxY = (height * (newScale - 1)) / 2;
    transform.set({
      scale: newScale,
      x: clamp((x * newScale) / scale + deltaX, -maxX, maxX),
      y: clamp((y * newScale) / scale + deltaY, -maxY, maxY),
    });
  };
  const gesture = useSimultaneousGestures(
    usePinchGesture({
      onUpdate: ({ scaleChange }) => transformPhoto(scaleChange),
    }),
    usePanGesture({
      onUpdate: ({ changeX, changeY }) => transformPhoto(1, changeX, changeY),
    }),
  );
  const photoStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <View onLayout={onLayout} style={styles.frame}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.fill}>
          <Animated.View style={[styles.fill, photoStyle]}>
            <Image
              accessible
              aria-label="Your photo of the label"
              source={{ uri }}
              resizeMode="contain"
              // Android would otherwise decode it at the size of the view, which blurs a zoom.
              resizeMethod="none"
              style={styles.fill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <Row gap="xs" style={styles.buttons}>
        <IconButton
          isOutlined
          isRepeatable
          icon="magnify-minus-outline"
          accessibilityLabel="Zoom out"
          onPress={() => transformPhoto(1 / BUTTON_ZOOM_FACTOR)}
        />
        <IconButton
          isOutlined
          isRepeatable
          icon="magnify-plus-outline"
          accessibilityLabel="Zoom in"
          onPress={() => transformPhoto(BUTTON_ZOOM_FACTOR)}
        />
      </Row>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  frame: {
    flexGrow: 1,
    minHeight: 280,
    overflow: 'hidden',
    borderRadius: RADII.card,
    backgroundColor: colors.summarySurface,
  },
  fill: { flex: 1 },
  buttons: { position: 'absolute', right: SPACING.sm, bottom: SPACING.sm },
}));
