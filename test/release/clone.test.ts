import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { cleanUp } from '@test/backend';
import { listen } from '@test/listen';

import { button, expect as expectOnPage, radio, text } from '../../e2e/app';
import { createProfile, expectPillars } from '../../e2e/profiles';
import { openPage } from './page';

const SLOW = 900_000;

async function freePort() {
  const { url, close } = await listen(async () => {});
  await close();
  return new URL(url).port;
}

/** Resolves to all that `npm start` has printed, once Expo is serving. */
function start(cwd, settings) {
  const env = { ...process.env, NODE_ENV: undefined, ...settings };
  const child = spawn('npm', ['start'], {
    cwd,
    env,
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const ended = once(child, 'close');
  cleanUp(async () => {
    if (child.exitCode === null) process.kill(-child.pid, 'SIGKILL');
    await ended;
    rmSync(cwd, { recursive: true });
  });
  return new Promise((resolve, reject) => {
    let printed = '';
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => /Waiting on/.test((printed += chunk)) && resolve(printed));
    }
    ended.then(() => reject(new Error(`npm start ended:\n${printed}`)));
  });
}

test(
  'a fresh clone installs itself with npm start, and gives a chart and a reading',
  async () => {
    const folder = mkdtempSync(join(tmpdir(), 'clone-'));
    execFileSync('git', ['clone', '--quiet', pathToFileURL(join(__dirname, '../..')).href, folder]);

    const printed = await start(folder, { PORT: await freePort(), APP_PORT: await freePort() });
    const url = /Open the app: +(\S+)/.exec(printed)[1];
    // The first request for the bundle builds it, which outlasts a page's patience.
    const bundle = /<script src="([^"]+)"/.exec(await (await fetch(url)).text())[1];
    expect((await fetch(url + bundle)).status).toBe(200);

    const page = await openPage(url);
    await createProfile(page, { date: '1990-02-03', time: '10:00' });
    await expectPillars(page, '己巳 丁丑 己亥 己巳');
    await button(page, '命盤解讀').click();
    await button(page, '產生解讀').click();
    await radio(page, '專業').first().click();
    await expectOnPage(text(page, '己亥').first()).toBeVisible();
  },
  SLOW,
);
