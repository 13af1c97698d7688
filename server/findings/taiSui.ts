import { annualFlow, birthYears, type TaiSuiRelation, taiSuiRelations } from '@/engine';
import type { Passage } from '@/types/contract';

import type { Subject } from './subject';
import { say, type Voice } from './voice';

/** How the chart's own animal meets a year's 太歲. */
export function taiSuiIn({ chart }: Subject, year: number): TaiSuiRelation[] {
  return taiSuiRelations(chart.pillars[0].branch, annualFlow(chart, year).branch);
}

export function taiSuiNames(voice: Voice, relations: TaiSuiRelation[]): Passage {
  return voice.list(relations.map((relation) => voice.t(`almanac.taiSui.name.${relation}`)));
}

/** A sentence for each of a person's animals, since some have two. */
export function taiSuiFindings(
  { voice, birth, chart }: Subject,
  year: number,
): (Passage & { relations: TaiSuiRelation[] })[] {
  const animals = birthYears({ birth });
  return animals.map(({ pillar, animal, by }) => {
    const relations = taiSuiRelations(pillar.branch, annualFlow(chart, year).branch);
    const slots = { animal: voice.t(`cycle.animal.${animal}`) };
    const passage = say(voice.words.answers.taiSui[relations.length > 0 ? 'meets' : 'clear'], {
      year,
      names: taiSuiNames(voice, relations),
      animal: voice.t(
        animals.length > 1 ? `almanac.taiSui.by.${by}` : 'almanac.taiSui.animal',
        slots,
      ),
    });
    return { ...passage, relations };
  });
}

/** When 太歲 is next met after a year, and when the person's own animal next comes round. */
export function nextTaiSui(subject: Subject, after: number): Passage {
  const nextWith = (isWanted: (relations: TaiSuiRelation[]) => boolean): number => {
    let year = after + 1;
    while (!isWanted(taiSuiIn(subject, year))) year += 1;
    return year;
  };
  return say(subject.voice.words.answers.taiSui.next, {
    next: nextWith((relations) => relations.length > 0),
    own: nextWith((relations) => relations.includes('值')),
  });
}
