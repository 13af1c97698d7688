import type { Translation } from '@/i18n/words';

import type { times as original } from '../zh-Hant/times';

// prettier-ignore
export const times: Translation<typeof original> = {
  period: {
    year: ['{{year}} {{ganzhi}}年', '{{year}} 年'],
    earlierYear: ['{{year}} {{ganzhi}}', '{{year}}'],
    months: '{{year}} 年 {{months}}',
    month: ['{{month}}（{{ganzhi}}月）', '{{month}}'],
    luck: ['{{from}} 至 {{to}} 年的{{ganzhi}}大运', '{{from}} 到 {{to}} 年这十年'],
    range: '{{first}}到{{last}}',
  },
  flow: {
    gods: '{{god}}坐{{branchGod}}',
    judged: '{{gods}}，{{favours}}',
    favourable: '{{elements}}为喜',
    neutral: '{{elements}}为闲神',
    unfavourable: '{{elements}}为忌',
    lead: ['{{when}}，{{flow}}，{{tone}}{{event}}。', '{{when}}{{tone}}重心在{{theme}}{{event}}。'],
    tone: {
      good: ['宜进取', '比较顺利，'],
      even: ['宜稳中求进', '大致平稳，'],
      demanding: ['宜守成', '适合放慢脚步，'],
      unsure: ['顺逆不作定论', '的'],
    },
    event: {
      bond: ['；逢{{cited}}，主有牵绊', '，你也会多花心思在{{area}}上'],
      team: ['；逢{{cited}}，主众力相聚', '，在{{area}}上容易找到帮手'],
      clash: ['；逢{{cited}}，主有变动', '，{{area}}也可能有变动'],
      strain: ['；逢{{cited}}，主有磨合', '，对{{area}}要多一点耐心'],
    },
    palace: { year: '家族事务', month: '日常事务', day: '家庭生活', hour: '长远计划' },
    signs: '{{when}}见{{signs}}',
    stirred: ['{{cited}}，{{topic}}受引动。', '{{when}}，{{stir}}。'],
    strained: ['{{cited}}，{{topic}}受引动，但逢忌神，宜谋定后动。', '{{when}}，{{stir}}，只是那时比较费力，别急着决定。'],
  },
  trend: {
    taiSui: ['{{year}} 年{{names}}。', '照民间的说法，{{year}} 年是你的生肖要多留心的一年。'],
    turns: ['流年皆以立春为界。', '这里的每一年，都从 2 月 4 日前后的立春算起。'],
    notTurned: ['流年以立春为界，{{year}} 年立春前仍属{{ganzhi}}年。', '这里的 {{year}} 年，要到 2 月 4 日前后的立春才算开始。'],
    monthTurns: ['流月以节为界，约在每月 4 至 8 日交接。', '这里的每个月，都从当月 6 日前后算起。'],
    notBegun: ['{{year}} 年起运，此前只论流年。', '以十年为一段的运势从 {{year}} 年才开始，在那之前逐年来看就好。'],
    over: ['所排大运已行毕，只论流年。', '这已超出命盘排出的十年运势，所以只逐年来看。'],
    step: {
      adult: '眼前这一年，{{tip}}',
      child: '眼前最要紧的，是睡得饱、玩得够。',
      elder: '眼前最要紧的，是照自己舒服的节奏过日子。',
    },
  },
};
