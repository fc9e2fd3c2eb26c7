import { getErrorMessage } from '@meguri/common/errorMessages';
import { useTranslation } from 'react-i18next';
import Button from '../Button';
import Notice from '../Notice';

/** A dialog's Cancel and main buttons, below the `error` of the last attempt. */
export default function DialogActions({ error, onCancel, children, ...buttonProps }) {
  const { t } = useTranslation();
  return (
    <>
      {error && (
        <div className="w-full">
          <Notice tone="danger">{getErrorMessage(error, t)}</Notice>
        </div>
      )}
      <Button onClick={onCancel}>{t('common.cancel')}</Button>
      <Button variant="primary" {...buttonProps}>
        {children}
      </Button>
    </>
  );
}
