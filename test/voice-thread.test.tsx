import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from './support/interactions';
import { renderVoice } from './support/render-voice';
import { CONVERSATION_ID } from './support/sample-data';

const THREAD_URL = `/chat/${CONVERSATION_ID}`;

it('keeps the microphone closed while the wake phrase is off', async () => {
  const { recognizer } = await renderVoice({ initialUrl: '/' });

  expect(recognizer.activeMode).toBeUndefined();
});

it('pauses the wake phrase during a dictation', async () => {
  const { emitResult, getPathname } = await renderVoice({ initialUrl: THREAD_URL, wakeWordEnabled: true });
  await pressButton('Dictate');

  await emitResult('Hey Medley');

  expect(getPathname()).toBe(THREAD_URL);
});

it('resumes the wake phrase after a dictation', async () => {
  const { emitResult, getPathname } = await renderVoice({ initialUrl: THREAD_URL, wakeWordEnabled: true });
  await pressButton('Dictate');
  await pressButton('Stop dictating');

  await emitResult('Hey Medley');

  expect(getPathname()).toBe('/hands-free');
});

it('ends a dictation when the user types', async () => {
  const { emitResult } = await renderVoice({ initialUrl: THREAD_URL });
  await pressButton('Dictate');

  fireEvent.changeText(screen.getByLabelText('Ask anything'), 'Typed');
  await emitResult('spoken');

  expect(screen.getByLabelText('Ask anything')).toHaveDisplayValue('Typed');
});

it('speaks a prompt from its menu', async () => {
  const { listSpokenTexts } = await renderVoice({ initialUrl: THREAD_URL });
  fireEvent(await screen.findByText('Hi'), 'longPress');

  // The reply's button has the same name, but no visible text.
  await act(async () => fireEvent.press(screen.getByText('Speak')));

  expect(listSpokenTexts()).toEqual(['Hi']);
});

it('speaks a reply without its markup', async () => {
  const { listSpokenTexts } = await renderVoice({ initialUrl: THREAD_URL });

  await pressButton('Speak');

  expect(listSpokenTexts()).toEqual(['Hello there.']);
});
