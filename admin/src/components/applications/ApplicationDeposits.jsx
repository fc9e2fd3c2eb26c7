import { formatYen } from '@meguri/common/yen';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';

/** @param {{deposits: import('@meguri/common/schema').ApplicationDeposit[]}} props */
export default function ApplicationDeposits({ deposits }) {
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormat();
  return (
    <section className="rounded-2xl bg-fill p-4">
      <h3 className="mb-2 text-base">{t('payments.views.deposits')}</h3>
      <ol className="space-y-2">
        {deposits.map(({ id, amountYen, payer, depositDate }) => (
          <li key={id} className="flex flex-wrap items-baseline gap-x-3">
            <span className="font-display font-semibold">{formatYen(amountYen)}</span>
            <span className="grow wrap-anywhere">{payer}</span>
            <span className="text-text-secondary">{formatCalendarDate(depositDate)}</span>
          </li>
        ))}
      </ol>
    </section>
  );
}
