export { buildChart, CHART_RULES_VERSION } from './build';
export { type BirthExamination, examineBirth } from './edge';
export {
  type AnnualFlow,
  annualFlow,
  annualFlows,
  flowYearOf,
  type MonthlyFlow,
  monthlyFlows,
  monthlyFlowStart,
} from './flows';
export {
  type ElementRelation,
  elementRelation,
  HIDDEN_STEMS,
  type Polarity,
  polarityOf,
  TEN_GODS,
  type TenGod,
  tenGodOf,
} from './gods';
export { LUCK_PERIOD_COUNT, luckPeriodOn, YEARS_A_PERIOD } from './luck';
export { NAYIN, type Nayin, nayinElement, nayinOf } from './nayin';
export { dayMasterOf, decadeOf, type Labelled, labelledPillars } from './pillars';
export {
  chartRelations,
  findRelations,
  isHarmony,
  type Relation,
  RELATION_KINDS,
  type RelationKind,
} from './relations';
export { FIRST_STAGE_AT, LIFE_STAGES, type LifeStage, lifeStageOf } from './stages';
export { spiritsCarried } from './stars/place';
export { type SpiritReason, spiritReason } from './stars/reason';
export {
  type Nature,
  SOURCE_CHAPTERS,
  NATURES,
  type Spirit,
  spiritNature,
  SPIRITS,
  type SpiritSource,
  spiritSource,
} from './stars/register';
export {
  DAY_MASTER_STRENGTHS,
  type DayMasterStrength,
  ELEMENT_KEYS,
  type ElementStrength,
  SEASON_STATES,
  type SeasonState,
  seasonStateOf,
  STRENGTH_BANDS,
} from './strength';
export {
  type Following,
  FOLLOWINGS,
  type Structure,
  type StructureFinding,
  structureReason,
  STRUCTURES,
} from './structure';
export * from './types';
