import { type ChartCandidate, ELEMENT_KEYS, ELEMENTS, ganzhiText, type LuckPeriod } from '@/engine';
import { luckKey, luckSummary, noteText, strengthReason, strengthSummary } from '@/explain/chart';
import { lunarDateText, pinyinOf } from '@/i18n/dates';
import { languageOf, type Translate } from '@/i18n/instance';
import { birthSummary } from '@/i18n/profile';
import type { Profile } from '@/types/profile';

import type { PdfDocument } from './document';
import { type Content, html, type Markup } from './html';
import { pillarTable } from './pillars';
import { STYLE } from './style';

function section(title: string, summary: string, body: Content): Markup {
  return html`<section>
    <h2><span>${title}</span><span>${summary}</span></h2>
    ${body}
  </section>`;
}

function strength(t: Translate, chart: ChartCandidate): Markup {
  const bars = ELEMENTS.map((element) => {
    const share = chart.elementStrength[ELEMENT_KEYS[element]];
    return html`<td>
      ${t(`cycle.element.${element}`)} ${share.toFixed(1)}%
      <div class="bar"><div style="width: ${share}%"></div></div>
    </td>`;
  });
  const following =
    chart.following &&
    t('chart.strength.following', { structure: t(`terms.structure.${chart.following}`) });

  return section(
    t('chart.strength.title'),
    strengthSummary(t, chart),
    html`<table>
        <tr>
          ${bars}
        </tr>
      </table>
      <p>${strengthReason(t, chart)} ${following}</p>`,
  );
}

function luck(t: Translate, chart: ChartCandidate): Markup {
  const lines: ((period: LuckPeriod) => Content)[] = [
    ({ startAge }) => t('chart.luck.age', { age: startAge }),
    ({ startYear }) => html`<small>${startYear}</small>`,
    (period) =>
      html`<div class="glyph">${ganzhiText(period)}</div>
        ${pinyinOf(t, period.stem, period.branch)}`,
    ({ tenGod }) => html`<div class="quiet">${t(`terms.tenGod.${tenGod}`)}</div>`,
    ({ branchTenGod }) => html`<div class="quiet">${t(`terms.tenGod.${branchTenGod}`)}</div>`,
  ];
  const rows = lines.map(
    (line) =>
      html`<tr>
        ${chart.luckPeriods.map((period) => html`<td>${line(period)}</td>`)}
      </tr>`,
  );

  return section(
    t('chart.luck.title'),
    luckSummary(t, chart),
    html`<table class="luck">
        ${rows}
      </table>
      <div class="quiet">${luckKey(t, chart)}</div>`,
  );
}

function notes(t: Translate, chart: ChartCandidate): Content {
  const items = chart.notes.map((note) => html`<li>${noteText(t, note).full}</li>`);
  return (
    items.length > 0 &&
    section(
      t('pdf.notes'),
      '',
      html`<ul class="quiet">
        ${items}
      </ul>`,
    )
  );
}

/** A profile's chart as one A4 page. */
export function chartPdf(t: Translate, profile: Profile, chart: ChartCandidate): PdfDocument {
  const title = t('pdf.title', { name: profile.name });
  const lunar = t('common.date.lunarIs', { date: lunarDateText(t, profile) });
  const page = html`<!doctype html>
    <html lang="${languageOf(t)}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${STYLE}
      </head>
      <body>
        <header>
          <div class="quiet">${t('pdf.heading')}</div>
          <h1>${profile.name}</h1>
          <p>${birthSummary(t, profile)} · ${lunar}</p>
        </header>
        <main>
          ${pillarTable(t, chart)}${strength(t, chart)}${luck(t, chart)}${notes(t, chart)}
        </main>
        <footer>${t('common.disclaimer')}</footer>
      </body>
    </html>`;
  return { title, html: page.markup };
}
