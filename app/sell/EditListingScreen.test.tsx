import { act, screen, waitFor } from '@testing-library/react-native';

import { buildListing, VIEWER } from '@/dev/testing/builders';
import { pressButton, pressControl } from '@/dev/testing/pressControl';
import { createTestApp } from '@/dev/testing/renderApp';
import { addLibraryPhotos, enterText, getInput, OPTIONAL_SECTION } from '@/dev/testing/sellActions';
import { recordEditPhotos } from '@/services/editPhotoStore';
import { AccountStorage } from '@/services/storage/AccountStorage';

const ISBN = '9780134042282';

async function renderEditScreen() {
  const listing = buildListing({
    seller: VIEWER,
    isbn: ISBN,
    edition: '8th',
    accessCode: 'used',
    photoKeys: ['first-key'],
  });
  const app = createTestApp({ listings: [listing] });
  app.server.setHandler('get', '/books/{isbn}', () => ({
    isbn: ISBN,
    title: 'Organic Chemistry',
    authors: 'Paula Y. Bruice',
    courseCodes: [],
  }));
  await app.launch();
  await pressButton(/Organic Chemistry/);
  await pressButton('Edit');
  await screen.findByRole('button', { name: 'Save changes' });
  return { ...app, listing };
}

const waitForExit = () =>
  waitFor(() => expect(screen.queryByRole('heading', { name: 'Edit listing' })).toBeNull());

async function saveChanges({ server }) {
  await pressButton('Save changes');
  await waitForExit();
  return server.getRequests('patch', '/listings/{id}').map(({ body }) => body);
}

test('sends only the changed price, also when it is 0', async () => {
  const app = await renderEditScreen();

  await enterText('Price', '0');

  expect(await saveChanges(app)).toEqual([{ priceDollars: 0 }]);
});

test('clears optional fields', async () => {
  const app = await renderEditScreen();
  await pressButton(OPTIONAL_SECTION);

  await enterText('Edition', '');
  await pressControl('radio', 'Not sure');

  expect(await saveChanges(app)).toEqual([{ edition: '', accessCode: null }]);
});

test('sends nothing when nothing changed', async () => {
  expect(await saveChanges(await renderEditScreen())).toEqual([]);
});

test('uploads an added photo and deletes its file', async () => {
  const app = await renderEditScreen();

  await addLibraryPhotos();
  await pressButton('Make photo 2 the cover');

  expect(await saveChanges(app)).toEqual([{ photoKeys: [expect.any(String), 'first-key'] }]);
  await waitFor(() => expect(app.device.photos.size).toBe(0));
});

test('keeps the changes after a failed save', async () => {
  const { server } = await renderEditScreen();
  server.setError('patch', '/listings/{id}', 'internal');
  await enterText('Price', '35');

  await pressButton('Save changes');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(getInput('Price')).toHaveDisplayValue('35');
});

test('says that a listing sold meanwhile cannot be edited', async () => {
  const { server, listing } = await renderEditScreen();

  listing.status = 'sold';
  await act(async () =>
    server.emit({ type: 'listing.updated', listingId: listing.id, status: 'sold' }),
  );

  expect(await screen.findByText('This listing has ended')).toBeOnTheScreen();
});

describe('leaving', () => {
  test('needs no confirmation without changes', async () => {
    await renderEditScreen();

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Edit' })).toBeOnTheScreen();
  });

  test('can be cancelled with unsaved changes', async () => {
    await renderEditScreen();
    await enterText('Price', '35');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(getInput('Price')).toHaveDisplayValue('35');
  });

  test('deletes the file of an unsaved photo', async () => {
    const { device } = await renderEditScreen();
    await addLibraryPhotos();
    await screen.findByRole('button', { name: 'Remove photo 2' });

    await pressButton('Back');
    await pressButton('Discard');
    await waitForExit();

    await waitFor(() => expect(device.photos.size).toBe(0));
  });
});

test('after a kill during an edit, the launch deletes its files and ignores its pick', async () => {
  const { device, data, launch } = createTestApp();
  device.photos.set('orphan.jpg', 'file:///a.jpg');
  device.pendingPhotoUris = ['file:///camera.jpg'];
  await recordEditPhotos(new AccountStorage(data.me.id), ['orphan.jpg']);

  await launch();
  await waitFor(() => expect(device.pendingPhotoUris).toEqual([]));

  expect(device.photos.size).toBe(0);
  expect(screen.getByRole('tab', { name: 'Browse' })).toBeSelected();
});
