import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { cleanUp, refusal } from '@test/backend';
import { spawnBackend } from '@test/backendProcess';
import { startMockModel } from '@test/mockModel';
import { officeCalendar } from '@test/officeCalendar';
import { post, readingRequest, receipt } from '@test/requests';

import { button, text } from '../../e2e/app';
import { name, version } from '../../package.json';
import { expectChartToWork, expectOnPage, openPage } from './page';

jest.setTimeout(300_000);

const ROOT = join(__dirname, '../..');
const folder = mkdtempSync(join(tmpdir(), 'package-'));
const command = join(folder, 'node_modules/.bin', name);

beforeAll(() => {
  const env = { ...process.env, EXPO_PUBLIC_DEMO: '' };
  execFileSync('npm', ['run', 'package'], { cwd: ROOT, env, stdio: 'pipe' });
  const tarball = join(ROOT, `dist/${name}-${version}.tgz`);
  execFileSync('npm', ['install', '--prefix', folder, tarball], { cwd: folder, stdio: 'pipe' });
}, 1_200_000);

afterAll(() => rmSync(folder, { recursive: true }));

async function serve(settings = {}) {
  const backend = await spawnBackend(settings, [command], folder);
  cleanUp(backend.stop);
  return backend.url;
}

test('it installs with its licence and notices, and without React Native', () => {
  const installed = (path) => join(folder, 'node_modules', path);
  expect(['react', 'react-native', 'expo', 'tsx'].map(installed).filter(existsSync)).toEqual([]);
  const contents = (path) => existsSync(path) && readFileSync(path, 'utf8');
  for (const file of ['LICENSE', 'THIRD-PARTY-NOTICES.md']) {
    expect(contents(installed(`${name}/${file}`))).toBe(contents(join(ROOT, file)));
  }
});

test('the web build carries the licences of its libraries and its font', async () => {
  const licences = await (await fetch(`${await serve()}/LICENSES.txt`)).text();
  expect(licences).toMatch(/== lunar-javascript ==[^]*MIT/);
  expect(licences).toContain('SIL OPEN FONT LICENSE');
});

test('one command serves the app, where a chart works', async () => {
  const page = await openPage(await serve());
  await expectChartToWork(page);
});

test('a reading is written from rules with DEMO=1, and by a model when one is set', async () => {
  const model = await startMockModel();
  cleanUp(model.close);
  const read = async (settings) =>
    (await post(`${await serve(settings)}/readings`, readingRequest())).body;

  const fromRules = await read({ DEMO: '1' });
  expect(fromRules.writer).toBe('rules');
  expect(fromRules.aspects[0].pro).toContain('己亥');
  expect((await read(model.settings)).writer).toBe('model');
});

test('without DEMO, the backend refuses canned receipts and has no writer', async () => {
  const url = await serve();
  expect(await post(`${url}/receipts`, receipt())).toEqual(refusal(422, 'receiptRefused'));
  expect(await post(`${url}/readings`, readingRequest())).toEqual(refusal(503, 'noWriter'));
});

test('the app, built without its demo flag, sells and restores nothing even to a demo backend', async () => {
  const page = await openPage(await serve({ DEMO: '1' }));
  const posts = [];
  page.on('request', (request) => request.method() === 'POST' && posts.push(request.url()));
  const noStore = text(page, '這個版本沒有連接應用程式商店').last();

  await button(page, '設定').click();
  await button(page, '恢復購買').click();
  await expectOnPage(noStore).toBeVisible();
  await button(page, '前往商店').click();
  await expectOnPage(text(page, '只需購買一次')).toBeVisible();
  await expectOnPage(noStore).toBeVisible();
  await expectOnPage(button(page, '購買移除廣告')).toHaveCount(0);
  expect(posts).toEqual([]);
});

test('the same command imports holidays, which it then serves', async () => {
  writeFileSync(join(folder, '2028.csv'), officeCalendar());
  const options = { cwd: folder, env: { PATH: process.env.PATH }, encoding: 'utf8' };
  expect(execFileSync(command, ['import-holidays', '2028.csv'], options)).toContain('for 2028');

  const response = await fetch(`${await serve()}/holidays?region=TW&year=2028`);
  expect(await response.json()).toContainEqual(
    expect.objectContaining({ date: '2028-10-09', kind: 'bridge', provisional: false }),
  );
});
