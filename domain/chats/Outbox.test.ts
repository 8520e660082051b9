import fc from 'fast-check';
import { SAMPLE_PHOTO } from '../../dev/fakes/FakePhotoPicker';
import { buildPeer } from '../../test/helpers/chatBuilders';
import { MAX_OUTBOX_SIZE, Outbox } from './Outbox';
import type { OutboxEntry, OutboxStorage, SendResult } from './outboxEntry';

const SENT: SendResult = { status: 'sent' };
const INTERRUPTED: SendResult = { status: 'interrupted' };
const FAILED: SendResult = { status: 'failed', errorCode: 'chat_unavailable' };

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

/** An outbox whose sends wait in `requests` until the test answers them. */
class TestPhone {
  readonly storedEntries = new Map<string, OutboxEntry>();
  readonly storage: OutboxStorage = {
    // Storage lists its keys in no particular order.
    list: async () => [...this.storedEntries.values()].reverse(),
    save: async (entry) => void this.storedEntries.set(entry.id, entry),
    remove: async ({ id }) => void this.storedEntries.delete(id),
    retainPhoto: async (photo) => ({ ...photo, uri: 'retained' }),
  };
  requests: { entry: OutboxEntry; resolve: (result: SendResult) => void }[] = [];
  outbox = this.launch();

  launch() {
    const send = (entry) =>
      new Promise<SendResult>((resolve) => this.requests.push({ entry, resolve }));
    const outbox = new Outbox({
      storage: this.storage,
      transport: { send },
      reportError: jest.fn(),
    });
    outbox.setOnline(true);
    outbox.start();
    return outbox;
  }

  async restart() {
    this.outbox.stop();
    this.requests = [];
    this.outbox = this.launch();
    await flushPromises();
  }

  enqueue(id: string, peerId = 'peer', photo: typeof SAMPLE_PHOTO | null = null) {
    return this.outbox.enqueue({ id, peer: buildPeer(peerId), vacancyId: null, text: id, photo });
  }

  async answer(result: SendResult, index = 0) {
    this.requests.splice(index, 1)[0]?.resolve(result);
    await flushPromises();
  }

  listRequestIds() {
    return this.requests.map(({ entry }) => entry.id);
  }
}

let phone: TestPhone;

beforeEach(() => {
  jest.useFakeTimers();
  phone = new TestPhone();
});

it('sends one message at a time to each recipient', async () => {
  await Promise.all([phone.enqueue('a'), phone.enqueue('b'), phone.enqueue('c', 'other')]);
  expect(phone.listRequestIds()).toEqual(['a', 'c']);
});

it('sends a photo before a later text, from its retained copy', async () => {
  await Promise.all([phone.enqueue('a', 'peer', SAMPLE_PHOTO), phone.enqueue('b')]);
  expect(phone.requests.map(({ entry }) => entry.photo?.uri)).toEqual(['retained']);
});

it('drains once when the connection is reported unknown, lost and back', async () => {
  phone.outbox.setOnline(false);
  await phone.enqueue('a');
  for (const isOnline of [true, false, true]) phone.outbox.setOnline(isOnline);
  expect(phone.listRequestIds()).toEqual(['a']);
});

it('doubles the delay after each transient failure', async () => {
  await phone.enqueue('a');
  const startMs = Date.now();
  const delaysMs: number[] = [];
  while (delaysMs.length < 3) {
    await phone.answer(INTERRUPTED);
    await jest.advanceTimersToNextTimerAsync();
    delaysMs.push(Date.now() - startMs);
  }
  expect(delaysMs).toEqual([1000, 3000, 7000]);
});

it('skips the back-off after a reconnection', async () => {
  await phone.enqueue('a');
  await phone.answer(INTERRUPTED);
  phone.outbox.setOnline(true);
  expect(phone.listRequestIds()).toEqual(['a']);
});

