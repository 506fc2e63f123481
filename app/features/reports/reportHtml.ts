import type { Report, ReportChart } from '../../api/schema';
import { ACCENTS, COLORS } from '../../theme';
import {
  formatValue,
  getMaxValue,
  getPointLabel,
  summariseTrend,
  type ReportUnits,
} from './values';

const { foreground, muted, border } = COLORS.light;
const MAX_AXIS_LABEL_COUNT = 8;

// Bars are SVG, because iOS prints no CSS backgrounds.
const STYLES = `
  @page { size: A4; margin: 36pt }
  body { margin: 0; font: 10pt -apple-system, Roboto, sans-serif; color: ${foreground} }
  h1 { margin: 0 0 4pt; font-size: 20pt }
  h2 { margin: 20pt 0 4pt; font-size: 12pt }
  p { margin: 0 0 6pt; color: ${muted} }
  svg { display: block; fill: ${ACCENTS.blue} }
  text { fill: ${muted}; font-size: 9px }
  section, tr { break-inside: avoid }
  table { width: 100%; border-collapse: collapse }
  th, td { padding: 5pt; border-bottom: 1px solid ${border}; text-align: right; white-space: nowrap }
  th:first-child, td:first-child { padding-left: 0; text-align: left; white-space: normal; overflow-wrap: anywhere }
  .metrics { display: flex; gap: 8pt; margin-top: 14pt }
  .metrics div { flex: 1; padding: 10pt; border: 1px solid ${border}; border-radius: 8pt }
  .metrics b { font-size: 13pt }`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderText(tag: string, text: string): string {
  return `<${tag}>${escapeHtml(text)}</${tag}>`;
}

function renderTrend(chart: ReportChart, units: ReportUnits): string {
  const maxValue = getMaxValue(chart);
  const step = 100 / chart.points.length;
  const labelInterval = Math.ceil(chart.points.length / MAX_AXIS_LABEL_COUNT);
  const bars = chart.points.map((point, index) => {
    const height = (120 * point.value) / maxValue;
    const bar = `<rect x="${index * step}%" y="${120 - height}" width="${step * 0.75}%" height="${height}" rx="2"/>`;
    if (index % labelInterval !== 0) return bar;
    return `${bar}<text x="${index * step}%" y="134">${escapeHtml(getPointLabel(point))}</text>`;
  });
  return `${renderText('p', summariseTrend(chart, units))}<svg width="100%" height="140">${bars.join('')}</svg>`;
}

function renderBreakdown(chart: ReportChart, units: ReportUnits): string {
  const maxValue = getMaxValue(chart);
  const rows = chart.points.map(
    (point) => `<tr>${renderText('td', getPointLabel(point))}
      <td width="55%"><svg width="100%" height="8"><rect width="${(100 * point.value) / maxValue}%" height="8" rx="4"/></svg></td>
      ${renderText('td', formatValue(point.value, chart.unit, units))}</tr>`,
  );
  return `<table>${rows.join('')}</table>`;
}

function renderChart(chart: ReportChart, units: ReportUnits): string {
  if (getMaxValue(chart) === 0) return '';
  const renderBody = chart.type === 'trend' ? renderTrend : renderBreakdown;
  return `<section>${renderText('h2', chart.title)}${renderBody(chart, units)}</section>`;
}

function renderTable({ columns, rows }: Report, units: ReportUnits): string {
  const renderRow = (tag: string, texts: string[]) =>
    `<tr>${texts.map((text) => renderText(tag, text)).join('')}</tr>`;
  const body = rows.map(({ name, values }) =>
    renderRow('td', [
      name,
      ...columns.map(({ unit }, index) => formatValue(values[index] ?? 0, unit, units)),
    ]),
  );
  const head = renderRow('th', ['Name', ...columns.map(({ label }) => label)]);
  return `<h2>By person</h2><table><thead>${head}</thead><tbody>${body.join('')}</tbody></table>`;
}

/** The printable document of `report`. Every text in it is escaped. */
export function renderReportHtml(
  report: Report,
  heading: { title: string; subtitle: string },
  units: ReportUnits,
): string {
  const metrics = report.metrics.map(
    ({ label, value, unit }) =>
      `<div>${renderText('p', label)}${renderText('b', formatValue(value, unit, units))}</div>`,
  );
  return `<!DOCTYPE html><html><head><meta charset="utf-8">
    ${renderText('title', heading.title)}<style>${STYLES}</style></head><body>
    ${renderText('h1', heading.title)}${renderText('p', heading.subtitle)}
    <div class="metrics">${metrics.join('')}</div>
    ${report.charts.map((chart) => renderChart(chart, units)).join('')}
    ${renderTable(report, units)}</body></html>`;
}
