import Notice from '../../../components/Notice';
import { useToast } from '../../../context/ToastContext';

/** Repeats a toast inside the sheet that covers it. */
export default function ToastNotice({ toast: { message, isError, actionLabel, onAction } }) {
  const { closeToast } = useToast();

  function runAction() {
    closeToast();
    onAction();
  }

  if (isError) return <Notice tone="danger" icon="alert-circle" message={message} />;
  return (
    <Notice
      icon="check-circle"
      message={message}
      actionLabel={actionLabel}
      onAction={onAction && runAction}
    />
  );
}
