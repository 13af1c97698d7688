export { explain } from './explain';
export type { Explanation, Topic } from './explanation';
export { type NoteText, noteText } from './notes';
export { relationName } from './relations';
export { strengthReason } from './verdicts';
export { luckKey, luckSummary, strengthSummary } from './summaries';
