import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { pressButton } from '@/dev/testing/pressControl';
import { createTestApp } from '@/dev/testing/renderApp';
import {
  addLibraryPhotos,
  enterText,
  fillRequiredFields,
  getInput,
  openSellTab,
  OPTIONAL_SECTION,
  renderSellScreen,
} from '@/dev/testing/sellActions';

const PHOTO_URIS = ['file:///a.jpg', 'file:///b.jpg', 'file:///c.jpg', 'file:///d.jpg'];

describe('validation', () => {
  test('names every missing field and sends nothing', async () => {
    const { server } = await renderSellScreen();

    await pressButton('Publish');

    expect(await screen.findByText('Add a photo of the book')).toBeOnTheScreen();
    expect(screen.getAllByRole('alert')).toHaveLength(5);
    expect(server.getRequests('post', '/listings')).toEqual([]);
  });

  test('refuses a price with cents and keeps the text', async () => {
    await renderSellScreen();

    await enterText('Price', '39.99');

    expect(await screen.findByText('Use whole dollars from 0 to 500')).toBeOnTheScreen();
    expect(getInput('Price')).toHaveDisplayValue('39.99');
  });

  test('shows a price of 0 as Free', async () => {
    await renderSellScreen();

    await enterText('Price', '0');

    expect(screen.getByText('Free')).toBeOnTheScreen();
  });

  test('opens the collapsed section when one of its fields is invalid', async () => {
    await renderSellScreen();
    await pressButton(OPTIONAL_SECTION);
    await enterText('ISBN', '9780134042283');
    await pressButton(OPTIONAL_SECTION);

    await pressButton('Publish');

    expect(await screen.findByText(/isn’t a valid ISBN/)).toBeOnTheScreen();
  });
});

describe('courses', () => {
  test('collapses duplicates into one chip', async () => {
    await renderSellScreen();

    await userEvent.type(getInput('Courses'), 'chm113 CHM 113');

    expect(await screen.findAllByRole('button', { name: 'Remove CHM 113' })).toHaveLength(1);
    expect(getInput('Courses')).toHaveDisplayValue('');
  });

  test('refuses a fourth digit instead of dropping it', async () => {
    await renderSellScreen();

    await userEvent.type(getInput('Courses'), 'CHM 1130');

    expect(await screen.findByText('Use a course code like CHM 113')).toBeOnTheScreen();
  });

  test('adds a suggested code', async () => {
    const { server } = await renderSellScreen();
    server.setHandler('get', '/courses', () => ({ items: ['CHM 116'], nextCursor: null }));

    await enterText('Courses', 'ch');
    await pressButton('Add CHM 116');

    expect(await screen.findByRole('button', { name: 'Remove CHM 116' })).toBeOnTheScreen();
  });
});

describe('photos', () => {
  test('hides Add photo at four photos', async () => {
    const { device } = await renderSellScreen();
    device.pickedPhotoUris = PHOTO_URIS;

    await addLibraryPhotos();

    expect(await screen.findByRole('button', { name: 'Remove photo 4' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add photo' })).toBeNull();
  });

  test('deletes the file of a photo that is removed after a restart', async () => {
    const { device, restart } = await renderSellScreen();
    await addLibraryPhotos();
    await screen.findByText('Draft saved');
    await restart();
    await openSellTab();

    await pressButton('Remove photo 1');

    expect(screen.queryByLabelText('Cover photo')).toBeNull();
    expect(device.photos.size).toBe(0);
  });

  test.each([
    ['library', 'Choose from library', 'Allow access to your photos'],
    ['camera', 'Take a photo', 'Allow access to your camera'],
  ])('explains a denied %s permission and keeps the draft', async (source, action, title) => {
    const { device } = await renderSellScreen();
    device.permissions[source] = 'denied';
    await enterText('Title', 'Organic Chemistry');

    await pressButton('Add photo');
    await pressButton(action);
    await screen.findByRole('heading', { name: title });
    await pressButton('Open Settings');

    expect(device.openSettingsCount).toBe(1);
    expect(getInput('Title')).toHaveDisplayValue('Organic Chemistry');
  });

  test('opens Sell with the photo that was taken while the app was killed', async () => {
    const app = createTestApp();
    app.device.pendingPhotoUris = ['file:///camera.jpg'];

    await app.launch();

    expect(await screen.findByLabelText('Cover photo')).toBeOnTheScreen();
    expect([...app.device.photos.values()]).toEqual(['file:///camera.jpg']);
  });
});

describe('the draft', () => {
  test('survives a restart', async () => {
    const { restart } = await renderSellScreen();
    await fillRequiredFields();

    await restart();
    await openSellTab();

    expect(screen.getByLabelText('Cover photo')).toBeOnTheScreen();
    expect(getInput('Title')).toHaveDisplayValue('Organic Chemistry');
    expect(screen.getByRole('button', { name: 'Remove CHM 113' })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Good' })).toBeChecked();
    expect(getInput('Price')).toHaveDisplayValue('$40');
  });

  test('is discarded with its photo files after a confirmation', async () => {
    const { device } = await renderSellScreen();
    await fillRequiredFields();

    await pressButton('Discard draft');
    await pressButton('Discard');

    await waitFor(() => expect(getInput('Title')).toHaveDisplayValue(''));
    expect(screen.queryByText('Draft saved')).toBeNull();
    expect(device.photos.size).toBe(0);
  });
});
