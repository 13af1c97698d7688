export const sharing = {
  share: '分享',
  leaveOut: '不含姓名與出生資料',
  way: { copy: '複製文字', text: '分享文字', picture: '分享圖片', pdf: '分享 PDF' },
  copied: '已複製',
  failed: '無法分享。裝置空間可能不足，請清出空間後再試一次。',
} as const;
