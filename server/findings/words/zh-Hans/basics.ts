import type { Translation } from '@/i18n/words';

import type { basics as original } from '../zh-Hant/basics';

// prettier-ignore
export const basics: Translation<typeof original> = {
  grammar: { clause: '，', space: '', pillar: '{{names}}', pillars: '{{names}}' },
  cite: {
    role: '{{role}}属{{element}}，占 {{share}}%（{{places}}）',
    absentRole: '{{role}}属{{element}}，原局不见',
    loneMaster: '比劫属{{element}}，日主之外不见',
    visible: '{{stem}}{{god}}透于{{pillars}}',
    hidden: '{{stem}}{{god}}藏于{{pillars}}',
    star: '{{pillars}}见{{star}}',
    relation: '{{name}}（{{seats}}）',
  },
  role: { peer: '比劫（含日主）', output: '食伤', wealth: '财星', officer: '官杀', resource: '印星' },
  caveat: {
    unknownHour: ['出生时辰不详，仅以年、月、日三柱论，强弱、格局与喜忌皆属暂定。', '因为不知道出生时辰，这里只用年、月、日来看，补上时辰后结论可能不同。'],
    termEdge: ['出生正逢{{term}}交节（{{time}}），无法确定在前或在后，此处取较可能的{{side}}命盘。', '出生时间刚好在节气交替前后，命盘有两种可能；这里用的是可能性较高的一种，确认时间后会更可靠。'],
    twoHours: ['所填的钟点跨两个时辰，时柱及由此而来的判断皆属暂定。', '填的出生时间跨了两个时辰，补上分钟以后，结论可能不同。'],
    before: '节前',
    after: '节后',
    unborn: ['出生日期尚未到来，此为预排之盘，应以实际出生时间为准。', '这个出生日期还没到，内容只是预先推算，请以实际出生的时间为准。'],
  },
};
