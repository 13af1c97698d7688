import type { Translation } from '../words';
import type { reading as original } from '../zh-Hant/reading';

export const reading: Translation<typeof original> = {
  title: 'Reading',
  badge: 'Read',
  intro:
    'A reading of this chart in 11 parts, from personality and career to wealth and romance, each in professional and in plain words.',
  generate: 'Generate',
  againIntro: 'You can have it written again, as of today. If that fails, this one stays.',
  again: 'Generate again',
  writing: 'Writing. It carries on if you leave this screen.',
  waited: '{{seconds}} s so far',
  arrived: 'Writing, {{done}}/{{all}}',
  unsaved: 'Save this chart to get its reading',
  summary: {
    favourable: 'Favours',
    provisional: 'With the hour unknown, the strength and favourable elements are provisional.',
    doubt: 'Schools differ on which elements favour this chart.',
  },
  stale: {
    birth: {
      mark: 'Outdated',
      body: 'Birth data has changed since this analysis. Analyse it again to ask more: that is free, and keeps any pass.',
    },
    rules: {
      mark: 'Written under earlier rules',
      body: 'The chart rules have been improved since, so this text may not match the chart. It can be written again for free.',
    },
    language: {
      mark: 'Written in another language',
      body: 'It can be written again in English, for free.',
    },
    year: {
      mark: 'A new year has begun',
      body: 'This reading’s outlook starts in a past year. It can be written again from this year, for free.',
    },
  },
  grounds: 'Based on',
  allCards: 'Wording of all cards',
  see: { pro: 'See professional', plain: 'See plain' },
  jumpTo: 'Jump to',
  jumps: {
    overview: 'Overview',
    personality: 'Personality',
    career: 'Career',
    wealth: 'Wealth',
    romance: 'Romance',
    marriage: 'Marriage',
    health: 'Health',
    family: 'Family',
    study: 'Study',
    relationships: 'Relationships',
    trend: 'Years ahead',
  },
  aspects: {
    overview: 'Overview',
    personality: 'Personality',
    career: 'Career',
    wealth: 'Wealth',
    romance: 'Romance',
    marriage: 'Marriage',
    health: 'Health',
    family: 'Family',
    study: 'Study',
    relationships: 'Relationships',
    trend: 'The next three years',
  },
  wording: { pro: 'Professional', plain: 'Plain' },
  writer: { model: 'Written by an AI model', rules: 'Written from rules' },
  sent: {
    profile:
      'Sent to the server: the name, gender, date and time of birth, the birthplace’s time zone and longitude, the chart, your language and today’s date.',
    pairing:
      'Sent to the server: each person’s name, gender, date and time of birth, birthplace time zone and longitude, and chart, with the relationship, your language and today’s date.',
    question:
      'A follow-up sends your question, the text above and the last {{most}} messages, along with names, birth data and charts.',
  },
  failure: {
    offline: 'Needs connection. Go online and try again.',
    network: 'The server could not be reached. Check your connection and try again.',
    timeout: 'The server took too long to answer. Please try again.',
    refused: 'The server did not accept the request. Please try again later.',
    malformed: 'The server’s reply was incomplete. Please try again.',
    unfinished: 'The last attempt did not finish. Nothing was used up.',
  },
  thread: {
    title: 'Follow-up questions',
    needsPass: 'With a pass, you can keep asking about the text above.',
    expired:
      'The pass has expired. You can still read the conversation, and a new pass lets you carry on.',
    history:
      'This conversation is from before the birth data was changed. Have the text above written again to carry on.',
    locked: 'Get a pass to ask more',
    question: 'Your question',
    send: 'Send',
    answering: 'Answering…',
    earlier: 'Show earlier',
    jump: 'Questions',
    suggested: 'Suggested questions',
    answer: 'This answer',
    earlierChart: 'About an earlier chart',
    notCounted: 'This did not count towards the day’s {{most}}.',
    tooLong: 'A question can have {{most}} characters. This one has {{length}}.',
  },
  wait: {
    busy: 'The server is busy. Please try again in {{wait}}. Nothing was used up.',
    tooManyRequests: 'Too many requests in a short time. Please try again in {{wait}}.',
    seconds_one: '{{count}} second',
    seconds_other: '{{count}} seconds',
    minutes_one: '{{count}} minute',
    minutes_other: '{{count}} minutes',
    hours_one: '{{count}} hour',
    hours_other: '{{count}} hours',
  },
  help: {
    call: 'Call',
    open: 'Open',
    failed: 'This device could not open that. Please enter the number or address yourself.',
  },
  consent: {
    title: 'Send this data?',
    body: 'Readings, pairings and answers are written on the server. An AI model may see what is sent, and another company may run that model.',
    also: 'A pairing sends this for both people, with their relationship. A follow-up adds your question, the text and the last {{most}} messages. Notes and groups are never sent.',
    withdraw: 'You can withdraw this in Settings. Charts and the almanac work without it.',
    allow: 'Allow and continue',
    refuse: 'Not now',
    setting: 'Allow sending data for readings',
    settingDetail:
      'When off, you are asked again before a reading, pairing or question. What is written stays.',
  },
  menu: 'Copy or report',
  report: {
    action: 'Report',
    why: 'What is wrong with this text?',
    reasons: {
      wrong: 'Does not match the chart',
      offTopic: 'Off topic',
      harmful: 'Could cause harm',
      offensive: 'Offensive',
      other: 'Something else',
    },
    sent: 'Only the reason, the topic and the kind of writer are sent, and none of the text.',
    send: 'Send report',
    thanks: 'Report sent. Thank you for telling us.',
  },
  share: { heading: '■ {{title}}', someone: 'this person' },
  clear: {
    title: 'Change the birth data?',
    body: 'The chart will change, so its reading will be cleared. The conversation and any pass stay, and a new reading is free.',
    pairings_one:
      '{{count}} pairing will be marked as outdated, and takes no questions until it is analysed again. That is free, and keeps any pass.',
    pairings_other:
      '{{count}} pairings will be marked as outdated, and take no questions until they are analysed again. That is free, and keeps any passes.',
    confirm: 'Change and clear reading',
    change: 'Change',
  },
};
