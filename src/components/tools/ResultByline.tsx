import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ModelAvatar } from '@/components/common/ModelAvatar';
import { SpeakButton } from '@/components/voice/VoiceButtons';
import { spacing } from '@/constants/tokens';
import { useModel } from '@/hooks/use-models';
import type { Reading } from '@/state/voice/slice';
import { formatDate } from '@/utils/dates';

interface ResultBylineProps {
  modelId: string;
  createdAt: string;
  reading: Reading;
}

/** Names the model that wrote a result and the date, and offers to read the result aloud. */
export function ResultByline({ modelId, createdAt, reading }: ResultBylineProps) {
  const { i18n } = useTranslation();
  const model = useModel(modelId);
  return (
    <View style={styles.byline}>
      {model && <ModelAvatar avatar={model.avatar} size={24} />}
      <AppText variant="caption" color="onSurfaceVariant" maxFontSizeMultiplier={1.4} style={styles.text}>
        {[model?.displayName, formatDate(createdAt, 'lll', i18n.language)].filter(Boolean).join(' · ')}
      </AppText>
      <SpeakButton {...reading} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The margins cancel the padding of the button's touch target, and align its icon with the header's.
  byline: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginRight: -spacing.md,
    marginBottom: -spacing.sm,
  },
  text: { flex: 1 },
});
