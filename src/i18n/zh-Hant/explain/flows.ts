import type { FlowMark } from '@/engine';

/** What a luck period, year or month brings to a chart. */
export const flows = {
  title: '{{pillar}}{{name}}',
  markName: '{{set}}{{kind}}',
  origin: '這一柱{{name}}是{{pillar}}，所以{{place}}是 {{character}}。',
  star: '它由{{name}}帶來，只在這段期間作參考。',
  gods: '對日主 {{master}} 來說，天干 {{stem}} 是{{stemGod}}，地支 {{branch}} 的本氣是{{branchGod}}。',
  favour: '天干屬{{stemElement}}，{{stem}}；地支屬{{branchElement}}，{{branch}}。',
  is: { favourable: '是喜用神', neutral: '不喜不忌', unfavourable: '是忌神' },
  tone: {
    good: '就五行而言，這段期間比較順手。',
    even: '就五行而言，這段期間沒有明顯的順逆。',
    demanding: '就五行而言，這段期間比較費力，適合穩紮穩打。',
    doubtful: '這張命盤的喜忌各派看法不同，所以不單憑五行評斷這段期間。',
  },
  mark: {
    天剋地沖:
      '又稱反吟：天干相剋，地支又相沖。象徵變動較明顯，適合預留調整的空間，並不預示任何事件。',
    天合地合: '天干相合，地支也相合。象徵緣分與合作，也可能多一分牽掛。',
    伏吟: '同一組干支再度出現。象徵舊的課題重來一次，適合回顧與整理，並不預示任何事件。',
    歲運並臨: '流年與大運的干支相同，同一個主題因此加倍明顯。它本身不分吉凶，也不預示任何事件。',
    填實: '落在空亡的地支再度出現，空位就被補上。象徵原本較淡的那一柱，在這段期間變得具體。',
  } satisfies Record<FlowMark, string>,
  effect: {
    天剋地沖: '{{flow}} 與{{others}} 的天干五行相剋，地支又相沖。',
    天合地合: '{{flow}} 與{{others}} 的天干是五合，地支是六合。',
    伏吟: '{{flow}} 與{{others}} 完全相同。',
    歲運並臨: '{{flow}} 與{{others}} 完全相同。',
    填實: '{{others}} 落在日柱的空亡，{{flow}} 正好把它補上。',
    relation: '{{flow}} 遇上{{others}}，構成{{kind}}。',
    completes: '本命已有其中兩支，缺的正是這一支，{{element}}局因此湊齊。',
    passing: '它只在這段期間起作用，不改變本命的強弱。',
  },
  luck: {
    exact: '{{date}}起運，年齡為足歲。',
    rough: '約在 {{year}} 年 {{month}}起運；沒有確切的出生分鐘，最多可能相差十天。年齡為足歲。',
    noHour: '時辰不詳，以中午推算，約在 {{year}} 年 {{month}}起運，可能相差兩個月。年齡為足歲。',
    forward: '陽年男命與陰年女命，從月柱{{pillar}}順排；出生到下一個節的時間，每三天折算一歲。',
    backward: '陰年男命與陽年女命，從月柱{{pillar}}逆排；上一個節到出生的時間，每三天折算一歲。',
    minor: '從時柱{{pillar}}{{direction}}，出生的{{year}}年走第一步，之後每逢立春再走一步。',
  },
} as const;
