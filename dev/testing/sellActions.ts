import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '@/dev/testing/pressControl';
import { createTestApp } from '@/dev/testing/renderApp';

export const OPTIONAL_SECTION = 'ISBN, authors, edition and notes';

type TestApp = ReturnType<typeof createTestApp>;

export function getInput(label: string) {
  const input = screen.getAllByLabelText(label).find(({ type }) => String(type) === 'TextInput');
  if (input === undefined) {
    throw new Error(`No text input has the label "${label}"`);
  }
  return input;
}

/** Replaces the text without leaving the field. */
export async function enterText(label: string, text: string) {
  await act(async () => fireEvent.changeText(getInput(label), text));
}

export async function openSellTab() {
  await pressControl('tab', 'Sell');
  await screen.findByRole('button', { name: 'Publish' });
}

export async function renderSellScreen(app: TestApp = createTestApp()) {
  await app.launch();
  await openSellTab();
  return app;
}

export async function addLibraryPhotos() {
  await pressButton('Add photo');
  await pressButton('Choose from library');
}

export async function fillRequiredFields() {
  await addLibraryPhotos();
  await screen.findByRole('button', { name: 'Remove photo 1' });
  await enterText('Title', 'Organic Chemistry');
  await enterText('Courses', 'chm113 ');
  await pressControl('radio', 'Good');
  await enterText('Price', '$40');
}

export async function scanBarcode({ device }: TestApp, barcode: string) {
  await pressButton('Scan barcode');
  await screen.findByLabelText('Barcode camera');
  await act(async () => device.scanBarcode(barcode));
}
