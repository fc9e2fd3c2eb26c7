import { formatDate, getDayDate } from '@meguri/common/dates';
import { formatYen } from '@meguri/common/yen';
import escapeHtml from 'escape-html';
import { groupBy } from '../groupBy';
import { computeRouteSteps } from '../map/routeSteps';
import { calculateTotals } from '../shoppingTotals';
import { renderChecklistTable } from './checklistTable';
import { DOCUMENT_STYLES } from './documentStyles';
import { listExportRows } from './exportRows';
import { renderHallDrawing } from './hallDrawing';

function renderTotal(label, value) {
  return `<div class="total"><b>${value}</b><small>${label}</small></div>`;
}

function renderHeader({ catalog: { event }, t, language }, day, rows) {
  const totals = calculateTotals(rows.flatMap((row) => row.items));
  const details = [
    t('common.dayNumber', { day }),
    formatDate(getDayDate(event, day), language),
    event.venueName,
  ];
  return `<header>
    <div>
      <p class="brand">Meguri</p>
      <h1>${escapeHtml(event.name)}</h1>
      <small>${escapeHtml(details.join(' · '))}</small>
    </div>
    ${renderTotal(t('tabs.circles'), rows.length)}
    ${renderTotal(t('shopping.planned'), formatYen(totals.plannedYen))}
    ${renderTotal(t('shopping.remaining'), formatYen(totals.remainingYen))}
  </header>`;
}

function renderFigures(hall, subtitle, strips) {
  return strips.map((strip, index) => {
    const title = strips.length > 1 ? `${hall} (${index + 1}/${strips.length})` : hall;
    return `<figure><h2>${escapeHtml(title)} <small>${subtitle}</small></h2>${strip}</figure>`;
  });
}

async function renderHallMaps({ catalog, t }, day, rows) {
  const stops = rows.filter((row) => row.stopNumber);
  const placedRows = rows.filter((row) => row.entry?.hall);
  const figures = [];
  for (const [hall, hallRows] of groupBy(placedRows, (row) => row.entry.hall)) {
    const hallLayout = catalog.getHallLayout(hall, day);
    const steps = await computeRouteSteps({ hallLayout, hall, stops, startSpaceIds: null });
    const circleCountText = t('circles.count', { count: hallRows.length });
    figures.push(...renderFigures(hall, circleCountText, renderHallDrawing(hallLayout, hallRows, steps, t)));
  }
  return figures.join('');
}

/**
 * Renders the printable HTML document: for each day, a map of each hall that has a check, then the checklist.
 * @param {import('./exportRows').ExportSource} source
 */
export async function renderChecklistDocument(source) {
  const { catalog, t, language } = source;
  // A circle that withdrew before its check was first synced has no known day.
  const rowsByDay = groupBy(listExportRows(source), (row) => row.check.day ?? catalog.days[0]);
  const sections = [];
  for (const [day, rows] of rowsByDay) {
    sections.push(`<section>
      ${renderHeader(source, day, rows)}
      ${await renderHallMaps(source, day, rows)}
      <h2>${t('checkExport.checklist')} <small>${t('common.dayNumber', { day })}</small></h2>
      ${renderChecklistTable(rows, t)}
    </section>`);
  }
  return `<!DOCTYPE html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <title>${escapeHtml(catalog.event.name)}</title>
        <style>${DOCUMENT_STYLES}</style>
      </head>
      <body>${sections.join('')}</body>
    </html>`;
}
