import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildListing, VIEWER } from '@/dev/testing/builders';
import { pressButton } from '@/dev/testing/pressControl';
import {
  enterText,
  fillRequiredFields,
  getInput,
  openSellTab,
  renderSellScreen,
} from '@/dev/testing/sellActions';
import { ApiError } from '@/lib/api/ApiError';

async function renderFilledForm(photoUris = ['file:///a.jpg']) {
  const app = await renderSellScreen();
  app.device.pickedPhotoUris = photoUris;
  await fillRequiredFields();
  return app;
}

const findListingScreen = () => screen.findByRole('button', { name: 'List another' });

/** Stores the first listing but fails its reply; honours `clientId` as the real server does. */
function loseFirstReply({ server, data }) {
  server.setHandler('post', '/listings', ({ body }) => {
    const existingListing = data.listings.find(({ clientId }) => clientId === body.clientId);
    if (existingListing) return existingListing;
    data.listings.unshift(buildListing({ ...body, seller: VIEWER }));
    if (data.listings.length === 1) throw new ApiError({ code: 'unavailable', message: 'Lost' });
    return data.listings[0];
  });
}

test('publishes normalized values, including a course that was never confirmed', async () => {
  const { server } = await renderFilledForm();
  await enterText('Courses', 'bio181');

  await pressButton('Publish');
  await findListingScreen();

  expect(server.getRequests('post', '/listings').map(({ body }) => body)).toEqual([
    {
      clientId: expect.any(String),
      photoKeys: [expect.any(String)],
      title: 'Organic Chemistry',
      courseCodes: ['CHM 113', 'BIO 181'],
      condition: 'good',
      priceDollars: 40,
    },
  ]);
  expect(server.getRequests('patch', '/listings/{id}')).toEqual([]);
});

test('clears the draft and its files after publishing', async () => {
  const { device, restart } = await renderFilledForm();

  await pressButton('Publish');
  await findListingScreen();
  await restart();
  await openSellTab();

  expect(getInput('Title')).toHaveDisplayValue('');
  expect(device.photos.size).toBe(0);
});

test('sends one request for a double tap', async () => {
  const { server } = await renderFilledForm();
  const button = screen.getByRole('button', { name: 'Publish' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await findListingScreen();

  expect(server.getRequests('post', '/listings')).toHaveLength(1);
});

test('shows which photo is uploading', async () => {
  const { server } = await renderFilledForm(['file:///a.jpg', 'file:///b.jpg']);
  server.setHandler('post', '/media', () => new Promise(() => undefined));

  await pressButton('Publish');

  expect(await screen.findByRole('button', { name: 'Uploading photo 1 of 2' })).toBeDisabled();
  expect(screen.getByRole('progressbar', { name: 'Uploading photos' })).toBeOnTheScreen();
});

test('Retry reuses the uploaded keys, with the chosen cover first', async () => {
  const { server, data } = await renderFilledForm(['file:///a.jpg', 'file:///b.jpg']);
  const restoreRoute = server.setError('post', '/listings', 'unavailable');
  await pressButton('Publish');
  await screen.findByText('Not published, draft saved');
  const [firstKey, secondKey] = server.getRequests('post', '/listings')[0].body.photoKeys;
  restoreRoute();

  await pressButton('Make photo 2 the cover');
  await pressButton('Retry');
  await findListingScreen();

  expect(data.listings[0].photoKeys).toEqual([secondKey, firstKey]);
});

describe('after a lost reply', () => {
  test('a restart and an edit still make one listing, with the edit', async () => {
    const app = await renderFilledForm();
    loseFirstReply(app);
    await pressButton('Publish');
    await screen.findByRole('button', { name: 'Retry' });
    await app.restart();
    await openSellTab();

    await enterText('Price', '35');
    await pressButton('Publish');
    await findListingScreen();

    expect(app.data.listings).toEqual([expect.objectContaining({ priceDollars: 35 })]);
  });

  test('publishes again when the first listing has since been deleted', async () => {
    const app = await renderFilledForm();
    loseFirstReply(app);
    await pressButton('Publish');
    await screen.findByRole('button', { name: 'Retry' });
    app.data.listings[0].status = 'removed';

    await pressButton('Retry');
    await findListingScreen();

    expect(app.data.listings.map(({ status }) => status)).toEqual(['active', 'removed']);
  });
});

test('shows a server error beside its field, in the collapsed section too', async () => {
  const { server } = await renderFilledForm();
  server.setError('post', '/listings', 'validation_failed', {
    fields: { notes: 'Remove the invisible characters' },
  });

  await pressButton('Publish');

  expect(await screen.findByText('Remove the invisible characters')).toBeOnTheScreen();
  expect(getInput('Notes')).toHaveProp('accessibilityHint', 'Remove the invisible characters');
});

test('keeps the draft while offline, and publishes on Retry when back online', async () => {
  const { data, setOnline } = await renderFilledForm();
  await setOnline(false);

  await pressButton('Publish');
  await screen.findByText('Not published, draft saved');
  expect(screen.getByText(/your book waits as a draft/)).toBeOnTheScreen();
  await setOnline(true);
  await pressButton('Retry');

  await waitFor(() => expect(data.listings).toHaveLength(1));
  expect(await findListingScreen()).toBeOnTheScreen();
});

test('leads to My listings at the listing limit', async () => {
  const { server } = await renderFilledForm();
  server.setError('post', '/listings', 'listing_limit');

  await pressButton('Publish');
  await pressButton('My listings');

  expect(await screen.findByRole('heading', { name: 'My listings' })).toBeOnTheScreen();
});

test('signs out when an upload finds that the session has ended', async () => {
  const { server, device } = await renderFilledForm();
  server.setError('post', '/media', 'unauthorized');

  await pressButton('Publish');

  await waitFor(() => expect(device.tokens.size).toBe(0));
  expect(device.photos.size).toBe(1);
});
