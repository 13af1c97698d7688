import {
  ALMANAC_ACTIVITIES,
  BALEFUL_SPIRITS,
  DIRECTIONS,
  EVIL_DIRECTIONS,
  HOUR_SPIRITS,
  LUCKY_SPIRITS,
} from '@/engine';

import type { Translation } from '../../words';
import type { names as original } from '../../zh-Hant/almanac/names';

export const names: Translation<typeof original> = {
  // prettier-ignore
  activity: {
    結婚: '结婚', 訂婚: '订婚', 搬家: '搬家', 開業: '开业', 簽約: '签约', 旅行: '旅行', 裝修: '装修',
    買房: '买房', 就職: '入职', 看病: '看病', 拜拜: '拜神', 剪髮: '剪发', 上樑: '封顶',
    ...ALMANAC_ACTIVITIES,
  },
  luckySpirit: LUCKY_SPIRITS,
  balefulSpirit: BALEFUL_SPIRITS,
  hourSpirit: HOUR_SPIRITS,
  direction: DIRECTIONS,
  evilDirection: EVIL_DIRECTIONS,
  caution: {
    諸事不宜: '诸事不宜：重要的事请另择吉日。',
    餘事勿取: '余事勿取：只适合做“宜”所列的事。',
  },
  avoidAll: { 諸事不宜: '诸事', 餘事勿取: '其余诸事' },
  none: '无',
  more: '再显示 {{number}} 条',
  monthDay: '{{month}} {{day}} 日',
  clash: '冲{{animal}}（{{pillar}}）',
  clashAndEvil: '冲{{animal}}（{{pillar}}）煞{{direction}}',
};
