import { formatDateTime } from '@meguri/common/dates';
import { formatYen } from '@meguri/common/yen';
import * as Clipboard from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import IconButton from '../../../components/IconButton';
import Panel from '../../../components/Panel';
import { spacing } from '../../../constants/theme';
import { useToast } from '../../../context/ToastContext';
import DetailRow from '../DetailRow';

/** @param {{instructions: import('@meguri/common/schema').PaymentInstructions}} props */
export default function TransferDetails({ instructions: { amountYen, bankAccount, deadline, reference } }) {
  const { t, i18n } = useTranslation();

  return (
    <>
      <Panel style={styles.panel}>
        <CopyableRow
          label={t('payment.amount')}
          value={formatYen(amountYen)}
          copiedText={String(amountYen)}
          valueVariant="display"
        />
        {deadline && (
          <Badge
            icon="clock"
            label={t('payment.deadline', { time: formatDateTime(deadline, i18n.language) })}
            style={styles.note}
          />
        )}
        <CopyableRow label={t('payment.reference')} value={reference} valueVariant="title" />
        <AppText variant="caption" style={styles.note}>
          {t('payment.referenceHint', { reference })}
        </AppText>
      </Panel>
      <Panel style={styles.panel}>
        <CopyableRow label={t('payment.bankName')} value={bankAccount.bankName} />
        <CopyableRow label={t('payment.branchName')} value={bankAccount.branchName} />
        <CopyableRow
          label={t('payment.accountNumber')}
          value={`${t(`payment.accountTypes.${bankAccount.accountType}`)} ${bankAccount.accountNumber}`}
          copiedText={bankAccount.accountNumber}
        />
        <CopyableRow label={t('payment.accountHolder')} value={bankAccount.accountHolder} />
      </Panel>
    </>
  );
}

/** `copiedText` is `value` in the form that a banking app accepts. */
function CopyableRow({ label, value, copiedText = value, valueVariant }) {
  const { t } = useTranslation();
  const { showToast, showErrorToast } = useToast();

  async function copyText() {
    try {
      await Clipboard.setStringAsync(copiedText);
      showToast({ message: t('payment.copied', { text: copiedText }), edge: 'top' });
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (
    <DetailRow label={label} value={value} valueVariant={valueVariant}>
      <IconButton
        icon="copy"
        variant="plain"
        color="action"
        label={t('payment.copy', { label })}
        onPress={copyText}
      />
    </DetailRow>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: spacing.sm, paddingRight: spacing.sm },
  note: { marginBottom: spacing.sm },
});
