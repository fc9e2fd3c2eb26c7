import { formatDate } from '@meguri/common/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ConfirmSheet from '../../components/ConfirmSheet';
import ConsequenceList from '../../components/ConsequenceList';
import EmptyView from '../../components/EmptyView';
import Screen from '../../components/Screen';
import ScreenContent from '../../components/ScreenContent';
import ScreenFooter from '../../components/ScreenFooter';
import ScreenHeader from '../../components/ScreenHeader';
import Section from '../../components/Section';
import SignedOutView from '../../components/SignedOutView';
import { useSession } from '../../context/SessionContext';
import { useRequestDataDeletion } from '../../hooks/useAccount';
import ContactRow from './ContactRow';
import DataExportRow from './DataExportRow';
import SettingsGroup from './SettingsGroup';

export default function DataDeletionScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('deletion.title')} />
      <DeletionContent />
    </Screen>
  );
}

function DeletionContent() {
  const { user } = useSession();
  if (!user) return <SignedOutView />;
  if (user.deletionRequestedAt) return <RequestStatus requestedAt={user.deletionRequestedAt} />;
  return <RequestForm />;
}

function RequestForm() {
  const { t } = useTranslation();
  const request = useRequestDataDeletion();
  const [isConfirming, setIsConfirming] = useState(false);
  const immediateConsequences = [
    { icon: 'eye-off', text: t('deletion.contentHidden') },
    { icon: 'calendar', text: t('deletion.circleWithdrawn') },
  ];
  const laterConsequences = [
    { icon: 'rotate-ccw', text: t('deletion.refundFirst') },
    { icon: 'trash-2', text: t('deletion.accountErased') },
    { icon: 'archive', text: t('deletion.paymentsKept') },
  ];

  function closeSheet() {
    request.reset();
    setIsConfirming(false);
  }

  return (
    <>
      <ScreenContent>
        <Section title={t('deletion.immediately')}>
          <ConsequenceList consequences={immediateConsequences} />
        </Section>
        <Section title={t('deletion.later')}>
          <ConsequenceList consequences={laterConsequences} />
        </Section>
        <SettingsGroup title={t('deletion.keepCopy')}>
          <DataExportRow />
        </SettingsGroup>
      </ScreenContent>
      <ScreenFooter>
        <Button variant="danger" label={t('deletion.request')} onPress={() => setIsConfirming(true)} />
      </ScreenFooter>
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('deletion.confirmTitle')}
        message={t('deletion.confirmMessage')}
        confirmLabel={t('deletion.confirm')}
        isLoading={request.isPending}
        error={request.error}
        onConfirm={request.mutate}
        onClose={closeSheet}
      />
    </>
  );
}

function RequestStatus({ requestedAt }) {
  const { t, i18n } = useTranslation();
  const date = formatDate(requestedAt, i18n.language);
  return (
    <ScreenContent>
      <EmptyView
        icon="clock"
        tone="warning"
        title={t('deletion.requestedTitle')}
        message={t('deletion.requestedMessage', { date })}
      />
      <SettingsGroup title={t('deletion.meanwhile')}>
        <DataExportRow />
        <ContactRow />
      </SettingsGroup>
    </ScreenContent>
  );
}
