import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { entryWith, fileOf } from '../support/branchFiles';

const folder = mkdtempSync(join(tmpdir(), 'branches-'));
afterAll(() => rmSync(folder, { recursive: true }));

function saved(name, contents) {
  writeFileSync(join(folder, name), contents);
  return join(folder, name);
}

const check = (...args) =>
  spawnSync('npm', ['run', '-s', 'branches:check', '--', ...args], {
    encoding: 'utf8',
    env: { ...process.env, TZ: 'Pacific/Auckland' },
  });

test('--json prints only the report, in UK time wherever it runs', () => {
  const entries = [
    entryWith(),
    { Identification: 'bare', Name: 'Quayside' },
    entryWith({ Identification: 'van', Type: 'Mobile' }),
  ];
  const queries = saved('queries.json', '\ufeff["abergele", "("]');
  const file = saved('branches.json', fileOf(entries));
  const { stdout } = check(file, '--at', '2026-08-28T16:30', '--searches', queries, '--json');
  expect(JSON.parse(stdout)).toEqual({
    branches: [
      {
        id: 'rhyl',
        name: 'Rhyl',
        town: 'Rhyl',
        postcode: 'LL18 1AA',
        open: false,
        opensAt: '2026-09-01T08:30:00.000Z',
      },
      { id: 'bare', name: 'Quayside', town: null, postcode: null, open: null, opensAt: null },
    ],
    skipped: [{ id: 'van', reason: 'A mobile branch’s stop' }],
    searches: [
      { query: 'abergele', ids: ['rhyl'] },
      { query: '(', ids: [] },
    ],
  });
});

test('a file that is not UTF-8 fails with the cause, rather than garbling its names', () => {
  const file = saved('ansi.json', Buffer.from(fileOf([entryWith({ Name: 'Cwmbrân' })]), 'latin1'));
  expect(check(file)).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('Save it as UTF-8'),
  });
});
