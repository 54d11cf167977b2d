import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from './support/interactions';
import { renderThread } from './support/render-thread';

/** Reports a layout to the bar that encloses `element`. */
function setBarHeight(element: Parameters<typeof fireEvent>[0], height: number) {
  fireEvent(element, 'layout', { nativeEvent: { layout: { height } } });
}

async function copyReplyAboveComposer(composerHeight: number) {
  await renderThread();
  setBarHeight(screen.getByRole('button', { name: 'Attach' }), composerHeight);
  await pressButton('Copy');
}

it('shows above the composer', async () => {
  await copyReplyAboveComposer(180);

  expect(screen.getByTestId('snackbar-layer')).toHaveStyle({ bottom: 180 });
});

it('ignores the composer of a screen that is not focused', async () => {
  await copyReplyAboveComposer(180);

  await pressButton(/^Balance/);

  expect(screen.getByTestId('snackbar-layer')).toHaveStyle({ bottom: 0 });
});

it('shows above both the tab bar and the footer of a tab', async () => {
  await copyReplyAboveComposer(180);
  await pressButton('Back');

  setBarHeight(await screen.findByRole('tab', { name: 'Tools' }), 64);
  setBarHeight(await screen.findByRole('button', { name: 'Start a conversation' }), 76);

  expect(screen.getByTestId('snackbar-layer')).toHaveStyle({ bottom: 140 });
});
