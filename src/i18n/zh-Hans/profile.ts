import type { Translation } from '../words';
import type { profile as original } from '../zh-Hant/profile';

export const profile: Translation<typeof original> = {
  add: '新建命盘',
  edit: '编辑命盘',
  editNamed: '编辑“{{name}}”',
  deleteNamed: '删除“{{name}}”',
  searchName: '搜索姓名',
  empty: { title: '还没有命盘', body: '输入姓名和出生时间即可排盘。\n数据只保存在这台设备上。' },
  name: '姓名',
  gender: '性别',
  birthDate: '出生日期',
  birthTime: '出生时间',
  doubleHour: '时辰',
  place: '出生地',
  searchPlace: '搜索城市或地区',
  timeKind: { clock: '几点几分', doubleHour: '时辰', unknown: '不确定' },
  timeHint: {
    clock: '请填写出生时当地钟表上的时间，夏令时会自动扣除。',
    doubleHour: '直接采用所选时辰，不再校正时间。',
    unknown: '只排年、月、日三柱，时柱留空。',
  },
  earlyZi: '早{{name}}',
  lateZi: '晚{{name}}',
  hourUnknown: '时辰不详',
  solarTime: { label: '真太阳时', detail: '按出生地经度和均时差校正' },
  termEdge: {
    question: '这天 {{time}} 交{{term}}，出生在这之前还是之后？',
    before: '之前',
    after: '之后',
    both: '不确定的话，命盘会并列两种可能。',
  },
  repeatedHour: {
    question: '是回拨钟表之前的第一次，还是之后的第二次？',
    first: '第一次',
    second: '第二次',
  },
  notSure: '不确定',
  save: '排盘',
  problem: {
    name: { empty: '请输入姓名。', tooLong: '姓名最多 {{most}} 个字，当前有 {{length}} 个。' },
    gender: '请选择性别，大运的顺逆由它决定。',
    time: '请选择出生时间，不知道的话请选“不确定”。',
    solarTime: {
      needsCity: '真太阳时需要经度，请把出生地改为一个城市。',
      needsMinute: '真太阳时需要几点几分，请补上分钟。',
    },
  },
  discard: { title: '要放弃这些修改吗？', confirm: '放弃', keep: '继续编辑' },
  remove: {
    action: '删除命盘',
    title: '要删除“{{name}}”吗？',
    body: '这张命盘及其解读、对话都会删除，无法恢复。',
  },
};
