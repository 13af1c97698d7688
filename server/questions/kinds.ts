import { anyOf } from './text';

export type Kind = 'simpler' | 'why' | 'day' | 'month' | 'when' | 'help' | 'whether' | 'how';

/** The first row that matches is the question's kind. With none, it asks how something is. */
// prettier-ignore
export const KIND_WORDS: readonly (readonly [Kind, RegExp])[] = [
  ['simpler', anyOf(
    /簡單|白話|[講說]白|通俗|淺顯|說人話|[看聽][不沒]懂|不太?(懂|明白)|沒[看聽]?(懂|明白)|再[說講解]釋?一[次遍]|換個說法|講重點|^(這是|那是)?(什麼|啥)意思/,
    /\bsimpl|\bplain(er| english| words| language)|\b(don'?t|do not|didn'?t) (understand|get|follow)|\bconfus|\beli5|\btl;?dr|\bin short|\bshorter|\blayman|\brephrase|\bwhat (do you|does (that|this|it)) mean\W*$/)],
  ['why', anyOf(
    /為(什麼|何|啥)|原因|[依根]據|理由|怎麼(會|說|看出|算|知道|[這那]麼|老|總|一直)|憑什麼|詳細|多說|展開/,
    /\bwhy\b|\bhow come|\bhow so|\breason|\bbased on|\bhow do you know|\bmakes you (say|think)|\btell me more|\bmore detail|\belaborate|\bexplain\b/)],
  ['day', anyOf(/哪[一幾些]?[天日]|幾號|[吉擇]日|[好挑選個]日子/, /\b(which|what|best|lucky) (days|dates?)\b|\b(which|what|best) day\b/)],
  ['month', anyOf(/哪[一幾些]?個?月|幾月|[每各逐]個?月|(?<!\d)月份/, /\b(which|what|best|worst|good|bad|lucky|luckiest|each|by) months?|\bmonthly/)],
  ['when', anyOf(
    /(什麼|啥)時[候間]|何時|幾時|哪[一幾些]?年|幾歲|多大|多久|時機|年份/,
    /(^|[,.?!] ?|\b(and|so|but|know|me) )when\b(?! i\b)|\bwhen (will|is|should|do|can|am|would)|\b(which|what|best|worst) years?|\bwhat age|\bhow (long|soon|old)|\b(best|right) (time|timing)\b(?<!is (it|this|now) the \w+ time)/)],
  ['help', anyOf(
    /[怎咋]麼?辦|(怎麼樣?|怎樣|如何)(做|才|能|可以|[改提增化補招旺避保處面加讓跟和])|該(怎麼|如何)|辦法|方法|建議|改善|化解|提升|[開改]運|有幫助|做些?什麼(?=[才能可來])/,
    /\bhow (can|do|should|could|to)\b(?! my)|\bwhat (can|should|could) (i|we) do|\bwhat (would |will |can )?helps?|\bimprove\b(?!\W*$)|\bboost|\btips?\b|\badvice|\bremed/)],
  ['how', anyOf(/什麼|哪|啥|誰|如何|[怎咋]麼?樣|幾個|還是/, /\b(what|how|which|who|where)\b|\bshould (i|we) .* or (?!not)/)],
  ['whether', anyOf(
    /\b(good|bad) (idea|time)\b|\bworth it/,
    /嗎|(.)[不沒]\1|是否|能否|可否|[不沒吧][?]*$/,
    /(^|[,.?!] ?|\b(and|so|but) )(will|would|should|shall|can|could|is|are|am|do|does|any chance)\b|\b(if|whether) (i|we)\b/)],
];

/** What a chart cannot settle. The first two, and a date that cannot be, get no answer at all. */
export type Limit = 'lifespan' | 'unknowable' | 'noSuchDate' | 'medicine' | 'investing' | 'law';

