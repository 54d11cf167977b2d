import { createContext, use, useEffect, useRef, useState, type PropsWithChildren, type RefObject } from 'react';
import { Animated, StyleSheet, useWindowDimensions, View, type ScrollView } from 'react-native';

import { spacing } from '@/constants/tokens';

import { colors } from '../theme';

/** An item's scale, by its distance from the screen's centre as a fraction of the screen's height. */
const DISTANCES = [-0.6, -0.36, -0.2, 0.2, 0.36, 0.6];
const SCALES = [0.7, 0.78, 1, 1, 0.78, 0.7];
const FADE_SIZE = 22;

const ScrollOffsetContext = createContext(new Animated.Value(0));

interface RoundListProps extends PropsWithChildren {
  /** A scroll offset that outlives the list, so that the list reopens where it was left. */
  savedOffsetRef?: RefObject<number>;
}

/** A scrolling column for a round screen. Its last item can reach the centre, where the screen is widest. */
export function RoundList({ savedOffsetRef, children }: RoundListProps) {
  const scrollRef = useRef<ScrollView>(null);
  const [scrollOffset] = useState(() => new Animated.Value(0));
  const onScroll = Animated.event([{ nativeEvent: { contentOffset: { y: scrollOffset } } }], { useNativeDriver: true });
  useEffect(() => {
    if (!savedOffsetRef) return;
    const listenerId = scrollOffset.addListener(({ value }) => (savedOffsetRef.current = value));
    return () => scrollOffset.removeListener(listenerId);
  }, [savedOffsetRef, scrollOffset]);
  const restoreOffset = () =>
    savedOffsetRef && scrollRef.current?.scrollTo({ y: savedOffsetRef.current, animated: false });
  const topFadeOpacity = scrollOffset.interpolate({
    inputRange: [0, FADE_SIZE],
    outputRange: [0, 1],
    extrapolate: 'clamp',
  });
  return (
    <ScrollOffsetContext value={scrollOffset}>
      <Animated.ScrollView
        ref={scrollRef}
        onLayout={restoreOffset}
        contentContainerStyle={styles.content}
        onScroll={onScroll}
        scrollEventThrottle={16}
      >
        {children}
      </Animated.ScrollView>
      <Animated.View style={[styles.fade, styles.topFade, { opacity: topFadeOpacity }]} />
      <View style={[styles.fade, styles.bottomFade]} />
    </ScrollOffsetContext>
  );
}

/** A direct child of RoundList that shrinks towards the top and bottom, to follow the screen's edge. */
export function ScalingItem({ children }: PropsWithChildren) {
  const scrollOffset = use(ScrollOffsetContext);
  const { height } = useWindowDimensions();
  const [layout, setLayout] = useState({ y: height / 2, height: 0 });
  const inputRange = DISTANCES.map((distance) => layout.y + layout.height / 2 - height / 2 + distance * height);
  const followScroll = (outputRange: number[]) =>
    scrollOffset.interpolate({ inputRange, outputRange, extrapolate: 'clamp' });
  // A shrunken item moves towards the centre, so that the gap to its neighbour stays the same.
  const shifts = SCALES.map((scale, index) => (Math.sign(DISTANCES[index]!) * (1 - scale) * layout.height) / 2);
  return (
    <Animated.View
      style={{ transform: [{ translateY: followScroll(shifts) }, { scale: followScroll(SCALES) }] }}
      onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs, paddingHorizontal: '6%', paddingTop: '6%', paddingBottom: '36%' },
  // Content fades out where the screen is too narrow for it.
  fade: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 1,
    pointerEvents: 'none',
    backgroundColor: colors.background,
    boxShadow: `0 0 ${FADE_SIZE}px ${FADE_SIZE}px ${colors.background}`,
  },
  topFade: { top: 0 },
  bottomFade: { bottom: 0 },
});
