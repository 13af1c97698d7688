import type { Passage } from '@/types/contract';

import type { Attempt, Model } from '../../server/writers/model/client';
import type { Answer } from '../../server/writers/model/prompts';
import { isFitting, type Trial } from './trials';

export interface Result extends Attempt<Passage> {
  trial: Trial;
  seconds: number;
  isGrounded: boolean;
  isInLanguage: boolean;
  /** Absent where there was no question. */
  isFitting?: boolean;
}

/** One try, with no retry. A reply that does not parse fails every other measure too. */
export async function tryOnce(model: Model, trial: Trial, signal: AbortSignal): Promise<Result> {
  const started = performance.now();
  const attempt = await model(trial.prompt, signal).catch(
    ({ message }: Error): Attempt<Passage> => ({ faults: [], flaw: message }),
  );
  const { reply, faults } = attempt;
  return {
    ...attempt,
    trial,
    seconds: (performance.now() - started) / 1000,
    isGrounded: !!reply && faults.every((fault) => fault === 'language' || fault === 'length'),
    isInLanguage: !!reply && !faults.includes('language'),
    isFitting: trial.label && !!reply && isFitting(reply as Answer, trial.label),
  };
}

function share(marks: (boolean | undefined)[]): string {
  const [passed, all] = [
    marks.filter(Boolean).length,
    marks.filter((mark) => mark !== undefined).length,
  ];
  return all === 0 ? '-' : `${passed}/${all} (${Math.round((100 * passed) / all)}%)`;
}

function mean(values: (number | undefined)[], decimals = 0): string {
  const known = values.filter((value) => value !== undefined);
  return known.length === 0
    ? '-'
    : (known.reduce((x, y) => x + y) / known.length).toFixed(decimals);
}

/** Shares of the replies, and means for one call. */
export function summarise(results: Result[]): Record<string, string> {
  return {
    parse: share(results.map(({ reply }) => !!reply)),
    grounded: share(results.map((result) => result.isGrounded)),
    language: share(results.map((result) => result.isInLanguage)),
    answers: share(results.map((result) => result.isFitting)),
    'tokens in': mean(results.map(({ tokens }) => tokens?.prompt_tokens)),
    'tokens out': mean(results.map(({ tokens }) => tokens?.completion_tokens)),
    seconds: mean(
      results.map(({ seconds }) => seconds),
      1,
    ),
  };
}
