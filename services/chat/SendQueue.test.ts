import * as fc from 'fast-check';

import { createQueueHarness } from '@/dev/testing/createQueueHarness';
import { ACK_TIMEOUT_MS, MAX_INTERNAL_ERROR_COUNT } from '@/services/chat/SendQueue';

async function createQueueWith(...clientIds: string[]) {
  const harness = createQueueHarness();
  await Promise.all(clientIds.map(harness.enqueue));
  return harness;
}

it('sends a message only after it is stored', async () => {
  const harness = createQueueHarness();
  let finishWrite = () => {};
  harness.storage.write.mockReturnValueOnce(new Promise((resolve) => (finishWrite = resolve)));

  const enqueued = harness.enqueue('a');
  await jest.advanceTimersByTimeAsync(0);
  harness.connect();
  expect(harness.getSentIds()).toEqual([]);

  finishWrite();
  await enqueued;
  expect(harness.getSentIds()).toEqual(['a']);
});

it('does not overwrite stored messages that it failed to read at launch', async () => {
  const harness = await createQueueWith('a');
  harness.storage.read.mockRejectedValueOnce(new Error('database locked'));
  await harness.restart();

  await harness.enqueue('b');

  expect(harness.getStoredMessages().map(({ clientId }) => clientId)).toEqual(['a', 'b']);
});

it('reports a failed write and still sends the message', async () => {
  const harness = createQueueHarness();
  harness.storage.write.mockRejectedValueOnce(new Error('disk full'));

  await expect(harness.enqueue('a')).rejects.toThrow('disk full');

  expect(harness.getSentIds()).toEqual(['a']);
});

it('sends the next message only after the ack', async () => {
  const harness = await createQueueWith('a', 'b');
  expect(harness.getSentIds()).toEqual(['a']);

  harness.acknowledge('a');

  expect(harness.getSentIds()).toEqual(['a', 'b']);
});

it('resends after the ack timeout', async () => {
  const harness = await createQueueWith('a');

  jest.advanceTimersByTime(ACK_TIMEOUT_MS);

  expect(harness.getSentIds()).toEqual(['a', 'a']);
});

it('resends as soon as the socket reconnects', async () => {
  const harness = await createQueueWith('a');

  harness.disconnect();
  harness.connect();

  expect(harness.getSentIds()).toEqual(['a', 'a']);
});

it('waits out a rate limit and resumes', async () => {
  const harness = await createQueueWith('a');

  harness.refuse('a', 'rate', 40);
  jest.advanceTimersByTime(39_999);
  expect(harness.getSentIds()).toEqual(['a']);

  jest.advanceTimersByTime(1);
  expect(harness.getSentIds()).toEqual(['a', 'a']);
});

it('keeps a message with a final error across a restart and sends the ones behind it', async () => {
  const harness = await createQueueWith('a', 'b');

  harness.refuse('a', 'conversation_closed');
  harness.acknowledge('b');
  await jest.advanceTimersByTimeAsync(0);
  await harness.restart();

  expect(harness.getSentIds()).toEqual(['a', 'b']);
  expect(harness.getQueue().getState().messages).toMatchObject([
    { clientId: 'a', errorCode: 'conversation_closed' },
  ]);
});

it('fails a message that keeps causing internal errors', async () => {
  const harness = await createQueueWith('a');

  for (let count = 0; count <= MAX_INTERNAL_ERROR_COUNT; count += 1) {
    harness.refuse('a', 'internal');
    jest.advanceTimersToNextTimer();
  }

  expect(harness.frames).toHaveLength(MAX_INTERNAL_ERROR_COUNT + 1);
  expect(harness.getQueue().getState().messages).toMatchObject([{ errorCode: 'internal' }]);
});

it('retries a failed message under its original clientId', async () => {
  const harness = await createQueueWith('a');
  harness.refuse('a', 'user_unavailable');

  await harness.getQueue().retry('a');

  expect(harness.getSentIds()).toEqual(['a', 'a']);
});

it('discards a failed message but never one that may be in flight', async () => {
  const harness = await createQueueWith('a', 'b');
  harness.refuse('a', 'user_unavailable');

  await harness.getQueue().discard('a');
  await harness.getQueue().discard('b');

  expect(harness.getStoredMessages()).toMatchObject([{ clientId: 'b' }]);
});

it('keeps stored messages ahead of one that is queued during the restore', async () => {
  const harness = await createQueueWith('a');

  await Promise.all([harness.restart(), harness.enqueue('b')]);

  expect(harness.getStoredMessages()).toMatchObject([{ clientId: 'a' }, { clientId: 'b' }]);
});

it('delivers every message once and in order through drops, errors and restarts', async () => {
  const step = fc.constantFrom(
    ...(['enqueue', 'enqueue', 'deliver', 'dropFrame', 'dropAck', 'rate', 'unavailable'] as const),
    ...(['disconnect', 'connect', 'restart', 'advanceClock'] as const),
  );

  const property = fc.asyncProperty(fc.array(step, { size: 'medium' }), async (steps) => {
    const harness = createQueueHarness();
    const enqueuedIds: string[] = [];
    // Like the server, a set stores a clientId once and keeps the order of first arrival.
    const deliveredIds = new Set<string>();

    function receiveFrame(outcome: string) {
      const clientId = harness.frames.shift()?.clientId;
      if (clientId === undefined || outcome === 'dropFrame') {
        return;
      }
      if (outcome === 'rate' || outcome === 'unavailable') {
        return harness.refuse(clientId, outcome, 30);
      }
      deliveredIds.add(clientId);
      if (outcome === 'deliver') {
        harness.acknowledge(clientId);
      }
    }

    for (const [index, name] of steps.entries()) {
      if (name === 'enqueue') {
        enqueuedIds.push(`message-${index}`);
        await harness.enqueue(`message-${index}`);
      } else if (name === 'advanceClock') {
        await jest.advanceTimersByTimeAsync(ACK_TIMEOUT_MS);
      } else if (name === 'disconnect' || name === 'connect' || name === 'restart') {
        await harness[name]();
      } else {
        receiveFrame(name);
      }
    }
    harness.connect();
    while (harness.frames.length > 0) {
      receiveFrame('deliver');
    }
    await jest.advanceTimersByTimeAsync(0);

    expect([...deliveredIds]).toEqual(enqueuedIds);
    expect(harness.getStoredMessages()).toEqual([]);
  });

  await fc.assert(property, { seed: 20270111, numRuns: 200 });
});
