import { formatDate, getDayDate } from '@meguri/common/dates';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import IconButton from '../../components/IconButton';
import DetailRow from './DetailRow';

/**
 * What the applicant entered. With `onEditField`, each row has a button that passes its field name.
 * @param {{application: import('@meguri/common/schema').Application}} props
 */
export default function ApplicationDetails({
  application: { event, snapshot, days, genre, notes },
  onEditField,
}) {
  const { t, i18n } = useTranslation();
  const formatDay = (day) =>
    `${t('common.dayNumber', { day })} · ${formatDate(getDayDate(event, day), i18n.language)}`;
  const rows = [
    {
      fieldName: 'snapshot',
      label: t('circleForm.repName'),
      value: `${snapshot.repName} (${snapshot.repNameKana})`,
    },
    { fieldName: 'days', label: t('applications.days'), value: days.map(formatDay).join('\n') },
    { fieldName: 'genre', label: t('apply.genre'), value: genre },
    { fieldName: 'notes', label: t('applications.notes'), value: notes },
  ].filter(({ value }) => value !== '');

  return (
    <View>
      {rows.map(({ fieldName, label, value }) => (
        <DetailRow key={fieldName} label={label} value={value}>
          {onEditField && (
            <IconButton
              icon="edit-2"
              label={t('apply.editField', { label })}
              onPress={() => onEditField(fieldName)}
            />
          )}
        </DetailRow>
      ))}
    </View>
  );
}
