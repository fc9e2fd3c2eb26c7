import { createTextRules } from '@meguri/common/validationRules';
import { useTranslation } from 'react-i18next';
import AccountScreen from '../../components/AccountScreen';
import EditorForm from '../../components/EditorForm';
import FieldGroup from '../../components/FieldGroup';
import FormTextField from '../../components/FormTextField';
import Icon from '../../components/Icon';
import ListPanel from '../../components/ListPanel';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import { MAX_REPORT_DETAILS_LENGTH } from '../../constants/limits';
import { useBlurValidatedForm, useFormField } from '../../hooks/useFormField';
import { useCreateReport } from '../../hooks/useReports';

/** @type {import('@meguri/common/schema').ReportReason[]} */
const REASONS = ['spam', 'harassment', 'inappropriate', 'copyright', 'other'];

export default function ReportScreen({ route }) {
  const { t } = useTranslation();
  const { targetType, targetId, targetName } = route.params;
  return (
    <AccountScreen title={t(`reports.targets.${targetType}`)} subtitle={targetName}>
      <ReportForm targetType={targetType} targetId={targetId} />
    </AccountScreen>
  );
}

function ReportForm({ targetType, targetId }) {
  const { t } = useTranslation();
  const form = useBlurValidatedForm({ reason: '', details: '' });
  const createReport = useCreateReport();

  return (
    <EditorForm
      form={form}
      saveMutation={createReport}
      convertValues={(values) => ({ targetType, targetId, ...values })}
      submitLabel={t('reports.send')}
      offlineMessage={t('messages.offline')}
      savedMessage={t('reports.sent')}
    >
      <ReasonField />
      <FormTextField
        name="details"
        label={t('reports.details')}
        rules={createTextRules(t, { maxLength: MAX_REPORT_DETAILS_LENGTH })}
        counterLimit={MAX_REPORT_DETAILS_LENGTH}
        multiline
      />
      <Notice icon="lock" message={t('reports.confidential')} />
    </EditorForm>
  );
}

function ReasonField() {
  const { t } = useTranslation();
  const { value, error, setValue } = useFormField('reason', { required: t('reports.reasonRequired') });

  return (
    <FieldGroup label={t('reports.reason')} error={error}>
      <ListPanel role="radiogroup" aria-label={t('reports.reason')}>
        {REASONS.map((reason) => {
          const isSelected = reason === value;
          return (
            <ListRow
              key={reason}
              role="radio"
              aria-checked={isSelected}
              label={t(`reports.reasons.${reason}`)}
              color={isSelected ? 'action' : 'text'}
              trailing={
                <Icon
                  name={isSelected ? 'check-circle' : 'circle'}
                  color={isSelected ? 'action' : 'textSecondary'}
                />
              }
              onPress={() => setValue(reason)}
            />
          );
        })}
      </ListPanel>
    </FieldGroup>
  );
}
