import { limits } from '@/config';

import type { Translation } from '../words';
import type { refusals as original } from '../zh-Hant/refusals';

export const refusals: Translation<typeof original> = {
  badRequest: '服务器无法处理这次发送的数据。请更新应用后重试。',
  tooLarge: '发送的内容太长，服务器无法处理。',
  notFound: '服务器没有这项功能。请更新应用后重试。',
  tooManyRequests: '短时间内的请求太多，请稍后再试。',
  busy: '当前使用的人太多，请过一会儿再试。',
  noWriter: '服务器尚未开通解读服务，本次不会扣除任何次数。',
  modelFailed: '这次没能写出完整的内容，不会扣除次数。请重试。',
  modelTimeout: '撰写时间过长，已经停止，不会扣除次数。请重试。',
  noPass:
    '服务器查不到这个项目的有效通行证。如果已经购买，请点击“恢复购买”，并确认设备的日期正确。',
  dailyLimit: `今天的 ${limits.followupsADay} 次追问已经用完，北京时间零点后可以再问。`,
  receiptRefused: '服务器无法验证这笔购买。',
  receiptUsed: '这笔购买已用于其他项目，通行证不能转移。',
  serverError: '服务器出了问题，请稍后再试。',
};
