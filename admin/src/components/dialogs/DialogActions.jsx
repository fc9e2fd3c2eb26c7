import { getErrorMessage } from '@meguri/common/errorMessages';
import { useTranslation } from 'react-i18next';
import Button from '../Button';
import Notice from '../Notice';

/**
 * A dialog's Cancel and main buttons, below the `error` of the last attempt.
 * Cancel is disabled while `isLoading`, because a request that was sent cannot be revoked.
 */
export default function DialogActions({ error, isLoading, onCancel, children, ...buttonProps }) {
  const { t } = useTranslation();
  return (
    <>
      {error && (
        <div className="w-full">
          <Notice tone="danger">{getErrorMessage(error, t)}</Notice>
        </div>
      )}
      <Button disabled={isLoading} onClick={onCancel}>
        {t('common.cancel')}
      </Button>
      <Button variant="primary" isLoading={isLoading} {...buttonProps}>
        {children}
      </Button>
    </>
  );
}
