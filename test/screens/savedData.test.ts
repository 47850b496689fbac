import cloneDeep from 'lodash-es/cloneDeep';
import omit from 'lodash-es/omit';
import set from 'lodash-es/set';
import { upgradeKey } from '../../src/services/cacheUpgrades';
import { openOfflineCache } from '../../src/services/offlineCache';
import { createQueryClient } from '../../src/services/queries';
import { createStore } from '../../src/store';
import { displayChanged } from '../../src/store/displaySlice';
import { openSavedStore } from '../../src/store/savedStore';
import {
  cachedQueries,
  customerPhone,
  newcomerPhone,
  releasedStorage,
  savedState,
} from '../support/releasedData';
import { fc } from '../support/seeded';
import { storeOver } from './support/storeOver';

const KEY = 'coppice.state';
const RELEASED = releasedStorage().get(KEY);

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2026-01-15T10:00Z') }));

const stateFrom = async text =>
  (await openSavedStore(storeOver(new Map([[KEY, text]])))).store.getState();

const damagedAt = (path, value) =>
  stateFrom(JSON.stringify({ format: 1, state: set(cloneDeep(savedState), path, value) }));

describe('the saved state', () => {
  test('opens whole from 1.0.0, with the key of each instruction in doubt', async () => {
    const state = await stateFrom(RELEASED);
    // The instructions have moved. A renamed change counter only causes its area to be read again.
    expect(state).toMatchObject(
      omit(
        cloneDeep(savedState),
        'application.draft',
        'payment',
        'savings',
        'cheque.unanswered',
        'cheque.front.uri',
        'cheque.back.uri',
        'support.complaintDraft.id',
        'support.draft.photoUri',
        'support.outbox[0].photoUri',
        'support.outbox[0].photoKey',
        'session.current.changes.receipts',
      ),
    );
    expect(state.support.outbox[0].attachment).toEqual({ kind: 'photo', fileName: 'invoice.jpg' });
    for (const key of [
      savedState.payment.attempts[0].idempotencyKey,
      savedState.cheque.unanswered.idempotencyKey,
      savedState.savings.unanswered.moveId,
    ])
      expect(JSON.stringify(state)).toContain(key);

    const { application } = await stateFrom(releasedStorage(newcomerPhone).get(KEY));
    expect(application.drafts).toMatchObject([newcomerPhone[KEY].state.application.draft]);
    expect(state.application.drafts).toMatchObject([savedState.application.draft]);
  });

  test('has the name of each photo that 1.0.0 saved by its path', async () => {
    const taken = (name, key) => ({ uri: `file:///var/mobile/0A1B/Documents/photos/${name}`, key });
    const old = cloneDeep(savedState.application);
    Object.assign(old.draft.answers, {
      idDoc: taken('id.jpg', 'sent'),
      selfie: taken('me.jpg', null),
    });
    old.replies['loan:1'] = { text: 'Here it is', photo: taken('bill.jpg', null) };

    const { application, cheque } = await damagedAt('application', old);
    expect(cheque.front).toEqual({
      fileName: 'cheque-front.jpg',
      key: savedState.cheque.front.key,
    });
    expect(cheque.back).toEqual({ fileName: 'cheque-back.jpg', key: savedState.cheque.back.key });
    expect(application.drafts[0].answers.idDoc).toEqual({ fileName: 'id.jpg', key: 'sent' });
    expect(application.drafts[0].answers.selfie).toEqual({ fileName: 'me.jpg', key: null });
    expect(application.replies).toEqual({
      'loan:1': { text: 'Here it is', photo: { fileName: 'bill.jpg', key: null } },
    });
  });

  test('opens the same again once it is saved in the present format', async () => {
    const entries = releasedStorage();
    const { store, saved } = await openSavedStore(storeOver(entries));
    store.dispatch(displayChanged({ reduceMotion: true }));
    await saved();
    expect(JSON.parse(entries.get(KEY)).format).toBe(2);
    expect(await stateFrom(entries.get(KEY))).toEqual(store.getState());
  });

  test.each(['{', 'null', '[]', '"state"', '\0\0\0', '{"format":1,"state":7}', '{"state":{}}'])(
    'starts afresh from %j',
    async text => expect(await stateFrom(text)).toEqual(createStore({}).getState()),
  );

  test('keeps what came before a break in its JSON', async () => {
    const whole = await stateFrom(RELEASED);
    const cut = await stateFrom(RELEASED.slice(0, RELEASED.lastIndexOf('"seenSeqs"') + 4));
    expect(cut).toEqual(whole);
  });

  test('opens however short it is cut, and never with part of a key', async () => {
    const { moveId } = savedState.savings.unanswered;
    for (let length = 1; length < RELEASED.length; length += 13) {
      const opened = JSON.stringify(await stateFrom(RELEASED.slice(0, length)));
      expect(opened.includes(moveId.slice(0, 8))).toBe(opened.includes(moveId));
    }
  });

  test('loses only the field that is misshapen', async () => {
    const whole = await stateFrom(RELEASED);
    const path = fc.constantFrom(
      'display',
      'notice.remindsAt',
      'cheque.front',
      'session.current.changes',
      'support.draft',
      'support.outbox.0.trouble',
      'application.draft.answers.termMonths',
    );
    await fc.assert(
      fc.asyncProperty(path, fc.jsonValue(), async (at, value) => {
        const rest = state =>
          set(cloneDeep(state), at.replace('application.draft', 'application.drafts.0'), null);
        expect(rest(await damagedAt(at, value))).toEqual(rest(whole));
      }),
      { numRuns: 60 },
    );
    expect(await damagedAt('support.outbox.1', 7)).toEqual(whole);
    expect((await damagedAt('support.outbox', 'none')).support.outbox).toEqual([]);
    expect((await damagedAt('display.textSize', 'vast')).display.textSize).toBe('standard');
    expect((await damagedAt('session.current.locked', 0)).session.current.locked).toBe(true);
  });

  test("with its session lost, keeps a payment's key and leaves no draft for the next person", async () => {
    const opened = JSON.stringify(await damagedAt('session.current', 'nia'));
    expect(opened).toContain(savedState.payment.attempts[0].idempotencyKey);
    expect(opened).not.toMatch(/file:|Michał|8,000/);
  });

  test('is not overwritten when it could not be read', async () => {
    const storage = { getItem: () => Promise.reject(new Error('Busy')), setItem: jest.fn() };
    await expect(openSavedStore(storage)).rejects.toThrow('Busy');
    expect(storage.setItem).not.toHaveBeenCalled();
  });

  test('is not called saved until a write has succeeded', async () => {
    const storage = storeOver();
    const fullDisk = jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Full'));
    const { store, saved } = await openSavedStore(storage);
    store.dispatch(displayChanged({ textSize: 'largest' }));
    await expect(saved()).rejects.toThrow('Full');
    fullDisk.mockRestore();
    await saved();
    expect(await storage.getItem(KEY)).toContain('largest');
  });
});

