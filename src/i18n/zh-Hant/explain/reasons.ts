import { SOURCE_CHAPTERS } from '@/engine';

import { asWritten } from '../../words';

/** Why a term stands where it does in a chart. */
export const reasons = {
  place: {
    yearStem: '年干',
    monthStem: '月干',
    dayStem: '日干',
    hourStem: '時干',
    yearBranch: '年支',
    monthBranch: '月支',
    dayBranch: '日支',
    hourBranch: '時支',
    yearPillar: '年柱',
    monthPillar: '月柱',
    dayPillar: '日柱',
    hourPillar: '時柱',
  },
  phrase: {
    context: '{{kind}} · {{where}}',
    comma: '、',
    and: '、',
    or: '、',
    sentences: '{{first}}{{second}}',
    placed: '{{place}} {{character}}',
    quality: '{{polarity}}{{element}}',
    stemTitle: '{{character}}{{element}}',
    pairTitle: '{{term}} {{detail}}',
  },
  noHour: {
    title: '時辰不詳',
    meaning: '沒有出生時間就排不出時柱，命宮、身宮和需要時柱的神煞也從缺。',
    reason: '這張命盤沒有填出生時間；日後知道了，可以再編輯補上。',
  },
  origin: {
    year: '年柱以立春為界。出生時正值{{pillar}}年，所以{{place}}是 {{character}}。',
    day: '日柱依六十甲子逐日排列，23:00 換日。出生時正值{{pillar}}日，所以{{place}}是 {{character}}。',
    monthStem:
      '年干是 {{leader}} 的年份從{{first}}月起算，順數到出生的月份是{{pillar}}，所以月干是 {{character}}。',
    monthBranch: '月柱以節氣為界。出生在{{opens}}之後、{{closes}}之前，所以月支是 {{character}}。',
    hourStem:
      '日干是 {{leader}} 的日子從{{first}}時起算，順數到出生的時辰是{{pillar}}，所以時干是 {{character}}。',
    hourBranch: '排盤所用的時間落在 {{from}}–{{to}}，所以時支是 {{character}}。',
  },
  god: {
    self: '日柱的天干就是日主，這張命盤是 {{character}}，屬{{quality}}。',
    visible: '日主 {{master}} 屬{{own}}，{{place}} {{character}} 屬{{other}}。',
    hiddenMeaning: '這裡是藏干，含在地支之中，作用較內在。',
    holdsOne: '{{place}} {{branch}} 只藏 {{main}}。',
    holdsMany: '{{place}} {{branch}} 藏有 {{stems}}，本氣是 {{main}}。',
    hidden: '日主 {{master}} 屬{{own}}，{{character}} 屬{{other}}。',
    verdict: '{{relation}}，{{polarity}}，所以是{{god}}。',
    same: '五行相同',
    feeds: '{{from}}生{{to}}',
    controls: '{{from}}剋{{to}}',
    alike: '陰陽相同',
    unlike: '陰陽不同',
  },
  stage: {
    lifeStage: '星運看日主在各地支的狀態。',
    selfSeat: '自坐看天干在同一柱地支的狀態。',
    first: '{{stem}} 的長生在 {{start}}，{{place}}正是 {{branch}}。',
    yang: '{{stem}} 的長生在 {{start}}，陽干順數，到{{place}} {{branch}} 是「{{stage}}」。',
    yin: '{{stem}} 的長生在 {{start}}，陰干逆數，到{{place}} {{branch}} 是「{{stage}}」。',
  },
  pillar: {
    nayin: '六十甲子兩兩配一個納音，{{first}}與{{second}}是{{nayin}}；{{place}}正是{{pillar}}。',
    voidMeaning:
      '十個天干配十二個地支，每一旬都有兩個地支輪空，稱為空亡。每一柱都有自己的一對，本身不分吉凶。',
    voidPair: '{{place}}{{pillar}}在{{decade}}旬，這一旬排不到 {{first}} 和 {{second}}。',
    胎元: '月干 {{stem}} 進一位，月支 {{month}} 進三位，得{{pillar}}。',
    palace:
      '由月支 {{month}} 與時支 {{hour}} 推得{{name}}在 {{branch}}，再依年干 {{stem}} 配上天干，得{{pillar}}。',
  },
  star: {
    direct: '{{from}} {{key}} 的{{star}}在 {{targets}}；{{found}}。',
    forward: '陽年男命與陰年女命，{{from}} {{key}} 的{{star}}在 {{targets}}；{{found}}。',
    backward: '陰年男命與陽年女命，{{from}} {{key}} 的{{star}}在 {{targets}}；{{found}}。',
    trine: '{{from}} {{key}} 屬{{group}}一組，{{star}}在 {{targets}}；{{found}}。',
    season: '{{from}} {{key}} 屬{{season}}，{{star}}在 {{targets}}；{{found}}。',
    nayin: '年柱納音{{nayin}}屬{{element}}，{{star}}在 {{targets}}；{{found}}。',
    decade: '{{from}}{{pillar}}在{{decade}}旬，{{star}}在 {{targets}}；{{found}}。',
    listed: '{{star}}指 {{targets}} 這幾組干支；{{found}}。',
    flanked: '日柱{{day}}與時柱{{hour}}天干相同，兩個地支正好夾著日主的祿 {{branch}}。',
    stems: '相鄰三柱的天干依序是 {{stems}}，正是三奇之一，記在日柱。',
    absent: '依目前的規則，這顆星不在這一柱。',
    found: '{{place}}正是 {{target}}',
  },
  season: {
    寅卯辰: '春季',
    巳午未: '夏季',
    申酉戌: '秋季',
    亥子丑: '冬季',
  },
  source: {
    三命通會: '《三命通會》{{chapter}}',
    千里命稿: '《千里命稿》{{chapter}}',
    partly: '{{source}}（僅部分取法相符）',
  },
  relationName: {
    五合: '{{set}}合{{element}}',
    相沖: '{{set}}相沖',
    六合: '{{set}}合{{element}}',
    三合: '{{set}}三合{{element}}',
    半合: '{{set}}半合{{element}}',
    三會: '{{set}}三會{{element}}',
    六沖: '{{set}}相沖',
    三刑: '{{set}}三刑',
    相刑: '{{set}}相刑',
    自刑: '{{set}}自刑',
    六害: '{{set}}相害',
    六破: '{{set}}相破',
  },
  relation: {
    reason: '{{members}} 同時出現，構成{{kind}}。',
    nominal: '合成的五行名義上屬{{element}}，但不計入五行強弱。',
  },
  strength: {
    line: '日主{{master}}生於{{month}}月，{{state}}，{{roots}}；扶助的力量得 {{score}} 分（滿分 100），屬{{verdict}}。',
    roots: '在{{places}}有根',
    noRoots: '地支無根',
  },
  state: {
    旺: '正當令',
    相: '得月令相生',
    休: '洩氣於月令',
    囚: '耗力於月令',
    死: '受月令所剋',
  },
  structure: {
    dominant:
      '地支會齊 {{branches}} 的{{element}}氣，月支也在其中，日主 {{master}} 身強，又沒有外來的官殺剋制。',
    allEarth: '四個地支都屬土，日主 {{master}} 身強，天干又不見官殺。',
    followed: '日主 {{master}} 只得 {{score}} 分，便順從盤中最大的力量。',
    overwhelming: '扶助日主 {{master}} 的力量得 {{score}} 分，天干地支又都不見財與官殺。',
    transformed:
      '日主 {{master}} 與緊鄰的 {{stem}} 相合化{{element}}，得月支 {{month}} 支持，又沒有爭合或剋制。',
    prosperity: '月支 {{month}} 正是日主 {{master}} 的祿。',
    blade: '月支 {{month}} 正是日主 {{master}} 的帝旺之地。',
    revealed: '月支 {{month}} 所藏的 {{stem}} 透出天干，它是日主 {{master}} 的{{god}}，依此取格。',
    unrevealed:
      '月支 {{month}} 的藏干除去日主的同類後，都沒有透出天干，便取排在最前的 {{stem}}；它是日主 {{master}} 的{{god}}。',
    following: '日主很弱，地支又無生扶，也有人會看作{{name}}。',
    provisional: '因時辰不詳，這是暫定的結果。',
  },
  chapter: asWritten(SOURCE_CHAPTERS),
} as const;
