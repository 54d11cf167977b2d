import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { radius, sizes, spacing } from '@/constants/tokens';

interface ReasoningCardProps {
  reasoning: string;
  isThinking: boolean;
  durationMs?: number;
}

export function ReasoningCard({ reasoning, isThinking, durationMs }: ReasoningCardProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);

  function getTitle() {
    if (isThinking) return t('chat.message.thinking');
    return durationMs
      ? t('chat.message.thoughtFor', { count: Math.ceil(durationMs / 1000) })
      : t('chat.message.thought');
  }

  return (
    <Card style={styles.card}>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.header}>
        <Icon name="lightbulb-outline" size={sizes.smallIcon} color="primary" />
        <AppText variant="caption" color="onSurfaceVariant" style={styles.title}>
          {getTitle()}
        </AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={sizes.smallIcon} />
      </Touchable>
      {isExpanded && (
        <AppText selectable variant="caption" color="onSurfaceVariant" style={styles.reasoning}>
          {reasoning.trim()}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, paddingHorizontal: spacing.md, borderRadius: radius.control },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: sizes.touchTarget },
  title: { flex: 1 },
  reasoning: { paddingBottom: spacing.md },
});
