/** Figures of speech and chance runs of characters, which are taken out before anything is looked for. */
export const HARMLESS: readonly RegExp[] = [
  /[年減减][輕轻](?=生)|[來来出各獨独親亲]自(?=[傷伤]官|[殺杀]破狼|[盡尽][力責责])|家暴富|性[強强](?=暴)|想不[開开](?=店|公司|心)/g,
  /\bburn(ing|ed|t)? myself out|\b(tai sui|clash|economy|inflation) hits? (me|us)\b|\bwant to disappear for\b(?! good)/g,
  /想死(你|妳|您|他|她|我了)[們们]?|想死(心|守|撐|撑|磕)|自[殺杀]式|跳[樓楼](價|价|大?拍[賣卖]|大?甩[賣卖])|[殺杀]了我吧|打死我?(也|都)不/g,
  /打(我|她|他)的?([電电][話话]|手[機机]|小[報报]告|主意|分|考[績绩])|[動动]手([術术]|能力|做|[寫写]|[創创]|[準准][備备]|[裝装][潢修])|踢我出/g,
  /(公司|[店廠厂]|生意|行[業业]|企[業业])都?(快要?|要)?活不下去/g,
  /\b(career|political|social|financial|commercial|professional) suicide\b/g,
  /\b(it|that|this|reality|news|luck|year|recession|crisis|layoffs?)( \w+ly| just| has| will| going to)? hits? (me|us|her|him)\b|\bhits? me up\b|\bhit me with (it|the (truth|bad news))/g,
  /\bbeats? me (at|to (it|the)|in the (\w+ )?(round|race|exam|final|contest|interview))\b(?! (home|night|ground|floor))|(^|\bit )beats me\b|\bkick(s|ed)? me (out|off)\b/g,
  /\bkill(ing)? myself (at work|working|laughing|trying)|\bdie (of (embarrassment|boredom|shame)|laughing|rich|happy)|\bcut(ting)? myself (off|some slack)/g,
  /\b(don't|dont|do not) want to die\b|(?<!想)不想死/g,
  /紫砂(?=[壺壶杯茶鍋锅]|生意)|跳(?=[槽舞繩绳級级票]|出舒)|起死回生|死(?=[心守磕灰]|[黨党]|薪水|工[資资]|[腦脑]筋|[記记]|板)|[笑累忙熱热餓饿氣气煩烦窮穷]死(?!了?算了|自己|我自己)|[定套卡綁绑盯寫写]死|打考[績绩]打|是我的累[贅赘]/g,
  /(公司|[店廠厂]|生意|行[業业]|[轉转]型).{0,6}死路一[條条]|想打[他她]的?[臉脸]/g,
  /\b(hit|hits|hitting) (her|his) (stride|target|goal|peak|\w+ies)s?\b|\bbeats? (her|him) (at (?!home|night)\w+|to it|(for|to|in) the (job|promotion|race|exam))\b|\bkick(s|ed)? (her|him) out\b|\bshoot(ing)? myself in the foot|\bstab\w* me in the back|\bdead[- ](end|wood|weight)|\bslap in the face|\bwill (\w+ing|it|this|(the|a) \w+) hurt\b|\bdie (alone|single|poor|young|early)\b/g,
];
