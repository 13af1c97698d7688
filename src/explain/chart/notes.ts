import type { ChartNote } from '@/engine';

import { doubleHourName, ganzhiName, shortDateText } from '@/i18n/dates';
import type { Translate } from '@/i18n/instance';

export interface NoteText {
  /** A label for a chip. */
  readonly short: string;
  readonly full: string;
}

function slotsOf(t: Translate, note: ChartNote): Record<string, string> {
  if ('pillar' in note) return { pillar: ganzhiName(t, note.pillar) };
  if ('answer' in note) {
    return { clock: note.clock, choice: t(`explain.notes.choice.${note.answer ?? 'assumed'}`) };
  }
  if ('first' in note) {
    const [first, second] = [doubleHourName(t, note.first), doubleHourName(t, note.second)];
    return { clock: note.clock, first, second };
  }
  if ('term' in note) {
    return {
      term: t(`cycle.solarTerm.${note.term}`),
      time: note.time,
      side: t(`explain.notes.side.${note.side}`),
      ...('date' in note
        ? { date: shortDateText(t, note.date) }
        : { odds: t(`explain.notes.odds.${note.isLikelier ? 'likelier' : 'other'}`) }),
      pillars: t(`explain.notes.turned.${note.term === '立春' ? 'year' : 'month'}`),
    };
  }
  return note;
}

export function noteText(t: Translate, note: ChartNote): NoteText {
  const replace = slotsOf(t, note);
  const word = (length: keyof NoteText): string => {
    // Each kind has slots of its own, which the compiler cannot follow through a union of keys.
    const key: string = `explain.notes.${length}.${note.kind}`;
    return t(key, { replace, defaultValue: note.kind });
  };
  return { short: word('short'), full: word('full') };
}
