import type { Translation } from '../../words';
import type { judgement as original } from '../../zh-Hant/explain/judgement';

export const judgement: Translation<typeof original> = {
  about: {
    strength:
      'Strength is how much support the Day Master has, and it decides which elements help. Neither strong nor weak is better, and neither describes a person’s body or ability.',
    roots:
      'A root is a branch that hides a stem of the Day Master’s element. It is firm when that is the branch’s main stem, and slight otherwise. Resource supports, but is never a root.',
    favourable:
      'The favourable elements are those that help this chart run most smoothly. The first is called the useful god. Tradition holds that things come more easily in periods and years that bring them.',
    unfavourable:
      'An unfavourable element tilts the chart further, or runs against its grain. Meeting one is a reminder to go steadily, and foretells nothing.',
    doubt:
      'There is no single way to choose favourable elements. Where schools would disagree about a chart, only a leaning is given, and no year is rated by its elements alone.',
    climate:
      'Climate is the method of the Qiongtong Baojian, which looks at how cold, hot, dry or wet the month of birth is. It is separate from the method of strength, and is shown beside it.',
    missing:
      'An element is missing when no stem has it and it is no branch’s own. Missing does not mean needed: that depends on whether it is favourable.',
    custom:
      'Custom links each element with colours, a direction and some trades. Take them as small ideas for daily life, not as grounds for a big decision.',
    hourChoice:
      'With the hour unknown, each of the twelve hour pillars can be tried to see whether the verdict changes. These are suppositions, and cannot tell you the time of birth.',
  },
  element: {
    木: 'Wood stands for growth and reaching out.',
    火: 'Fire stands for warmth and brightness.',
    土: 'Earth stands for steadiness and tolerance.',
    金: 'Metal stands for order and decision.',
    水: 'Water stands for wisdom and movement.',
  },
  role: {
    peer: 'Peers share the Day Master’s element, and stand for oneself, siblings and equals.',
    output: 'Output is what the Day Master feeds, and stands for talent and expression.',
    wealth: 'Wealth is what the Day Master controls, and stands for income and means.',
    officer: 'The Officer controls the Day Master, and stands for duty and challenge.',
    resource: 'Resource feeds the Day Master, and stands for learning and care.',
  },
  withElement: '{{role}} ({{element}})',
  roots: {
    main: 'is rooted in the {{places}}',
    slight: 'is slightly rooted in the {{places}}',
    clashed: 'has a clashed root in the {{places}}',
    taken: 'has a root taken by a set in the {{places}}',
    none: 'has no root in any branch',
    clause: '; it ',
    line: 'The Day Master {{master}} {{roots}}.',
  },
  root: {
    main: 'The main stem of the {{place}} {{branch}} is {{stem}}, which makes it a root.',
    slight:
      'The {{place}} {{branch}} holds {{stem}} as a lesser stem, which makes it a slight root.',
    clashed: 'A neighbouring branch clashes with it, which halves its force.',
    taken: 'It joins a set of another element, which takes half its force.',
    none: 'No branch hides any {{element}}, so the Day Master {{master}} has no root.',
  },
  working: {
    points:
      'Each stem gives 10 points. The branches give 10, 20, 15 and 10 from year to hour, shared among their hidden stems. The season then raises or lowers each element.',
    set: 'A full set joins the {{branches}}, so half of their points go to {{element}}.',
    clash: 'A clash with a neighbour halves the points of the {{branches}}.',
    dryEarth:
      'In summer, with no Water branch, dry Earth does not feed Metal. So the main stem of the {{branches}} gives no support.',
    wetEarth: 'As wet Earth, the main stem of the {{branches}} gives only half its support.',
    sum: 'Of {{total}} points in all, {{support}} support the Day Master. Its own element has {{root}} in the branches, which count twice: ({{support}} + {{root}}) ÷ ({{total}} + {{root}}) gives a score of {{score}}.',
    bands:
      'Below {{balanced}} is weak, {{strong}} or more is strong, and between them is balanced.',
  },
  method: {
    dominantDrained:
      'The Day Master’s side rules the chart, and {{output}} is present. Such a force is better given an outlet than opposed.',
    dominantFollowed:
      'The Day Master’s side rules the chart, and no stem or branch is itself {{output}}. Such a force is best followed.',
    transformed:
      'The Day Master has turned into {{first}}, so the chart centres on that and on {{second}}, which feeds it.',
    followOutput:
      'The Day Master follows {{output}}, and does better going with it than being propped up.',
    followWealth:
      'The Day Master follows {{wealth}}, and does better going with it than being propped up.',
    followOfficer:
      'The Day Master follows the {{officer}}, and does better going with it than being propped up.',
    extremeResource:
      'The Day Master is very strong, with more {{resource}} than {{peer}}. So much force is better drained than opposed.',
    extremePeer:
      'The Day Master is very strong, chiefly through {{peer}}. So much force is better drained than opposed.',
    resourceChecked:
      'The Day Master is strong, with more {{resource}} than {{peer}}, and {{wealth}} is present to keep that in check.',
    resourceDrained:
      'The Day Master is strong, with more {{resource}} than {{peer}}. No stem or branch is itself {{wealth}}, so {{output}} comes first, as an outlet.',
    strongDrained: 'The Day Master is strong, and {{output}} is present to give it an outlet.',
    strongChecked:
      'The Day Master is strong, and no stem or branch is itself {{output}}. {{wealth}} and the {{officer}} put its force to work.',
    dryWeak:
      'The Day Master is weak Metal, born in summer on dry Earth. It needs Water to moisten the Earth, and Metal to stand with it.',
    dryBalanced:
      'The Day Master is balanced, but it is Metal born in summer on dry Earth. Water moistens the Earth, and Metal stands with it.',
    balancedSeason:
      'The Day Master is balanced. {{resource}} nourishes it, and {{second}} tempers the season of birth.',
    balanced:
      'The Day Master is balanced. {{resource}} nourishes it and {{output}} gives it an outlet, which keeps the elements moving.',
    officerChecked:
      'The Day Master is weak, and the {{officer}} taxes it most. {{resource}} eases that, and {{output}}, which shows among the stems, holds it in check.',
    weakByOfficer:
      'The Day Master is weak, and the {{officer}} taxes it most. {{resource}} eases that, and {{peer}} stand with it.',
    weakByWealth:
      'The Day Master is weak, and {{wealth}} taxes it most. {{peer}} share the load, and {{resource}} feeds it.',
    weakByOutput:
      'The Day Master is weak, and {{output}} taxes it most. {{resource}} restrains that, and {{peer}} stand with it.',
  },
  view: {
    both: 'favours {{favourable}}, but not {{unfavourable}}',
    favourable: 'favours {{favourable}}, with no element against it',
    firm: 'So the chart {{view}}.',
    leaning: 'On this view, and only as a leaning, the chart {{view}}.',
    spared: '{{element}} would count against it, but the season of birth needs it.',
  },
  doubt: {
    following:
      'Schools differ. With a score of only {{score}}, the chart comes close to {{structure}} without meeting every condition. Read as a regular chart, it {{view}}. Read as {{structure}}, it {{other}}. Both views carry equal weight.',
    near: 'Schools differ. A score of {{score}} is close to the line between strong and weak, and another method could decide otherwise. As a leaning only, the chart {{view}}.',
    dominant:
      'Schools differ. The score is as high as {{score}}, yet no stem or branch is itself Output. For those who would drain it, the chart {{view}}. For those who would follow it, the chart {{other}}.',
    none: 'This is not one of the kinds of chart that schools most often dispute. There are many methods, though, and a practitioner may still read it otherwise.',
  },
  climate: {
    line: 'For {{master}} born in the {{month}} month, the Qiongtong Baojian asks for {{stems}}.',
    differs:
      '{{stem}} is {{element}}, which is unfavourable by strength, so the two methods differ here.',
  },
  standing: {
    share:
      'To the Day Master {{master}}, {{element}} is {{role}}. It counts {{number}} among the stems and branches. Weighted, and with the hidden stems, it holds {{share}}%.',
    favourable: '{{element}} is favourable to this chart.',
    unfavourable: '{{element}} is unfavourable to this chart, so there is no need to add more.',
    neutral: '{{element}} is neutral to this chart.',
    doubtful: 'Schools differ on whether {{element}} helps this chart.',
  },
  missing: {
    none: 'All five elements are among the stems and branches.',
    hidden: '{{element}} is found only among the hidden stems.',
    absent: 'There is no {{element}} in the stems, the branches or the hidden stems.',
    notNeeded: 'Missing does not mean needed: go by the favourable elements.',
  },
  custom:
    'The colours of {{element}} are {{colours}}, and its direction is {{direction}}. Its trades include {{trades}}.',
  hourChoice: {
    line: 'A birth in the {{hour}} would have the hour pillar {{pillar}}. The score would be {{score}} ({{strength}}), and the structure {{structure}}.',
    ruledOut:
      'But a solar term fell on that day, and this hour lies on its other side, so it cannot give these three pillars.',
  },
};
