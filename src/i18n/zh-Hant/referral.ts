export const referral = {
  care: {
    selfHarm:
      '謝謝你願意說出來，這一定很不好受。這件事比命盤重要，也不該由命盤來回答。不論是你自己，還是你在乎的人，都不必獨自撐著：請現在就打下面的電話，或找一位信任的人陪在身邊。',
    abuse:
      '謝謝你願意說出來。沒有人應該被傷害或威脅；這不是受傷的人的錯，也不是命中註定。安全最重要：請在方便說話的時候打下面的電話，會有人陪你一起想辦法。',
  },
  emergency: '如果現在就有危險，請立刻報警：臺灣與中國大陸 110，香港 999。',
  line: '{{region}} {{name}}：{{contact}}',
  regions: { taiwan: '臺灣', mainland: '中國大陸', hongKong: '香港', elsewhere: '其他地區' },
  lines: {
    taiwanCalm: '安心專線（24 小時）',
    taiwanProtection: '保護專線（24 小時）',
    mainlandSupport: '心理援助熱線',
    mainlandWomen: '婦女兒童維權熱線',
    hongKongSupport: '精神健康支援熱線（24 小時）',
    hongKongSamaritans: '撒瑪利亞會（24 小時）',
    hongKongWelfare: '社會福利署熱線（24 小時）',
    directory: '查詢當地求助專線',
  },
} as const;
