import type { Translation } from '../words';
import type { common as original } from '../zh-Hant/common';

export const common: Translation<typeof original> = {
  language: 'en',
  appName: 'Chinese Almanac Bazi',
  disclaimer:
    'For entertainment and reference only. Do not make it the sole basis for medical, legal, financial or major life decisions.',
  tabs: { calendar: 'Calendar', profiles: 'Profiles', tools: 'Tools' },
  gender: { M: 'Male', F: 'Female' },
  calendarKind: { solar: 'Solar', lunar: 'Lunar' },
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  retry: 'Retry',
  ok: 'OK',
  loading: 'Loading',
  choose: 'Choose',
  noMatch: 'Nothing matches. Try another spelling.',
  separator: ', ',
  labelled: '{{label}}: {{value}}',
  date: {
    year: 'Year',
    month: 'Month',
    day: 'Day',
    dayOption: '{{day}}',
    hour: 'Hour',
    minute: 'Minute',
    noMinute: 'Unsure',
    hourOption: '{{hour}} h',
    minuteOption: '{{minute}} min',
    hourOnly: '{{hour}}:00–{{hour}}:59',
    optionalMinute: 'Minute (optional)',
    minuteUnknown: 'Not sure of the minute',
    searchYear: 'Type a year',
    leap: 'Leap month',
    hasLeap: 'This year has {{month}}',
    noLeap: 'This year has none',
    solarIs: 'Solar: {{date}}',
    lunarIs: 'Lunar: {{date}}',
    chooseDate: 'Choose a date',
    chooseTime: 'Choose a time',
    incomplete: 'Choose the year, month and day.',
  },
  crash: {
    title: 'This screen ran into a problem',
    body: 'Your data is safe. Go back and try again.',
  },
  launch: {
    failed: 'Your saved data could not be opened. It has not been changed.',
    newerFormat:
      'A newer version saved this data, so please update the app. The data has not been changed.',
  },
  unreadable_one:
    '{{count}} record could not be read. It has been kept as it is, and the rest are unaffected.',
  unreadable_other:
    '{{count}} records could not be read. They have been kept as they are, and the rest are unaffected.',
  ad: 'Advertisement',
  gone: 'This record has been deleted or cannot be read.',
};
