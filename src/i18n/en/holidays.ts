import type { Translation } from '../words';
import type { holidays as original } from '../zh-Hant/holidays';
import { holidayNames } from './holidayNames';
import { worshipDays } from './worshipDays';

export const holidays: Translation<typeof original> = {
  name: holidayNames,
  worship: worshipDays,
  region: {
    TW: {
      label: 'Taiwan',
      mark: 'T',
      switch: { label: 'Taiwan', detail: 'Official days off, make-up workdays and festivals' },
      unlisted:
        'Taiwan’s official days off are listed from 2017. Earlier years show festivals only.',
    },
    CN: {
      label: 'Traditional',
      mark: 'C',
      switch: { label: 'China', detail: 'Traditional festivals of the lunar year' },
    },
    JP: {
      label: 'Japan',
      mark: 'J',
      switch: { label: 'Japan', detail: 'Public, substitute and citizens’ holidays, and rokuyō' },
      unlisted: 'Japan’s public holidays begin with the law of July 1948.',
      kind: {
        substitute: 'In place of a holiday that falls on a Sunday',
        bridge: 'A day between two public holidays',
      },
    },
    HK: {
      label: 'Hong Kong',
      mark: 'H',
      switch: { label: 'Hong Kong', detail: 'General holidays and their substitutes' },
      unlisted: 'Hong Kong’s general holidays are listed from 2012.',
      kind: {
        holiday: 'General holiday',
        substitute: 'In place of a holiday that falls on a Sunday or another holiday',
      },
    },
    MAINLAND: {
      label: 'Mainland',
      mark: 'M',
      switch: {
        label: 'Mainland China',
        detail: 'The State Council’s days off and make-up workdays',
      },
      unlisted:
        'Mainland China’s days off are listed from 2008, once they are announced. No rule gives those of {{year}}.',
      kind: { holiday: 'Day off', makeupWork: 'Worked in exchange for a longer break' },
      workday: 'Make-up workday for {{name}}',
    },
  },
  work: 'work',
  kind: {
    holiday: 'Public holiday',
    substitute: 'In place of a holiday that falls on another day off',
    bridge: 'Given in exchange for a working Saturday',
    makeupWork: 'Worked in exchange for a bridge day',
    festival: 'Festival',
  },
  provisional:
    '{{region}} has not announced its holidays for {{year}}. These follow the law as it stands, and are provisional.',
};
