import type { Translation } from '../words';
import type { settings as original } from '../zh-Hant/settings';

export const settings: Translation<typeof original> = {
  title: '设置',
  festivals: '节日与假日',
  display: '显示',
  language: '语言',
  deviceLanguage: '跟随系统',
  largeText: { label: '大字体', detail: '文字放大到 150%' },
  disclaimer: '免责声明',
  openInBrowser: '在浏览器中打开',
  browserFailed: '无法打开浏览器。网页内容与上方相同。',
  creditsTitle: '数据来源',
  credits: {
    taiwan: {
      title: '台湾假日',
      body: '行政院人事行政总处《中华民国政府行政机关办公日历表》，依政府资料开放授权条款第 1 版使用。',
    },
    japan: {
      title: '日本假日',
      body: '依日本《国民假日法》推算，并与日本内阁府公布的国民假日一览核对。',
    },
    otherRegions: {
      title: '中国大陆与香港的假日',
      body: '依据国务院每年的放假通知（由 holiday-cn 与 ChinaHolidayAPI 整理，MIT 许可），以及香港《公众假期条例》的规定。',
    },
    calendar: {
      title: '农历、节气与宜忌',
      body: '取自 lunar-javascript（MIT 许可），其中部分错字与神煞已经修正。',
    },
    zones: { title: '时区与夏令时', body: 'IANA 时区数据库（公有领域）。' },
    chart: {
      title: '命理规则',
      body: '依《三命通会》《渊海子平》《子平真诠》等典籍与现代通行排法整理。各家说法不尽相同。',
    },
    type: {
      title: '字体与图标',
      body: 'Noto Serif SC（SIL Open Font License 1.1）与 Ionicons（MIT 许可）。',
    },
  },
  deleteAll: {
    action: '删除所有数据',
    title: '要删除所有数据吗？',
    body: '命盘、解读、合盘、对话、我的日子与设置都会从这台设备删除，无法恢复。已购的去广告权益可通过“恢复购买”找回。',
    done: '已删除所有数据。',
  },
};
