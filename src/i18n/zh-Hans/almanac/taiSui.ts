import type { Translation } from '../../words';
import type { taiSui as original } from '../../zh-Hant/almanac/taiSui';

export const taiSui: Translation<typeof original> = {
  title: '犯太岁',
  about:
    '太岁是轮值一年的神明，也指那一年的地支。生肖与它相同，或有冲、刑、害、破，俗称犯太岁。这是提醒凡事稳一点的民俗，不代表会有坏事；想求心安，可在年初到庙里拜太岁。',
  name: { 值: '值太岁', 沖: '冲太岁', 刑: '刑太岁', 害: '害太岁', 破: '破太岁' },
  meaning: {
    值: '生肖与这一年相同，也就是本命年。习俗上是变化较多的一年，适合稳扎稳打。',
    沖: '生肖与这一年正好相对。习俗上容易有搬迁、换工作等变动，提前规划就好。',
    刑: '生肖与这一年相刑。习俗上提醒说话多留余地，文件合同多看一遍。',
    害: '生肖与这一年相害。习俗上提醒人际间容易有误会，有话说清楚就好。',
    破: '生肖与这一年相破，是五种里较轻的。习俗上提醒计划和开销多留一点余地。',
  },
  by: {
    spring: '按立春属{{animal}}',
    newYear: '按农历新年属{{animal}}',
    otherSide: '也可能属{{animal}}',
  },
  animal: '属{{animal}}',
  clear: '不犯太岁',
  starts: '{{year}}年，从 {{date}} {{time}} 立春算起（UTC+8）',
  animals: '犯太岁的生肖',
  sideClash: '有些庙宇也把属{{animal}}列为“偏冲”。',
  people: '命盘里犯太岁的人',
  nobody: '这一年，已保存的人都不犯太岁。',
  noProfiles: '新建家人的命盘后，这里会列出谁犯太岁。',
  addProfile: '新建命盘',
  undecided: '立春当天出生，补上出生时间才能确定生肖。',
};
