import { formatDate } from '@meguri/common/dates';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import DataExportRow from './DataExportRow';
import SettingsGroup from './SettingsGroup';

export default function DataGroup({ user: { deletionRequestedAt } }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const requestDate = deletionRequestedAt && formatDate(deletionRequestedAt, i18n.language);

  return (
    <SettingsGroup title={t('settings.data')}>
      <DataExportRow />
      <ListRow
        icon={requestDate ? 'clock' : 'trash-2'}
        color={requestDate ? 'text' : 'danger'}
        label={t(requestDate ? 'deletion.requestedTitle' : 'deletion.request')}
        description={requestDate && t('deletion.requestedOn', { date: requestDate })}
        onPress={() => navigation.navigate('DataDeletion')}
      />
    </SettingsGroup>
  );
}
