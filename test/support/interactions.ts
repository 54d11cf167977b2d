import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits until the button is enabled, and presses it. */
export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => fireEvent.press(button));
}

export async function selectRadio(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
