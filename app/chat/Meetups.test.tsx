import { act, fireEvent, screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { startOfToday } from 'date-fns/startOfToday';

import { fillFields } from '@/dev/testing/accountActions';
import { simulateAndroidBack } from '@/dev/testing/androidBack';
import { buildListing, SELLER, VIEWER } from '@/dev/testing/builders';
import { pressButton, pressControl } from '@/dev/testing/pressControl';
import { openConversation, renderConversation } from '@/dev/testing/renderConversation';

const getDayAt = (dayOffset: number, hours: number) =>
  new Date(addDays(startOfToday(), dayOffset).setHours(hours, 30));

const PROPOSAL = {
  kind: 'meetup',
  meetupSpot: 'Student Union',
  meetupAt: getDayAt(1, 14).toISOString(),
  meetupState: 'proposed',
} as const;

describe('suggesting', () => {
  it('sends the chosen spot, day and time', async () => {
    const { data, device } = await renderConversation();
    await pressButton('Suggest meetup');

    await pressControl('radio', 'Student Union');
    await pressControl('radio', 'Tomorrow');
    await pressButton(/^Time, /);
    await act(async () => device.pickDate(getDayAt(0, 14)));
    await pressButton('Send suggestion');

    expect(await screen.findByText('Waiting for Maya O. to answer')).toBeOnTheScreen();
    expect(data.messages).toMatchObject([PROPOSAL]);
  });

  it('asks before a typed spot is lost', async () => {
    await renderConversation();
    const pressBack = simulateAndroidBack();
    await pressButton('Suggest meetup');
    await fillFields({ 'Another spot': 'North Quad' });

    await pressBack();
    await pressButton('Keep writing');

    expect(screen.getByLabelText('Another spot')).toHaveDisplayValue('North Quad');
  });

  it('queues a typed spot and a picked date while offline', async () => {
    const app = await renderConversation();
    await app.setOnline(false);
    await pressButton('Suggest meetup');

    const spotInput = await screen.findByLabelText('Another spot');
    await act(async () => fireEvent.changeText(spotInput, ' North  Quad '));
    await pressControl('radio', 'Other');
    await act(async () => app.device.pickDate(getDayAt(10, 0)));
    await pressButton('Send suggestion');
    await screen.findByText('Pending');
    await app.setOnline(true);

    await screen.findByText(/· Sent$/);
    const [message] = app.data.messages;
    expect(message?.meetupSpot).toBe('North Quad');
    expect(new Date(message?.meetupAt ?? '').getDate()).toBe(getDayAt(10, 0).getDate());
  });

  it('refuses a time that has passed', async () => {
    const { data, device } = await renderConversation();
    await pressButton('Suggest meetup');

    await pressControl('radio', 'Today');
    await pressButton(/^Time, /);
    await act(async () => device.pickDate(startOfToday()));
    await pressButton('Send suggestion');

    expect(await screen.findByText('That time has passed. Choose a later one.')).toBeOnTheScreen();
    expect(data.messages).toEqual([]);
  });
});

describe('answering', () => {
  it('pins an accepted meetup on Messages', async () => {
    await renderConversation([PROPOSAL]);

    await pressButton('Accept');
    await screen.findByText('Meetup accepted');
    await pressButton('Back');

    expect(await screen.findByText('Tomorrow, 2:30 PM · Student Union')).toBeOnTheScreen();
    expect(screen.getByText('Meet Maya O. · bring $40')).toBeOnTheScreen();
  });

  it('shows a declined meetup', async () => {
    await renderConversation([PROPOSAL]);

    await pressButton('Decline');

    expect(await screen.findByText('Meetup declined')).toBeOnTheScreen();
  });

  it.each([
    [{ senderId: VIEWER.id }, 'Waiting for Maya O. to answer'],
    [{ meetupState: 'superseded' }, 'Replaced by a newer one'],
    [{ meetupAt: getDayAt(-1, 14).toISOString() }, 'Time has passed'],
  ] as const)('offers no answer for %j', async (overrides, label) => {
    await renderConversation([{ ...PROPOSAL, ...overrides }]);

    expect(await screen.findByText(label)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Accept' })).not.toBeOnTheScreen();
  });
});

describe('closing the sale', () => {
  const pastMeetup = { messageId: 'id', meetupSpot: 'Quad', meetupAt: '2020-01-01T12:00:00Z' };

  async function renderAsSeller(acceptedMeetup?: typeof pastMeetup) {
    const listing = buildListing({ seller: VIEWER });
    const roles = { sellerId: VIEWER.id, buyerId: SELLER.id };
    const app = await renderConversation([{}], { ...roles, listingId: listing.id, acceptedMeetup });
    app.data.listings.push(listing);
    const getPatches = () =>
      app.server.getRequests('patch', '/listings/{id}').map(({ body }) => body);
    return { ...app, getPatches };
  }

  it('reserves the book for this buyer with one tap', async () => {
    const { getPatches } = await renderAsSeller();

    await pressButton('Reserve for Maya O.');

    expect(await screen.findByText('$40 · Reserved for Maya O.')).toBeOnTheScreen();
    expect(getPatches()).toEqual([{ status: 'reserved', reservedForId: SELLER.id }]);
  });

  it('asks the seller after the meetup whether the book sold', async () => {
    const { getPatches } = await renderAsSeller(pastMeetup);

    await pressButton('Mark sold');
    await pressButton('Mark sold');

    await screen.findByRole('button', { name: /^View listing.*Sold$/ });
    expect(screen.queryByText('Did the book sell?')).not.toBeOnTheScreen();
    expect(getPatches()).toEqual([{ status: 'sold' }]);
  });

  it('does not ask again after "Not yet"', async () => {
    await renderAsSeller(pastMeetup);
    await pressButton('Not yet');
    await pressButton('Back');

    await openConversation();

    await screen.findByText('Hello');
    expect(screen.queryByText('Did the book sell?')).not.toBeOnTheScreen();
  });

  it('asks again after a later meetup', async () => {
    const app = await renderAsSeller(pastMeetup);
    await pressButton('Not yet');
    app.conversation.acceptedMeetup = { ...pastMeetup, messageId: 'later-id' };

    act(() =>
      app.server.emit({ type: 'conversation.updated', conversationId: app.conversation.id }),
    );

    expect(await screen.findByText('Did the book sell?')).toBeOnTheScreen();
  });

  it('does not ask before the meetup', async () => {
    await renderAsSeller({ ...pastMeetup, meetupAt: PROPOSAL.meetupAt });

    expect(screen.queryByText('Did the book sell?')).not.toBeOnTheScreen();
  });

  it('offers the buyer neither action', async () => {
    await renderConversation([{}], { acceptedMeetup: pastMeetup });

    expect(screen.queryByRole('button', { name: /Reserve for|Mark sold/ })).not.toBeOnTheScreen();
  });
});
