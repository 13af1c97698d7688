import type { Translation } from '../words';
import type { tools as original } from '../zh-Hant/tools';

export const tools: Translation<typeof original> = {
  goodDays: {
    title: 'Good days',
    summary: 'Find a day to marry, move or open a business',
  },
  taiSui: {
    title: 'Tai Sui',
    summary: 'Which animals and people meet the year’s ruler',
  },
  findBirths: {
    title: 'Births from pillars',
    summary: 'Find the birth times that give four pillars',
    pillars: 'Four pillars',
    hint: 'e.g. 己巳 丁丑 己亥 己巳',
    incomplete: 'Give the year, month and day pillars, in that order. The hour is optional.',
    tooLong: 'Four pillars have eight characters. Remove the extra ones.',
    none: 'No birth from 1900 to 2100 has these pillars.',
    found: 'Possible births',
    zone: 'Times are standard time, UTC+8. Tap one to see its chart, which you can then save.',
  },
  converter: {
    title: 'Date converter',
    summary: 'Solar to lunar and back, with leap months',
    date: 'Date to convert',
    openDay: 'Open this day’s almanac',
  },
  solarTerms: {
    title: 'Solar terms',
    summary: 'The 24 terms of a year, to the minute',
    zone: 'All times are UTC+8',
    forecast: 'Times this far ahead are forecasts, and may be out by a minute or two.',
  },
  divination: {
    title: 'Number divination',
    summary: 'Cast an I Ching hexagram from three numbers',
    prompt: 'Think of your question, then enter the first three numbers that come to mind.',
    number: {
      upper: 'First number (upper trigram)',
      lower: 'Second number (lower trigram)',
      line: 'Third number (changing line)',
    },
    cast: 'Cast the hexagram',
    hexagram: 'Hexagram: where things stand',
    changingLine: 'Changing line',
    changed: 'Changed hexagram: where things may lead',
    nuclear: 'Nuclear hexagram: along the way',
    bearing: 'You and the matter',
    roles:
      'The trigram that stays, {{subject}}, stands for you. The one that changes, {{matter}}, stands for the matter.',
    figure: 'Lines from the bottom: {{lines}}',
    rule: 'The rule (Plum Blossom method): divide each of the first two numbers by 8. Remainders 1 to 8 are Heaven, Lake, Fire, Thunder, Wind, Water, Mountain and Earth. Divide the third by 6: its remainder is the changing line, counted from the bottom. No remainder counts as 8 or 6. Flipping that line gives the changed hexagram.',
  },
};
