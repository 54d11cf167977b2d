import type { Synthesizer } from '@/services/speech/synthesizer';

/** About the speed of real speech at rate 1. */
const DEFAULT_MS_PER_CHARACTER = 60;

export interface RecordedUtterance {
  text: string;
  voiceId: string | undefined;
  rate: number;
  locale: string;
}

export interface FakeSynthesizer extends Synthesizer {
  utterances: RecordedUtterance[];
  isSpeaking: boolean;
  msPerCharacter: number;
}

/** Returns a silent synthesizer that records each utterance, and takes as long as speech would. */
export function createFakeSynthesizer(): FakeSynthesizer {
  let endUtterance: (() => void) | undefined;
  const synthesizer: FakeSynthesizer = {
    utterances: [],
    isSpeaking: false,
    msPerCharacter: DEFAULT_MS_PER_CHARACTER,
    speak(text, { voice, rate, locale }) {
      synthesizer.utterances.push({ text, voiceId: voice?.id, rate, locale });
      synthesizer.isSpeaking = true;
      return new Promise((resolve) => {
        const timer = setTimeout(synthesizer.stop, (text.length * synthesizer.msPerCharacter) / rate);
        endUtterance = () => {
          clearTimeout(timer);
          synthesizer.isSpeaking = false;
          resolve();
        };
      });
    },
    stop: () => endUtterance?.(),
  };
  return synthesizer;
}
