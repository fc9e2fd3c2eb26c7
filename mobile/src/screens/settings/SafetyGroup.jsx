import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmSheet from '../../components/ConfirmSheet';
import ListRow from '../../components/ListRow';
import SwitchRow from '../../components/SwitchRow';
import { useToast } from '../../context/ToastContext';
import { useUpdateAccount } from '../../hooks/useAccount';
import { useBlockedUsers } from '../../hooks/useBlocks';
import SettingsGroup from './SettingsGroup';

export default function SafetyGroup({ user }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: blocks } = useBlockedUsers();

  return (
    <SettingsGroup title={t('settings.safety')}>
      <AdultContentRow isEnabled={user.adultConfirmed} />
      <ListRow
        icon="slash"
        label={t('blocks.title')}
        value={blocks?.length}
        onPress={() => navigation.navigate('BlockedUsers')}
      />
    </SettingsGroup>
  );
}

function AdultContentRow({ isEnabled }) {
  const { t } = useTranslation();
  const { showToast, showErrorToast } = useToast();
  const update = useUpdateAccount();
  const [isConfirming, setIsConfirming] = useState(false);

  function openConfirmation() {
    update.reset();
    setIsConfirming(true);
  }

  function enableAdultContent() {
    update.mutate({ adultConfirmed: true }, { onSuccess: () => setIsConfirming(false) });
  }

  function disableAdultContent() {
    const onSuccess = () => showToast({ message: t('adultContent.erased') });
    update.mutate({ adultConfirmed: false }, { onSuccess, onError: showErrorToast });
  }

  return (
    <>
      <SwitchRow
        icon={isEnabled ? 'eye' : 'eye-off'}
        label={t('adultContent.show')}
        description={t('adultContent.description')}
        value={isEnabled}
        disabled={update.isPending}
        onChange={isEnabled ? disableAdultContent : openConfirmation}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        isDestructive={false}
        title={t('adultContent.confirmTitle')}
        message={t('adultContent.confirmMessage')}
        confirmLabel={t('adultContent.confirm')}
        isLoading={update.isPending}
        error={update.error}
        onConfirm={enableAdultContent}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
