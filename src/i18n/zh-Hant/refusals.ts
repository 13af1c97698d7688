import { limits } from '@/config';
import type { RefusalCode } from '@/types/contract';

export const refusals = {
  badRequest: '伺服器無法處理這次送出的資料。請更新應用程式後再試一次。',
  tooLarge: '送出的內容太長，伺服器無法處理。',
  notFound: '伺服器沒有這項功能。請更新應用程式後再試一次。',
  tooManyRequests: '短時間內的請求太多，請稍後再試。',
  busy: '目前使用的人太多，請過一會兒再試。',
  noWriter: '伺服器尚未開通解讀服務，這次不會扣除任何次數。',
  modelFailed: '這次沒能寫出完整的內容，不會扣除次數。請再試一次。',
  modelTimeout: '撰寫的時間太久，已經停止，不會扣除次數。請再試一次。',
  noPass:
    '伺服器查不到這個項目的有效通行證。如果已經購買，請點選「恢復購買」，並確認裝置的日期正確。',
  dailyLimit: `今天的 ${limits.followupsADay} 次追問已經用完，臺灣時間午夜過後可以再問。`,
  receiptRefused: '伺服器無法驗證這筆購買。',
  receiptUsed: '這筆購買已用於其他項目，通行證無法轉移。',
  serverError: '伺服器發生問題，請稍後再試。',
} as const satisfies Record<RefusalCode, string>;
