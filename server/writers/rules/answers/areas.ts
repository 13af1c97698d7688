import { matterRole, roleStanding, suitsSelfEmployment } from '@/engine';
import { ASPECTS, type Passage } from '@/types/contract';

import { CARDS } from '../../../findings/aspects';
import { allyFinding, childrenFinding } from '../../../findings/aspects/people';
import { favourFinding } from '../../../findings/aspects/self';
import { luckFinding } from '../../../findings/aspects/trend';
import { tradesFinding } from '../../../findings/aspects/work';
import { citeRole } from '../../../findings/roles';
import { starFindings } from '../../../findings/stars';
import { elementSlots, helperOf, isMinor, stageOf, type Subject } from '../../../findings/subject';
import { say } from '../../../findings/voice';
import { type Area, namesTime, type Question } from '../../../questions';
import { type Answer, asksWhen, matterOf, MOST_TOLD, periodsAsked, takesStance } from './answer';
import { outlookAnswer, outlooks } from './outlook';
import { betterYears, isOfAge, whenAnswer, wrongAge } from './when';

/** Areas whose card tells what kind, and so adds to an answer that tells how much. */
const TOLD_IN_KIND: readonly Area[] = ['career', 'marriage', 'study'];

/** What the reading's card says first about an area. */
function verdictOn(subject: Subject, area: Area): Passage[] {
  return ASPECTS.filter((aspect) => aspect === area).map(
    (aspect) => CARDS[aspect](subject).verdict,
  );
}

/** How an area stands in the birth chart, and then what that is read from. */
function natureOf(subject: Subject, area: Area, { kind }: Question): Passage[] {
  const { voice, chart, birth, today } = subject;
  const words = voice.words.answers.nature;
  const matter = matterOf(area);
  if (area === 'fortune') return [luckFinding(subject, today), favourFinding(subject)];
  if (area === 'children') return [say(words.count), childrenFinding(subject)];
  if (matter === 'move') return [starFindings(subject, ['travel'])[0] ?? say(words.settled)];
  const role = matter && matterRole(matter, birth.gender);
  if (!role) {
    const { verdict, grounds } = CARDS[area === 'health' ? area : 'family'](subject);
    return [verdict, ...grounds.slice(0, 1)];
  }
  const { level, element } = roleStanding(chart, role);
  return [
    say(kind === 'why' && level === 'present' ? words.noCause : words[level], {
      topic: voice.words.areas[area].name,
    }),
    say(words.basis, { ...elementSlots(subject, element), cited: citeRole(subject, role) }),
  ];
}

/** The answer to a narrower question, which the birth chart settles without any date. */
function angleOn(subject: Subject, area: Area, { angles }: Question): Passage[] {
  const { voice, chart } = subject;
  if (angles.includes('trade') && (area === 'career' || area === 'study')) {
    return [tradesFinding(subject), ...verdictOn(subject, 'career')];
  }
  if (angles.includes('venture') && area === 'career') {
    const { own, inside } = voice.words.answers.nature;
    const structure = voice.t(`terms.structure.${chart.structure}`);
    return [
      say(suitsSelfEmployment(chart) ? own : inside, { structure }),
      ...verdictOn(subject, area),
    ];
  }
  if (angles.includes('partner') && (area === 'marriage' || area === 'romance')) {
    const { verdict, grounds } = CARDS.marriage(subject);
    return [verdict, ...grounds.slice(0, 1)];
  }
  const asksAlly = angles.includes('ally') && area === 'relationships';
  return asksAlly ? [allyFinding(subject), ...starFindings(subject, ['patron'])] : [];
}

/** A child or an old person is given the card's step, which suits their age. */
export function stepForAge(subject: Subject, area: Area): Passage | undefined {
  const aspect = ASPECTS.find((one) => one === area);
  return aspect && stageOf(subject) !== 'adult' ? CARDS[aspect](subject).step : undefined;
}

function helpOn(subject: Subject, area: Area): Answer {
  const { words } = subject.voice;
  return {
    lead: [stepForAge(subject, area) ?? say(words.areas[area].help)],
    grounds: [
      ...verdictOn(subject, area),
      say(words.answers.help, elementSlots(subject, helperOf(subject))),
      ...betterYears(subject, area),
    ],
    step: area === 'health' ? CARDS.health(subject).step : undefined,
  };
}

/** "Should I…?" is about the present, though it names no time. An illness is never given one. */
function isOfTime(area: Area, question: Question): boolean {
  const { angles, times, limit } = question;
  if (area === 'health' && limit) return false;
  if (asksWhen(question) || namesTime(times)) return true;
  return !angles.includes('lifelong') && (area === 'fortune' || takesStance(question, area));
}

export function areaAnswer(subject: Subject, area: Area, question: Question): Answer {
  const { words } = subject.voice;
  const { kind, angles, times, wantsReasons } = question;
  const periods = periodsAsked(subject, [subject], question);
  const [angle, ...behindAngle] =
    asksWhen(question) || namesTime(times) ? [] : angleOn(subject, area, question);
  if (!isOfAge(subject, area, periods)) {
    const grounds =
      area === 'children' && !isMinor(subject)
        ? [childrenFinding(subject)]
        : verdictOn(subject, area);
    return angle
      ? { lead: [angle], grounds: behindAngle }
      : { lead: [wrongAge([subject], area, periods)], grounds };
  }
  if (kind === 'help' && !namesTime(times)) return helpOn(subject, area);

  const nature = natureOf(subject, area, question);
  if (isOfTime(area, question) && !angle) {
    const timed =
      asksWhen(question) || periods.length > MOST_TOLD
        ? whenAnswer(subject, area, periods, angles.includes('worst'))
        : outlookAnswer(subject, area, periods, question);
    return wantsReasons || kind === 'why'
      ? { ...timed, grounds: [...timed.grounds, ...nature] }
      : timed;
  }
  const step = area === 'health' ? CARDS.health(subject).step : say(words.areas[area].help);
  if (angle)
    return {
      lead: [angle],
      grounds: [...behindAngle, ...(wantsReasons ? nature : betterYears(subject, area))],
      step,
    };
  // Beside a fear or an illness, a hard year would be read as a sentence passed.
  const coming =
    area === 'health' || angles.includes('feared')
      ? []
      : [
          ...(area === 'children' ? [] : outlooks(subject, area, periods)),
          ...betterYears(subject, area),
        ];
  return {
    lead: nature.slice(0, 1),
    grounds: [
      ...nature.slice(1),
      ...(TOLD_IN_KIND.includes(area) ? verdictOn(subject, area) : []),
      ...coming,
    ],
    step,
  };
}
