import { useTranslation } from 'react-i18next';
import { Modal, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/tokens';
import { createStyles } from '@/hooks/use-theme';

import { IconButton } from './IconButton';
import { StoredImage } from './StoredImage';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

interface PhotoViewerProps {
  url: string;
  label: string;
  onClose: () => void;
}

/** A full-screen image with pinch, pan and double-tap zoom. */
export function PhotoViewer({ url, label, onClose }: PhotoViewerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  function clampOffset(x: number, y: number) {
    'worklet';
    const overflow = (scale.get() - 1) / 2;
    return { x: clamp(x, -width * overflow, width * overflow), y: clamp(y, -height * overflow, height * overflow) };
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange((event) => scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE))),
    Gesture.Pan().onChange((event) =>
      offset.set(clampOffset(offset.get().x + event.changeX, offset.get().y + event.changeY)),
    ),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE))),
  );
  const zoom = useAnimatedStyle(() => {
    const { x, y } = clampOffset(offset.get().x, offset.get().y);
    return { transform: [{ translateX: x }, { translateY: y }, { scale: scale.get() }] };
  });

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.viewer}>
        <GestureDetector gesture={gesture}>
          <Animated.View style={[styles.fill, zoom]}>
            <StoredImage url={url} accessibilityLabel={label} contentFit="contain" style={styles.fill} />
          </Animated.View>
        </GestureDetector>
        <View style={[styles.close, { top: insets.top + spacing.xs, left: insets.left + spacing.sm }]}>
          <IconButton icon="close" label={t('common.close')} color="onMedia" background="backdrop" onPress={onClose} />
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  viewer: { flex: 1, overflow: 'hidden', backgroundColor: colors.mediaBackground },
  fill: { flex: 1 },
  close: { position: 'absolute' },
}));
