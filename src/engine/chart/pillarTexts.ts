import { type Ganzhi, ganzhiAt, ganzhiText, placeOf, SIXTY } from '../cycle';
import { EngineError } from '../errors';
import type { Four } from './types';

/** `['己巳', '丁丑', '己亥', '己巳']`. The last is null when the hour is unknown. */
export type PillarTexts = Four<string>;

const BY_TEXT = new Map(SIXTY.map((pillar) => [ganzhiText(pillar), pillar]));

const runFrom = (place: number, length: number): Ganzhi[] =>
  Array.from({ length }, (_, n) => ganzhiAt(place + n));

/** The twelve months of a year, from 寅. */
export function fittingMonths(year: Ganzhi): Ganzhi[] {
  return runFrom(placeOf(year) * 12 + 2, 12);
}

/** The twelve hours of a day, from 子, and then its 夜子時, which takes the next day's stem. */
export function fittingHours(day: Ganzhi): Ganzhi[] {
  return runFrom(placeOf(day) * 12, 13);
}

function parsePillar(text: string): Ganzhi {
  const pillar = BY_TEXT.get(String(text).replace(/\s/g, ''));
  if (!pillar) throw new EngineError('notAPillar', { pillar: String(text) });
  return pillar;
}

/** The pillar of a run that has the same branch. */
function fitting(run: Ganzhi[], { branch }: Ganzhi): string {
  return ganzhiText(run.find((pillar) => pillar.branch === branch)!);
}

/** Throws an `EngineError` that names the text that is no pillar, or the pair that does not fit. */
export function parsePillars(texts: PillarTexts): Four<Ganzhi> {
  const year = parsePillar(texts[0]);
  const month = parsePillar(texts[1]);
  const day = parsePillar(texts[2]);
  const hour = texts[3] === null ? null : parsePillar(texts[3]);
  const months = fittingMonths(year);
  if (!months.includes(month)) {
    const pair = { year: ganzhiText(year), month: ganzhiText(month) };
    throw new EngineError('monthDoesNotFit', { ...pair, fitting: fitting(months, month) });
  }
  const hours = fittingHours(day);
  if (hour && !hours.includes(hour)) {
    const pair = { day: ganzhiText(day), hour: ganzhiText(hour) };
    throw new EngineError('hourDoesNotFit', { ...pair, fitting: fitting(hours, hour) });
  }
  return [year, month, day, hour];
}
