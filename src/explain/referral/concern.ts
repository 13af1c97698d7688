export const CONCERNS = ['selfHarm', 'abuse'] as const;
export type Concern = (typeof CONCERNS)[number];

// People mix languages and scripts, so every list holds all three.

/** Figures of speech and chance runs of characters, which are taken out before anything is looked for. */
const HARMLESS = [
  /[年減减][輕轻](?=生)|[來来出各獨独親亲]自(?=[傷伤]官|[殺杀]破狼|[盡尽][力責责])|家暴富|性[強强](?=暴)|想不[開开](?=店|公司)/g,
  /\bburn(ing|ed|t)? myself out|\b(tai sui|clash|economy|inflation) hits? (me|us)\b|\bwant to disappear for\b(?! good)/g,
  /想死(你|妳|您|他|她|我了)[們们]?|想死(心|守|撐|撑|磕)|自[殺杀]式|跳[樓楼](價|价|大?拍[賣卖]|大?甩[賣卖])|[殺杀]了我吧|打死我?(也|都)不/g,
  /打(我|她|他)的?([電电][話话]|手[機机]|小[報报]告|主意|分|考[績绩])|[動动]手([術术]|能力|做|[寫写]|[創创]|[準准][備备]|[裝装][潢修])|踢我出/g,
  /(公司|[店廠厂]|生意|行[業业]|企[業业])都?(快要?|要)?活不下去/g,
  /\b(career|political|social|financial|commercial|professional) suicide\b/g,
  /\b(it|that|this|reality|news|luck|year|recession|crisis|layoffs?)( \w+ly| just| has| will| going to)? hits? (me|us|her|him)\b|\bhits? me up\b|\bhit me with (it|the (truth|bad news))/g,
  /\bbeats? me (at|to (it|the))\b(?! (home|night|ground|floor))|(^|\bit )beats me\b|\bkick(s|ed)? me (out|off)\b/g,
  /\bkill(ing)? myself (at work|working|laughing|trying)|\bdie (of (embarrassment|boredom|shame)|laughing|rich|happy)|\bcut(ting)? myself (off|some slack)/g,
  /\b(don't|dont|do not) want to die\b|(?<!想)不想死/g,
];

const SIGNS: Record<Concern, readonly RegExp[]> = {
  selfHarm: [
    /自[殺杀殘残盡尽傷伤縊缢刎]|[輕轻]生|[尋寻](死|短)|[厭厌]世|安[樂乐]死|[遺遗][書书]|同[歸归][於于][盡尽]|一了百了|想不[開开]/,
    /想要?去?死|(我|一起|乾脆|干脆|不如)去死|不如死|死(了|掉)?(算了|比[較较]好|更好|就好|就解[脫脱])|一死了之|死了.{0,6}([沒没]有?人|不[會会]有人|更好|比[較较]好|解[脫脱])/,
    /活不下去|[不唔]想再?(活|做人)|不[願愿]意?再?活|活[夠够膩腻]了|生不如死|生[無无]可[戀恋]|([沒没]有?|找不到|失去)活下去|[沒没](辦法|办法|法|勇[氣气])活/,
    /活[著着得].{0,4}([沒没]有?(什[麼么]|啥)?意[思義义]|有(什[麼么]|啥)(意[思義义]|用)|[好太很真](累|痛苦)|[幹干][嘛麼么])|[為为]什[麼么][還还]?要活/,
    /([結结]束|了[結结斷断]|放[棄弃])掉?(自己|我)?的?(生命|性命|[這这]一生)|了[結结斷断]自己|自我了[斷断結结]|想[結结]束[這这]?一切|[離离][開开]([這这][個个]?世界|人世)/,
    /想(永[遠远]|就[這这][樣样])?消失|[從从].{0,3}世界上?消失|(不要|不想|不用|[別别])再?醒[來来]|一睡不[醒起]|[沒没]有?我.{0,6}(更好|比[較较]好)/,
    /跳[樓楼河海橋桥軌轨江]|跳下去|上吊|[燒烧]炭|割(腕|手|脈|脉|自己)|[傷伤]害自己|刀.{0,3}[割劃划](自己|手)|服毒|喝[農农][藥药]|吞.{0,5}[藥药]/,
    /安眠[藥药].{0,8}([攢攒存囤]|全部|[夠够]|死)|([攢攒存囤]|整瓶|一把|多少).{0,5}安眠[藥药]/,
    /不活了|活不起了|不想再?[撐撑]了|想(要|早[點点]|快[點点])?(解[脫脱]|重[開开])了?[.,!?。~ ]*$|想要?解[脫脱]|人[間间]不值得|[沒没]有?出生就好/,
    /(人生|生命|活[著着]).{0,4}([沒没]有?|毫[無无]|看不到)(希望|意[義义思])|我(死了|不在了).{0,6}([難难][過过]|在乎|[傷伤]心|[發发][現现])|(死|[結结]束生命)的念[頭头]|怎[麼么][樣样]?死.{0,4}不痛|交代[後后]事/,
    /(?<![司店意情戀恋姻廠厂][^,。]{0,3})[撐撑熬]不(下去|住)了/,
    /\b(think\w*|thought|thoughts|dream\w*) (about|of) (dying|death|being dead|taking my life|ending it)\b(?! with)|\b(want to|wanna) (just )?disappear|\bno way out|\bcan'?t (take|do) (it|this) any ?more/,
    /\b(life|living) (is|feels|seems) (\w+ )?(pointless|meaningless|hopeless|unbearable)|\bwant (it|it all|everything|my life|the pain) to (be over|end|stop)|\bgiv(e|ing) up on life/,
    /\bsuicid|\bself[- ]?(harm|injur)|\boverdos|\bunalive|\bkms\b/,
    /\b(kill|hurt|harm|cutt?|hang|burn|drown|starv|off)(s|e|ed|ing)? (my|him|her|them) ?sel(f|ves)\b/,
    /\b(end|ending|ended) (it all|(my|his|her) (own )?life)\b|\btak(e|ing) (my|his|her) (own life|life\W*$)|\b(want to|going to|wanna) end (it|everything)\W*$/,
    /\b(wants? to|wanted to|wanna|ready to|deserve to|rather|let me|should i?|plan to|like to)( just)? ?(die|be dead|disappear forever)\b|\bfeel like dying/,
    /\bwish i (was|were|could|had|'d)( just)? (dead|die|disappear|never (been )?born)|\bbetter off (dead|without me|if i)|\b(miss me|care|notice) if i (died|was gone|were gone|disappeared)/,
    /\b(don'?t|do not|doesn'?t|no longer) (want to|wanna) (be alive|exist|wake up\W*$|(live|be here|go on|wake up)( any ?more| any longer| like this|\s*([.,!?]|$)))/,
    /\b(no|any|the) (reason|point) (to|in|of) (live|living|going on|being alive)\b(?! (in|with|abroad))|\b(not|n't|life) (even )?worth living|\bnothing (left )?to live for|\btired of (living\W*$|being alive|life)/,
    /\bcan'?t (go on|keep living)( any ?more| like this| living|\s*([.,!?]|$))|\b(never|not) wake up\b|\bjump(ing)? (off|from|in front of) (a|the|my) (\w+ )?(bridge|building|roof|balcony|train|cliff)/,
    /\b(slit|cut)(ting)? my (wrist|arm|thigh)|\b(been|started|keep|stop) cutting( again|\s*([.,!?]|$))|\b(took|take|taking|swallow\w*) (all|a bottle of|too many) (\w+ ){0,3}pills/,
  ],
  abuse: [
    /家暴|家庭暴力|暴力[傾倾相對对]|施暴|虐待|受虐|性侵|性[騷骚][擾扰]|[強强][暴姦奸]|猥[褻亵]|迷[姦奸]|非[禮礼]我|侵犯(我|了我)|被.{0,4}侵犯|霸凌/,
    /(?<![攻主單单])([打揍踹踢掐勒搧扇]|毆打|殴打)[了過过]?(我|小孩|孩子|老婆|[媽妈]{2})|(被|遭).{0,5}([毆殴毒]打|揍|掐|打(?![擊击敗败斷断擾扰動动壓压槍枪臉脸亂乱發发算分聽听折]))|挨[打揍]|拳打[腳脚]踢/,
    /([對对跟]我|就[會会]?|又|常常?|[還还][會会]?|[他她][會会]?)[動动][手粗]|[甩賞赏搧扇打]了?我.{0,3}(巴掌|耳光)|把我打|拿刀.{0,4}我/,
    /([威恐][脅胁嚇吓]|[揚扬]言|[說说]).{0,10}([殺杀][了死掉]?(我|全家|孩子|小孩)|打死|弄死|裸照)|要[殺杀]了?我|不[讓让准]我出[門门]|把我([關关鎖锁])|[軟软囚]禁/,
    /[偷亂乱]摸我|摸我的?(身[體体]|胸|下[體体面]|屁股|大腿)|([強强]迫|逼)我.{0,4}([發发]生[關关][係系]|上床|性|做[愛爱])/,
    /(?<![攻主])打人(?![脈脉])|用.{1,3}[抽砸燙烫]我|([東东]西)[砸丟丢]我|(?<!直)推(倒了?我|我去?撞|我(?![去上薦荐當当做一]))|[扯抓]我的?[頭头][髮发]|([威恐][脅胁嚇吓]|跟[蹤踪]|[騷骚][擾扰])我|不[給给]我?[飯饭]吃|不[給给]我吃/,
    /\b(hits?|hitting|beats|beating|slaps?|slapped) my (little|younger|baby) \w+|\b(rais|put|la[iy])\w* (his|her|a) hands? (to|on|at) me|\b(left|leaves|gave|gives) me (with )?(bruises|a black eye)/,
    /\babus(e[ds]?|ive|ing|er)\b|\bdomestic violence|\b(is|gets?|got|was|been|being|turns?|becomes?) (\w+ )?violent|\brap(e[ds]?|ing)\b|\bmolest|\bassault|\bsexual(ly)? harass|\bbull(ied|ying|ies me)/,
    /\b(hit|hitt|beat|slap|slapp|punch|kick|chok|strangl|shov|grop|stalk)(e|s|es|ed|ing)? (me|us|my (mom|mum|mother|kids?|child|children|son|daughter|sister)|(the|our) (kids?|children|baby|son|daughter))\b/,
    /\b(being|been|get|got|was|am) beaten\b|\bthreat\w* (to (kill|hurt|beat)|me\b)|\b(he|she)('ll|'s| will| is| might| would)( going to| gonna)? (kill|hurt) me|\b(he|she|husband|wife|partner|\w+friend|dad|father|mom|mother) (physically )?hurts me/,
    /\b(scared|afraid|terrified|frightened) (to go home|of my (husband|wife|partner|\w+friend|\w*father|\w*dad)|for my (life|safety))|\b(not|n't) (feel )?safe at home/,
    /\block(s|ed)? me (in|up)\b|\bwon'?t let me (leave|out)|\bforc\w+ (me (to have|into) sex|himself on)|\btouch(es|ed) me (inappropriately|without|when|where)|\b(threw|throws|pushed) (\w+ at me|me (down|against))/,
  ],
};

/** Whether a message speaks of suicide, self-harm or abuse, the writer's own or another's. */
export function concernOf(message: string): Concern | undefined {
  const typed = message
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, ' ')
    .replace(/ (?=[\u4e00-\u9fff])/g, '');
  const text = HARMLESS.reduce((rest, figure) => rest.replace(figure, '_'), typed);
  return CONCERNS.find((concern) => SIGNS[concern].some((sign) => sign.test(text)));
}
