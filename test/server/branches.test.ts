import { MOST_DIRECTORY_BYTES } from '../../domain/branches/reader/limits';
import { DAY } from '../../domain/time/clock';
import { MOST_CLOSURE_BYTES } from '../../functions/src/branches/closures';
import { directoryParts } from '../../functions/src/branches/directory';
import { serve } from '../../functions/src/serve';
import { entryWith, fileOf, largeFile } from '../support/branchFiles';
import { countReads } from '../support/countReads';
import { openTestBank, outcomeOf, VISITOR } from '../support/testBank';

const TOWYN = entryWith({ Identification: 'a/b', Name: 'Towyn', postal: { PostCode: 'LL22 9AA' } });
const REPAIRS = { branchId: 'rhyl', from: '2026-01-15', to: '2026-01-20', reason: 'Repairs' };

let bank;
const list = version => serve(bank, 'listBranches', VISITOR, { version });
const publish = file => bank.agent.call('publishBranches', { file });
const attempt = (name, input) => outcomeOf(bank.agent.call(name, input));
const partCount = async () => (await directoryParts(bank).select().get()).size;
const closures = async () => (await list()).calendar.closures;

beforeEach(async () => {
  bank = await openTestBank();
  await publish(fileOf([entryWith(), TOWYN]));
});

test('a file replaces the directory, reports what it skipped, and needs no sign-in to read', async () => {
  expect(await publish(fileOf([entryWith(), { ...TOWYN, Type: 'Mobile' }]))).toMatchObject({
    published: 1,
    skipped: [{ id: 'a/b', reason: 'A mobile branch’s stop' }],
  });
  expect((await list()).branches).toMatchObject([
    {
      id: 'rhyl',
      name: 'Rhyl',
      town: 'Rhyl',
      openingHours: 'Mon to Fri: 9:30am to 4:30pm; Sat to Sun: Closed',
    },
  ]);
});

test('only the part that has changed is sent again', async () => {
  const { version } = await list();
  expect(await list(version)).toMatchObject({ version, branches: null, calendar: null });
  expect(await countReads(() => list(version))).toBe(8);

  await bank.agent.call('closeBranch', REPAIRS);
  const closed = await list(version);
  expect(closed).toMatchObject({ branches: null, calendar: { closures: [REPAIRS] } });

  await publish(fileOf([entryWith()]));
  const republished = await list(closed.version);
  expect(republished).toMatchObject({ branches: [{ id: 'rhyl' }], calendar: null });

  bank.clock.set('2027-01-04T10:00Z');
  expect((await list(republished.version)).calendar).toMatchObject({
    closures: [],
    holidays: { '2028-12-25': 'Christmas Day' },
  });
});

test('a refused file or a publish that is cut off leaves the old directory', async () => {
  const before = await list();
  for (const file of ['<html>', '{}', fileOf([{}]), ' '.repeat(20 * 2 ** 20 + 1)])
    expect(await outcomeOf(publish(file))).toBe('invalid_input');

  vi.spyOn(bank.db, 'runTransaction').mockRejectedValueOnce(new Error('Cut off'));
  await expect(publish(fileOf([TOWYN]))).rejects.toThrow('Cut off');
  expect(await list()).toEqual(before);

  bank.securityClock.advance(2 * DAY);
  await publish(fileOf([TOWYN]));
  expect(await partCount()).toBe(1);
});

test('a directory too big for one document comes back whole, and one of two racing files wins', async () => {
  await publish(largeFile(3500));
  expect(await partCount()).toBe(2);
  expect((await list()).branches).toHaveLength(3500);

  await Promise.all([publish(largeFile(10)), publish(largeFile(20))]);
  expect([10, 20]).toContain((await list()).branches.length);
  expect(await partCount()).toBe(1);
});

