import type { Translation } from '../words';
import type { reminders as original } from '../zh-Hant/reminders';

export const reminders: Translation<typeof original> = {
  title: '提醒',
  summary: '初一十五、作牙、神诞日与节气',
  none: '不提醒',
  onTheDay: '当天',
  daysBefore_one: '提前 {{count}} 天',
  daysBefore_other: '提前 {{count}} 天',
  time: '提醒时间',
  tooLate: '最近这一次的提醒时间已经过了，可改选较晚的时间。',
  remindMoonDays: { label: '初一、十五', detail: '农历每月两次' },
  remindYaDays: { label: '作牙', detail: '初二、十六，从头牙到尾牙' },
  remindWorshipDays: { label: '神诞日', detail: '妈祖、观音、关公等 50 个日子' },
  remindTerms: { label: '节气', detail: '二十四节气' },
  limit:
    '提醒只保存在这部手机上，一次安排最近的 {{most}} 则，你自己的日子优先。每次打开应用都会补上。',
  refused: '通知未获允许，所以不会提醒。请到系统设置开启通知。',
  failed: '无法安排提醒，下次打开应用时会再试一次。',
  allow: '允许通知',
  unavailable: '网页版无法发出提醒。可把“我的日子”导出成 .ics 文件，交给系统日历提醒你。',
};
