import { buildChart } from '@/engine';
import { translator } from '@/i18n/instance';

import { explainGround, groundName } from '.';

const t = translator('zh-Hant');
/** 己巳 丁丑 己亥 己巳 */
const chart = buildChart({ gender: 'M', birthSolar: '1990-02-03', birthHour: 10 });

test.each([
  [{ kind: 'strength' }, '身強'],
  [{ kind: 'structure' }, '偏財格'],
  [{ kind: 'favour' }, '喜水、木'],
  [{ kind: 'year', year: 2027 }, '2027 · 偏印年'],
  [{ kind: 'luck', year: 2029 }, '癸酉大運'],
  [{ kind: 'branch', pillar: 'day' }, '亥水'],
  [{ kind: 'hiddenStem', pillar: 'day', stem: '甲' }, '正官'],
  [{ kind: 'spirit', pillar: 'day', spirit: '驛馬' }, '驛馬'],
  [{ kind: 'relation', relation: '六沖', pillars: ['year', 'day'] }, '巳亥相沖'],
  [{ kind: 'luck', year: 2030 }, undefined],
  [{ kind: 'hiddenStem', pillar: 'day', stem: '丙' }, undefined],
  [{ kind: 'spirit', pillar: 'day', spirit: '桃花' }, undefined],
])('%j is named %s, and has an explanation if it has a name', (ground, name) => {
  expect(groundName(t, chart, ground)).toBe(name);
  expect(Boolean(explainGround(t, chart, ground))).toBe(Boolean(name));
});
