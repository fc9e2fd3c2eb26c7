import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import Field from '../../components/forms/Field';
import IntegerField from '../../components/forms/IntegerField';
import { FEE_RANGE } from '../../constants/limits';
import { hasBankAccount } from '../../utils/eventSettings';
import ZonedTimeField from './ZonedTimeField';

const ACCOUNT_TYPES = ['ordinary', 'checking'];

export default function PaymentSettingsCard() {
  const { t } = useTranslation();
  const accountRules = {
    validate: (text, { bankAccount }) =>
      text.trim() !== '' || !hasBankAccount(bankAccount) || t('validation.required'),
  };
  return (
    <Card title={t('settings.payment')} description={t('settings.paymentHint')}>
      <div className="grid gap-4 sm:grid-cols-2 xl:grid-cols-3">
        <IntegerField name="singleFeeYen" range={FEE_RANGE} label={t('settings.singleFee')} />
        <IntegerField name="doubleFeeYen" range={FEE_RANGE} label={t('settings.doubleFee')} />
        <ZonedTimeField name="paymentDeadline" defaultTime="23:59" label={t('settings.paymentDeadline')} />
        <Field name="bankAccount.bankName" rules={accountRules} label={t('settings.bankName')} />
        <Field name="bankAccount.branchName" rules={accountRules} label={t('settings.branchName')} />
        <Field
          name="bankAccount.accountType"
          label={t('settings.accountType')}
          options={ACCOUNT_TYPES.map((value) => ({ value, label: t(`settings.accountTypes.${value}`) }))}
        />
        <Field name="bankAccount.accountNumber" rules={accountRules} label={t('settings.accountNumber')} />
        <Field
          name="bankAccount.accountHolder"
          rules={accountRules}
          label={t('settings.accountHolder')}
          className="xl:col-span-2"
        />
      </div>
    </Card>
  );
}
