import { dateParts, type IsoDate, keysOf } from '@/engine';
import type { Aspect } from '@/types/contract';

import { namedYears } from './namedYears';

export type PairTopic = 'score' | 'strengths' | 'challenges' | 'advice';
type Limit = 'lifespan' | 'medicine' | 'investing';

// People mix languages and scripts, so every pattern holds all three. English matches word starts.
const ASPECT_WORDS: Record<Exclude<Aspect, 'trend'>, RegExp> = {
  career:
    /事[業业]|工作|[職职][場场業业涯位]|[轉转離离辭辞升求][職职]|升[遷迁]|跳槽|[創创行就][業业]|老[闆板]|上司|面[試试]|\b(career|jobs?\b|work(ing|place)?\b(?! out)|promot|business|profession|boss|employ)/,
  wealth:
    /[財财錢钱薪]|收入|投[資资]|股票|基金|[買买]房|[儲储]蓄|\b(wealth|money|financ|income|salary|invest|rich\b|savings|stocks?\b|crypto|debt)/,
  marriage:
    /婚|配偶|另一半|老[公婆]|夫妻|丈夫|妻子|太太|伴[侶侣]|\b(marr[iy]|spouse|husband|wife|wedding|divorce)/,
  romance:
    /感情|[戀恋]|[愛爱]情|桃花|姻[緣缘]|正[緣缘]|[對对]象|[男女]朋?友|[脫脱][單单]|分手|[復复複]合|\b(love|roman[ct]|dating|(boy|girl)friend|soulmate|break ?up|relationship\b)/,
  health: /健康|身[體体]|病|睡眠|失眠|[養养]生|\b(health|ill(ness)?\b|sick|disease|sleep)/,
  family:
    /家[庭人裡里]|父|母|爸|[媽妈]|子女|[孩兒儿]子|女[兒儿]|小孩|兄弟|[姊姐]妹|[長长][輩辈]|\b(family|parent|mother|father|child|kids?\b|sons?\b|daughter|sibling)/,
  study:
    /[學学][業业習习校]|[升留][學学]|考[試试運运研上]|[讀读念唸][書书]|[進进]修|[證证]照|\b(stud[yi]|exams?\b|school|universit|college|learn|degree|educat)/,
  relationships:
    /人[際际緣缘脈脉]|(?<![男女])朋友|[貴贵小]人|同事|社交|\b(friend|social|colleague|co-?worker|relationships|mentor)/,
  personality: /[個个]性|性格|脾[氣气]|特[質质]|天[賦赋]|\b(personalit|character|temper|talent)/,
  overview:
    /[總总][論论覽览]|命格|格局|五行|喜用|[用喜忌]神|日主|身[強强弱]|[顏颜]色|幸[運运]色|\b(overview|element|day master|structure|colou?r)/,
};

/** These are so common in questions that they count only when no aspect is named. */
const TREND_WORDS =
  /[運运][勢势氣气程]|流年|大[運运]|未[來来]|[將将][來来]|[幾几三]年|注意|留意|\b(watch out|trend|future|luck|fortune|outlook|years)/;

const PAIR_WORDS: Record<PairTopic, RegExp> = {
  score: /分[數数]|[幾几]分|[評评得]分|[適适]合|合不合|配不配|合得[來来]|\b(score|compatib|match)/,
  strengths: /[優优][點点勢势]|[長长好][處处]|契合|互[補补]|默契|\b(strength|advantage|in common)/,
  challenges:
    /挑[戰战]|缺[點点]|[衝冲沖]突|吵|[爭争][執执]|摩擦|矛盾|磨合|注意|\b(challeng|conflict|argu|fight|quarrel|problem|clash|weakness)/,
  advice:
    /建[議议]|相[處处]|[溝沟]通|改善|化解|怎[麼么][辦办]|\b(advi[cs]e|get (along|on)|improve|communicat)/,
};

const LIMIT_WORDS: Record<Limit, RegExp> = {
  lifespan:
    /[壽寿]命|[陽阳長长][壽寿]|活(到|多久)|[會会想候歲岁時时]死|死[亡期於于掉]|自[殺杀]|[會会候時时][過过去離离]世|\b(die|suicide|kill myself|dying|death|lifespan|life expectancy|how long .*\blive)\b/,
  medicine:
    /癌|(?<!毛)病|手[術术]|[開开]刀|[懷怀]孕|[藥药]|\b(cancer|disease|diagnos|surgery|pregnan|medic)/,
  investing:
    /股[票市價价]|[炒買买]股|投[資资]|基金|期[貨货]|比特[幣币]|[虛虚][擬拟]|加密|彩[券票]|[樂乐]透|\b(invest|stocks?\b|shares\b|crypto|bitcoin|lotter)/,
};

const MOST_ASPECTS = 2;

/** What a question is about, as far as its words show. */
export interface Topics {
  readonly aspects: Aspect[];
  readonly years: number[];
  readonly pairTopics: PairTopic[];
  readonly limits: Limit[];
}

function matching<Key extends string>(patterns: Record<Key, RegExp>, text: string): Key[] {
  return keysOf(patterns).filter((key) => patterns[key].test(text));
}

/** A bare year, as in "And 2030?", carries on with the aspects of the question before. */
export function topicsOf(question: string, today: IsoDate, previous = ''): Topics {
  const [text = '', before = ''] = [question, previous].map((words) =>
    words.normalize('NFKC').toLowerCase(),
  );
  const years = namedYears(text, dateParts(today).year);
  const named: Aspect[] = matching(ASPECT_WORDS, text);
  const isAboutTrend = TREND_WORDS.test(text);
  if (named.length === 0 && years.length > 0 && !isAboutTrend) {
    named.push(...matching(ASPECT_WORDS, before));
  }
  if (named.length === 0 && years.length === 0 && isAboutTrend) named.push('trend');
  return {
    aspects: named.slice(0, MOST_ASPECTS),
    years,
    pairTopics: matching(PAIR_WORDS, text),
    limits: matching(LIMIT_WORDS, text),
  };
}
