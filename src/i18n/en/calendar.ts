import type { Translation } from '../words';
import type { calendar as original } from '../zh-Hant/calendar';

export const calendar: Translation<typeof original> = {
  month: '{{month}} {{year}}',
  year: '{{ganzhi}} · {{animal}} year',
  era: '{{era}}',
  lunar: 'Lunar {{date}}',
  cellTerm: {
    驚蟄: 'Insects Wake',
    清明: 'Clear and Bright',
    立春: 'Spring Starts',
    立夏: 'Summer Starts',
    立秋: 'Autumn Starts',
    立冬: 'Winter Starts',
  },
  lunarDay: 'Day {{day}}',
  today: 'Today',
  todayIs: 'Today, {{date}}',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  previousYear: 'Previous year',
  nextYear: 'Next year',
  searchYear: 'Type a year',
  jump: 'Go to a month',
  holidaysOfMonth: 'Holidays and festivals this month',
  ownCount: '{{number}} dates',
  firstWeekday: 'First day of the week',
  offer: {
    question: 'Show {{region}}’s days off in place of Taiwan’s?',
    accept: 'Switch',
    decline: 'Keep as is',
  },
  weekdays: 'Sunday|Monday|Tuesday|Wednesday|Thursday|Friday|Saturday',
  suitable: 'Good',
  avoid: 'Avoid',
  clash: 'Clash',
};
