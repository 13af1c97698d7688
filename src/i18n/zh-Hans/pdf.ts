import type { Translation } from '../words';
import type { pdf as original } from '../zh-Hant/pdf';

export const pdf: Translation<typeof original> = {
  title: '八字命盘 {{name}}',
  heading: '八字命盘',
  likelier: '出生在交节前后，命盘有两种可能；这是可能性较大的一种。',
  notes: '排盘说明',
  failed: '无法分享 PDF',
  failedAdvice: '设备空间可能不足。请清理空间后重试。',
};
