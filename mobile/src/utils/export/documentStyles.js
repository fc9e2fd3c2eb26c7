import { LABEL_COLORS, lightColors as colors } from '@meguri/common/colors';
import { PAGE_MARGIN_PT } from '../../constants/paper';

const labelColorRules = Object.entries(LABEL_COLORS).map(([name, color]) => `.${name} { fill: ${color}; }`);

// Printing omits CSS backgrounds by default, so everything in color is an SVG fill or a border.
export const DOCUMENT_STYLES = `
  @page { size: A4; margin: ${PAGE_MARGIN_PT}pt; }
  * { margin: 0; padding: 0; box-sizing: border-box; }
  body {
    font: 9.5pt/1.4 -apple-system, Roboto, 'Hiragino Sans', 'Noto Sans CJK JP', sans-serif;
    color: ${colors.text};
    overflow-wrap: anywhere;
  }
  section + section { break-before: page; }
  header { display: flex; align-items: flex-end; gap: 18pt; padding-bottom: 7pt; border-bottom: 2pt solid ${colors.brand}; }
  header > :first-child { flex: 1; }
  h1 { font-size: 15pt; line-height: 1.25; }
  h2 { margin: 11pt 0 4pt; font-size: 12pt; break-after: avoid; }
  small { font-size: 8.5pt; font-weight: normal; color: ${colors.textSecondary}; }
  .brand { font-weight: bold; color: ${colors.action}; }
  .total { text-align: right; white-space: nowrap; }
  .total b { display: block; font-size: 13pt; line-height: 1.2; }
  figure, tr { break-inside: avoid; }

  .map { display: block; width: calc(100% - 1pt); margin-bottom: 4pt; border: 0.75pt solid ${colors.mapSpaceEdge}; border-radius: 6pt; }
  text { fill: ${colors.text}; font-weight: bold; text-anchor: middle; }
  .tables { fill: none; stroke: ${colors.textSecondary}; stroke-width: 0.35; }
  .table-numbers text { fill: ${colors.textSecondary}; font-weight: normal; }
  .block-labels { stroke: ${colors.background}; stroke-width: 2.5; stroke-linejoin: round; paint-order: stroke; }
  .landmark { fill: ${colors.border}; }
  .entrance { fill: ${colors.tint}; stroke: ${colors.action}; stroke-width: 0.5; }
  .route { fill: none; stroke: ${colors.brand}; stroke-width: 1.6; stroke-linejoin: round; stroke-linecap: round; }
  .unreachable { stroke-dasharray: 2 4; }
  .leader { fill: none; stroke: ${colors.text}; stroke-width: 0.7; }
  .marker { stroke: ${colors.text}; stroke-width: 0.7; }
  .visited { opacity: 0.35; }
  ${labelColorRules.join('\n')}

  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  th { font-size: 8pt; color: ${colors.textSecondary}; text-align: left; border-bottom: 1pt solid ${colors.text}; }
  th, td { padding: 4pt 6pt 4pt 0; }
  td { vertical-align: top; border-bottom: 0.5pt solid ${colors.mapSpaceEdge}; }
  td:last-child { padding-right: 0; }
  .line { display: flex; align-items: flex-start; gap: 5pt; }
  .item-title { flex: 1; }
  .price { white-space: nowrap; }
  .stop { flex: none; width: 16pt; height: 16pt; margin-top: -1pt; }
  .checkbox { flex: none; width: 10pt; height: 10pt; margin-top: 2pt; fill: none; stroke: ${colors.text}; }
  .memo { font-size: 9pt; white-space: pre-wrap; }
  .missed { color: ${colors.textSecondary}; text-decoration: line-through; }
`;
