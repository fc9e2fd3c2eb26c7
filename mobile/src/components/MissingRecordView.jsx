import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import EmptyView from './EmptyView';

/** Replaces the content of a screen whose record was deleted or belongs to another account. */
export default function MissingRecordView() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyView
      icon="search"
      tone="neutral"
      title={t('forms.missingTitle')}
      message={t('forms.missingMessage')}
      actionLabel={t('common.close')}
      onAction={() => navigation.goBack()}
    />
  );
}
