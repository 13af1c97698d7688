import type { Translation } from '../words';
import type { reading as original } from '../zh-Hant/reading';

export const reading: Translation<typeof original> = {
  title: '命盘解读',
  badge: '已解读',
  intro: '根据这张命盘解读性格、事业、财运、感情等 11 个方面，每一项都有专业和白话两种说法。',
  generate: '生成解读',
  againIntro: '可以按当前的语言和日期重写一份。新的写好之后，才会替换这一份。',
  again: '重新解读',
  writing: '正在撰写，最多约一分钟。离开这个页面也不会中断。',
  waited: '已等待 {{seconds}} 秒',
  aspects: {
    overview: '命盘总论',
    personality: '性格',
    career: '事业',
    wealth: '财运',
    romance: '感情',
    marriage: '婚姻',
    health: '健康',
    family: '家庭',
    study: '学业',
    relationships: '人际关系',
    trend: '未来三年运势',
  },
  wording: { pro: '专业', plain: '白话' },
  writer: { model: '由 AI 模型撰写', rules: '按规则生成' },
  sent: {
    profile:
      '会发送到服务器的数据：姓名、性别、出生日期、时间、出生地的时区与经度、命盘，以及语言和今天的日期。',
    pairing:
      '会发送到服务器的数据：两人的姓名、性别、出生日期、时间、出生地的时区与经度、命盘，以及关系类型、语言和今天的日期。',
    question:
      '追问时除了姓名、出生信息和命盘，还会发送你的问题、上面的内容和最近 {{most}} 条消息。',
  },
  failure: {
    offline: '需要网络连接。请联网后重试。',
    network: '无法连接服务器。请检查网络后重试。',
    timeout: '服务器长时间没有响应，请重试。',
    refused: '服务器没有接受这次请求，请稍后再试。',
    malformed: '服务器返回的内容不完整，请重试。',
    unfinished: '上一次没有完成，也没有扣除次数。',
  },
  thread: {
    title: '追问',
    needsPass: '有了通行证，就能针对上面的内容继续提问。',
    expired: '通行证已到期。之前的对话仍可查看，再买一张就能继续提问。',
    history: '以下是修改出生信息之前的对话。重新生成解读后才能继续追问。',
    locked: '购买通行证即可追问',
    question: '输入你的问题',
    send: '发送',
    answering: '正在回答…',
    earlier: '显示更早的消息',
    tooLong: '问题最多 {{most}} 个字，当前有 {{length}} 个。',
  },
  clear: {
    title: '要修改出生信息吗？',
    body: '命盘会随之改变，现有的解读将被清除。对话记录和通行证都会保留，重新解读不另扣次数。',
    confirm: '修改并清除解读',
  },
};
