import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses the last match, which is a dialog's while one is open, and flushes the updates. */
export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  const control = (await screen.findAllByRole(role, { name })).at(-1)!;
  await act(async () => fireEvent.press(control));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}
