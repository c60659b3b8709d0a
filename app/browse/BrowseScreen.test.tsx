import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildListing, buildUser, VIEWER } from '@/dev/testing/builders';
import { findCard, getCardTitles } from '@/dev/testing/listingGrid';
import { pressButton, pressControl } from '@/dev/testing/pressControl';
import { readQueryCache } from '@/dev/testing/readQueryCache';
import { createTestApp, renderApp } from '@/dev/testing/renderApp';

const chemistry = () => buildListing({ isbn: '9780134042282' });
const calculus = () => buildListing({ title: 'Calculus', courseCodes: ['MAT 265'] });

async function waitForStoredText(text) {
  await waitFor(async () => expect(await readQueryCache()).toContain(text));
}

describe('the grid', () => {
  it('marks own, free and reserved books and an earlier price', async () => {
    await renderApp({
      listings: [
        buildListing({ title: 'Algebra', seller: VIEWER, edition: '3' }),
        buildListing({ title: 'Biology', priceDollars: 0, status: 'reserved' }),
        buildListing({ title: 'Calculus', priceDollars: 30, previousPriceDollars: 45 }),
      ],
    });

    expect(await findCard('Algebra')).toHaveAccessibleName(/Yours, Good, 3rd ed\./);
    expect(await findCard('Biology')).toHaveAccessibleName(/Free, Reserved/);
    expect(await findCard('Calculus')).toHaveAccessibleName(/\$30, was \$45/);
  });

  it('retries a failed first page', async () => {
    const app = createTestApp({ listings: [chemistry()] });
    const restoreRoute = app.server.setError('get', '/listings', 'internal');
    await app.launch();
    await screen.findByText('Couldn’t load this');

    restoreRoute();
    await pressButton('Retry');

    expect(await findCard('Organic Chemistry')).toBeOnTheScreen();
  });

  it('renders cached books while the request is unanswered', async () => {
    const app = await renderApp({ listings: [chemistry()] });
    await waitForStoredText('Organic Chemistry');
    let sendReply;
    app.server.setHandler(
      'get',
      '/listings',
      () => new Promise((resolve) => (sendReply = resolve)),
    );

    await app.restart();

    expect(await findCard('Organic Chemistry')).toBeOnTheScreen();
    await waitFor(() => expect(sendReply).toBeDefined());
    await act(async () => sendReply({ items: [], nextCursor: null, isApproximate: false }));
  });

  it('shows cached books under the offline banner after a restart', async () => {
    const app = await renderApp({ listings: [chemistry()] });
    await waitForStoredText('Organic Chemistry');
    app.server.isReachable = false;

    await app.restart();

    expect(await screen.findByText('Offline – showing saved results')).toBeOnTheScreen();
    expect(getCardTitles()).toEqual(['Organic Chemistry']);
  });
});