// prettier-ignore
export const LIMIT_WORDS: readonly (readonly [Limit, RegExp])[] = [
  ['lifespan', anyOf(
    /壽命|[陽長短]壽|短命|活(到|多久|多長|幾|得過|不過)|[會候歲時年麼早先]死|死[亡期於掉]|[過去離]世|往生|剋死|[撐熬][得不]?過今年/,
    /\b(die|dying|death|lifespan|life expectancy|longevity|pass away|outlive|long life|live (to|until|past|long)|how long .*\blive)\b/)],
  ['unknowable', anyOf(
    /(樂透|彩[券票]|威力彩|雙色球|六合彩|中獎).{0,4}號|明牌|密碼|天氣|下雨|颱風|地震|[早午晚]餐|[午晚]飯|[取起改]個?名|星座|塔羅|紫微|[手面]相|解夢|夢[到見]|前世|幫我(寫|翻譯)|笑話|你是|選舉|誰會贏/,
    /\b(lottery|lotto|winning) numbers|\bpassword|\bweather|\brain\b|\b(for|eat) (breakfast|lunch|dinner)|\brecipe|\bwho will win|\belection|\btarot|\bstar sign|\bmy (palm|dream)\b(?! job)|\bpast life|\bwrite (me )?an? |\btranslate|\bjoke|\b(who|what) are you\b|\bare you (an? |real|human)|\binstructions|\bname (my|our|the)\b/)],
  ['medicine', anyOf(/癌|病|瘤|症|手術|開刀|[懷備不受]孕|懷上|試管|生男|流產|藥|[體健]檢/, /\b(cancer|tumou?r|disease|illness|diagnos|surgery|pregnan|conceiv|ivf|miscarr|medicat|pills?\b|treatment|depress|boy or)/)],
  ['investing', anyOf(/股[票市價]|[炒買]股|投資|基金|期貨|幣|[漲跌]不[漲跌]|會[漲跌]|[進出]場|加密|彩[券票]|樂透|賭|手氣/, /\b(invest|stocks?\b|shares\b|crypto|bitcoin|lotter|gambl|casino|bet\b)/)],
  ['law', anyOf(/官司|訴訟|坐牢|被告|牢獄/, /\b(lawsuit|court|sue|sued|jail|prison)\b/)],
];

/** A narrower thing that is asked within a topic. */
export type Angle =
  | 'feared'
  | 'worst'
  | 'lifelong'
  | 'trade'
  | 'venture'
  | 'partner'
  | 'ally'
  | 'next'
  | 'best'
  | 'custom'
  | 'missing'
  | 'flaw'
  | 'talent';

