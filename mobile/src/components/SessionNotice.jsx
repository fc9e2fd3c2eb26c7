import { useTranslation } from 'react-i18next';
import { useSession } from '../context/SessionContext';
import { useRequireSignIn } from '../context/SignInPromptContext';
import Notice from './Notice';

/** Follows a request that failed with a 401: it offers Sign in, and after that asks to repeat the request. */
export default function SessionNotice({ error, onRetry, style }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const requireSignIn = useRequireSignIn();

  if (user) {
    return (
      <Notice
        message={t('auth.signedInAgain')}
        actionLabel={t('common.retry')}
        onAction={onRetry}
        style={style}
      />
    );
  }
  return (
    <Notice
      tone="warning"
      icon="lock"
      message={error.message}
      actionLabel={t('common.signIn')}
      onAction={requireSignIn}
      style={style}
    />
  );
}
