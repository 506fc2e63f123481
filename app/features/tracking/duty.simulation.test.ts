import AsyncStorage from '@react-native-async-storage/async-storage';

import { createPhone, getPositionAt, MINUTE_MS } from '../../../tests/duty/phone';
import type { Fault } from '../../../tests/duty/stubServer';

const STEP_COUNT = 150;
const MAX_CLOCK_CHANGE_MS = 24 * 60 * MINUTE_MS;
const MEMBERS = ['ben', 'dara'];
const FAULTS: Fault[] = [
  'no_signal',
  'no_signal',
  'lost_response',
  'stalled_response',
  { status: 500 },
  { status: 401, body: { code: 'unauthorised', message: 'Sign in' } },
];

/** The Park–Miller generator. */
function createRandom(seed: number) {
  let state = seed * 7919;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

/** Makes queue writes fail, or stop for good as in a killed process. Returns the undo function. */
function injectStorageFaults(getRandom: () => number) {
  const { setItem, removeItem } = AsyncStorage;
  async function runWithFaults(key: string, write: () => Promise<void>) {
    const roll = /queue|track-session/.test(key) ? getRandom() : 1;
    if (roll < 0.08) throw new Error('disk full');
    await write();
    if (roll < 0.1) await new Promise(() => {});
  }
  AsyncStorage.setItem = (key, value) => runWithFaults(key, () => setItem(key, value));
  AsyncStorage.removeItem = (key) => runWithFaults(key, () => removeItem(key));
  return () => Object.assign(AsyncStorage, { setItem, removeItem });
}

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'every confirmed clock record arrives once, in order, with its time and member (seed %i)',
  async (seed) => {
    const getRandom = createRandom(seed);
    const pickItem = <Item>(items: Item[]) => items[Math.floor(getRandom() * items.length)];
    const phone = await createPhone();
    const submittedNotes: string[] = [];
    const confirmedNotes: string[] = [];
    const submittedTimes = new Map<string, string>();
    phone.server.getFault = () => (getRandom() < 0.4 ? pickItem(FAULTS) : undefined);
    const restoreStorage = injectStorageFaults(getRandom);

    for (let step = 0; step < STEP_COUNT; step += 1) {
      const roll = getRandom();
      const memberId = phone.runtime.sessionStore.getState().member?.id;
      if (!memberId || roll < 0.05) {
        await phone.signIn(pickItem(MEMBERS) ?? '');
      } else if (roll < 0.25) {
        phone.restart();
      } else if (roll < 0.32) {
        jest.setSystemTime(Date.now() + Math.round((2 * getRandom() - 1) * MAX_CLOCK_CHANGE_MS));
      } else if (roll < 0.65) {
        const note = `${memberId} ${step}`;
        submittedNotes.push(note);
        submittedTimes.set(note, new Date().toISOString());
        phone.submitRecord(getRandom() < 0.6 ? 'in' : 'out', note).then(
          () => confirmedNotes.push(note),
          (error) => expect(error.message).toBe('disk full'),
        );
      } else {
        void phone.location.setPosition(getPositionAt(step * 150));
      }
      await phone.advanceTime(getRandom() * MINUTE_MS);
    }

    restoreStorage();
    phone.setSignal(true);
    phone.restart();
    for (const memberId of MEMBERS) await phone.signIn(memberId);
    phone.runtime.dispose();

    expect(confirmedNotes.length).toBeGreaterThan(10);
    for (const memberId of MEMBERS) {
      const arrivedNotes = [...phone.server.records.values()]
        .filter(({ token }) => token === memberId)
        .map(({ body }) => body.note);
      const expectedNotes = submittedNotes.filter(
        (note) =>
          note.startsWith(memberId) &&
          (confirmedNotes.includes(note) || arrivedNotes.includes(note)),
      );
      expect(arrivedNotes).toEqual(expectedNotes);
      expect(phone.getQueue(memberId).entries).toEqual([]);
    }
    for (const { body } of phone.server.records.values()) {
      expect(body.at).toBe(submittedTimes.get(body.note ?? ''));
    }
  },
);
