import type { Translation } from '../words';
import type { calendar as original } from '../zh-Hant/calendar';

export const calendar: Translation<typeof original> = {
  month: '{{year}} 年 {{month}}',
  year: '{{ganzhi}}{{animal}}年',
  era: '{{era}} 年',
  lunar: '农历 {{date}}',
  cellTerm: { 驚蟄: '惊蛰', 清明: '清明', 立春: '立春', 立夏: '立夏', 立秋: '立秋', 立冬: '立冬' },
  lunarDay: '{{day}}',
  today: '今天',
  todayIs: '今天 {{date}}',
  previousMonth: '上个月',
  nextMonth: '下个月',
  previousYear: '上一年',
  nextYear: '下一年',
  searchYear: '输入年份',
  jump: '跳转到月份',
  holidaysOfMonth: '本月节日与假日',
  ownCount: '{{number}} 项',
  firstWeekday: '每周第一天',
  offer: {
    question: '要改为显示{{region}}的假日，替换台湾的吗？',
    accept: '切换',
    decline: '保持不变',
  },
  weekdays: '星期日|星期一|星期二|星期三|星期四|星期五|星期六',
  suitable: '宜',
  avoid: '忌',
  clash: '冲',
};
