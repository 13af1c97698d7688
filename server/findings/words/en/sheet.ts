import type { Translation } from '@/i18n/words';

import type { sheet as original } from '../zh-Hant/sheet';

// prettier-ignore
export const sheet: Translation<typeof original> = {
  person: '{{gender}}, born in {{year}}, {{age}}.',
  gender: { M: 'Male', F: 'Female' },
  age: 'aged {{age}}',
  unborn: 'a date still to come',
  pillar: '{{name}} pillar {{ganzhi}}: {{god}}; hides {{hidden}}; {{nayin}}; stage {{stage}}; stars: {{stars}}.',
  none: 'none',
  shares: 'Elements: {{shares}}.',
  share: '{{element}} ({{role}}) {{share}}%',
  climate: 'Climate stems (Qiong Tong Bao Jian): {{stems}}.',
  custom: 'Customs of {{element}}: {{colours}}; {{direction}}; {{trades}}.',
  relations: 'Natal relations: {{relations}}.',
  flow: '{{when}}: {{facts}}.',
  fromAge: 'from age {{age}}',
  present: 'the present one',
  stirs: 'stirs {{areas}}',
  day: '{{date}}: a {{ganzhi}} day, {{god}}; suits {{suitable}}; avoid {{avoid}}.',
};
