import {
  dateParts,
  type Element,
  elementCounts,
  favourOf,
  kinRole,
  luckPeriodOn,
  roleOf,
  roleStanding,
  YEARS_A_PERIOD,
} from '@/engine';
import { favourReason } from '@/explain/chart';
import type { Passage } from '@/types/contract';

import { CARDS } from '../../../findings/aspects';
import { favourFinding, strengthFinding } from '../../../findings/aspects/self';
import { luckFinding, turnNote } from '../../../findings/aspects/trend';
import { periodFinding, toneOf } from '../../../findings/flows';
import { comingYears, luckPeriod, periodNames, yearPeriod } from '../../../findings/periods';
import { citeRole } from '../../../findings/roles';
import { birthYear, elementSlots, helperOf, type Subject } from '../../../findings/subject';
import { nextTaiSui, taiSuiFindings } from '../../../findings/taiSui';
import { say } from '../../../findings/voice';
import { isArea, namesTime, type Question, type Relative } from '../../../questions';
import { type Answer, MOST_TOLD } from './answer';

/** Each element's numbers in the 河圖. */
const NUMBERS: Record<Element, number[]> = {
  水: [1, 6],
  火: [2, 7],
  木: [3, 8],
  金: [4, 9],
  土: [5, 10],
};

/** A luck period that starts later than this age is not offered as the best of a life. */
const LAST_AGE_OFFERED = 80;

export function elementsAnswer(subject: Subject, question: Question): Answer {
  const { voice, chart, judgement } = subject;
  const words = voice.words.answers.elements;
  const helper = helperOf(subject);
  const { angles, element = helper } = question;
  const missing = elementCounts(chart).missing.map((one) => one.element);
  const lack = say(missing.length > 0 ? words.missing : words.complete, {
    elements: voice.elements(missing),
  });
  const custom = say(words.custom, {
    ...elementSlots(subject, helper),
    numbers: voice.list(NUMBERS[helper]),
  });
  const effect = say(words[favourOf(judgement, element)], {
    element: voice.element(element),
    reason: say(words.role[roleOf(chart, element)]),
  });
  const favour = favourFinding(subject);
  const method = { pro: favourReason(voice.t, chart), plain: strengthFinding(subject).plain };
  if (angles.includes('custom'))
    return { lead: question.element ? [effect, custom] : [custom], grounds: [favour, effect] };
  if (angles.includes('missing')) return { lead: [lack], grounds: [favour, effect], step: custom };
  const [lead, next] = question.element
    ? [effect, judgement.doubt ? favour : { ...favour, pro: '' }]
    : [favour, effect];
  return { lead: [lead], grounds: [method, next], step: custom };
}

/** The dates whose luck periods a question is about. */
function datesAsked(subject: Subject, { times, angles, kind }: Question): string[] {
  const { today } = subject;
  const years = times.ages?.map((age) => birthYear(subject) + age) ?? times.years;
  if (years.length > 0) {
    const [first, last] = [Math.min(...years), Math.max(...years)];
    return [first, Math.round((first + last) / 2), last].map((year) => `${year}-12-31`);
  }
  const next = subject.chart.luckPeriods.find(
    ({ startYear }) => startYear + subject.chart.luck.startDate.slice(4) > today,
  );
  return next && (angles.includes('next') || kind === 'when')
    ? [`${next.startYear}-12-31`]
    : [today];
}

