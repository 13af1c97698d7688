import type { Region } from '@/engine';

import { holidayNames } from './holidayNames';
import { worshipDays } from './worshipDays';

export const holidays = {
  name: holidayNames,
  worship: worshipDays,
  /** A region may word a `kind` or a `workday` its own way. `unlisted` is for a year with no days off. */
  region: {
    TW: {
      label: '臺灣',
      mark: '臺',
      switch: { label: '臺灣', detail: '政府辦公日曆的放假、補班與臺灣節日' },
      unlisted: '臺灣的放假與補班自 2017 年起收錄，更早的年份只顯示節日。',
    },
    CN: {
      label: '傳統',
      mark: '中',
      switch: { label: '中華傳統節日', detail: '春節、端午、中秋等農曆節日' },
    },
    JP: {
      label: '日本',
      mark: '日',
      switch: { label: '日本', detail: '國定假日、補假、國民休日與六曜' },
      unlisted: '日本的國定假日始於 1948 年 7 月施行的法律，更早的年份沒有資料。',
      kind: { substitute: '國定假日逢星期日，順延放假', bridge: '夾在兩個國定假日之間，依法放假' },
    },
    HK: {
      label: '香港',
      mark: '港',
      switch: { label: '香港', detail: '公眾假期與補假' },
      unlisted: '香港的公眾假期自 2012 年起收錄。',
      kind: { holiday: '公眾假期', substitute: '假期逢星期日或重疊，順延放假' },
    },
    MAINLAND: {
      label: '大陸',
      mark: '陸',
      switch: { label: '中國大陸', detail: '國務院公布的放假與調休' },
      unlisted: '中國大陸的放假與調休收錄 2008 年起已公布的年份。{{year}} 年尚無資料，無法推算。',
      kind: { holiday: '放假', makeupWork: '為連假調休，照常上班' },
      workday: '{{name}}調休上班',
    },
  } satisfies Record<Region, object>,
  work: '補班',
  kind: {
    holiday: '國定假日',
    substitute: '假日逢例假或重疊，另補一天',
    bridge: '連假調整，另擇週六上班',
    makeupWork: '為調整放假補上班',
    festival: '節日',
  },
  provisional: '{{region}}尚未公布 {{year}} 年的假日，目前依現行法規推算，僅為暫定。',
} as const;
