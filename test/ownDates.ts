/** A lunar birthday that falls on 2027-03-30 and 2028-03-18. */
export const ownDate = (changed = {}) => ({
  id: 'mum',
  title: 'Mum',
  kind: 'birthday',
  calendar: 'lunar',
  repeat: 'yearly',
  year: 1958,
  month: 2,
  day: 23,
  isLeapMonth: false,
  reminder: { daysBefore: 1, time: '09:00' },
  createdAt: '2027-01-01T00:00:00.000Z',
  updatedAt: '2027-01-01T00:00:00.000Z',
  ...changed,
});

export const AWKWARD_TITLE = '𠮷,a;b\\n\nEND:VEVENT\n$& {{days}} $t(a)';
