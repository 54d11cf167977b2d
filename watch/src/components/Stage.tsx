import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/constants/tokens';

import { textStyles } from '../theme';
import { ButtonRow } from './Buttons';
import { WatchText } from './WatchText';

interface StageProps {
  header: ReactNode;
  text: string;
  /** Dims text that is only there until the real text arrives. */
  isPlaceholder?: boolean;
  /** The position in `text` to keep in view, in [0, 1]. */
  progress: number;
  buttons: ReactNode;
}

/** The layout of listening and replying: a header, text that scrolls by whole lines, and fixed buttons. */
export function Stage({ header, text, isPlaceholder, progress, buttons }: StageProps) {
  const scrollRef = useRef<ScrollView>(null);
  const [availableHeight, setAvailableHeight] = useState(0);
  const [textHeight, setTextHeight] = useState(0);
  const lineHeight = textStyles.body.lineHeight * useWindowDimensions().fontScale;
  const maxHeight = Math.max(Math.floor(availableHeight / lineHeight), 1) * lineHeight;
  const scrollOffset = Math.floor((progress * textHeight) / lineHeight) * lineHeight;

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: scrollOffset });
  }, [scrollOffset]);

  return (
    <View style={styles.stage}>
      {header}
      <View style={styles.body} onLayout={({ nativeEvent }) => setAvailableHeight(nativeEvent.layout.height)}>
        <ScrollView
          ref={scrollRef}
          style={[styles.text, { maxHeight }]}
          onContentSizeChange={(_width, height) => setTextHeight(height)}
        >
          <WatchText color={isPlaceholder ? 'onSurfaceVariant' : 'onSurface'}>{text}</WatchText>
        </ScrollView>
      </View>
      <ButtonRow>{buttons}</ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, gap: spacing.xxs, paddingTop: '7%', paddingBottom: '4.5%', paddingHorizontal: '12%' },
  body: { flex: 1, justifyContent: 'center' },
  text: { flexGrow: 0 },
});
