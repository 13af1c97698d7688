import {
  agesOn,
  calendarDay,
  dayAlmanac,
  dayMasterOf,
  chartRelations,
  ELEMENTS,
  type IsoDate,
  judgeFlows,
  labelledPillars,
  luckPeriodOn,
  MATTERS,
  matterTiming,
  palaceEffect,
  roleOf,
  tenGodOf,
} from '@/engine';
import { effectName, relationName } from '@/explain/chart';
import { activitiesText, avoidText } from '@/i18n/almanac';
import type { Passage } from '@/types/contract';

import { overview } from './aspects/self';
import { turnNote } from './aspects/trend';
import { citeFlow, citeGods, toneOf } from './flows';
import {
  comingMonths,
  comingYears,
  luckPeriod,
  monthPeriod,
  type Period,
  periodNames,
  yearPeriod,
  YEARS_SEARCHED,
} from './periods';
import { birthYear, caveats, elementSlots, type Subject } from './subject';
import { nextTaiSui, taiSuiFindings, taiSuiIn, taiSuiNames } from './taiSui';
import { say } from './voice';

function natalLines(subject: Subject): Passage[] {
  const { voice, birth, chart, judgement, today } = subject;
  const { t } = voice;
  const words = voice.words.sheet;
  const listed = (items: (string | Passage)[]): string => voice.list(items).pro || words.none;
  const ages = agesOn(birth.birthSolar, today);
  const { verdict, grounds } = overview(subject);
  const shares = ELEMENTS.map((element) =>
    say(words.share, {
      ...elementSlots(subject, element),
      role: t(`terms.role.${roleOf(chart, element)}`),
    }),
  );
  const relations = chartRelations(chart).map((relation) =>
    say(voice.words.cite.relation, {
      name: relationName(t, relation),
      seats: voice.list(relation.members.map(({ label }) => t(`terms.pillar.${label}`))),
    }),
  );
  return [
    say(words.person, {
      gender: words.gender[birth.gender],
      year: birthYear(subject),
      age: ages ? say(words.age, { age: ages.actual }) : words.unborn,
    }),
    ...caveats(subject),
    verdict,
    ...grounds,
    ...(judgement.doubt ? [say(voice.words.answers.unsure)] : []),
    ...labelledPillars(chart).map((pillar) =>
      say(words.pillar, {
        name: t(`terms.pillar.${pillar.label}`),
        ganzhi: voice.ganzhi(pillar),
        god: t(`terms.tenGod.${pillar.tenGod}`),
        hidden: listed(
          pillar.hiddenStems.map(
            ({ stem, tenGod }) => stem + voice.words.grammar.space + t(`terms.tenGod.${tenGod}`),
          ),
        ),
        nayin: t(`terms.nayin.${pillar.nayin}`),
        stage: t(`terms.lifeStage.${pillar.lifeStage}`),
        stars: listed(pillar.spirits.map((spirit) => t(`terms.spirit.${spirit}`))),
      }),
    ),
    say(words.shares, { shares: listed(shares) }),
    say(words.relations, { relations: listed(relations) }),
    say(words.climate, { stems: listed(judgement.climate.map((stem) => voice.character(stem))) }),
    ...judgement.favourable.map((element) => say(words.custom, elementSlots(subject, element))),
  ];
}

function periodLine(subject: Subject, period: Period, more: (string | Passage)[]): Passage {
  const { voice } = subject;
  const tone = toneOf(subject, period);
  return say(voice.words.sheet.flow, {
    when: periodNames(voice, [period]),
    facts: voice.clauses([
      period.label === 'annual' ? citeFlow(subject, period) : citeGods(voice, period),
      tone === 'unsure' ? '' : say(voice.words.flow.tone[tone]),
      ...more,
    ]),
  });
}

/** Years or months, each with what it does to the chart and the matters that it stirs most. */
export function periodLines(
  subject: Subject,
  periods: Period[],
  detail: 'whole' | 'brief',
): Passage[] {
  const { voice, birth, chart } = subject;
  const { t, words } = voice;
  const timings = MATTERS.map((matter) => ({
    matter,
    ...matterTiming(chart, birth, matter, periods),
  }));
  return periods.map((period) => {
    const { label, year, month } = period;
    const luck = luckPeriodOn(chart, `${year}-12-31`);
    const { effects, spirits } = judgeFlows(chart, { luck, [label]: period }).at(-1)!;
    const told = detail === 'whole' ? effects : [palaceEffect(chart, period) ?? []].flat();
    const areas = timings
      .filter(({ stirred }) => stirred.some((one) => one.year === year && one.month === month))
      .map(({ matter }) => words.areas[matter].name);
    return periodLine(subject, period, [
      voice.list(told.map((effect) => effectName(t, effect))),
      voice.list(detail === 'whole' ? spirits.map((spirit) => t(`terms.spirit.${spirit}`)) : []),
      month ? '' : taiSuiNames(voice, taiSuiIn(subject, year)),
      areas.length > 0 ? say(words.sheet.stirs, { areas: voice.list(areas) }) : '',
    ]);
  });
}

export function dayLine({ voice, chart }: Subject, date: IsoDate): Passage {
  const { day } = calendarDay(date).ganzhi;
  const almanac = dayAlmanac(date);
  return say(voice.words.sheet.day, {
    date,
    ganzhi: voice.ganzhi(day),
    god: voice.t(`terms.tenGod.${tenGodOf(dayMasterOf(chart), day.stem)}`),
    suitable: activitiesText(voice.t, almanac.suitable),
    avoid: avoidText(voice.t, almanac),
  });
}

/** All that is known of one person. `party` is everyone on the sheet, who share its years. */
export function personSheet(subject: Subject, party: Subject[]): Passage[] {
  const { voice, chart, today } = subject;
  const words = voice.words.sheet;
  const years = comingYears(party, YEARS_SEARCHED);
  const [thisYear = 0] = years;
  const present = luckPeriodOn(chart, today);
  const detail = party.length > 1 ? 'brief' : 'whole';
  return [
    ...natalLines(subject),
    ...chart.luckPeriods.map((period) =>
      periodLine(subject, luckPeriod(period), [
        say(words.fromAge, { age: period.startAge }),
        period === present ? words.present : '',
      ]),
    ),
    turnNote(subject, years),
    ...periodLines(
      subject,
      years.map((year) => yearPeriod(subject, year)),
      detail,
    ),
    voice.sentences([...taiSuiFindings(subject, thisYear), nextTaiSui(subject, thisYear)]),
    say(voice.words.trend.monthTurns),
    ...periodLines(
      subject,
      comingMonths(party).map((month) => monthPeriod(subject, month)),
      'brief',
    ),
  ];
}