describe('the offline cache of 1.0.0', () => {
  async function openedFor(userId, phone = customerPhone) {
    const queries = createQueryClient();
    await openOfflineCache(queries, storeOver(releasedStorage(phone)), () => userId);
    return queries;
  }

  const { userId } = savedState.session.current;
  const missingFrom = queries =>
    cachedQueries
      .filter(({ queryKey }) => !queries.getQueryData(upgradeKey(queryKey)))
      .map(({ queryKey }) => queryKey[0]);

  test('opens whole (a read that is missing needs an upgrade in cacheUpgrades.ts)', async () => {
    const queries = await openedFor(userId);
    expect(missingFrom(queries)).toEqual([]);
    for (const { queryKey, state } of cachedQueries)
      expect(queries.getQueryState(upgradeKey(queryKey))).toMatchObject({
        data: state.data,
        dataUpdatedAt: state.dataUpdatedAt,
        isInvalidated: true,
      });
  });

  test('shows its complaints in the list of cases', async () => {
    const { pages } = (await openedFor(userId)).getQueryData(['listCases', {}]);
    expect(pages[0].items[0]).toMatchObject({ kind: 'complaint', extendedBecause: null });
  });

  test('loses only an answer that no longer fits its call', async () => {
    const phone = cloneDeep(customerPhone);
    delete phone['coppice.cache.customer'].clientState.queries[0].state.data.unread;
    expect(missingFrom(await openedFor(userId, phone))).toEqual(['getHome']);
  });

  test('gives another customer only the public part', async () => {
    const queries = await openedFor('tom');
    expect(queries.getQueryData(['getHome', {}])).toBeUndefined();
    expect(queries.getQueryData(['getPriceList', {}])).toBeDefined();
  });
});
