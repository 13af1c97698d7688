import type { Translation } from '../words';
import type { profile as original } from '../zh-Hant/profile';

export const profile: Translation<typeof original> = {
  add: 'New profile',
  edit: 'Edit profile',
  editNamed: 'Edit {{name}}',
  deleteNamed: 'Delete {{name}}',
  searchName: 'Search by name',
  empty: {
    title: 'No profiles yet',
    body: 'Enter a name and a birth time to build a chart. It\u00a0stays on this device.',
  },
  name: 'Name',
  gender: 'Gender',
  birthDate: 'Date of birth',
  birthTime: 'Time of birth',
  doubleHour: 'Double-hour',
  place: 'Birthplace',
  searchPlace: 'Search for a city or region',
  timeKind: { clock: 'Clock time', doubleHour: 'Double-hour', unknown: 'Unknown' },
  timeHint: {
    clock: 'Give the time on the local clock. Summer time is removed for you.',
    doubleHour: 'The double-hour is used as you pick it, with no correction.',
    unknown: 'The chart will have year, month and day pillars only.',
  },
  earlyZi: 'Early {{name}}',
  lateZi: 'Late {{name}}',
  hourUnknown: 'hour unknown',
  solarTime: {
    label: 'True solar time',
    detail: 'Corrects for longitude and the equation of time',
  },
  termEdge: {
    question: '{{term}} began at {{time}} that day. Was the birth before or after?',
    before: 'Before',
    after: 'After',
    both: 'If you are not sure, the chart shows both possibilities.',
  },
  repeatedHour: {
    question: 'Was it the first time, before the clocks went back, or the second?',
    first: 'First',
    second: 'Second',
  },
  notSure: 'Not sure',
  save: 'Build chart',
  problem: {
    name: {
      empty: 'Enter a name.',
      tooLong: 'A name can have {{most}} characters. This one has {{length}}.',
    },
    gender: 'Choose a gender. It sets the direction of the luck periods.',
    time: 'Choose the time of birth, or Unknown.',
    solarTime: {
      needsCity: 'True solar time needs a longitude. Choose a city as the birthplace.',
      needsMinute: 'True solar time needs the hour and the minute.',
    },
  },
  discard: { title: 'Discard your changes?', confirm: 'Discard', keep: 'Keep editing' },
  remove: {
    action: 'Delete profile',
    title: 'Delete {{name}}?',
    body: 'The chart, its reading and its conversation will be deleted for good.',
  },
};
