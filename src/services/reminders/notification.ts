import type { IsoDate } from '@/engine';

export interface LocalNotification {
  /** One with the same id is replaced. */
  id: string;
  at: Date;
  title: string;
  body: string;
  /** The day that a tap opens. */
  date: IsoDate;
}

export interface Reminders {
  /** False where nothing can be shown while the app is closed. */
  isAvailable: boolean;
  /** `channel` is what Android's settings call these. With `mayAsk`, the user may be asked. */
  isAllowed(channel: string, mayAsk: boolean): Promise<boolean>;
  /** Leaves exactly these scheduled. */
  replaceAll(notifications: readonly LocalNotification[]): Promise<void>;
  /** Also takes away those already shown. */
  clear(): Promise<void>;
  /** Calls back for each one tapped, that which launched the app included. Returns the way to stop. */
  onOpened(listener: (date: IsoDate) => void): () => void;
}
