import type { Activity } from '@/engine';

const STARTING_WORK = '開工|开工';
const FUNERAL = '出殯|出殡|告別式|告别式|喪禮|丧礼|葬禮|葬礼|喪事|丧事|funeral';
const NEW_CAR = '買車|买车|交車|交车|牽車|提车|new car|buy a car|buying a car';

/** What people call an activity, besides its names. A word under two leaves the choice to them. */
export const ACTIVITY_ALIASES: Partial<Record<Activity, string>> = {
  結婚: '婚禮|婚礼|登記|登记|領證|领证|婚宴|喜宴|迎娶|wedding|marriage|marry|get married',
  訂婚: '提親|提亲|文定|下聘|求婚|engagement|get engaged|propose|proposal',
  搬家: '搬遷|搬迁|遷居|迁居|搬屋|move|moving|move house|move home',
  入宅: '入厝|入伙|喬遷|乔迁|新居|housewarming|move in|moving in',
  安香: '安神位|安神|神桌|祖先牌位|altar|shrine',
  安床: '新床|new bed',
  開業: `開幕|开幕|開張|开张|開店|开店|創業|创业|${STARTING_WORK}|open a business|start a business|open a shop|grand opening`,
  動土: `動工|动工|奠基|${STARTING_WORK}|groundbreaking|construction`,
  簽約: '簽合約|签合同|過戶|过户|sign a contract|sign a lease',
  裝修: '裝潢|装潢|整修|翻修|renovate|renovation|remodel',
  買房: '買屋|購屋|购房|置业|buy a home|buy a house|buying a house',
  旅行: '旅遊|旅游|出國|出国|出差|出遊|出游|trip|travel|vacation|go abroad|flight',
  就職: '上任|到職|到职|入職|就职|報到|报到|新工作|new job|start a job|start work',
  看病: '就醫|就医|手術|手术|開刀|开刀|看醫生|看医生|see a doctor|surgery',
  拜拜: '祭祖|掃墓|扫墓|上香|燒香|烧香|進香|worship',
  剪髮: '剪頭髮|剪头发|剃頭|剃头|haircut',
  入學: '開學|开学|上學|上学',
  安葬: `${FUNERAL}|下葬|進塔|进塔|火化|cremation`,
  移柩: FUNERAL,
  交易: NEW_CAR,
  出行: NEW_CAR,
  啟攢: '撿骨|捡骨|遷葬|迁葬',
  掃舍: '大掃除|大扫除|spring cleaning',
};
