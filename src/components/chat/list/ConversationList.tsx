import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionLabel } from '@/components/common/SectionLabel';
import { AdCard } from '@/components/store/AdCard';
import { spacing } from '@/constants/tokens';
import { useNow } from '@/hooks/use-now';
import { useIsOnline } from '@/hooks/use-online';
import type { Conversation } from '@/services/api/generated';
import { getConversationGroup, type ConversationGroup } from '@/utils/conversation-groups';

import { ConversationMenu } from '../ConversationMenu';
import { ConversationRow } from './ConversationRow';

/** Lets the last row scroll clear of the New chat button. */
const BOTTOM_PADDING = 88;
const ROW_COUNT_BEFORE_AD = 3;

type ListItem =
  | { type: 'ad'; key: 'ad' }
  | { type: 'label'; key: ConversationGroup }
  | { type: 'conversation'; key: string; conversation: Conversation };

interface ConversationListProps {
  conversations: Conversation[];
  searchText: string;
  onRefresh: () => Promise<unknown>;
  onEndReached: () => void;
}

export function ConversationList({ conversations, searchText, onRefresh, onEndReached }: ConversationListProps) {
  const { t } = useTranslation();
  const now = useNow();
  const isOnline = useIsOnline();
  const [menuConversation, setMenuConversation] = useState<Conversation>();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshList() {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  }

  function renderItem({ item }: { item: ListItem }) {
    if (item.type === 'ad') return <AdCard style={styles.ad} />;
    if (item.type === 'label') {
      return (
        <View style={styles.label}>
          <SectionLabel>{t(`chat.list.groups.${item.key}`)}</SectionLabel>
        </View>
      );
    }
    return (
      <ConversationRow
        conversation={item.conversation}
        searchText={searchText}
        now={now}
        onOpenMenu={setMenuConversation}
      />
    );
  }

  return (
    <>
      <FlashList
        data={buildItems(conversations, now, searchText === '')}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        onEndReached={onEndReached}
        onEndReachedThreshold={1}
        // Offline, the refetch is paused until the connection returns.
        refreshing={isRefreshing && isOnline}
        onRefresh={refreshList}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {menuConversation && (
        <ConversationMenu conversation={menuConversation} onClose={() => setMenuConversation(undefined)} />
      )}
    </>
  );
}

function buildItems(conversations: Conversation[], now: number, hasAd: boolean): ListItem[] {
  const conversationBeforeAd = conversations.slice(0, ROW_COUNT_BEFORE_AD).at(-1);
  const items: ListItem[] = [];
  let currentGroup: ConversationGroup | undefined;
  for (const conversation of conversations) {
    const group = getConversationGroup(conversation, now);
    if (group !== currentGroup) items.push({ type: 'label', key: group });
    currentGroup = group;
    items.push({ type: 'conversation', key: conversation.id, conversation });
    if (hasAd && conversation === conversationBeforeAd) items.push({ type: 'ad', key: 'ad' });
  }
  return items;
}

const styles = StyleSheet.create({
  ad: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
  content: { paddingBottom: BOTTOM_PADDING },
  label: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
