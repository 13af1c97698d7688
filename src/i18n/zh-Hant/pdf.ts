export const pdf = {
  title: '八字命盤 {{name}}',
  heading: '八字命盤',
  likelier: '出生在交節前後，命盤有兩種可能；這是較可能的一種。',
  notes: '排盤說明',
  failed: '無法分享 PDF',
  failedAdvice: '裝置空間可能不足。請清出空間後再試一次。',
} as const;
