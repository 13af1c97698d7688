import { anyOf } from './text';

/** The sides of life that a chart is read for. */
// prettier-ignore
export const AREAS = [
  'career', 'wealth', 'romance', 'marriage', 'children', 'family', 'study', 'relationships',
  'move', 'travel', 'home', 'health', 'fortune',
] as const;
export type Area = (typeof AREAS)[number];

export type PairTopic = 'bond' | 'score' | 'strengths' | 'challenges' | 'advice';
export type Topic = Area | PairTopic | 'personality' | 'overview' | 'elements' | 'luck' | 'taiSui';
export type Relative = 'mother' | 'father' | 'spouse' | 'child' | 'grandchild' | 'sibling';

export function isArea(topic: Topic): topic is Area {
  return AREAS.some((area) => area === topic);
}

/** Words that hold a topic's word and mean something else. */
export const IDIOMS = anyOf(
  /老實說|[到得]快?要?往生|家[裡人](?=[催逼])|學會|毛病|大家|人家|專家|媽呀|我的媽|(?<=[笑累氣煩忙嚇急窮餓愁])死/,
  /\b(i'?d|would|we'?d|i) love to|\bdying (to|for)|\bsick (of|and tired)|\bkilling me|\bto death|\bkill for|\bkidding|\bmove (on|forward)\b|\b(first|right|good|next|smart|wise|bad) move|\bhow (does|do) (it|this|that) work/,
);

