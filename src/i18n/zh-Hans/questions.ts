import type { Translation } from '../words';
import type { questions as original } from '../zh-Hant/questions';

export const questions: Translation<typeof original> = {
  months: '今年哪几个月比较顺？',
  element: '为什么我喜{{element}}？',
  term: '什么是{{term}}？',
  taiSui: '今年犯太岁要注意什么？',
  nextLuck: '{{year}} 年换大运后会怎么样？',
  career: '哪一年适合换工作？',
  wealth: '怎么做对财运有帮助？',
  romance: '明年的感情运怎么样？',
  study: '怎么做对学业有帮助？',
  talent: '我的天赋在哪里？',
  health: '平时怎么保养身体？',
  family: '明年和家人相处怎么样？',
  pair: {
    score: '为什么是 {{score}} 分？',
    challenges: '我们容易因为什么事闹矛盾？',
    advice: '怎么相处会更好？',
    nextYear: '我们明年怎么样？',
    months: '今年哪几个月对我们比较顺？',
    love: '哪一年适合结婚？',
    business: '哪一年适合一起创业？',
    lasting: '我们的关系能长久吗？',
  },
};
