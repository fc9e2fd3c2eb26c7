import { formatSpaceCode } from '@meguri/common/spaceCodes';
import { useTranslation } from 'react-i18next';
import Dialog from '../../components/dialogs/Dialog';
import DialogActions from '../../components/dialogs/DialogActions';
import Notice from '../../components/Notice';

export default function MoveDialog({ placement, spaces, onMove, onClose }) {
  const { t } = useTranslation();

  function confirmMove() {
    onMove();
    onClose();
  }

  return (
    <Dialog
      size="small"
      title={t('placement.moveTitle', { name: placement.circleName })}
      description={t('placement.moveMessage', {
        source: placement.spaceCode,
        destination: formatSpaceCode(spaces),
      })}
      footer={
        <DialogActions onCancel={onClose} onClick={confirmMove}>
          {t('placement.move')}
        </DialogActions>
      }
      onClose={onClose}
    >
      {placement.published && <Notice tone="warning">{t('placement.moveIsPublic')}</Notice>}
    </Dialog>
  );
}
