import type { Translation } from '../words';
import type { holidays as original } from '../zh-Hant/holidays';
import { holidayNames } from './holidayNames';
import { worshipDays } from './worshipDays';

export const holidays: Translation<typeof original> = {
  name: holidayNames,
  worship: worshipDays,
  region: {
    TW: {
      label: '台湾',
      mark: '台',
      switch: { label: '台湾', detail: '政府办公日历的放假、补班与台湾节日' },
      unlisted: '台湾的放假与补班自 2017 年起收录，更早的年份只显示节日。',
    },
    CN: {
      label: '传统',
      mark: '中',
      switch: { label: '中国传统节日', detail: '春节、端午、中秋等农历节日' },
    },
    JP: {
      label: '日本',
      mark: '日',
      switch: { label: '日本', detail: '法定假日、补休、国民休日与六曜' },
      unlisted: '日本的法定假日始于 1948 年 7 月施行的法律，更早的年份没有数据。',
      kind: { substitute: '法定假日逢星期日，顺延放假', bridge: '夹在两个法定假日之间，依法放假' },
    },
    HK: {
      label: '香港',
      mark: '港',
      switch: { label: '香港', detail: '公众假期与补假' },
      unlisted: '香港的公众假期自 2012 年起收录。',
      kind: { holiday: '公众假期', substitute: '假期逢星期日或重叠，顺延放假' },
    },
    MAINLAND: {
      label: '大陆',
      mark: '陆',
      switch: { label: '中国大陆', detail: '国务院公布的放假与调休' },
      unlisted: '中国大陆的放假与调休收录 2008 年起已公布的年份。{{year}} 年暂无数据，无法推算。',
      kind: { holiday: '放假', makeupWork: '因调休照常上班' },
      workday: '{{name}}调休上班',
    },
  },
  work: '补班',
  kind: {
    holiday: '法定假日',
    substitute: '假日逢周末或重叠，另补一天',
    bridge: '连休调整，另择周六上班',
    makeupWork: '为调休补班',
    festival: '节日',
  },
  provisional: '{{region}}尚未公布 {{year}} 年的假日，目前按现行法规推算，仅为暂定。',
};
