import { formatYen } from '@meguri/common/yen';
import escapeHtml from 'escape-html';
import { describeSpace } from '../catalog/entryDisplay';
import { getCircleName } from '../checkText';
import { sumPrices } from '../shoppingTotals';
import { renderMarker } from './svgElements';

const COLUMN_WIDTHS = { stop: '16%', space: '18%', circleAndMemo: '33%', shopping: '33%' };

function renderCheckbox(isChecked) {
  const checkMark = isChecked ? '<path d="M3 6l2 2.5 4-5" stroke-width="1.5"/>' : '';
  return `<svg class="checkbox" viewBox="0 0 12 12"><rect x="0.5" y="0.5" width="11" height="11" rx="2"/>${checkMark}</svg>`;
}

function renderItem(item) {
  const quantity = item.quantity > 1 ? `&nbsp;<b>×&nbsp;${item.quantity}</b>` : '';
  return `<div class="line ${item.status}">
    ${renderCheckbox(item.status === 'bought')}
    <span class="item-title">${escapeHtml(item.title)}${quantity}</span>
    <b class="price">${formatYen(sumPrices([item]))}</b>
  </div>`;
}

// The color's name keeps the label readable in a monochrome print.
function renderRow({ check, entry, stopNumber, items }, t) {
  const { colorLabel } = check;
  return `<tr>
    <td><div class="line">
      ${renderCheckbox(check.visited)}
      <svg class="stop" viewBox="-8 -8 16 16">${renderMarker({ x: 0, y: 0, colorLabel, stopNumber })}</svg>
      <small>${t(`colors.${colorLabel}`)}</small>
    </div></td>
    <td><b>${escapeHtml(describeSpace(entry, t))}</b></td>
    <td><b>${escapeHtml(getCircleName(check, t))}</b><p class="memo">${escapeHtml(check.memo)}</p></td>
    <td>${items.map(renderItem).join('')}</td>
  </tr>`;
}

/** Renders rows of `listExportRows` as an HTML table. */
export function renderChecklistTable(rows, t) {
  const headings = Object.entries(COLUMN_WIDTHS).map(
    ([column, width]) => `<th style="width: ${width}">${t(`checkExport.columns.${column}`)}</th>`,
  );
  return `<table>
    <thead><tr>${headings.join('')}</tr></thead>
    <tbody>${rows.map((row) => renderRow(row, t)).join('')}</tbody>
  </table>`;
}
