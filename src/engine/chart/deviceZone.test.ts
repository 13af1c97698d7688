import { execFileSync } from 'node:child_process';

import { buildSync } from 'esbuild';
import fc from 'fast-check';

import { anyBirth, born } from '@test/births';

import { buildChart } from './build';

const births = [
  born('2001-03-10 23:30'),
  born('1985-02-10 12:00'),
  born('1990-02-04'),
  born('1900-01-01 00:00'),
  born('1988-07-15 09:30', { timeZone: 'Asia/Shanghai' }),
  born('2000-06-15 11:30', { timeZone: 'Asia/Shanghai', longitude: 104.07 }),
  // Times that Los Angeles, São Paulo and Kiritimati skipped.
  born('2021-03-14 02:30'),
  born('2017-10-15 00:30'),
  born('1994-12-31 12:00'),
  ...fc.sample(anyBirth, 100),
];

// A zone can be set only as a process starts.
const program = buildSync({
  stdin: {
    contents: `import { buildChart } from './build';
      const offset = new Date(Date.UTC(2020, 0, 15)).getTimezoneOffset();
      console.log(JSON.stringify({ offset, charts: ${JSON.stringify(births)}.map(buildChart) }));`,
    resolveDir: __dirname,
  },
  bundle: true,
  platform: 'node',
  write: false,
}).outputFiles[0].text;

test.each([
  ['America/Los_Angeles', 480, 'en_US'],
  ['America/Sao_Paulo', 180, 'pt_BR'],
  ['Asia/Tokyo', -540, 'ja-JP-u-ca-japanese'],
  ['Pacific/Kiritimati', -840, 'zh-TW-u-ca-roc'],
])('charts are the same on a device in %s', (TZ, offset, LC_ALL) => {
  const output = execFileSync(process.execPath, ['-'], { input: program, env: { TZ, LC_ALL } });
  expect(JSON.parse(output.toString())).toEqual({ offset, charts: births.map(buildChart) });
});
