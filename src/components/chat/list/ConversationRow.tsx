import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, Text, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { ModelAvatar } from '@/components/common/ModelAvatar';
import { fonts, spacing } from '@/constants/tokens';
import { useDeleteConversation } from '@/hooks/chat/use-conversation-actions';
import { openConversation } from '@/hooks/chat/use-start-chat';
import { useModel } from '@/hooks/use-models';
import { createStyles } from '@/hooks/use-theme';
import type { Conversation } from '@/services/api/generated';
import { playHaptic } from '@/services/haptics';
import { formatListTime } from '@/utils/dates';
import { convertToPreview } from '@/utils/markdown/plain-text';

const DELETE_ACTION_WIDTH = 88;

interface ConversationRowProps {
  conversation: Conversation;
  searchText: string;
  now: number;
  onOpenMenu: (conversation: Conversation) => void;
}

export function ConversationRow({ conversation, searchText, now, onOpenMenu }: ConversationRowProps) {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const model = useModel(conversation.modelId);
  const deleteConversation = useDeleteConversation();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isSwipingRef = useRef(false);
  // The list recycles this row for other conversations.
  useEffect(() => {
    isSwipingRef.current = false;
    swipeableRef.current?.reset();
  }, [conversation.id]);

  async function confirmDeletion() {
    await deleteConversation(conversation);
    swipeableRef.current?.close();
  }

  function openMenu() {
    playHaptic('impact');
    onOpenMenu(conversation);
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (isSwipingRef.current = true)}
      onSwipeableClose={() => (isSwipingRef.current = false)}
      onSwipeableWillOpen={() => void confirmDeletion()}
      renderRightActions={() => (
        <View style={styles.deleteAction}>
          <Icon name="trash-can-outline" color="onError" />
        </View>
      )}
    >
      <Pressable
        role="button"
        onPress={() => !isSwipingRef.current && openConversation(conversation.id)}
        onLongPress={() => !isSwipingRef.current && openMenu()}
        accessibilityActions={[
          { name: 'longpress', label: t('chat.conversation.options') },
          { name: 'delete', label: t('common.delete') },
        ]}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'delete' ? confirmDeletion() : openMenu()
        }
        style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      >
        <ModelAvatar avatar={model?.avatar} size={44} />
        <View style={styles.text}>
          <View style={styles.titleLine}>
            <AppText variant="bodyStrong" numberOfLines={1} style={styles.text}>
              <HighlightedText text={conversation.title || t('chat.untitled')} searchText={searchText} />
            </AppText>
            <AppText variant="caption" color="onSurfaceVariant" maxFontSizeMultiplier={1.3}>
              {formatListTime(conversation.updatedAt, now, i18n.language)}
            </AppText>
          </View>
          <AppText variant="caption" color="onSurfaceVariant" numberOfLines={searchText ? 2 : 1}>
            {model && <Text style={styles.modelName}>{model.displayName} · </Text>}
            <HighlightedText text={convertToPreview(conversation.preview)} searchText={searchText} />
          </AppText>
        </View>
      </Pressable>
    </Swipeable>
  );
}

function HighlightedText({ text, searchText }: { text: string; searchText: string }) {
  const styles = useStyles();
  const start = searchText ? text.toLowerCase().indexOf(searchText.toLowerCase()) : -1;
  if (start < 0) return text;
  const end = start + searchText.length;
  return (
    <>
      {text.slice(0, start)}
      <Text style={styles.match}>{text.slice(start, end)}</Text>
      {text.slice(end)}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md - spacing.xxs,
    backgroundColor: colors.background,
  },
  pressed: { backgroundColor: colors.surfaceVariant },
  text: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  modelName: { fontFamily: fonts.medium, color: colors.onSurface },
  match: { backgroundColor: colors.highlight, color: colors.onSurface },
  deleteAction: {
    width: DELETE_ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.error,
  },
}));
