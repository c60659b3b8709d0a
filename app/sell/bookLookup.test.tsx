import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildUser } from '@/dev/testing/builders';
import { pressButton } from '@/dev/testing/pressControl';
import { createTestApp } from '@/dev/testing/renderApp';
import {
  enterText,
  getInput,
  openSellTab,
  OPTIONAL_SECTION,
  renderSellScreen,
  scanBarcode,
} from '@/dev/testing/sellActions';
import { ApiError } from '@/lib/api/ApiError';

const CHEMISTRY = {
  isbn: '9780134042282',
  title: 'Organic Chemistry',
  authors: 'Paula Y. Bruice',
  courseCodes: ['CHM 113'],
  priceGuide: { copyCount: 4, soldCount: 4, minPriceDollars: 35, maxPriceDollars: 48 },
};
const NOVEL = { isbn: '9791023500257', title: 'Les Misérables', courseCodes: ['FRE 201'] };
const UNKNOWN_ISBN = '9788879836340';

async function renderWithBooks() {
  const app = await renderSellScreen();
  app.server.setHandler('get', '/books/{isbn}', ({ path }) => {
    const book = [CHEMISTRY, NOVEL].find(({ isbn }) => isbn === path.isbn);
    if (!book) throw new ApiError({ code: 'not_found', message: path.isbn });
    return book;
  });
  return app;
}

const waitForTitle = (title) => waitFor(() => expect(getInput('Title')).toHaveDisplayValue(title));

test('a scan fills the details and shows the price guide', async () => {
  const app = await renderWithBooks();

  await scanBarcode(app, CHEMISTRY.isbn);

  await waitForTitle('Organic Chemistry');
  expect(screen.getByRole('button', { name: 'Remove CHM 113' })).toBeOnTheScreen();
  expect(screen.getByText(/Found “Organic Chemistry”/)).toBeOnTheScreen();
  expect(screen.getByText('4 copies sold here, listed at $35–$48')).toBeOnTheScreen();
});

test('a typed ISBN fills only what the seller left empty', async () => {
  await renderWithBooks();
  await enterText('Title', 'Orgo');
  await pressButton(OPTIONAL_SECTION);

  await enterText('ISBN', '978-0-13-404228-2');

  await waitFor(() => expect(getInput('Authors')).toHaveDisplayValue('Paula Y. Bruice'));
  expect(getInput('Title')).toHaveDisplayValue('Orgo');
});

test('a second scan replaces what the first one filled, also after a restart', async () => {
  const app = await renderWithBooks();
  await scanBarcode(app, CHEMISTRY.isbn);
  await waitForTitle('Organic Chemistry');
  await app.restart();
  await openSellTab();

  await scanBarcode(app, NOVEL.isbn);

  await waitForTitle('Les Misérables');
  expect(screen.queryByRole('button', { name: 'Remove CHM 113' })).toBeNull();
});

test('a scan clears the errors of the fields that it fills', async () => {
  const app = await renderWithBooks();
  await pressButton('Publish');
  await screen.findByText('Enter the book’s title');

  await scanBarcode(app, CHEMISTRY.isbn);
  await waitForTitle('Organic Chemistry');

  expect(screen.queryByText('Enter the book’s title')).toBeNull();
  expect(screen.getByText('Choose a condition')).toBeOnTheScreen();
});

test('says that an ISBN is unknown', async () => {
  const app = await renderWithBooks();

  await scanBarcode(app, UNKNOWN_ISBN);

  expect(await screen.findByText(/This book is new to Dogear/)).toBeOnTheScreen();
});

test('looks up an ISBN scanned offline when the connection returns', async () => {
  const app = await renderWithBooks();
  await app.setOnline(false);

  await scanBarcode(app, CHEMISTRY.isbn);
  await screen.findByText(/look it up when you’re back online/);
  await app.setOnline(true);

  await waitForTitle('Organic Chemistry');
});

describe('the scanner', () => {
  test.each(['7501031311309', '2253002690'])('rejects %s and keeps scanning', async (barcode) => {
    const app = await renderWithBooks();

    await scanBarcode(app, barcode);
    expect(screen.getByText('Not a book barcode')).toBeOnTheScreen();
    await act(async () => app.device.scanBarcode(CHEMISTRY.isbn));

    await waitForTitle('Organic Chemistry');
  });

  test('closes on Android Back', async () => {
    await renderWithBooks();
    await pressButton('Scan barcode');

    fireEvent(await screen.findByLabelText('Barcode camera'), 'requestClose');

    expect(screen.queryByLabelText('Barcode camera')).toBeNull();
  });

  test('explains a denied camera permission', async () => {
    const { device } = await renderWithBooks();
    device.permissions.camera = 'denied';

    await pressButton('Scan barcode');
    await pressButton('Open Settings');

    expect(device.openSettingsCount).toBe(1);
  });
});

test('a saved course is added with one tap', async () => {
  await renderSellScreen(createTestApp({ me: buildUser({ savedCourses: ['MAT 265'] }) }));

  await pressButton('Add MAT 265');

  expect(screen.getByRole('button', { name: 'Remove MAT 265' })).toBeOnTheScreen();
});