export function luckAnswer(subject: Subject, question: Question): Answer {
  const { voice, chart, today } = subject;
  const words = voice.words.answers.luck;
  const wantsBest = question.angles.includes('best');
  const best = chart.luckPeriods
    .filter(
      (period) =>
        wantsBest &&
        period.startAge < LAST_AGE_OFFERED &&
        toneOf(subject, luckPeriod(period)) === 'good',
    )
    .slice(0, MOST_TOLD + 1);
  if (best.length > 0) {
    const favourable = voice.elements(subject.judgement.favourable);
    return {
      lead: [say(words.best, { when: periodNames(voice, best.map(luckPeriod)) })],
      grounds: [
        say(voice.words.answers.when.byElements, { favourable }),
        luckFinding(subject, today),
      ],
    };
  }
  const dates = wantsBest ? [today] : datesAsked(subject, question);
  const periods = dates.flatMap((date) => luckPeriodOn(chart, date) ?? []);
  const [first, last] = [periods[0], periods.at(-1)];
  const [age, lastAge] = question.times.ages ?? [];
  const oneYear =
    age !== undefined && age === lastAge ? [yearPeriod(subject, birthYear(subject) + age)] : [];
  const isAhead = last && last.startYear + YEARS_A_PERIOD >= dateParts(today).year;
  return {
    lead: [
      ...(wantsBest ? [say(words.noBest)] : []),
      ...oneYear.map((period) => periodFinding(subject, period)),
      ...dates.map((date) => luckFinding(subject, date)),
    ],
    grounds: [
      ...(first && last
        ? [say(words.ages, { from: first.startAge, to: last.startAge + YEARS_A_PERIOD })]
        : []),
      subject.judgement.doubt
        ? say(voice.words.answers.unsure)
        : say(voice.words.answers.when.byElements, {
            favourable: voice.elements(subject.judgement.favourable),
          }),
    ],
    step: isAhead ? say(voice.words.god[last.tenGod].tip) : undefined,
  };
}

export function taiSuiAnswer(subject: Subject, { times, kind }: Question): Answer {
  const { t } = subject.voice;
  const years =
    times.years.length > 0 ? times.years.slice(0, MOST_TOLD) : comingYears([subject], 1);
  const found = years.flatMap((year) => taiSuiFindings(subject, year));
  const meanings = found
    .flatMap(({ relations }) => relations)
    .map((one) => say(t(`almanac.taiSui.meaning.${one}`)));
  const next = nextTaiSui(subject, Math.max(...years));
  return {
    lead: kind === 'when' ? [...found, next] : found,
    grounds: [...meanings, next, turnNote(subject, years)],
    step: meanings.length > 0 ? say(subject.voice.words.answers.taiSui.step) : undefined,
  };
}

/** A chart shows its owner's tie with a relative, and nothing of the relative's own life. */
export function relativeAnswer(subject: Subject, relative: Relative, question: Question): Answer {
  const { voice, chart, birth } = subject;
  const words = voice.words.answers.relative;
  const who = words.name[relative];
  const named = question.topics
    .filter(isArea)
    .find((area) => !['family', 'relationships', 'children'].includes(area));
  const area = named ?? (namesTime(question.times) ? 'fortune' : undefined);
  const step = say(area === 'health' ? words.doctor : words.step, { who });
  const notTheirs = say(words.notTheirs, { who, topic: voice.words.areas[area ?? 'fortune'].name });
  // No role stands for a grandchild.
  if (relative === 'grandchild') return { lead: [notTheirs], grounds: [], step };
  const role = kinRole(relative, birth.gender);
  const { level, element } = roleStanding(chart, role);
  const tie = say(words[level], { who });
  const basis = say(voice.words.answers.nature.basis, {
    ...elementSlots(subject, element),
    cited: citeRole(subject, role),
  });
  if (area) return { lead: [notTheirs], grounds: [tie, basis], step };
  return question.kind === 'help'
    ? { lead: [step], grounds: [tie, basis] }
    : { lead: [tie], grounds: [basis], step };
}

export function personalityAnswer(subject: Subject, { angles }: Question): Answer {
  const { verdict, grounds, step } = CARDS.personality(subject);
  const talents: Passage[] = [CARDS.career(subject).verdict, CARDS.study(subject).verdict];
  if (angles.includes('flaw'))
    return { lead: [step], grounds: [verdict, strengthFinding(subject)] };
  if (angles.includes('talent'))
    return { lead: talents, grounds: [verdict, ...grounds.slice(1)], step };
  return { lead: [verdict], grounds: [...grounds.slice(0, 1), strengthFinding(subject)], step };
}

export function overviewAnswer(subject: Subject, { kind }: Question): Answer {
  const { verdict, step } = CARDS.overview(subject);
  if (kind === 'why') {
    return {
      lead: [say(subject.voice.words.answers.basis)],
      grounds: [verdict, strengthFinding(subject), favourFinding(subject)],
    };
  }
  const [year = 0] = comingYears([subject], 1);
  return {
    lead: [verdict, strengthFinding(subject)],
    grounds: [
      CARDS.career(subject).verdict,
      periodFinding(subject, yearPeriod(subject, year)),
      favourFinding(subject),
    ],
    step,
  };
}
