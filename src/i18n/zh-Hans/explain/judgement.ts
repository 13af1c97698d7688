import type { Translation } from '../../words';
import type { judgement as original } from '../../zh-Hant/explain/judgement';

export const judgement: Translation<typeof original> = {
  about: {
    strength:
      '身强身弱说的是日主得到多少扶助，用来决定哪些五行有帮助。强弱没有好坏，也与体格、能力无关。',
    roots:
      '地支藏有与日主同五行的天干，就是日主的根。藏在本气的根较稳，藏在其余位置的是微根；印只能生扶，不算根。',
    favourable:
      '喜用神是最能让这张命盘运转顺畅的五行，排第一的叫用神。大运、流年遇到它们，传统上认为做事比较顺手。',
    unfavourable:
      '忌神是会加重命盘偏向、或与命盘走势相逆的五行。遇到时只是提醒放稳脚步，并不预示任何事件。',
    doubt:
      '取用神没有唯一的方法。遇到各派会有不同结论的命盘，这里只说倾向，也不单凭五行评断某一年的顺逆。',
    climate:
      '调候看出生月份的寒暖燥湿，是《穷通宝鉴》的取法。它与依强弱取的喜用神是两套方法，这里并列供参考。',
    missing: '“缺”是指天干与地支本气里没有这个五行。缺不等于需要：该不该补，要看它是不是喜用神。',
    custom: '五行各有习俗上对应的颜色、方位与行业。可以当作生活里的小灵感，不必据此做重大决定。',
    hourChoice:
      '时辰不详时，可以逐一代入十二个时柱，看看结论会不会改变。这只是假设，不能用来反推出生时间。',
  },
  element: {
    木: '木象征生长与开展。',
    火: '火象征热情与光明。',
    土: '土象征稳定与包容。',
    金: '金象征条理与决断。',
    水: '水象征智慧与流动。',
  },
  role: {
    peer: '比劫与日主同类，代表自己、手足与同辈。',
    output: '食伤由日主所生，代表才华与表达。',
    wealth: '财星为日主所克，代表收入与资源。',
    officer: '官杀克制日主，代表责任与挑战。',
    resource: '印星生扶日主，代表学习与照顾。',
  },
  withElement: '{{role}}（{{element}}）',
  roots: {
    main: '在{{places}}有根',
    slight: '在{{places}}有微根',
    clashed: '{{places}}的根被冲',
    taken: '{{places}}的根被合化',
    none: '地支无根',
    clause: '，',
    line: '日主{{master}}：{{roots}}。',
  },
  root: {
    main: '{{place}} {{branch}} 的本气是 {{stem}}，是日主的根。',
    slight: '{{place}} {{branch}} 藏有 {{stem}}，但不是本气，算微根。',
    clashed: '它被相邻的地支冲到，力量减半。',
    taken: '它与别的地支会合成另一种五行，力量被带走一半。',
    none: '没有一个地支藏有{{element}}，所以日主 {{master}} 无根。',
  },
  working: {
    points:
      '每个天干 10 分，年、月、日、时支依次是 10、20、15、10 分，分给各自的藏干，再依月令加减。',
    set: '{{branches}}构成{{kind}}，各有一半的分数归{{element}}。',
    clash: '{{branches}}被相邻的地支冲到，只算一半的分数。',
    dryEarth: '生于夏季，地支又没有亥、子，燥土不生金，所以{{branches}}的本气不算扶助。',
    wetEarth: '{{branches}}是湿土，本气只算一半的扶助。',
    sum: '全盘共 {{total}} 分，扶助日主的有 {{support}} 分，地支中同类的 {{root}} 分再算一次：（{{support}} + {{root}}）÷（{{total}} + {{root}}），得 {{score}} 分。',
    bands: '未满 {{balanced}} 分是身弱，{{strong}} 分以上是身强，其间是中和。',
  },
  method: {
    dominantDrained: '全盘气势集中在日主一方，又见{{output}}，适合顺势抒发，不宜硬克。',
    dominantFollowed: '全盘气势集中在日主一方，天干与地支本气又不见{{output}}，适合顺着旺势走。',
    transformed: '日主已化为{{first}}，便以{{first}}为中心，也喜生它的{{second}}。',
    followOutput: '日主顺从{{output}}，适合顺势，不必再扶。',
    followWealth: '日主顺从{{wealth}}，适合顺势，不必再扶。',
    followOfficer: '日主顺从{{officer}}，适合顺势，不必再扶。',
    extremeResource: '日主极强，{{resource}}又多于{{peer}}；太旺的宜泄不宜克。',
    extremePeer: '日主极强，力量以{{peer}}为主；太旺的宜泄不宜克。',
    resourceChecked: '日主身强，{{resource}}多于{{peer}}，盘中又有{{wealth}}可以节制印星。',
    resourceDrained:
      '日主身强，{{resource}}多于{{peer}}，天干与地支本气却不见{{wealth}}，便先用{{output}}抒发。',
    strongDrained: '日主身强，盘中又有{{output}}，正好让力量有出口。',
    strongChecked:
      '日主身强，天干与地支本气不见{{output}}，便用{{wealth}}与{{officer}}让力量有处可使。',
    dryWeak: '金生于夏季又遇燥土，日主身弱，需要水来润土、金来帮身。',
    dryBalanced: '日主中和，但金生于夏季又遇燥土，适合用水润土、用金帮身。',
    balancedSeason: '日主中和，用{{resource}}滋养，再用{{second}}调和出生季节的寒暖。',
    balanced: '日主中和，用{{resource}}滋养、{{output}}抒发，让五行流通。',
    officerChecked:
      '日主身弱，最大的消耗来自{{officer}}；用{{resource}}来化解，天干透出的{{output}}也能制衡它。',
    weakByOfficer: '日主身弱，最大的消耗来自{{officer}}；用{{resource}}来化解，再以{{peer}}帮身。',
    weakByWealth: '日主身弱，最大的消耗来自{{wealth}}；用{{peer}}来分担，再以{{resource}}生扶。',
    weakByOutput: '日主身弱，最大的消耗来自{{output}}；用{{resource}}来节制，再以{{peer}}帮身。',
  },
  view: {
    both: '喜{{favourable}}，忌{{unfavourable}}',
    favourable: '喜{{favourable}}，没有特别忌讳的五行',
    firm: '所以{{view}}。',
    leaning: '依这个看法，倾向{{view}}。',
    spared: '{{element}}原本该忌，但出生的季节需要它，便不算忌神。',
  },
  doubt: {
    following:
      '各派看法不同：日主只得 {{score}} 分，接近{{structure}}，条件却不完全。依一般格局论，{{view}}；依{{structure}}论，则{{other}}。两种看法同样值得参考。',
    near: '各派看法不同：日主得 {{score}} 分，离强弱的分界不远，换一种算法就可能得到别的结论。{{view}}，这只是倾向。',
    dominant:
      '各派看法不同：日主高达 {{score}} 分，天干与地支本气却没有食伤可以抒发。主张泄的，{{view}}；主张顺其旺势的，则{{other}}。',
    none: '这张命盘不属于容易有争议的几类；不过取用神的方法很多，别的命理师仍可能有不同的看法。',
  },
  climate: {
    line: '依《穷通宝鉴》，{{master}}生于{{month}}月，调候取{{stems}}。',
    differs: '{{stem}}属{{element}}，依强弱来看却是忌神；两套方法在这里看法不同。',
  },
  standing: {
    share:
      '对日主 {{master}} 来说，{{element}}是{{role}}。它在天干与地支本气中有 {{number}} 个；连同藏干加权后，占 {{share}}%。',
    favourable: '{{element}}是这张命盘的喜用神。',
    unfavourable: '{{element}}是这张命盘的忌神，不必特意去补。',
    neutral: '{{element}}对这张命盘不喜也不忌。',
    doubtful: '{{element}}是喜是忌，各派看法不同。',
  },
  missing: {
    none: '天干与地支本气中，五行俱全。',
    hidden: '天干与地支本气中没有{{element}}，但藏干里有。',
    absent: '天干、地支与藏干中都没有{{element}}。',
    notNeeded: '缺不等于需要，该不该补要看喜用神。',
  },
  custom: '{{element}}的颜色是{{colours}}，方位是{{direction}}，行业如{{trades}}。',
  hourChoice: {
    line: '若生于{{hour}}，时柱是{{pillar}}：日主得 {{score}} 分，属{{strength}}，取{{structure}}。',
    ruledOut: '不过当天交节，这个时辰落在交节的另一边，排不出眼前这三柱。',
  },
};
