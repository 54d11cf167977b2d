import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { IconButton } from '@/components/common/IconButton';
import { radius, spacing } from '@/constants/tokens';
import { createStyles } from '@/hooks/use-theme';
import { useDictation } from '@/hooks/voice/use-dictation';
import { openHandsFree } from '@/hooks/voice/use-hands-free';
import { useMicrophoneLevel } from '@/hooks/voice/use-microphone';
import { useReadAloud } from '@/hooks/voice/use-read-aloud';
import type { HandsFreeChat, Reading } from '@/state/voice/slice';

/** A press dictates into the composer. A long press continues the conversation hands-free. */
export function MicrophoneButton(chat: HandsFreeChat) {
  const { t } = useTranslation();
  const { isDictating, toggleDictation } = useDictation(chat.conversationId);
  return (
    <View>
      {isDictating && <LevelRing />}
      <IconButton
        icon={isDictating ? 'microphone' : 'microphone-outline'}
        label={t(isDictating ? 'voice.dictation.stop' : 'voice.dictation.start')}
        color={isDictating ? 'onError' : 'onSurface'}
        background={isDictating ? 'error' : undefined}
        onPress={() => void toggleDictation()}
        onLongPress={() => openHandsFree(chat)}
        longPressLabel={t('voice.handsFree.open')}
      />
    </View>
  );
}

function LevelRing() {
  const styles = useStyles();
  const level = useMicrophoneLevel();
  const scale = useAnimatedStyle(() => ({ transform: [{ scale: 1.08 + level.get() * 0.18 }] }));
  return <Animated.View style={[styles.ring, scale]} />;
}

export function HandsFreeButton() {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="account-voice"
      label={t('voice.handsFree.open')}
      color="onPrimaryContainer"
      background="primaryContainer"
      onPress={() => openHandsFree()}
    />
  );
}

export function SpeakButton({ size, ...reading }: Reading & { size?: number }) {
  const { isReading, icon, label, toggleReading } = useReadAloud(reading);
  return (
    <IconButton
      icon={icon}
      label={label}
      size={size}
      color={isReading ? 'primary' : undefined}
      isDisabled={reading.markdown === ''}
      onPress={toggleReading}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  ring: {
    position: 'absolute',
    inset: spacing.xs,
    borderRadius: radius.pill,
    opacity: 0.25,
    backgroundColor: colors.error,
  },
}));
