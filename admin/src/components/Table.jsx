import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import ScrollArea from './ScrollArea';

/**
 * @typedef {object} Column
 * @property {import('react').ReactNode} [header] Omitted for a column of actions.
 * @property {(row: object) => import('react').ReactNode} renderCell
 * @property {boolean} [canWrap] For free text. Other cells stay on one line.
 * @property {boolean} [isNumeric]
 * @property {boolean} [isNarrow] For a first column of checkboxes. The other cells wrap beside it.
 */

const ROW_CLASSES = 'flex-wrap items-center gap-x-4 gap-y-2 max-sm:flex max-sm:px-4 max-sm:py-3';

function getCellClasses({ header, isNumeric, isNarrow }) {
  return clsx(
    'sm:px-3 sm:py-2.5 sm:first:pl-4 sm:last:pr-4',
    isNumeric || !header ? 'text-right' : 'text-left',
    !header && 'ml-auto',
    isNarrow && 'max-sm:-ml-8.5 max-sm:w-4.5 sm:w-0 sm:pr-0',
  );
}

/**
 * Below the `sm` breakpoint the cells of a row wrap, so that its status and actions stay in view.
 * Headers no longer align there, so only a header checkbox and the label next to it remain visible.
 * @param {{label: string, columns: Column[], rows: object[]}} props
 */
export default function Table({ label, columns, rows }) {
  const { t } = useTranslation();
  const rowClasses = clsx(ROW_CLASSES, columns[0].isNarrow && 'max-sm:pl-12.5');
  return (
    <ScrollArea label={label}>
      <table aria-label={label} className="w-full">
        <thead className="caption border-b bg-fill max-sm:not-has-[input]:sr-only">
          <tr className={rowClasses}>
            {columns.map((column, columnIndex) => (
              <th
                key={columnIndex}
                scope="col"
                className={clsx(
                  getCellClasses(column),
                  'font-semibold whitespace-nowrap max-sm:nth-[n+3]:sr-only',
                )}
              >
                {column.header ?? <span className="sr-only">{t('common.actions')}</span>}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((row, rowIndex) => (
            <tr
              key={row.id ?? rowIndex}
              className={clsx(rowClasses, 'not-first:border-t hover:bg-fill/60 has-checked:bg-tint/40')}
            >
              {columns.map((column, columnIndex) => (
                <td
                  key={columnIndex}
                  className={clsx(
                    getCellClasses(column),
                    column.canWrap
                      ? 'grow basis-5/6 wrap-anywhere sm:min-w-40 xl:min-w-52'
                      : 'whitespace-nowrap',
                    column.isNumeric && 'font-display font-semibold tabular-nums',
                  )}
                >
                  {column.renderCell(row)}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </ScrollArea>
  );
}
