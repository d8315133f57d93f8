import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits until the button is enabled, presses it, and flushes the updates that follow. */
export async function pressButton(name) {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => void fireEvent.press(button));
}
