import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

/** Sets each field, keyed by its label, and waits for the form's validation. */
export async function fillFields(values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) {
    const field = await screen.findByLabelText(label);
    await act(async () => fireEvent.changeText(field, value));
  }
}

/** Fills and submits the open Sign in screen, and waits for the reply. */
export async function submitSignIn() {
  await fillFields({ 'University e-mail': 'alex@example.edu', Password: 'bookshelf42' });
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  await waitFor(() => expect(screen.queryByRole('button', { busy: true })).toBeNull());
}
