/** Why a chart may differ from what its owner expects. */
export const notes = {
  short: {
    beforeSpring: '立春前，年柱仍為{{pillar}}',
    afterSpring: '已過立春，年柱為{{pillar}}',
    lateNight: '23:00 後，日柱算次日',
    previousDay: '校正後，日柱算前一日',
    summerTime: '已扣除夏令時間',
    wartime: '已扣除戰時時差',
    solarTime: '真太陽時 {{solar}}',
    skippedTime: '時鐘跳過了 {{clock}}',
    repeatedTime: '{{clock}} 出現過兩次',
    termUncertain: '{{term}}前後未定',
    termChosen: '生於{{term}}{{side}}',
    lateZi: '夜子時派：日柱算當日',
    dayAssumed: '假設生於 23:00 之前',
    twoHours: '可能是{{first}}或{{second}}',
    termAbroad: '當地{{term}}在 {{date}} {{time}}',
  },
  full: {
    beforeSpring: '年柱在立春才更換，不看元旦或春節。出生時還沒到立春，所以年柱仍是{{pillar}}。',
    afterSpring:
      '年柱在立春就更換，不等春節。出生時雖然還沒過年，但已過立春，所以年柱是{{pillar}}。',
    lateNight:
      '日柱在 23:00 更換。排盤所用的時間已過 23:00，所以日柱是次日的{{pillar}}；農曆生日不變。',
    previousDay: '校正後的時間落在前一天 23:00 之前，所以日柱是前一日的{{pillar}}；農曆生日不變。',
    summerTime: '夏令時間：時鐘上的 {{clock}} 是標準時間 {{standard}}。',
    wartime: '戰時時制：時鐘上的 {{clock}} 是當地原本的標準時間 {{standard}}。',
    solarTime: '真太陽時：時鐘上的 {{clock}}，依出生地的太陽位置是 {{solar}}。',
    skippedTime: '當天時鐘往前撥快，跳過了 {{clock}}。這裡視為尚未撥快的時間，請再確認出生時間。',
    repeatedTime: '當天時鐘往回撥，{{clock}} 出現過兩次；{{choice}}。',
    termUncertain:
      '{{term}}交節於出生地時間 {{time}}，無法確定出生在它之前或之後，{{pillars}}因此有兩種可能。這張命盤假設生於{{term}}{{side}}，{{odds}}。',
    termChosen:
      '{{term}}交節於出生地時間 {{time}}。依你的選擇，以生於{{term}}{{side}}來排{{pillars}}。',
    lateZi:
      '依你選擇的夜子時派，23:00 到 23:59 不換日，所以日柱是{{pillar}}；時干仍依次日的日干來排。預設的排法則在 23:00 換日。',
    dayAssumed:
      '出生時間不夠確切，這裡假設生於標準時間 23:00 之前。若在那之後，日柱會是次日的{{pillar}}，日主也跟著不同。',
    twoHours:
      '這一個鐘頭跨了兩個時辰：時鐘上的 {{clock}} 之前是{{first}}，之後是{{second}}。因為沒有填分鐘，這裡暫以{{first}}來排。',
    termAbroad:
      '曆書上的交節時刻是 UTC+8。依出生地的時鐘，{{term}}在 {{date}} {{time}}，所以出生在它{{side}}，{{pillars}}依此而定。',
  },
  side: {
    before: '之前',
    after: '之後',
  },
  odds: {
    likelier: '這是較可能的一種',
    other: '這是可能性較低的一種',
  },
  turned: {
    month: '月柱',
    year: '年柱與月柱',
  },
  choice: {
    first: '依你的選擇，採用第一次',
    second: '依你的選擇，採用第二次',
    assumed: '這裡暫以第一次計算',
  },
} as const;
