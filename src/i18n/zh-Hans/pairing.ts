import type { Translation } from '../words';
import type { pairing as original } from '../zh-Hant/pairing';

export const pairing: Translation<typeof original> = {
  title: '合盘',
  result: '合盘结果',
  first: '第一位',
  second: '第二位',
  choose: '请选择一张命盘。',
  type: '关系类型',
  types: { friend: '友情', love: '爱情', business: '事业合伙', family: '亲情' },
  names: '{{a}} 与 {{b}}',
  analyse: '开始分析',
  again: '重新分析',
  intro: '对比两人的干支、刑冲合会、神煞与纳音，给出分数、优势、挑战和建议。',
  outdated: '信息已变更',
  outdatedIntro: '分析之后出生信息有改动，下面是旧的结果。重新分析不扣次数，通行证也会保留。',
  unfinished: '尚未完成',
  score: '契合度',
  points: '{{score}} 分',
  scoreOutOf: '{{score}} 分，满分 100',
  parts: { strengths: '优势', challenges: '可能的挑战', advice: '相处建议' },
  tooFew: { title: '合盘需要两张命盘', body: '先为两个人都创建命盘，再回来对比。' },
  history: {
    title: '合盘记录',
    empty: '还没有合盘记录',
    emptyBody: '分析过的合盘会自动保存在这里，随时可以查看。',
    start: '开始合盘',
  },
  remove: {
    action: '删除“{{name}}”',
    title: '要删除“{{name}}”吗？',
    body: '合盘结果和对话都会删除，无法恢复。已用的免费次数不会退回。',
    withProfile_one: '同时删除相关的 {{count}} 条合盘',
    withProfile_other: '同时删除相关的 {{count}} 条合盘',
    kept: '保留的合盘仍可查看和追问，其中存有这个人的姓名与出生信息。',
  },
};