describe('after a permanent failure', () => {
  beforeEach(async () => {
    await phone.enqueue('a');
    await phone.answer(FAILED);
  });

  it('sends the next message', async () => {
    await phone.enqueue('b');
    expect(phone.listRequestIds()).toEqual(['b']);
  });

  it('keeps the failure across a restart', async () => {
    await phone.restart();
    expect(phone.outbox.getEntries()).toMatchObject([{ id: 'a', ...FAILED }]);
  });

  it('sends the message again on a retry', async () => {
    await phone.outbox.retry('a');
    expect(phone.listRequestIds()).toEqual(['a']);
  });

  it('deletes the message on a discard', async () => {
    await phone.outbox.discard('a');
    await phone.restart();
    expect(phone.outbox.getEntries()).toEqual([]);
  });
});

it('rejects and never sends a message that it could not store', async () => {
  phone.storage.save = () => Promise.reject(new Error('disk full'));
  await expect(phone.enqueue('a')).rejects.toThrow('disk full');
  expect(phone.listRequestIds()).toEqual([]);
});

it('refuses a message past its size limit', async () => {
  for (let index = 0; index < MAX_OUTBOX_SIZE; index += 1) await phone.enqueue(`m${index}`);
  await expect(phone.enqueue('extra')).rejects.toMatchObject({ code: 'outbox_full' });
});

it('stores nothing once stopped', async () => {
  await phone.enqueue('a');
  phone.outbox.stop();
  phone.storedEntries.clear();
  await phone.answer(FAILED);
  expect(phone.storedEntries.size).toBe(0);
});

it('delivers every message once and in order under disconnects, restarts and lost acknowledgements', async () => {
  const action = fc.record({
    name: fc.constantFrom(
      ...(['enqueue', 'enqueue', 'enqueue', 'acknowledge', 'loseAck', 'loseRequest'] as const),
      ...(['commitThenRestart', 'restart', 'disconnect', 'reconnect', 'wait'] as const),
    ),
    peerId: fc.constantFrom('first', 'second'),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(action, { minLength: 10, maxLength: 60 }), async (actions) => {
      phone.outbox.stop();
      phone = new TestPhone();
      const expectedIds = { first: [] as string[], second: [] as string[] };
      // Like Firestore under create-only rules, the server keeps the first write of an id.
      const storedIds = { first: new Set<string>(), second: new Set<string>() };
      const commitEntry = (index: number) => {
        const entry = phone.requests[index]?.entry;
        if (entry) storedIds[entry.peer.id].add(entry.id);
      };

      for (const [step, { name, peerId }] of actions.entries()) {
        // The newest request is answered first, which would expose two concurrent sends.
        const index = phone.requests.map(({ entry }) => entry.peer.id).lastIndexOf(peerId);
        if (name === 'enqueue') {
          await phone.enqueue(`m${step}`, peerId);
          expectedIds[peerId].push(`m${step}`);
        }
        if (['acknowledge', 'loseAck', 'commitThenRestart'].includes(name)) commitEntry(index);
        if (name === 'acknowledge' && index >= 0) await phone.answer(SENT, index);
        if (name.startsWith('lose') && index >= 0) await phone.answer(INTERRUPTED, index);
        if (name === 'restart' || name === 'commitThenRestart') await phone.restart();
        if (name.endsWith('connect')) phone.outbox.setOnline(name === 'reconnect');
        if (name === 'wait') await jest.advanceTimersByTimeAsync(5000);
      }

      phone.outbox.setOnline(true);
      await flushPromises();
      while (phone.requests.length > 0) {
        commitEntry(phone.requests.length - 1);
        await phone.answer(SENT, phone.requests.length - 1);
      }
      expect({ first: [...storedIds.first], second: [...storedIds.second] }).toEqual(expectedIds);
      expect(phone.storedEntries.size).toBe(0);
    }),
    { seed: 20_270_110, numRuns: 200 },
  );
}, 30_000);

it('keeps the cause on a message that is still sending after an interruption', async () => {
  await phone.enqueue('a');
  await phone.answer(INTERRUPTED);
  expect(phone.outbox.getEntries()).toMatchObject([
    { status: 'sending', errorCode: 'unavailable' },
  ]);
});

it('clears the cause of an interruption once the message is sent', async () => {
  await phone.enqueue('a');
  await phone.answer(INTERRUPTED);
  await jest.runOnlyPendingTimersAsync();
  await phone.answer(SENT);
  expect(phone.outbox.getEntries()).toMatchObject([{ status: 'sent', errorCode: null }]);
});
