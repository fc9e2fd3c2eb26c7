import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import EmptyView from './EmptyView';

/** Replaces the content of a screen whose record is unavailable. The default text is for a user's own record. */
export default function MissingRecordView({ icon = 'search', title, message }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyView
      icon={icon}
      tone="neutral"
      title={title ?? t('forms.missingTitle')}
      message={message ?? t('forms.missingMessage')}
      actionLabel={t('common.close')}
      onAction={() => navigation.goBack()}
    />
  );
}
