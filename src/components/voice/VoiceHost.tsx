import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { spacing } from '@/constants/tokens';
import { WAKE_PHRASE } from '@/constants/voice';
import { useAppSelector } from '@/hooks/use-store';
import { createStyles } from '@/hooks/use-theme';
import { useReadingPlayer } from '@/hooks/voice/use-read-aloud';
import { useVoiceController } from '@/hooks/voice/use-voice-controller';
import { selectCanDetectWakePhrase, selectIsRecognizing, selectVoice } from '@/state/voice/slice';

const INDICATOR_HEIGHT = 26;

/** Runs the voice features for the signed-in screens, and shows a bar above them while the wake phrase is on. */
export function VoiceHost({ children }: { children: ReactNode }) {
  useVoiceController();
  useReadingPlayer();
  const insets = useSafeAreaInsets();
  const hasIndicator = useAppSelector((state) => {
    const { isWakePhraseEnabled, chat } = selectVoice(state);
    return isWakePhraseEnabled && !chat && selectCanDetectWakePhrase(state);
  });
  // The bar extends the top inset, so that it covers no screen's content.
  const screenInsets = hasIndicator ? { ...insets, top: insets.top + INDICATOR_HEIGHT } : insets;
  return (
    <>
      <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
      {hasIndicator && <WakePhraseIndicator topInset={insets.top} />}
    </>
  );
}

function WakePhraseIndicator({ topInset }: { topInset: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isRecognizing = useAppSelector(selectIsRecognizing);
  return (
    <View role="status" style={[styles.indicator, { paddingTop: topInset, height: topInset + INDICATOR_HEIGHT }]}>
      <Icon name={isRecognizing ? 'microphone' : 'microphone-off'} size={14} color="onPrimaryContainer" />
      <AppText variant="tag" color="onPrimaryContainer" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {t(isRecognizing ? 'voice.wake.listening' : 'voice.wake.paused', { phrase: WAKE_PHRASE })}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  indicator: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: colors.primaryContainer,
  },
}));
