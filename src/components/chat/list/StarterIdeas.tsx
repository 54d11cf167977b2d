import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { Logo } from '@/components/common/Logo';
import { spacing } from '@/constants/tokens';
import type { ChatSeed } from '@/hooks/chat/use-start-chat';
import { useAccount } from '@/hooks/use-account';
import { isModelLocked, useModels } from '@/hooks/use-models';

const IDEAS = [
  { name: 'write', icon: 'feather', tint: 'pink' },
  { name: 'research', icon: 'web', tint: 'blue' },
  { name: 'ideas', icon: 'lightbulb-outline', tint: 'amber' },
  { name: 'fun', icon: 'drama-masks', tint: 'green' },
] as const;

export function StarterIdeas({ onSelect }: { onSelect: (seed: ChatSeed) => void }) {
  const { t } = useTranslation();
  const user = useAccount();
  const searchModel = useModels('search').find((model) => !isModelLocked(model, user));

  return (
    <ScrollView
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    >
      <View style={styles.greeting}>
        <Logo size={64} />
        <AppText role="heading" variant="heading" align="center">
          {t('chat.starters.title')}
        </AppText>
        <AppText color="onSurfaceVariant" align="center">
          {t('chat.starters.subtitle')}
        </AppText>
      </View>
      <View style={styles.grid}>
        {IDEAS.map(({ name, icon, tint }) => (
          <Card
            key={name}
            style={styles.idea}
            onPress={() =>
              onSelect({
                prompt: { text: t(`chat.starters.${name}.prompt`) },
                modelId: name === 'research' ? searchModel?.id : undefined,
              })
            }
          >
            <IconTile icon={icon} tint={tint} />
            <AppText variant="bodyStrong" style={styles.ideaTitle}>
              {t(`chat.starters.${name}.title`)}
            </AppText>
            <AppText variant="caption" color="onSurfaceVariant">
              {t(`chat.starters.${name}.example`)}
            </AppText>
          </Card>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl, padding: spacing.lg },
  greeting: { alignItems: 'center', gap: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  idea: { flexGrow: 1, flexBasis: '40%', padding: spacing.md + spacing.xxs },
  ideaTitle: { marginTop: spacing.sm },
});
