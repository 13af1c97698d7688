import {
  animalOf,
  annualFlow,
  type ChartCandidate,
  type DatedMonth,
  type Flow,
  type LuckSpan,
  minorLuck,
} from '@/engine';
import { ganzhiName, shortDateText } from '@/i18n/dates';
import type { Translate } from '@/i18n/instance';

export interface StripItem {
  /** The two lines over its pillar. */
  caption: string;
  detail: string;
  /** Null for the years before the first period. */
  flow: Flow | null;
  /** Under its pillar. */
  note?: string;
}

export function spanItems(t: Translate, spans: readonly LuckSpan[]): StripItem[] {
  return spans.map(({ period, start, years }) =>
    period && start
      ? {
          caption: t('chart.luck.age', { age: period.startAge }),
          detail: `${start.year}/${start.month}`,
          flow: period,
        }
      : {
          caption: t('chart.luck.early'),
          detail: t('chart.luck.until', { year: Math.max(...years) }),
          flow: null,
          note: t('terms.pillar.minor'),
        },
  );
}

export function yearItems(
  t: Translate,
  chart: ChartCandidate,
  { period, years }: LuckSpan,
): StripItem[] {
  return years.map((year) => {
    const flow = annualFlow(chart, year);
    const minor = period ? null : minorLuck(chart, year);
    return {
      caption: String(year),
      detail: t(`cycle.animal.${animalOf(flow.branch)}`),
      flow,
      note: minor ? t('chart.luck.minor', { pillar: ganzhiName(t, minor) }) : undefined,
    };
  });
}

export function monthItems(t: Translate, months: readonly DatedMonth[]): StripItem[] {
  return months.map((flow) => ({
    caption: shortDateText(t, flow.date),
    detail: t(`cycle.solarTerm.${flow.term}`),
    flow,
  }));
}
