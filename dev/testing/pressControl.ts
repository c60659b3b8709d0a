import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for a control, presses it, and flushes the updates that follow. */
export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}
