import type { Translation } from '../words';
import type { purchases as original } from '../zh-Hant/purchases';

export const purchases: Translation<typeof original> = {
  title: '商店',
  open: '前往商店',
  purchases: '购买项目',
  free: '免费次数',
  quota: {
    profile: '免费解读已用 {{used}}/{{total}}，剩 {{left}} 次',
    pairing: '免费合盘已用 {{used}}/{{total}}，剩 {{left}} 次',
  },
  cost: {
    slot: '完成后才会扣除免费次数。',
    pass: '免费次数已用完，新的项目需要通行证。',
    nothing: '本次不扣免费次数。',
  },
  usedUp: '免费次数已用完。购买通行证后会立即开始撰写。',
  held: '剩余的免费次数已预留给正在撰写的项目；如果没有完成，就会退还给你。',
  demoPrice: '演示商店，不会扣款',
  pass: {
    title: '{{days}} 天通行证',
    for: '适用于：{{name}}',
    terms: {
      profile: '包含这张命盘的完整解读，并可在 {{days}} 天内持续追问，每天最多 {{most}} 次。',
      pairing: '包含这组合盘的完整分析，并可在 {{days}} 天内持续追问，每天最多 {{most}} 次。',
    },
    bound:
      '通行证不能转给其他项目，删除这个项目就会失效。不会自动续费；再买一张会延长 {{days}} 天。',
    where: '每张通行证只用于一张命盘或一组合盘。请在相应解读或合盘结果的追问栏购买。',
    buy: '购买通行证',
    extend: '延长',
    none: '当前没有有效的通行证',
    until: '{{date}}到期',
    badge_one: '通行证 · 剩 {{count}} 天',
    badge_other: '通行证 · 剩 {{count}} 天',
    willBeLost_one: '{{count}} 张仍有效的通行证会随之失效，无法转移。',
    willBeLost_other: '{{count}} 张仍有效的通行证会随之失效，无法转移。',
  },
  ads: {
    title: '去广告',
    terms: '只需购买一次，永久去除日历和工具页的横幅。',
    buy: '购买去广告权益',
    removed: '已永久去除广告',
    shown: '尚未去除广告',
  },
  restore: {
    action: '恢复购买',
    ads: '已恢复去广告权益。',
    refused_one: '有 {{count}} 笔购买未通过服务器验证，请稍后再恢复一次。',
    refused_other: '有 {{count}} 笔购买未通过服务器验证，请稍后再恢复一次。',
    passes_one: '已恢复 {{count}} 张通行证。',
    passes_other: '已恢复 {{count}} 张通行证。',
    nothing: '没有可恢复的购买项目。通行证须尚未到期，且所属项目仍在这台设备上。',
  },
  unconfirmed_one: '有 {{count}} 笔购买已付款，正在等待服务器确认。不会丢失，也不会重复扣款。',
  unconfirmed_other: '有 {{count}} 笔购买已付款，正在等待服务器确认。不会丢失，也不会重复扣款。',
  pending: '商店还在等待付款完成。完成后会自动生效，无需再次购买。',
  seeOrders: '查看尚未完成的购买',
  bought: '已购买',
  failure: {
    unavailable: '这个版本没有接入应用商店，无法购买或恢复。',
    declined: '商店没有接受这笔购买，并未扣款。',
    products: '无法从商店获取商品。请检查网络后重试。',
  },
};
