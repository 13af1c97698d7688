import { parseArgs } from 'node:util';

import { z } from 'zod';

import { LANGUAGES, languageSchema } from '@/types/language';

import { run } from '../server/commands/run';
import { readSettings } from '../server/settings';
import { connectModel } from '../server/writers/model/client';
import { type Result, summarise, tryOnce } from './evaluation/score';
import { trialsIn } from './evaluation/trials';

const USAGE = `Usage: npm run model:check -- [--cards 14] [--questions 20] [--seed 1] [--no-pairs] [--language ${LANGUAGES.join('|')}]`;

const count = z.coerce.number().int().min(0);
const optionsSchema = z.object({
  cards: count.default(14),
  questions: count.default(20),
  seed: count.default(1),
  'no-pairs': z.boolean().default(false),
  language: z.array(languageSchema).default([...LANGUAGES]),
});

function readOptions(): z.infer<typeof optionsSchema> {
  const text = { type: 'string' } as const;
  const { values } = parseArgs({
    options: {
      cards: text,
      questions: text,
      seed: text,
      'no-pairs': { type: 'boolean' },
      language: { ...text, multiple: true },
    },
  });
  const { data } = optionsSchema.safeParse(values);
  if (!data) throw new Error(USAGE);
  return data;
}

function print({ trial, flaw, isFitting, seconds, reply }: Result): void {
  const verdict = flaw ?? (isFitting === false ? 'does not answer' : 'ok');
  console.log(`${trial.language} ${trial.title} (${seconds.toFixed(1)} s): ${verdict}`);
  for (const [field, value] of Object.entries(reply ?? {})) console.log(`    ${field}: ${value}`);
}

run(async () => {
  const options = readOptions();
  const settings = readSettings(process.env);
  const { MODEL_URL, MODEL_NAME, MODEL_SECONDS } = settings;
  if (!MODEL_URL || !MODEL_NAME) throw new Error('Set MODEL_URL and MODEL_NAME to a model server.');
  const model = connectModel(MODEL_URL, MODEL_NAME, settings);

  const all: Result[] = [];
  const table: Record<string, object> = {};
  for (const language of options.language) {
    for (const trial of await trialsIn(language, { ...options, withPairs: !options['no-pairs'] })) {
      const result = await tryOnce(model, trial, AbortSignal.timeout(MODEL_SECONDS * 1000));
      print(result);
      all.push(result);
    }
    table[language] = summarise(all.filter(({ trial }) => trial.language === language));
  }
  console.log(`\n${MODEL_NAME}, first tries`);
  console.table({ ...table, all: summarise(all) });
  const unread = all.filter(({ reply }) => !reply).length;
  if (unread > 0) throw new Error(`${unread} of ${all.length} calls gave no reply that parses.`);
});
