import type { Translation } from '../../words';
import type { flows as original } from '../../zh-Hant/explain/flows';

export const flows: Translation<typeof original> = {
  title: '{{name}}: {{pillar}}',
  markName: '{{set}}: {{kind}}',
  origin: 'This pillar is {{pillar}}, so the {{place}} is {{character}}.',
  star: 'A passing pillar brings it, so it counts only for that time.',
  gods: 'To the Day Master {{master}}, the stem {{stem}} is {{stemGod}}, and the main stem of {{branch}} is {{branchGod}}.',
  favour:
    'The stem is {{stemElement}}, which is {{stem}}. The branch is {{branchElement}}, which is {{branch}}.',
  is: { favourable: 'favourable', neutral: 'neutral', unfavourable: 'unfavourable' },
  tone: {
    good: 'By its elements, this is a time when things come more easily.',
    even: 'By its elements, this time leans neither way.',
    demanding: 'By its elements, this time asks for more effort, and suits a steady pace.',
    doubtful: 'Schools differ on what helps this chart, so this time is not rated by its elements.',
  },
  mark: {
    天剋地沖:
      'One stem controls the other, and the branches clash. It stands for noticeable change, and suits leaving room to adjust. It foretells no event.',
    天合地合:
      'The stems combine, and so do the branches. It stands for bonds and cooperation, and perhaps one more thing to care about.',
    伏吟: 'The same pillar comes round again. It stands for an old theme returning, and suits looking back and tidying up. It foretells no event.',
    歲運並臨:
      'The year has the same pillar as the luck period, so one theme is twice as clear. It is neither good nor bad in itself, and foretells no event.',
    填實: 'A void branch comes round again, which fills the gap. The pillar that was faint becomes more tangible for this time.',
  },
  effect: {
    天剋地沖:
      'Between {{flow}} and {{others}}, one stem’s element controls the other’s, and the branches clash.',
    天合地合: 'Between {{flow}} and {{others}}, the stems combine and the branches are in harmony.',
    伏吟: 'Here {{flow}} is the same as {{others}}.',
    歲運並臨: 'Here {{flow}} is the same as {{others}}.',
    填實: 'The day pillar’s void falls on {{others}}, and {{flow}} fills it.',
    relation: 'Here {{flow}} meets {{others}}.',
    completes:
      'The birth chart has two of the three and lacks just this one, so the {{element}} set is now complete.',
    passing: 'It lasts only for this time, and does not change the birth chart’s strength.',
  },
  luck: {
    exact: 'Luck periods start on {{date}}. Ages are completed years.',
    rough:
      'Luck periods start around {{month}} {{year}}. Without the minute of birth, that may be up to ten days out. Ages are completed years.',
    noHour:
      'Counted from noon, since the hour is unknown, luck periods start around {{month}} {{year}}. That may be two months out. Ages are completed years.',
    forward:
      'For a man born in a yang year or a woman in a yin year, they run forward from the month pillar {{pillar}}. Every three days from the birth to the end of its solar month count as one year.',
    backward:
      'For a man born in a yin year or a woman in a yang year, they run backward from the month pillar {{pillar}}. Every three days from the start of the solar month to the birth count as one year.',
    minor:
      'It moves from the hour pillar {{pillar}} in the same direction as the luck periods: one step in the {{year}} year of birth, and another at each Start of Spring.',
  },
};
