import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

let prefix;
beforeEach(() => (prefix = mkdtempSync(join(tmpdir(), 'node-'))));
afterEach(() => rmSync(prefix, { recursive: true }));

/** What `npm ci` is told of the headers, by a Node that is installed under `prefix`. */
function headersGiven(env = {}) {
  const npm = '#!/bin/sh\n[ "$1" = ci ] && printf %s "$npm_config_nodedir"';
  writeFileSync(join(prefix, 'npm'), npm, { mode: 0o755 });
  const program = 'process.execPath = process.argv[1]; require(process.argv[2])';
  const paths = [join(prefix, 'bin/node'), join(__dirname, 'install.js')];
  return String(
    execFileSync(process.execPath, ['-e', program, ...paths], { env: { PATH: prefix, ...env } }),
  );
}

test("the install uses the running Node's headers where it has them and none are named", () => {
  expect(headersGiven()).toBe('');

  mkdirSync(join(prefix, 'include/node'), { recursive: true });
  writeFileSync(join(prefix, 'include/node/node.h'), '');

  expect(headersGiven()).toBe(prefix);
  expect(headersGiven({ npm_config_nodedir: '/chosen' })).toBe('/chosen');
});
