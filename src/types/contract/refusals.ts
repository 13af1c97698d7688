import { z } from 'zod';

/** The app explains each as `refusals.<code>`. None is retried without the user asking. */
export const REFUSAL_CODES = [
  'badRequest',
  'tooLarge',
  'notFound',
  'tooManyRequests',
  'busy',
  'noWriter',
  'modelFailed',
  'modelTimeout',
  'noPass',
  'dailyLimit',
  'receiptRefused',
  'receiptUsed',
  'serverError',
] as const;
export type RefusalCode = (typeof REFUSAL_CODES)[number];

/** The whole body of every reply that is not a 200. */
export const refusalSchema = z.object({ code: z.enum(REFUSAL_CODES) });
