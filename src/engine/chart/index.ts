export { buildChart, CHART_RULES_VERSION } from './build';
export { examineBirth } from './edge';
export { annualFlow, annualFlows, flowYearOf, monthlyFlows, monthlyFlowStart } from './flows';
export { elementRelation, HIDDEN_STEMS, polarityOf, TEN_GODS, type TenGod, tenGodOf } from './gods';
export { LUCK_PERIOD_COUNT, luckPeriodOn, YEARS_A_PERIOD } from './luck';
export { NAYIN, type Nayin, nayinElement } from './nayin';
export { dayMasterOf, decadeOf, labelledPillars } from './pillars';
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
  spiritSource,
} from './stars/register';
export {
  DAY_MASTER_STRENGTHS,
  type DayMasterStrength,
  ELEMENT_KEYS,
  type ElementStrength,
  seasonStateOf,
} from './strength';
export {
  type Following,
  FOLLOWINGS,
  type Structure,
  structureReason,
  STRUCTURES,
} from './structure';
export * from './types';
