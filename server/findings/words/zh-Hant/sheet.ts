// prettier-ignore
export const sheet = {
  person: '{{gender}}，生於 {{year}} 年，{{age}}。',
  gender: { M: '男命', F: '女命' },
  age: '現年 {{age}} 歲',
  unborn: '尚未出生',
  pillar: '{{name}}{{ganzhi}}：{{god}}；藏{{hidden}}；{{nayin}}；{{stage}}；神煞{{stars}}。',
  none: '無',
  shares: '五行：{{shares}}。',
  share: '{{element}}（{{role}}）{{share}}%',
  climate: '調候（窮通寶鑑）：{{stems}}。',
  custom: '{{element}}的顏色為{{colours}}，方位{{direction}}，行業{{trades}}。',
  relations: '原局合沖：{{relations}}。',
  flow: '{{when}}：{{facts}}。',
  fromAge: '{{age}} 歲起',
  present: '現行',
  stirs: '引動{{areas}}',
  day: '{{date}}：{{ganzhi}}日，{{god}}；宜{{suitable}}；忌{{avoid}}。',
} as const;
