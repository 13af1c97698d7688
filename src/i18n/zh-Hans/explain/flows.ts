import type { Translation } from '../../words';
import type { flows as original } from '../../zh-Hant/explain/flows';

export const flows: Translation<typeof original> = {
  title: '{{pillar}}{{name}}',
  markName: '{{set}}{{kind}}',
  origin: '这一柱{{name}}是{{pillar}}，所以{{place}}是 {{character}}。',
  star: '它由{{name}}带来，只在这段期间作参考。',
  gods: '对日主 {{master}} 来说，天干 {{stem}} 是{{stemGod}}，地支 {{branch}} 的本气是{{branchGod}}。',
  favour: '天干属{{stemElement}}，{{stem}}；地支属{{branchElement}}，{{branch}}。',
  is: { favourable: '是喜用神', neutral: '不喜不忌', unfavourable: '是忌神' },
  tone: {
    good: '就五行而言，这段期间比较顺手。',
    even: '就五行而言，这段期间没有明显的顺逆。',
    demanding: '就五行而言，这段期间比较费力，适合稳扎稳打。',
    doubtful: '这张命盘的喜忌各派看法不同，所以不单凭五行评断这段期间。',
  },
  mark: {
    天剋地沖:
      '又称反吟：天干相克，地支又相冲。象征变动较明显，适合预留调整的空间，并不预示任何事件。',
    天合地合: '天干相合，地支也相合。象征缘分与合作，也可能多一分牵挂。',
    伏吟: '同一组干支再度出现。象征旧的课题重来一次，适合回顾与整理，并不预示任何事件。',
    歲運並臨: '流年与大运的干支相同，同一个主题因此加倍明显。它本身不分吉凶，也不预示任何事件。',
    填實: '落在空亡的地支再度出现，空位就被补上。象征原本较淡的那一柱，在这段期间变得具体。',
  },
  effect: {
    天剋地沖: '{{flow}} 与{{others}} 的天干五行相克，地支又相冲。',
    天合地合: '{{flow}} 与{{others}} 的天干是五合，地支是六合。',
    伏吟: '{{flow}} 与{{others}} 完全相同。',
    歲運並臨: '{{flow}} 与{{others}} 完全相同。',
    填實: '{{others}} 落在日柱的空亡，{{flow}} 正好把它补上。',
    relation: '{{flow}} 遇上{{others}}，构成{{kind}}。',
    completes: '本命已有其中两支，缺的正是这一支，{{element}}局因此凑齐。',
    passing: '它只在这段期间起作用，不改变本命的强弱。',
  },
  luck: {
    exact: '{{date}}起运，年龄为周岁。',
    rough: '约在 {{year}} 年 {{month}}起运；没有确切的出生分钟，最多可能相差十天。年龄为周岁。',
    noHour: '时辰不详，以中午推算，约在 {{year}} 年 {{month}}起运，可能相差两个月。年龄为周岁。',
    forward: '阳年男命与阴年女命，从月柱{{pillar}}顺排；出生到下一个节的时间，每三天折算一岁。',
    backward: '阴年男命与阳年女命，从月柱{{pillar}}逆排；上一个节到出生的时间，每三天折算一岁。',
    minor: '从时柱{{pillar}}{{direction}}，出生的{{year}}年走第一步，之后每逢立春再走一步。',
  },
};
