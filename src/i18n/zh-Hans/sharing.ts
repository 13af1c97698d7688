import type { Translation } from '../words';
import type { sharing as original } from '../zh-Hant/sharing';

export const sharing: Translation<typeof original> = {
  share: '分享',
  leaveOut: '不含姓名和出生信息',
  way: { copy: '复制文字', text: '分享文字', picture: '分享图片', pdf: '分享 PDF' },
  copied: '已复制',
  failed: '无法分享。设备空间可能不足，请清理空间后重试。',
};
