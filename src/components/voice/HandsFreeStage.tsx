import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, Text, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import type { IconName } from '@/constants/icons';
import { fonts, radius, spacing } from '@/constants/tokens';
import { WAKE_PHRASE } from '@/constants/voice';
import { openStore } from '@/hooks/use-paywall';
import { createStyles } from '@/hooks/use-theme';
import type { useHandsFree } from '@/hooks/voice/use-hands-free';
import { getTranscriptText } from '@/utils/speech/transcript';

import { Waveform } from './Waveform';

const CONTROL_SIZE = 64;
const LONG_CAPTION_LENGTH = 80;
/** A lower window has room for only two lines of the large caption. */
const MIN_LARGE_CAPTION_WINDOW_HEIGHT = 660;

interface StageProps {
  session: ReturnType<typeof useHandsFree>;
  isOnDevice: boolean;
}

/** The waveform, the caption and the controls of a session that has the microphone. */
export function HandsFreeStage({ session, isOnDevice }: StageProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const captionRef = useRef<ScrollView>(null);
  const { phase, isMuted, replyFailure } = session;
  const hintKey = isMuted ? 'voice.handsFree.mutedHint' : 'voice.handsFree.hint';
  const needsStore = replyFailure === 'insufficient_credits' || replyFailure === 'plan_required';

  return (
    <>
      <Pressable
        role="button"
        aria-label={t(`voice.handsFree.tap.${phase}`)}
        onPress={session.handleTap}
        style={styles.upperArea}
      >
        <View style={styles.waveform}>
          <Waveform phase={phase} isMuted={isMuted} />
        </View>
      </Pressable>
      <AppText role="heading" variant="bodyStrong" color="primary" align="center" maxFontSizeMultiplier={1.4}>
        {t(isMuted && phase === 'idle' ? 'voice.handsFree.muted' : `voice.handsFree.phases.${phase}`)}
      </AppText>
      <ScrollView
        ref={captionRef}
        showsVerticalScrollIndicator={false}
        onContentSizeChange={() => phase === 'listening' && captionRef.current?.scrollToEnd()}
        style={styles.lowerArea}
        contentContainerStyle={styles.lowerContent}
      >
        <Pressable accessible={false} tabIndex={-1} onPress={session.handleTap} style={styles.captionArea}>
          <Caption session={session} isOnDevice={isOnDevice} />
        </Pressable>
      </ScrollView>
      {needsStore && (
        <Button label={t('voice.handsFree.openStore')} onPress={() => openStore(replyFailure)} style={styles.store} />
      )}
      <View style={styles.controls}>
        {isOnDevice ? (
          <Control
            icon={isMuted ? 'microphone-off' : 'microphone-outline'}
            label={t(isMuted ? 'voice.handsFree.unmute' : 'voice.handsFree.mute')}
            isActive={isMuted}
            onPress={session.toggleMute}
          />
        ) : (
          <Control
            icon={phase === 'listening' ? 'check' : 'microphone'}
            label={t(phase === 'listening' ? 'voice.handsFree.done' : 'voice.widget.talk')}
            isActive
            onPress={session.handleTap}
          />
        )}
        <Control
          icon="message-text-outline"
          label={t('voice.handsFree.showChat')}
          isDisabled={!session.canShowThread}
          onPress={session.showThread}
        />
      </View>
      <AppText
        variant="caption"
        color="onSurfaceVariant"
        align="center"
        maxFontSizeMultiplier={1.4}
        style={styles.hint}
      >
        {t(isOnDevice ? hintKey : 'voice.wake.unavailable', { phrase: WAKE_PHRASE })}
      </AppText>
    </>
  );
}

function Caption({ session, isOnDevice }: StageProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { height: windowHeight } = useWindowDimensions();
  const { phase, transcript, turn, spokenSentences, replyFailure, isMuted } = session;

  /** Returns the caption in two parts: certain words, and provisional words or a prompt. */
  function getCaptionParts(): [string, string] {
    if (phase === 'speaking') return [spokenSentences.at(-1) ?? '', ''];
    if (phase === 'thinking') return [turn && 'command' in turn ? turn.command : '', ''];
    if (phase === 'listening') {
      const text = getTranscriptText(transcript);
      if (text !== '') return [transcript.finalText, text.slice(transcript.finalText.length)];
      return ['', t(spokenSentences.length > 0 ? 'voice.handsFree.followUp' : 'voice.handsFree.prompt')];
    }
    if (replyFailure) return [t(replyFailure === 'speech' ? 'voice.read.failed' : `common.errors.${replyFailure}`), ''];
    const prompt = isOnDevice && !isMuted ? 'voice.handsFree.sayWakePhrase' : 'voice.handsFree.tapToTalk';
    return ['', t(prompt, { phrase: WAKE_PHRASE })];
  }

  const [certainText, provisionalText] = getCaptionParts();
  const isLong = certainText.length + provisionalText.length > LONG_CAPTION_LENGTH;
  const isCompact = isLong || windowHeight < MIN_LARGE_CAPTION_WINDOW_HEIGHT;
  return (
    <AppText
      testID="caption"
      align="center"
      maxFontSizeMultiplier={isCompact ? 1.7 : 1.2}
      style={[styles.caption, isCompact && styles.compactCaption]}
    >
      {certainText}
      <Text style={styles.provisional}>{provisionalText}</Text>
    </AppText>
  );
}

interface ControlProps {
  icon: IconName;
  label: string;
  isActive?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

function Control({ icon, label, isActive, isDisabled, onPress }: ControlProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.control}>
      <View style={[styles.circle, isActive && styles.activeCircle]}>
        <Icon name={icon} size={26} color={isActive ? 'inverseOnSurface' : 'onSurface'} />
      </View>
      <AppText variant="caption" align="center" maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, typography }) => ({
  upperArea: { flex: 3, alignItems: 'center', justifyContent: 'flex-end', padding: spacing.xl },
  waveform: { width: '100%', maxWidth: 440, height: '100%', maxHeight: 220 },
  lowerArea: { flex: 2, minHeight: 2 * typography.title.lineHeight, marginVertical: spacing.sm },
  lowerContent: { flexGrow: 1 },
  captionArea: { flexGrow: 1, paddingHorizontal: spacing.xl },
  caption: {
    fontFamily: fonts.medium,
    fontSize: typography.heading.fontSize * 1.25,
    lineHeight: typography.title.lineHeight,
    letterSpacing: typography.heading.letterSpacing,
  },
  compactCaption: { fontSize: typography.subheading.fontSize, lineHeight: typography.subheading.lineHeight },
  provisional: { color: `${colors.onSurface}B8` },
  store: { alignSelf: 'center', marginBottom: spacing.xl },
  controls: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  control: { width: 104, alignItems: 'center', gap: spacing.sm },
  circle: {
    width: CONTROL_SIZE,
    height: CONTROL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: `${colors.onMedia}24`,
  },
  activeCircle: { backgroundColor: colors.inverseSurface },
  hint: { padding: spacing.lg, paddingHorizontal: spacing.xl },
}));
