import { createContext, useEffect, useEffectEvent, useState, type RefObject } from 'react';
import { useWindowDimensions, type FlatList, type ViewToken } from 'react-native';

/** How far above the list's bottom edge a revealed row ends, as a ratio of the window's height. */
const REVEAL_OFFSET_RATIO = 0.4;
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 0, minimumViewTime: 300 };

/** Scrolls the enclosing thread to a message. */
export const RevealMessageContext = createContext<(messageId: string) => void>(() => undefined);

/**
 * Returns the value for RevealMessageContext, and the props that the inverted list needs for it. A row that is not
 * rendered has no known offset, so the scroll is repeated as the content grows, until the row is viewable.
 */
export function useRevealMessage(listRef: RefObject<FlatList | null>, rowIds: string[]) {
  const { height } = useWindowDimensions();
  const [messageId, setMessageId] = useState<string>();
  const rowIndex = messageId ? rowIds.indexOf(messageId) : -1;
  // The newest row needs no scroll, and may cause no viewability event.
  if (rowIndex === 0) setMessageId(undefined);
  // FlatList does not accept a change of this callback.
  const [onViewableItemsChanged] = useState(() => ({ viewableItems }: { viewableItems: ViewToken[] }) => {
    setMessageId((id) => (viewableItems.some(({ key }) => key === id) ? undefined : id));
  });

  function scrollToRow() {
    if (rowIndex < 0) return;
    listRef.current?.scrollToIndex({ index: rowIndex, viewOffset: height * REVEAL_OFFSET_RATIO, animated: false });
  }

  const scrollWhenListed = useEffectEvent(scrollToRow);
  useEffect(() => scrollWhenListed(), [messageId, rowIndex]);

  return {
    revealMessage: setMessageId,
    listProps: {
      viewabilityConfig: VIEWABILITY_CONFIG,
      onViewableItemsChanged,
      onContentSizeChange: scrollToRow,
      onScrollToIndexFailed: () => listRef.current?.scrollToEnd({ animated: false }),
      onScrollBeginDrag: () => setMessageId(undefined),
    },
  };
}
