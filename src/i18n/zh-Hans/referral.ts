import type { Translation } from '../words';
import type { referral as original } from '../zh-Hant/referral';

export const referral: Translation<typeof original> = {
  care: {
    selfHarm:
      '谢谢你愿意说出来，这一定很难受。这件事比命盘重要，也不该由命盘来回答。不管是你自己，还是你在乎的人，都不必一个人硬扛：请现在就拨打下面的电话，或者找一位信任的人陪在身边。',
    abuse:
      '谢谢你愿意说出来。没有人应该被伤害或威胁；这不是受伤的人的错，也不是命中注定。安全最重要：请在方便说话的时候拨打下面的电话，会有人陪你一起想办法。',
  },
  emergency: '如果现在就有危险，请立刻报警：中国大陆和台湾 110，香港 999。',
  line: '{{region}} {{name}}：{{contact}}',
  regions: { taiwan: '台湾', mainland: '中国大陆', hongKong: '香港', elsewhere: '其他地区' },
  lines: {
    taiwanCalm: '安心专线（24 小时）',
    taiwanProtection: '保护专线（24 小时）',
    mainlandSupport: '心理援助热线',
    mainlandWomen: '妇女儿童维权热线',
    hongKongSupport: '精神健康支援热线（24 小时）',
    hongKongSamaritans: '撒玛利亚会（24 小时）',
    hongKongWelfare: '社会福利署热线（24 小时）',
    directory: '查询当地求助热线',
  },
};
