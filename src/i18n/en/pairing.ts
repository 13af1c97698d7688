import type { Translation } from '../words';
import type { pairing as original } from '../zh-Hant/pairing';

export const pairing: Translation<typeof original> = {
  title: 'Compatibility',
  result: 'Compatibility result',
  first: 'First person',
  second: 'Second person',
  choose: 'Choose a profile.',
  type: 'Relationship',
  types: { friend: 'Friendship', love: 'Love', business: 'Business', family: 'Family' },
  names: '{{a}} and {{b}}',
  analyse: 'Analyse',
  again: 'Analyse again',
  intro:
    'Compares the two charts’ stems and branches, combinations and clashes, spirit stars and nayin, for a score, strengths, challenges and advice.',
  outdated: 'Outdated',
  outdatedIntro:
    'Birth data has changed since this analysis, so the result below is outdated. A new analysis is free, and keeps any pass.',
  unfinished: 'Not finished',
  score: 'Score',
  points: 'Score {{score}}',
  scoreOutOf: '{{score}} out of 100',
  parts: { strengths: 'Strengths', challenges: 'Potential challenges', advice: 'Advice' },
  tooFew: {
    title: 'Compatibility needs two profiles',
    body: 'Create a profile for each person, then come back to compare them.',
  },
  history: {
    title: 'Pairings history',
    empty: 'No pairings yet',
    emptyBody: 'Each pairing that you analyse is saved here.',
    start: 'Compare two profiles',
  },
  remove: {
    action: 'Delete “{{name}}”',
    title: 'Delete “{{name}}”?',
    body: 'The result and its conversation will be deleted for good. You do not get a free analysis back.',
    withProfile_one: 'Also delete its pairing',
    withProfile_other: 'Also delete its {{count}} pairings',
    kept: 'A pairing that you keep still opens and takes follow-ups, and holds this person’s name and birth data.',
  },
};