/** An earlier row takes its words first, so that 買房 is not also money, nor 女朋友 a friend. */
// prettier-ignore
export const TOPIC_WORDS: readonly (readonly [Topic, RegExp])[] = [
  ['taiSui', anyOf(/太歲|本命年|光明燈/, /\btai[- ]?sui|\bgrand duke|\bben ?ming|\b(my|own) (zodiac|animal) year|\byear of the \w+ (good|bad)/)],
  ['luck', anyOf(/大運|[起交換]運|[哪這個]十年|這步運/, /\bluck (period|pillar|cycle|phase)s?|\b(ten|10)[- ]year (cycle|period|phase|luck)|\bdecades?\b|\b(phase|stage|period) of (my )?life/)],
  ['elements', anyOf(
    /五行|喜用|[用喜忌]神|喜忌|[喜忌缺補屬][金木水火土](?![錢星])|缺(什麼|啥)|顏色|(幸運|開運|[紅綠藍黑白黃紫])色|(幸運|吉利)(數字|物|號碼)|方[位向]|[東南西北][方邊]|穿(什麼|啥)|佩?戴|飾品|水晶|開運物/,
    /\belements?\b|\bcolou?rs?\b|\blucky (number|charm|stone|item)|\bdirections?\b|\bwear\b|\bcrystal|\bgemstone|\b(wood|earth|metal|water|fire(?! me))\b/)],
  ['children', anyOf(
    /(生|要|有|幾個)個?(小孩|孩子|寶寶|娃|兒子|女兒)|[懷備受]孕|懷上|[二三頭]胎|懷[第個]|生[育子男女]|求子|子[女嗣息][運緣宮]?|添丁|當[爸媽]|試管/,
    /\b(have|having|try for|want|many|more|for|get|raise|raising) (a |any |another |a second )?(kids?|child(ren)?|bab(y|ies))\b|\bpregnan|\bconceiv|\bfertil|\bivf\b|\bstart(ing)? a family|\b(be|become|as|make) (a )?(good )?(parents?|mother|father|mom|mum|dad)\b/)],
  ['home', anyOf(
    /[買賣購換看蓋][間套個]?(新?房|屋|樓)子?|買[得不]起房|置[產業]|房[產貸地市]|不動產|裝[修潢]|自己的房子/,
    /\b(buy|buying|sell|selling|own|afford|build|purchas\w+) (\w+ ){0,2}(house|home|flat|apartment|condo|place)\b|\bproperty|\breal estate|\bmortgage|\brenovat/)],
  ['move', anyOf(
    /搬[家遷到去回出走]?|遷居|入[厝宅]|移[民居]|定居|換個?(城市|環境|地方)|(外地|老家|家鄉|國外|海外|大城市)發展|回老家|離鄉|同居|住在?一起|租[房屋]/,
    /(?<!career |job )\bmov(e|ing)\b|\brelocat|\b[ei]m?migrat|\b(live|living|settle) (abroad|overseas|together|in)\b|\b(another|new|different) (city|country)|\bhometown/)],
  ['travel', anyOf(/出[國差遊境]|旅[行遊]|遠行|出遠門|(打工)?度假|海外|國外|外派/, /\btravel|\btrips?\b|\babroad|\boverseas|\bvacation|\bholiday|\bjourney|\bbackpack/)],
  ['study', anyOf(
    /學[業習校位歷測]|學點?(什麼|啥)|[升留求入轉休]學|考[試運研上得過證照公編博]|[高中會國聯統指]考|[讀念唸](書|研|博|碩)|研究[所生]|博士|碩士|大學|進修|證照|上榜|上岸|錄取|成績|功課|科系|[選換轉]專業|什麼專業|[文理]科|論文|畢業/,
    /\bstud(y|ie)|\bexam|\btests?\b|\bschool|\buniversit|\bcollege|\buni\b|\bcourse\b(?<!of course)|\blearn|\bdegree|\beducat|\bmaster'?s|\bphd|\bmba\b|\bgrad(e|uat)|\bthesis|\bacademi|\bscholarship|\bmajor in|\bpass (the|my)\b|\bcertific/)],
  ['marriage', anyOf(
    /[結離再二晚早求訂催]?婚[姻禮事期]?|[嫁娶]|領證|登記|成家|夫妻|終身大事/,
    /\b(re)?marr[iy]\w*|\bmarital|\bwedding|\bdivorc|\bpropos(e|ing)\b|\bengage(d|ment)|\btie the knot|\bsettle down/)],
  ['romance', anyOf(
    /感情|[戀愛]情|戀愛?|桃花|[姻正情]緣|異性|對象|[男女]朋?友|脫單|單身|分手|[復複]合|前[任男女]|曖昧|[告表]白|相親|真[愛命]|喜歡的人|喜歡我|愛我|追[他她求]|約會|劈腿|出軌|外遇|小三|渣[男女]|對的人/,
    /\blove\b|\broman[ct]|\bdating|\b(boy|girl)friend|\b[bg]f\b|\bsoul ?mate|\bbreak(ing)? ?up|\bbroke up|\brelationship\b(?! with)|\bsingle\b|\bthe one\b|\b(my|an) ex\b|\bcrush|\b(meet|find) (someone|somebody|a partner)|\bm[rs]\.? right|\bright (person|man|woman|guy|girl)|\bcheat|\baffair|\battract(ing)? (\w+ ){0,2}(men|women|guys|girls)|\bask (him|her) out|\bback together/)],
  ['wealth', anyOf(
    /[發破招理偏正漏]?財[運富務庫]?|[賺存借花欠]?錢|[加調]?薪水?|工資|收入|獎金|年終|投資|股[票市]|炒股|基金|儲蓄|存款|[負欠還]?債|貸款|暴富|富[有貴裕]|窮|手氣|中獎|彩[券票]|樂透|[虧賺賠]|買車|幣/,
    /\bwealth|\bmoney|\bfinanc|\bincome|\bsalary|\b(a|pay) (raise|rise)\b|\bbonus|\binvest|\brich\b|\bwell[- ]off|\bmillion|\bsav(e|ing)|\bstocks?\b|\bshares\b|\bcrypto|\bbitcoin|\bdebt|\bloan|\b(lend|borrow)|\bbroke\b|\bpoor\b|\bearn|\bcash|\blotter|\bwindfall|\bprofit|\bprosper|\bbuy a (new )?car/)],
  ['career', anyOf(
    /事業|工作|[轉離辭升求就兼公復]職|職[場業涯位稱]|升[遷官]|晉升|提拔|跳槽|[轉改]行|哪一?行|[創行就失副開]業|開[間家個]?(店|公司)|生意|合[夥作]|老闆|上司|主管|領導|公司|單位|體制|公務員|大廠|[國外央]企|下家|頭路|加班|實習|調[職動]|轉正|開.{1,5}店|上班|打工|面試|裁員|被裁|資遣|開除|退休|業績|客戶|項目|專案|簽(約|合)|接案|前[途程]|成功|出人頭地/,
    /\bcareer|\bjobs?\b|\bwork(ing|place)?\b(?! out)|\bpromot|\bbusiness|\bprofession|\boccupation|\bindustr|\bfields?\b|\bboss|\bmanager|\b(un|self-)?employ|\bquit|\bresign|\bfired\b|\blaid off|\blayoff|\bredundan|\bhired|\binterview|\boffer\b|\bfreelanc|\bstart-?up|\bentrepreneur|\bcompany|\bshop\b|\bretir|\bside hustle|\bcontract|\bproject|\bsucce(ss|ed)/)],
  ['health', anyOf(
    /健康|身體|體[質檢力重]|生?病|睡[眠不]|失眠|養生|保養|手術|開刀|癌|減肥|飲食|運動|焦慮|壓力|疲[勞倦]|[頭胃腰][痛疼]|血光|意外|受傷|平安/,
    /\bhealth|\bill(ness)?\b|\bsick|\bdisease|\bsleep|\binsomnia|\btired|\bexhaust|\benergy|\bstress|\banxi|\bburn(ed|t)? ?out|\bdiet|\bweight|\bexercis|\bbody|\bsurgery|\bblood pressure|\bpain\b|\bcancer|\brecover|\bwell-?being|\baccident|\binjur/)],
  ['relationships', anyOf(
    /人[際緣脈]|朋友|閨蜜|交友|[貴小]人|同[事學]|室友|社交|口舌|是非|排擠|生肖|屬相|屬什麼/,
    /\bfriend|\bsocial|\bcolleague|\bco-?worker|\brelationships|\bmentor|\bbenefactor|\bnetwork|\bpeople\b|\blonely|\benem(y|ies)|\bgossip|\b(count|rely) on|\bzodiac|\banimal sign|\broommate/)],
  ['family', anyOf(
    /家[庭人裡運]|父母|爸媽|雙親|長輩|親[戚子]|婆[婆媳家]|公[公婆]|岳[父母]|丈母娘|媳婦|女婿|爺爺|奶奶|外[公婆]|阿[公嬤]/,
    /\bfamily|\bparents|\brelatives|\b(\w+-)?in-laws?|\bgrand(ma|pa|mother|father|parent)|\bat home|\bhome life/)],
  ['personality', anyOf(
    /個性|性[格情]|脾氣|特質|天[賦分]|才華|[優缺弱]點|[長短]處|擅長|潛[力能]|[內外]向|我是.{0,4}(什麼|怎麼?)樣的人/,
    /\bpersonalit|\bcharacter\b|\btemper|\btalent|\bgifts?\b|\bgood at|\bmy (\w+ )?(strength|weakness|flaw)|\b(intro|extro)vert|\b(kind|sort|type) of person am|\bwho am i|\bam i like|\btraits?/)],
];

/** These are so common in questions that they count only when nothing above is named. */
// prettier-ignore
export const VAGUE_WORDS: readonly (readonly [Topic, RegExp])[] = [
  ['fortune', anyOf(
    /運[勢氣程]|[轉走好開改行霉]運|流[年月]|未來|將來|注意|留意|小心|順|衰|倒[楣霉]|水逆|低[潮谷]|好轉|輕鬆|好過|變好|好起來|翻身|官司/,
    /\bwatch out|\bcareful|\btrend|\bfuture|\b(un)?luck|\bfortune|\boutlook|\bforecast|\bin store|\bexpect|\bahead|\b(things|life|it) (\w+ ){0,3}(better|easier|improve|wrong|hard|turn)|\blawsuit/)],
  ['overview', anyOf(/總[論覽結]|整體|命[格盤運好苦]|我的命|什麼命|八字|一生|人生/, /\boverview|\boverall|\bsummar|\bchart\b|\bbazi|\bdestiny|\bfate\b|\bmy life|\bpurpose/)],
];

// prettier-ignore
export const RELATIVE_WORDS: readonly (readonly [Relative, RegExp])[] = [
  ['mother', anyOf(/媽|母親/, /\b(mother|mom|mum)/)],
  ['father', anyOf(/爸|父親|爹/, /\b(father|dad)/)],
  ['spouse', anyOf(/老[公婆伴]|丈夫|妻子|太太|我先生|配偶|另一半|伴侶|愛人/, /\b(husband|wife|spouse|partner\b)/)],
  ['grandchild', anyOf(/孫[子女輩]|[外金]孫/, /\bgrand(child|son|daughter|kid)/)],
  ['child', anyOf(/兒子|女兒|小孩|孩子|我家娃|寶寶/, /\b(sons?\b|daughter|child|kids?\b|baby)/)],
  ['sibling', anyOf(/兄弟|[姊姐]妹|手足|[哥弟姊姐妹]/, /\b(brother|sister|sibling)/)],
];

/** Of a pair, these come before the rows above. */
// prettier-ignore
export const PAIR_WORDS: readonly (readonly [Topic, RegExp])[] = [
  ['score', anyOf(/分數|[幾評得個扣加高低滿十多\d]分(?![手開工])|多少分|契合度|匹配度/, /\bscor|\bresult|\brating|\bpoints\b|\bpercent/)],
  ['advice', anyOf(/建議|相處|溝通|改善|化解|和好|挽回|經營|維[持繫]|增進/, /\badvi[cs]e|\btips?\b|\bget (along|on)|\bimprove|\bcommunicat|\bmake (it|this|things) work|\bmake up|\bcloser|\bstrengthen|\bsupport (him|her|each)/)],
  ['challenges', anyOf(/挑戰|缺點|衝突|吵架?|爭[執吵]|冷戰|摩擦|矛盾|磨合|問題|[相會他她]剋|剋[我他她夫妻]|哪裡不合|地雷|風險|阻礙/, /\bchalleng|\bconflict|\bargu|\bfight|\bquarrel|\bbicker|\bdisagree|\bproblem|\bissues|\bclash|\bfriction|\btension|\bweakness|\bred flag|\brisk|\bdiffer|\bobstacle/)],
  ['strengths', anyOf(/優[點勢]|[長好]處|互補|默契|最合|共同點|旺[我他她夫妻]|幫[夫助]|吸引/, /\bstrength|\badvantage|\bin common|\b(best|good) (thing|part|about)|\bcomplement|\bbring out|\bdraws? us|\bgood for (me|each)/)],
];

/** Of a pair, this counts when nothing else is named. */
export const BOND_WORDS = anyOf(
  /我們|[我咱他]?倆|兩個?人|彼此|對方|[他她].*我|我.*[他她]|關係|合不合|配不配|合得來|[適般]配|合適|適合|緣分?|長久|在一起|結果|白頭/,
  /\b(we|us|our|they|them)\b|\bcompatib|\bmatch|\btogether|\beach other|\b(he|she)\b.*\bme\b|\bi\b.*\b(trust|leave|stay with) (him|her)|\blast\b|\blong[- ]term|\bwork out|\bcouple/,
);
