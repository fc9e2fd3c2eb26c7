import { useTranslation } from 'react-i18next';
import Button from '../Button';
import Dialog from './Dialog';

export default function DiscardDialog({ onDiscard, onClose }) {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button onClick={onClose}>{t('discard.keep')}</Button>
      <Button variant="danger" onClick={onDiscard}>
        {t('discard.action')}
      </Button>
    </>
  );
  return (
    <Dialog
      size="small"
      title={t('discard.title')}
      description={t('discard.message')}
      footer={footer}
      onClose={onClose}
    />
  );
}
