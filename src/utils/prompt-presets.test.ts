import { togglePresetSentence } from './prompt-presets';

it.each([
  ['starts an empty prompt', '', 'Be brief.'],
  ['follows the text of the user', 'I am a nurse.', 'I am a nurse.\nBe brief.'],
  ['replaces another sentence of its group', 'Be thorough.\nI am a nurse.', 'Be brief.\nI am a nurse.'],
  ['is removed when chosen again', 'Hello.\nBe brief.\nI am a nurse.', 'Hello.\nI am a nurse.'],
])('a preset sentence %s', (_name, prompt, expectedPrompt) => {
  expect(togglePresetSentence(prompt, 'Be brief.', ['Be brief.', 'Be thorough.'])).toBe(expectedPrompt);
});
