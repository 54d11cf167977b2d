import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { BottomBar } from '@/components/common/BottomBar';
import { Button } from '@/components/common/Button';
import { CreditBalance } from '@/components/common/CreditBalance';
import { EmptyState } from '@/components/common/EmptyState';
import { TabHeader } from '@/components/common/Header';
import { QueryFallback } from '@/components/common/QueryFallback';
import { Screen } from '@/components/common/Screen';
import { SearchField } from '@/components/common/SearchField';
import { HandsFreeButton } from '@/components/voice/VoiceButtons';
import { radius, spacing } from '@/constants/tokens';
import { useStartChat } from '@/hooks/chat/use-start-chat';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { createStyles } from '@/hooks/use-theme';
import { createConversationsQuery } from '@/state/chat/queries';

import { ConversationList } from './ConversationList';
import { StarterIdeas } from './StarterIdeas';

const SEARCH_DELAY_MS = 200;

export function ChatListScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const startChat = useStartChat();
  // Out of sight the list is only marked stale, and it refetches when it is shown again.
  const isFocused = useIsFocused();
  const [typedText, setTypedText] = useState('');
  const searchText = useDebouncedValue(typedText.trim(), SEARCH_DELAY_MS);
  const query = useInfiniteQuery({
    ...createConversationsQuery(searchText),
    placeholderData: keepPreviousData,
    subscribed: isFocused,
  });
  // The previous results bridge a search that is running, but not one that waits for the network.
  const data = query.isPlaceholderData && query.isPaused ? undefined : query.data;
  const conversations = data?.pages.flatMap((page) => page.items);
  const isSearching = typedText !== '' || searchText !== '';

  const header = (
    <TabHeader title={t('chat.list.title')}>
      <HandsFreeButton />
      <CreditBalance />
    </TabHeader>
  );

  if (!isSearching && conversations?.length === 0) {
    return (
      <Screen isTab header={header} footer={<Button label={t('chat.list.start')} onPress={() => startChat()} />}>
        <StarterIdeas onSelect={startChat} />
      </Screen>
    );
  }

  return (
    <Screen isTab header={header}>
      <View style={styles.search}>
        <SearchField label={t('chat.list.search')} value={typedText} onChangeText={setTypedText} />
      </View>
      {!conversations && <QueryFallback query={query} />}
      {conversations?.length === 0 && (
        <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.noResults}>
          <EmptyState
            icon="text-search"
            title={t('chat.list.noResultsTitle')}
            message={t('chat.list.noResultsMessage')}
          />
        </KeyboardAvoidingView>
      )}
      {!!conversations?.length && (
        <ConversationList
          conversations={conversations}
          searchText={searchText}
          onRefresh={query.refetch}
          onEndReached={() => query.hasNextPage && void query.fetchNextPage({ cancelRefetch: false })}
        />
      )}
      {!isSearching && (
        <BottomBar style={styles.newChatBar}>
          <Button
            label={t('chat.list.newChat')}
            icon="pencil-outline"
            onPress={() => startChat()}
            style={styles.newChat}
          />
        </BottomBar>
      )}
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  noResults: { flex: 1 },
  newChatBar: { position: 'absolute', right: spacing.lg, bottom: 0, paddingBottom: spacing.lg },
  newChat: {
    minHeight: 56,
    borderRadius: radius.composer,
    boxShadow: `0 6px 16px ${colors.primary}55`,
  },
}));
