import type { Translation } from '../words';
import type { pdf as original } from '../zh-Hant/pdf';

export const pdf: Translation<typeof original> = {
  title: 'Bazi chart {{name}}',
  heading: 'Four-pillar birth chart',
  likelier: 'The birth lies close to a solar term. This is the likelier of two possible charts.',
  notes: 'Notes on this chart',
  failed: 'Could not share the PDF',
  failedAdvice: 'The device may be out of space. Free some and try again.',
};
