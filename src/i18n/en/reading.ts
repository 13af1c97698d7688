import type { Translation } from '../words';
import type { reading as original } from '../zh-Hant/reading';

export const reading: Translation<typeof original> = {
  title: 'Reading',
  badge: 'Read',
  intro:
    'A reading of this chart in 11 parts, from personality and career to wealth and romance, each in professional and in plain words.',
  generate: 'Generate',
  againIntro:
    'You can have it written again, in the current language and as of today. This one stays until the new one is ready.',
  again: 'Generate again',
  writing: 'Writing, which can take up to a minute. It carries on if you leave this screen.',
  waited: '{{seconds}} s so far',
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
      'This conversation is from before the birth data was changed. Generate a new reading to carry on.',
    locked: 'Get a pass to ask more',
    question: 'Your question',
    send: 'Send',
    answering: 'Answering…',
    earlier: 'Show earlier',
    tooLong: 'A question can have {{most}} characters. This one has {{length}}.',
  },
  clear: {
    title: 'Change the birth data?',
    body: 'The chart will change, so its reading will be cleared. The conversation and any pass stay, and a new reading is free.',
    confirm: 'Change and clear reading',
  },
};
