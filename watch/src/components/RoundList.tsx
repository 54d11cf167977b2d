import { createContext, use, useState, type PropsWithChildren } from 'react';
import { Animated, StyleSheet, useWindowDimensions } from 'react-native';

import { spacing } from '@/constants/tokens';

/** An item's scale, by its distance from the screen's centre as a fraction of the screen's height. */
const DISTANCES = [-0.6, -0.36, -0.2, 0.2, 0.36, 0.6];
const SCALES = [0.6, 0.76, 1, 1, 0.76, 0.6];

const ScrollOffsetContext = createContext(new Animated.Value(0));

/** A scrolling column for a round screen. Its last item can reach the centre, where the screen is widest. */
export function RoundList({ children }: PropsWithChildren) {
  const [scrollOffset] = useState(() => new Animated.Value(0));
  const onScroll = Animated.event([{ nativeEvent: { contentOffset: { y: scrollOffset } } }], { useNativeDriver: true });
  return (
    <ScrollOffsetContext value={scrollOffset}>
      <Animated.ScrollView contentContainerStyle={styles.content} onScroll={onScroll} scrollEventThrottle={16}>
        {children}
      </Animated.ScrollView>
    </ScrollOffsetContext>
  );
}

/** A direct child of RoundList that shrinks towards the top and bottom, to follow the screen's edge. */
export function ScalingItem({ children }: PropsWithChildren) {
  const scrollOffset = use(ScrollOffsetContext);
  const { height } = useWindowDimensions();
  const [centerY, setCenterY] = useState(height / 2);
  const scale = scrollOffset.interpolate({
    inputRange: DISTANCES.map((distance) => centerY - height / 2 + distance * height),
    outputRange: SCALES,
    extrapolate: 'clamp',
  });
  return (
    <Animated.View
      style={{ transform: [{ scale }] }}
      onLayout={({ nativeEvent: { layout } }) => setCenterY(layout.y + layout.height / 2)}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs, paddingHorizontal: '6%', paddingTop: '6%', paddingBottom: '36%' },
});
