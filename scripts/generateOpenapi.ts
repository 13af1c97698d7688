import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { run } from '../server/commands/run';
import { describeApi } from '../server/openapi';

run(async () => {
  const document = JSON.stringify(await describeApi(), null, 2);
  writeFileSync(join(__dirname, '../docs/openapi.json'), `${document}\n`);
});