test('closures and holidays outlast a new file, and can be corrected or cancelled', async () => {
  const forGood = { branchId: 'a/b', from: '2026-06-01', to: null, reason: 'Moving' };
  for (const closure of [REPAIRS, REPAIRS, { ...forGood, from: '2026-05-01' }, forGood])
    await bank.agent.call('closeBranch', closure);
  await bank.agent.call('addHoliday', { date: '2026-07-20', name: 'World Cup holiday' });
  await publish(fileOf([TOWYN, entryWith({ Name: 'Rhyl Central' })]));
  expect((await list()).calendar).toMatchObject({
    closures: [REPAIRS, forGood],
    holidays: { '2026-07-20': 'World Cup holiday', '2026-08-31': 'Summer bank holiday' },
  });

  const { reason, ...days } = REPAIRS;
  await bank.agent.call('cancelBranchClosure', days);
  await bank.agent.call('removeHoliday', { date: '2026-07-20' });
  expect(await closures()).toEqual([forGood]);
  expect((await list()).calendar.holidays).not.toHaveProperty('2026-07-20');
  expect(await attempt('cancelBranchClosure', days)).toBe('not_found');
});

test('a closure shuts every entry at that address', async () => {
  await publish(fileOf([entryWith(), entryWith({ Identification: 'twin' }), TOWYN]));
  await bank.agent.call('closeBranch', REPAIRS);
  expect((await closures()).map(({ branchId }) => branchId)).toEqual(['rhyl', 'twin']);
});

test('closures and holidays that make no sense are refused', async () => {
  const close = changes => attempt('closeBranch', { ...REPAIRS, ...changes });
  expect(await close({ branchId: 'nowhere' })).toBe('not_found');
  expect(await close({ from: '2026-01-21' })).toBe('invalid_input');
  expect(await close({ from: '2026-01-01', to: '2026-01-14' })).toBe('invalid_input');
  expect(await close({ reason: ' ' })).toBe('invalid_input');
  expect(await attempt('addHoliday', { date: '2026-01-14', name: 'Late' })).toBe('invalid_input');
  expect(await attempt('removeHoliday', { date: '2026-12-25' })).toBe('not_found');
  expect(await closures()).toEqual([]);
});

test('a one-off holiday is kept everywhere, or in the one nation named', async () => {
  const scottish = { date: '2026-06-16', nation: 'scotland' };
  await bank.agent.call('addHoliday', { ...scottish, name: 'World Cup holiday' });
  await bank.agent.call('addHoliday', { date: '2026-07-20', name: 'Jubilee' });
  async function keptOn(date) {
    const { holidays, nationalHolidays } = (await list()).calendar;
    return [holidays, nationalHolidays.scotland, nationalHolidays.northernIreland].map(
      each => date in each,
    );
  }
  expect(await keptOn('2026-07-20')).toEqual([true, true, true]);
  expect(await keptOn('2026-06-16')).toEqual([false, true, false]);
  await bank.agent.call('removeHoliday', scottish);
  expect(await keptOn('2026-06-16')).toEqual([false, false, false]);
});

test('closures of branches that have left the file give up their room, and no others do', async () => {
  const fillWith = branchIdOf =>
    bank.db.doc('reference/branchClosures').set({
      closures: Array.from({ length: 2000 }, (_, n) => ({ ...REPAIRS, branchId: branchIdOf(n) })),
    });
  await fillWith(() => 'a/b');
  expect(await attempt('closeBranch', REPAIRS)).toBe('over_limit');
  await fillWith(n => (n === 0 ? 'a/b' : `left${n}`));
  await bank.agent.call('closeBranch', REPAIRS);
  expect((await closures()).map(({ branchId }) => branchId)).toEqual(['a/b', 'rhyl']);
});

test('the largest directory and its closures leave 100 KB spare in Android’s 2 MB entry', () => {
  expect(MOST_DIRECTORY_BYTES + MOST_CLOSURE_BYTES).toBeLessThan(2e6 - 100_000);
});
