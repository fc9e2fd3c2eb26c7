import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import { useToast } from '../../context/ToastContext';
import { useServiceInfo } from '../../hooks/useServiceInfo';

/** Shows the operator's address. A press opens the mail app, or copies the address on a phone without one. */
export default function ContactRow() {
  const { t } = useTranslation();
  const { showToast, showErrorToast } = useToast();
  const { data: serviceInfo, isError, refetch } = useServiceInfo();
  const address = serviceInfo?.contactEmail;

  async function copyAddress() {
    await setStringAsync(address);
    showToast({ message: t('settings.contactCopied') });
  }

  function composeMail() {
    Linking.openURL(`mailto:${address}`).catch(copyAddress).catch(showErrorToast);
  }

  return (
    <ListRow
      icon="mail"
      label={t('settings.contact')}
      description={address ?? t(isError ? 'settings.contactUnavailable' : 'common.loading')}
      trailing={<Icon name={address ? 'external-link' : 'refresh-cw'} size={16} color="textSecondary" />}
      onPress={address ? composeMail : () => refetch()}
    />
  );
}
