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
  /** The index of the character in `text` to keep in view. */
  visibleIndex: number;
  buttons: ReactNode;
}

/** Returns the vertical offset of the character at `index`, interpolated within its paragraph. */
function getCharacterOffset(index: number, paragraphs: string[], heights: Record<number, number>): number {
  let offset = 0;
  let startIndex = 0;
  for (const [paragraphIndex, { length }] of paragraphs.entries()) {
    const height = heights[paragraphIndex] ?? 0;
    if (index <= startIndex + length) return offset + (height * (index - startIndex)) / (length + 1);
    offset += height;
    startIndex += length + 1;
  }
  return offset;
}

/** The layout of listening and replying: a header, text that scrolls by whole lines, and fixed buttons. */
export function Stage({ header, text, isPlaceholder, visibleIndex, buttons }: StageProps) {
  const scrollRef = useRef<ScrollView>(null);
  const [availableHeight, setAvailableHeight] = useState(0);
  const [paragraphHeights, setParagraphHeights] = useState<Record<number, number>>({});
  const lineHeight = textStyles.body.lineHeight * useWindowDimensions().fontScale;
  const maxHeight = Math.max(Math.floor(availableHeight / lineHeight), 1) * lineHeight;
  const paragraphs = text.split('\n');
  const lineIndex = Math.floor(getCharacterOffset(visibleIndex, paragraphs, paragraphHeights) / lineHeight);
  // The previous line stays in view if there is room, because lineIndex is an estimate.
  const scrollOffset = Math.max(lineIndex - (maxHeight > lineHeight ? 1 : 0), 0) * lineHeight;

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: scrollOffset });
  }, [scrollOffset]);

  return (
    <View style={styles.stage}>
      {header}
      <View style={styles.body} onLayout={({ nativeEvent }) => setAvailableHeight(nativeEvent.layout.height)}>
        <ScrollView ref={scrollRef} style={[styles.text, { maxHeight }]}>
          {paragraphs.map((paragraph, index) => (
            <WatchText
              key={index}
              color={isPlaceholder ? 'onSurfaceVariant' : 'onSurface'}
              onLayout={({ nativeEvent: { layout } }) =>
                setParagraphHeights((heights) => ({ ...heights, [index]: layout.height }))
              }
            >
              {paragraph}
            </WatchText>
          ))}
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
