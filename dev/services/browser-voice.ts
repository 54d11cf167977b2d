import type { Services } from '@/services/services';

import { createFakeRecognizer, type FakeRecognizer } from './fake-recognizer';
import { createFakeSynthesizer, type FakeSynthesizer } from './fake-synthesizer';

declare global {
  interface Window {
    /** The preview's fakes, for Playwright and for the browser's console. */
    medleyVoice: { recognizer: FakeRecognizer; synthesizer: FakeSynthesizer };
  }
}

/** Returns the fakes. `localStorage.fakeRecognizer` can hold FakeRecognizerOptions as JSON. */
export function createBrowserVoiceServices(): Pick<Services, 'recognizer' | 'synthesizer' | 'backgroundListening'> {
  const input = createSpeechInput((text) => void recognizer.simulateSpeech(text));
  const recognizer = createFakeRecognizer({
    ...JSON.parse(localStorage.getItem('fakeRecognizer') ?? '{}'),
    // An automated browser calls window.medleyVoice, and its screenshots show only the app.
    onListeningChange: (isListening) => void (input.hidden = !isListening || navigator.webdriver),
  });
  window.medleyVoice = { recognizer, synthesizer: createFakeSynthesizer() };
  return { ...window.medleyVoice, backgroundListening: { start: async () => false, stop: async () => undefined } };
}

/** Adds the field that stands in for the microphone. */
function createSpeechInput(onSubmit: (text: string) => void): HTMLInputElement {
  const label = 'Fake microphone: type, then Enter';
  const input = Object.assign(document.createElement('input'), { hidden: true, placeholder: label, ariaLabel: label });
  input.style.cssText =
    'position:fixed;top:88px;right:8px;z-index:9999;width:230px;padding:8px;border:2px dashed #c60;border-radius:8px;font:13px system-ui';
  input.onkeydown = ({ key }) => {
    if (key !== 'Enter') return;
    onSubmit(input.value);
    input.value = '';
  };
  document.body.append(input);
  return input;
}
