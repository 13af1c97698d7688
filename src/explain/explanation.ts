import type { Nature } from '@/engine';

/** What the explanation sheet shows, for a term of a chart or of a day. */
export interface Explanation {
  readonly title: string;
  /** What kind of term it is, and where it stands. */
  readonly context?: string;
  readonly meaning: string;
  /** Why it stands here. A stem or branch to colour by its element is in brackets: `[巳]`. */
  readonly reason?: string;
  readonly nature?: Nature;
  /** Book and chapter, without a label. */
  readonly source?: string;
}
