import type { Element, FavourMethod, Role } from '@/engine';

/** What each verdict on a chart means, and why this chart gets it. */
export const judgement = {
  about: {
    strength:
      '身強身弱說的是日主得到多少扶助，用來決定哪些五行有幫助。強弱沒有好壞，也與體格、能力無關。',
    roots:
      '地支藏有與日主同五行的天干，就是日主的根。藏在本氣的根較穩，藏在其餘位置的是微根；印只能生扶，不算根。',
    favourable:
      '喜用神是最能讓這張命盤運轉順暢的五行，排第一的叫用神。大運、流年遇到它們，傳統上認為做事比較順手。',
    unfavourable:
      '忌神是會加重命盤偏向、或與命盤走勢相逆的五行。遇到時只是提醒放穩腳步，並不預示任何事件。',
    doubt:
      '取用神沒有唯一的方法。遇到各派會有不同結論的命盤，這裡只說傾向，也不單憑五行評斷某一年的順逆。',
    climate:
      '調候看出生月份的寒暖燥濕，是《窮通寶鑑》的取法。它與依強弱取的喜用神是兩套方法，這裡並列供參考。',
    missing: '「缺」是指天干與地支本氣裡沒有這個五行。缺不等於需要：該不該補，要看它是不是喜用神。',
    custom: '五行各有習俗上對應的顏色、方位與行業。可以當作生活裡的小靈感，不必據此做重大決定。',
    hourChoice:
      '時辰不詳時，可以逐一代入十二個時柱，看看結論會不會改變。這只是假設，不能用來反推出生時間。',
  },
  element: {
    木: '木象徵生長與開展。',
    火: '火象徵熱情與光明。',
    土: '土象徵穩定與包容。',
    金: '金象徵條理與決斷。',
    水: '水象徵智慧與流動。',
  } satisfies Record<Element, string>,
  role: {
    peer: '比劫與日主同類，代表自己、手足與同儕。',
    output: '食傷由日主所生，代表才華與表達。',
    wealth: '財星為日主所剋，代表收入與資源。',
    officer: '官殺剋制日主，代表責任與挑戰。',
    resource: '印星生扶日主，代表學習與照顧。',
  } satisfies Record<Role, string>,
  withElement: '{{role}}（{{element}}）',
  roots: {
    main: '在{{places}}有根',
    slight: '在{{places}}有微根',
    clashed: '{{places}}的根被沖',
    taken: '{{places}}的根被合化',
    none: '地支無根',
    clause: '，',
    line: '日主{{master}}：{{roots}}。',
  },
  root: {
    main: '{{place}} {{branch}} 的本氣是 {{stem}}，是日主的根。',
    slight: '{{place}} {{branch}} 藏有 {{stem}}，但不是本氣，算微根。',
    clashed: '它被相鄰的地支沖到，力量減半。',
    taken: '它與別的地支會合成另一種五行，力量被帶走一半。',
    none: '沒有一個地支藏有{{element}}，所以日主 {{master}} 無根。',
  },
  working: {
    points:
      '每個天干 10 分，年、月、日、時支依序是 10、20、15、10 分，分給各自的藏干，再依月令加減。',
    set: '{{branches}}構成{{kind}}，各有一半的分數歸{{element}}。',
    clash: '{{branches}}被相鄰的地支沖到，只算一半的分數。',
    dryEarth: '生於夏季，地支又沒有亥、子，燥土不生金，所以{{branches}}的本氣不算扶助。',
    wetEarth: '{{branches}}是濕土，本氣只算一半的扶助。',
    sum: '全盤共 {{total}} 分，扶助日主的有 {{support}} 分，地支中同類的 {{root}} 分再算一次：（{{support}} + {{root}}）÷（{{total}} + {{root}}），得 {{score}} 分。',
    bands: '未滿 {{balanced}} 分是身弱，{{strong}} 分以上是身強，其間是中和。',
  },
  method: {
    dominantDrained: '全盤氣勢集中在日主一方，又見{{output}}，適合順勢抒發，不宜硬剋。',
    dominantFollowed: '全盤氣勢集中在日主一方，天干與地支本氣又不見{{output}}，適合順著旺勢走。',
    transformed: '日主已化為{{first}}，便以{{first}}為中心，也喜生它的{{second}}。',
    followOutput: '日主順從{{output}}，適合順勢，不必再扶。',
    followWealth: '日主順從{{wealth}}，適合順勢，不必再扶。',
    followOfficer: '日主順從{{officer}}，適合順勢，不必再扶。',
    extremeResource: '日主極強，{{resource}}又多於{{peer}}；太旺的宜洩不宜剋。',
    extremePeer: '日主極強，力量以{{peer}}為主；太旺的宜洩不宜剋。',
    resourceChecked: '日主身強，{{resource}}多於{{peer}}，盤中又有{{wealth}}可以節制印星。',
    resourceDrained:
      '日主身強，{{resource}}多於{{peer}}，天干與地支本氣卻不見{{wealth}}，便先用{{output}}抒發。',
    strongDrained: '日主身強，盤中又有{{output}}，正好讓力量有出口。',
    strongChecked:
      '日主身強，天干與地支本氣不見{{output}}，便用{{wealth}}與{{officer}}讓力量有處可使。',
    dryWeak: '金生於夏季又遇燥土，日主身弱，需要水來潤土、金來幫身。',
    dryBalanced: '日主中和，但金生於夏季又遇燥土，適合用水潤土、用金幫身。',
    balancedSeason: '日主中和，用{{resource}}滋養，再用{{second}}調和出生季節的寒暖。',
    balanced: '日主中和，用{{resource}}滋養、{{output}}抒發，讓五行流通。',
    officerChecked:
      '日主身弱，最大的消耗來自{{officer}}；用{{resource}}來化解，天干透出的{{output}}也能制衡它。',
    weakByOfficer: '日主身弱，最大的消耗來自{{officer}}；用{{resource}}來化解，再以{{peer}}幫身。',
    weakByWealth: '日主身弱，最大的消耗來自{{wealth}}；用{{peer}}來分擔，再以{{resource}}生扶。',
    weakByOutput: '日主身弱，最大的消耗來自{{output}}；用{{resource}}來節制，再以{{peer}}幫身。',
  } as const satisfies Record<FavourMethod, string>,
  view: {
    both: '喜{{favourable}}，忌{{unfavourable}}',
    favourable: '喜{{favourable}}，沒有特別忌諱的五行',
    firm: '所以{{view}}。',
    leaning: '依這個看法，傾向{{view}}。',
    spared: '{{element}}原本該忌，但出生的季節需要它，便不算忌神。',
  },
  doubt: {
    following:
      '各派看法不同：日主只得 {{score}} 分，接近{{structure}}，條件卻不完全。依一般格局論，{{view}}；依{{structure}}論，則{{other}}。兩種看法同樣值得參考。',
    near: '各派看法不同：日主得 {{score}} 分，離強弱的分界不遠，換一種算法就可能得到別的結論。{{view}}，這只是傾向。',
    dominant:
      '各派看法不同：日主高達 {{score}} 分，天干與地支本氣卻沒有食傷可以抒發。主張洩的，{{view}}；主張順其旺勢的，則{{other}}。',
    none: '這張命盤不屬於容易有爭議的幾類；不過取用神的方法很多，別的命理師仍可能有不同的看法。',
  },
  climate: {
    line: '依《窮通寶鑑》，{{master}}生於{{month}}月，調候取{{stems}}。',
    differs: '{{stem}}屬{{element}}，依強弱來看卻是忌神；兩套方法在這裡看法不同。',
  },
  standing: {
    share:
      '對日主 {{master}} 來說，{{element}}是{{role}}。它在天干與地支本氣中有 {{number}} 個；連同藏干加權後，占 {{share}}%。',
    favourable: '{{element}}是這張命盤的喜用神。',
    unfavourable: '{{element}}是這張命盤的忌神，不必特意去補。',
    neutral: '{{element}}對這張命盤不喜也不忌。',
    doubtful: '{{element}}是喜是忌，各派看法不同。',
  },
  missing: {
    none: '天干與地支本氣中，五行俱全。',
    hidden: '天干與地支本氣中沒有{{element}}，但藏干裡有。',
    absent: '天干、地支與藏干中都沒有{{element}}。',
    notNeeded: '缺不等於需要，該不該補要看喜用神。',
  },
  custom: '{{element}}的顏色是{{colours}}，方位是{{direction}}，行業如{{trades}}。',
  hourChoice: {
    line: '若生於{{hour}}，時柱是{{pillar}}：日主得 {{score}} 分，屬{{strength}}，取{{structure}}。',
    ruledOut: '不過當天交節，這個時辰落在交節的另一邊，排不出眼前這三柱。',
  },
} as const;