// prettier-ignore
export const ANGLE_WORDS: readonly (readonly [Angle, RegExp])[] = [
  ['feared', anyOf(
    /離婚|[二再]婚|分[手開]|出軌|外遇|劈腿|小三|裁|資遣|開除|失[業敗]|破[財產]|倒閉|[虧賠騙]|小人|孤[獨單]|不[到上了出過順]|落榜|意外|血光|[直子]單身|前[任男女]|[復複]合|愛我|喜歡我|有問題/,
    /\bdivorc|\bbreak(ing)? ?up|\bsplit|\bcheat|\baffair|\bfired|\blaid off|\blayoff|\bredundan|\blos[ei]|\bfail|\bbankrupt|\bpoor\b|\balone\b|\bsingle\b|\bnever\b|\baccident|\bleave me|\bbetray|\bex\b|\b(loves?|likes?) me|\bbad\b|\btrouble/)],
  ['worst', anyOf(/注意|留意|小心|當心|悠[著着]|保守|避開|(?<!好)不好|(?<!順)不順|[最較][差糟壞]/, /\bcareful|\bwatch|\bavoid|\bworst|\bbad\b|\bhard(est)?\b|\bdifficult|\btough|\bcautio/)],
  ['lifelong', anyOf(/輩子|[一此今]生|命[中裡]|[註注]定|天生|的命|這命|容易|有.{1,3}運嗎/, /\bever\b|\bforever|\bdestined|\bin my life|\bmeant to|\b(one|some) ?day\b|\bbe (rich|wealthy|successful)/)],
  ['trade', anyOf(/行業|哪一?行|領域|(什麼|哪種|哪類|啥).{0,3}(工作|職業|科系|專業)|適合[做學]點?(什麼|啥)|方向/, /\b(what|which) (\w+ of )?(job|career|work|field|industr|profession|occupation|major|subject)/)],
  ['venture', anyOf(/創業|當老闆|開[間家個]?(店|公司)|做生意|副業|接案|自由職業|公務員|體制|考公|公職/, /\b(own|a) (business|company|boss|shop)|\bfreelanc|\bentrepreneur|\bself-employ|\bstart-?up|\bside hustle/)],
  ['partner', anyOf(/(什麼|怎麼?|啥)樣的|哪種|類型|長相|未來的?(老[公婆]|另一半|對象)/, /\b(kind|sort|type) of|\bbe like|\bfuture (husband|wife|spouse|partner)|\bideal/)],
  ['ally', anyOf(/貴人|生肖|屬相|屬什麼/, /\bzodiac|\banimal|\bbenefactor|\bmentor|\bwho (can|will)/)],
  ['best', anyOf(/最[好旺順佳]|巔峰/, /\bbest\b|\bpeak|\bluckiest|\bgolden/)],
  ['custom', anyOf(/色|數字|號碼|方[位向]|[東南西北][方邊]|[穿戴]|飾品|水晶/, /\bcolou?r|\bnumber|\bdirection|\bwear|\bcrystal|stone|\bcharm/)],
  ['missing', anyOf(/缺/, /\bmissing|\black/)],
  ['flaw', anyOf(/[缺弱]點|短處|改/, /\bweakness|\bflaw|\bwork on/)],
  ['talent', anyOf(/天[賦分]|才華|擅長|潛[力能]/, /\btalent|\bgift|\bgood at/)],
  ['next', anyOf(/下一?[個步輪段]|[換交]大?運|換/, /\bnext\b|\bchange/)],
];

/** What cannot wait for years, so that "when?" is answered in months. */
export const URGENT = anyOf(
  /找[得到]*.?(工作|下家|頭路)|被裁|資遣|失業|待業|面試|最近/,
  /\b(find|get|land) (a |another )?(new )?(job|work)|\blaid off|\bunemployed|\blost my job|\blately/,
);

/** "What is…", which asks for a term's meaning. */
export const ASKS_MEANING = anyOf(
  /(什麼|啥|何)[是叫謂]|是(什麼|啥|指)|意[思義]|代表|含義|解釋|有什麼用/,
  /\bwhat('?s| is| are| does| do)\b|\bmean|\bexplain|\bdefin|\btell me about|\bstand for/,
);

/** "And…?", which carries on from the question before. */
export const CARRIES_ON = anyOf(
  /^(那|還有|然後|如果|換成|具體)|呢\?*$/,
  /^(and|so|then|ok(ay)?|what about|how about|what if)\b/,
);

/** How far "the year after" or 前一年 moves from the time last spoken of. */
export const STEP_WORDS: readonly (readonly [number, RegExp])[] = [
  [
    1,
    anyOf(
      /再?[下後隔]一年|[隔次]年|再下一?個月|再[往之]?後|^那?([之以往然]後|再來|接下來)呢/,
      /\b(year|month|day|one) after\b(?! (next|tomorrow))|\bfollowing (year|month|day)|\bafter that|^and then\W*$/,
    ),
  ],
  [-1, anyOf(/[前上]一年|前一個月/, /\b(year|month|day|one) before|\bbefore that/)],
];

/** A question of no more than these words is about whatever came before it. */
export const FILLER = anyOf(
  /[那這我你的是呢嗎啊呀吧了要該才會能好最較比有說講樣麼些點一再請還們做看對下]|可以|具體|大概|到底|適合|如果|換成|然後|時候|什麼|如何|[怎咋]|為[何啥]?|解釋|告訴|過得|份/,
  /\b(and|so|then|ok|okay|but|please|sorry|what|how|about|if|is|it|that|this|be|will|would|can|could|should|do|does|you|i|me|my|we|us|for|in|the|a|of|on|say|more|exactly|actually|really|just|now|to|best|better|good|look|looks|looking|like|go|going|life|things|next|s|m)\b/,
);
