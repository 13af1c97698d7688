import type { Translation } from '@/i18n/words';

import type { sheet as original } from '../zh-Hant/sheet';

// prettier-ignore
export const sheet: Translation<typeof original> = {
  person: '{{gender}}，生于 {{year}} 年，{{age}}。',
  gender: { M: '男命', F: '女命' },
  age: '现年 {{age}} 岁',
  unborn: '尚未出生',
  pillar: '{{name}}{{ganzhi}}：{{god}}；藏{{hidden}}；{{nayin}}；{{stage}}；神煞{{stars}}。',
  none: '无',
  shares: '五行：{{shares}}。',
  share: '{{element}}（{{role}}）{{share}}%',
  climate: '调候（穷通宝鉴）：{{stems}}。',
  custom: '{{element}}的颜色为{{colours}}，方位{{direction}}，行业{{trades}}。',
  relations: '原局合冲：{{relations}}。',
  flow: '{{when}}：{{facts}}。',
  fromAge: '{{age}} 岁起',
  present: '现行',
  stirs: '引动{{areas}}',
  day: '{{date}}：{{ganzhi}}日，{{god}}；宜{{suitable}}；忌{{avoid}}。',
};