describe('courses', () => {
  it('filters by a saved course', async () => {
    await renderApp({
      me: buildUser({ savedCourses: ['MAT 265'] }),
      listings: [chemistry(), calculus()],
    });

    await pressControl('radio', 'MAT 265');

    await waitFor(() => expect(getCardTitles()).toEqual(['Calculus']));
  });

  it('filters by a course badge, repeatedly, without saving the course', async () => {
    const { data } = await renderApp({ listings: [chemistry(), calculus()] });
    await pressButton('Show MAT 265 books');
    await pressButton('Remove MAT 265');
    await findCard('Organic Chemistry');

    await pressButton('Show MAT 265 books');

    await waitFor(() => expect(getCardTitles()).toEqual(['Calculus']));
    expect(data.me.savedCourses).toEqual([]);
  });

  it('saves and selects a suggested course', async () => {
    const { server, data } = await renderApp({ listings: [calculus()] });
    server.setHandler('get', '/courses', () => ({ items: ['MAT 265'], nextCursor: null }));
    await pressButton('Add course');

    await pressButton('Add MAT 265');

    expect(await screen.findByText('MAT 265 saved')).toBeOnTheScreen();
    expect(data.me.savedCourses).toEqual(['MAT 265']);
  });

  it('keeps a course saved on another device when it adds one', async () => {
    const { data } = await renderApp({ listings: [calculus()] });
    await pressButton('Add course');
    data.me.savedCourses = ['BIO 181'];

    fireEvent.changeText(await screen.findByLabelText('Course code'), 'chm113');
    await pressButton('Save course');

    await waitFor(() => expect(data.me.savedCourses).toEqual(['BIO 181', 'CHM 113']));
  });

  it('saves several courses that are separated by commas', async () => {
    const { data } = await renderApp({ me: buildUser({ savedCourses: ['BIO 181'] }) });
    await pressButton('Add course');

    fireEvent.changeText(await screen.findByLabelText('Course code'), 'chm113, bio 181,MAT 265,');
    await pressButton('Save course');

    expect(await screen.findByText('CHM 113, MAT 265 saved')).toBeOnTheScreen();
    expect(data.me.savedCourses).toEqual(['BIO 181', 'CHM 113', 'MAT 265']);
  });

  it('refuses a list of courses that would exceed the limit', async () => {
    const savedCourses = Array.from({ length: 9 }, (_, index) => `CHM 10${index}`);
    await renderApp({ me: buildUser({ savedCourses }) });
    await pressButton('Add course');

    fireEvent.changeText(await screen.findByLabelText('Course code'), 'BIO 181, MAT 265');
    await pressButton('Save course');

    expect(await screen.findByRole('alert')).toHaveTextContent(/up to 10 courses/);
  });

  it.each(['CHM 1130', 'MAT 265, C 113', ','])('refuses %j with an example', async (text) => {
    await renderApp();
    await pressButton('Add course');

    fireEvent.changeText(await screen.findByLabelText('Course code'), text);
    await pressButton('Save course');

    expect(await screen.findByText('Use a course code like CHM 113')).toBeOnTheScreen();
  });

  it('explains the limit of 10 courses', async () => {
    const savedCourses = Array.from({ length: 10 }, (_, index) => `CHM 10${index}`);
    await renderApp({ me: buildUser({ savedCourses }) });

    await pressButton('Add course');

    expect(await screen.findByText(/You can save up to 10 courses/)).toBeOnTheScreen();
  });

  it('sets an alert from an empty course', async () => {
    const { data } = await renderApp();
    fireEvent.changeText(await screen.findByLabelText('Search books'), 'phy121');
    await pressButton('Filter by PHY 121');
    await screen.findByText('No books for this course yet');

    await pressButton('Save course and alert me');

    expect(
      await screen.findByText(/Your alert is on/, { includeHiddenElements: true }),
    ).toBeOnTheScreen();
    expect(data.me.savedCourses).toEqual(['PHY 121']);
  });

  it('offers to turn on alerts for a saved empty course when they are off', async () => {
    const { data } = await renderApp({
      me: buildUser({ savedCourses: ['PHY 121'], notifyCourseAlerts: false }),
    });
    await pressControl('radio', 'PHY 121');

    await pressButton('Turn on course alerts');

    await screen.findByText('Course alerts are on');
    expect(data.me.notifyCourseAlerts).toBe(true);
  });
});

describe('the book list', () => {
  async function selectListedBook() {
    const book = { isbn: '9780134042282', title: 'Organic Chemistry', isRequired: true };
    const { server } = await renderApp({
      me: buildUser({ savedCourses: ['CHM 113'] }),
      listings: [
        chemistry(),
        buildListing({ title: 'Lab Manual' }),
        buildListing({ title: 'Orgo', isbn: book.isbn, courseCodes: ['CHM 233'] }),
      ],
    });
    server.setHandler('get', '/courses/{code}/books', () => ({
      items: [{ ...book, copyCount: 2, lowestPriceDollars: 40 }],
      nextCursor: null,
    }));
    await pressControl('radio', 'CHM 113');
    await pressControl('checkbox', 'Organic Chemistry, Required, 2 copies from $40');
  }

  it('filters to a book across courses', async () => {
    await selectListedBook();

    await waitFor(() => expect(getCardTitles().sort()).toEqual(['Organic Chemistry', 'Orgo']));
  });

  it('returns to the course when the book’s chip is removed', async () => {
    await selectListedBook();

    await pressButton('Remove Organic Chemistry');

    await waitFor(() =>
      expect(getCardTitles().sort()).toEqual(['Lab Manual', 'Organic Chemistry']),
    );
  });
});
