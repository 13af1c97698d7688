import { limits } from '@/config';

import type { Translation } from '../words';
import type { refusals as original } from '../zh-Hant/refusals';

export const refusals: Translation<typeof original> = {
  badRequest: 'The server could not use what was sent. Update the app and try again.',
  tooLarge: 'What was sent is too long for the server.',
  notFound: 'The server does not offer this. Update the app and try again.',
  tooManyRequests: 'Too many requests in a short time. Please try again later.',
  busy: 'The server is busy. Please try again in a moment.',
  noWriter: 'Readings are not set up on this server yet. Nothing was used up.',
  modelFailed: 'The text could not be written this time. Nothing was used up. Please try again.',
  modelTimeout: 'Writing took too long and was stopped. Nothing was used up. Please try again.',
  noPass:
    'The server has no active pass for this item. If you bought one, tap Restore Purchases and check your device’s date.',
  dailyLimit: `You have used today’s ${limits.followupsADay} follow-ups. You can ask again after midnight, UTC+8.`,
  receiptRefused: 'The server could not verify this purchase.',
  receiptUsed: 'This purchase belongs to another item, and a pass cannot be moved.',
  serverError: 'The server had a problem. Please try again later.',
};
