import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { changeAppState, pressButton } from './support/interactions';
import { renderVoice } from './support/render-voice';

it('closes the microphone on mute', async () => {
  const { recognizer } = await renderVoice();

  await pressButton('Mute');

  expect(recognizer.activeMode).toBeUndefined();
});

it('stays muted when a tap interrupts the reply', async () => {
  const { sendCommand, sendDelta } = await renderVoice();
  await sendCommand('Question');
  await sendDelta('About forty minutes. Turn');
  await pressButton('Mute');

  await pressButton('Interrupt');

  expect(screen.getByText('Microphone off')).toBeOnTheScreen();
});

it('stays muted on a return from the voice settings', async () => {
  const { recognizer } = await renderVoice();
  await pressButton('Mute');
  await pressButton('Voice settings');

  await act(async () => router.back());

  expect(await screen.findByText('Microphone off')).toBeOnTheScreen();
  expect(recognizer.activeMode).toBeUndefined();
});

it.each([true, false])('in the background, listens if and only if the service runs (%s)', async (isRunning) => {
  const { recognizer } = await renderVoice({ hasBackgroundService: isRunning });

  await changeAppState('background');

  expect(recognizer.activeMode !== undefined).toBe(isRunning);
});

it('keeps listening through the permission prompt of the background service', async () => {
  await renderVoice({ hasBackgroundService: new Promise(() => undefined) });

  await changeAppState('background');
  await changeAppState('active');

  expect(screen.getByText('Listening')).toBeOnTheScreen();
});

it('keeps the start of a command that follows the permission prompt', async () => {
  const { emitResult } = await renderVoice({
    initialUrl: '/hands-free',
    hasBackgroundService: new Promise(() => undefined),
  });
  await emitResult('Hey Medley');
  await changeAppState('background');
  await changeAppState('active');

  await emitResult('How long do carrots take');

  expect(screen.getByTestId('caption')).toHaveTextContent('How long do carrots take');
});

it('stops the background service on close', async () => {
  const { services } = await renderVoice({ hasBackgroundService: true });

  await pressButton('Close');

  expect(services.backgroundListening.stop).toHaveBeenCalled();
});

it('links to the settings without the permission', async () => {
  const { services } = await renderVoice({ permission: 'denied' });

  await pressButton('Open settings');

  expect(services.system.openAppSettings).toHaveBeenCalled();
});

it('listens once the permission is granted', async () => {
  await renderVoice({ permission: 'undetermined' });

  await pressButton('Allow microphone');

  expect(await screen.findByText('Listening')).toBeOnTheScreen();
});

it.each([
  ['/', true],
  ['/hands-free', false],
])('at %s waits for the wake phrase with isPassive %s', async (initialUrl, isPassive) => {
  const { recognizer } = await renderVoice({ initialUrl, wakeWordEnabled: true });

  expect(recognizer.activeMode).toMatchObject({ isPassive });
});

describe('without on-device recognition', () => {
  it('never waits for the wake phrase', async () => {
    const { recognizer } = await renderVoice({ support: 'vendor', wakeWordEnabled: true, initialUrl: '/hands-free' });

    expect(recognizer.activeMode).toBeUndefined();
  });

  it('opens the microphone only after the notice, and for one utterance', async () => {
    const { recognizer, sendCommand, completeReply } = await renderVoice({ support: 'vendor' });
    const openStates = [!!recognizer.activeMode];

    await pressButton('Continue');
    openStates.push(!!recognizer.activeMode);
    await sendCommand('Question');
    openStates.push(!!recognizer.activeMode);
    await completeReply('Yes.');

    expect([...openStates, !!recognizer.activeMode]).toEqual([false, true, false, false]);
  });
});
