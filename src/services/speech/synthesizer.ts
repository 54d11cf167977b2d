import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { getLanguageCode } from '@/utils/speech/locale';

import type { Voice } from '../api/generated';

/** An utterance's timeout at rate 1. Chinese, the slowest case, takes about 250 ms a character. */
const BASE_TIMEOUT_MS = 5000;
const TIMEOUT_MS_PER_CHARACTER = 400;
/** iOS reaches double speed near a rate of 1.2. */
const IOS_RATE_SLOPE = 0.2;
/** The novelty and legacy voices of iOS, and the voices of Android that need a server. */
const EXCLUDED_VOICE = /^com\.apple\.(?:speech\.synthesis|eloquence)|-network$/;

export interface SpeechOptions {
  /** Undefined selects the best installed voice. */
  voice: Pick<Voice, 'id' | 'voiceIndex' | 'pitch'> | undefined;
  /** A multiple of normal speed, in [0.5, 2]. */
  rate: number;
  /** A BCP 47 tag. */
  locale: string;
}

export interface Synthesizer {
  /** Resolves when `text` was spoken or stopped. Rejects on an engine error or a timeout. */
  speak(text: string, options: SpeechOptions): Promise<void>;
  stop(): void;
}

export function createDeviceSynthesizer(): Synthesizer {
  let cancelUtterance: (() => void) | undefined;

  function speak(text: string, { voice, rate, locale }: SpeechOptions) {
    return new Promise<void>((resolve, reject) => {
      let isSettled = false;
      // The engine reports nothing for some failures.
      const timeoutMs = BASE_TIMEOUT_MS + (text.length * TIMEOUT_MS_PER_CHARACTER) / rate;
      const timer = setTimeout(() => {
        settle(new Error(`utterance did not end within ${timeoutMs} ms`));
        void Speech.stop();
      }, timeoutMs);

      function settle(error?: Error) {
        isSettled = true;
        clearTimeout(timer);
        if (error) reject(error);
        else resolve();
      }

      cancelUtterance = () => settle();
      // Listed for each utterance, because iOS never reports on a voice that was uninstalled.
      Speech.getAvailableVoicesAsync().then((installedVoices) => {
        if (isSettled) return;
        Speech.speak(text, {
          language: locale,
          voice: selectVoice(installedVoices, locale, voice?.voiceIndex ?? 0)?.identifier,
          pitch: voice?.pitch,
          rate: Platform.OS === 'ios' && rate > 1 ? 1 + (rate - 1) * IOS_RATE_SLOPE : rate,
          onDone: () => settle(),
          onStopped: () => settle(),
          onError: settle,
        });
      }, settle);
    });
  }

  function stop() {
    cancelUtterance?.();
    void Speech.stop();
  }

  return { speak, stop };
}

/** Ranks the voices of the locale's language by region, then by quality, and returns the one at voiceIndex. */
function selectVoice(installedVoices: Speech.Voice[], locale: string, voiceIndex: number): Speech.Voice | undefined {
  const getScore = ({ language, quality }: Speech.Voice) =>
    Number(language.replace('_', '-') === locale) * 2 + Number(quality === Speech.VoiceQuality.Enhanced);
  const candidates = installedVoices
    .filter(({ language }) => getLanguageCode(language) === getLanguageCode(locale))
    .filter(({ identifier }) => !EXCLUDED_VOICE.test(identifier))
    .sort((first, second) => getScore(second) - getScore(first) || first.identifier.localeCompare(second.identifier));
  return candidates[voiceIndex % candidates.length];
}
