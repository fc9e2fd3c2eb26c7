import { useTranslation } from 'react-i18next';
import { useRequireSignIn } from '../context/SignInPromptContext';
import EmptyView from './EmptyView';

/** Offers Sign in. A root tab passes a `title` and a `message` that say what it is for. */
export default function SignedOutView({ icon = 'lock', title, message }) {
  const { t } = useTranslation();
  const requireSignIn = useRequireSignIn();
  return (
    <EmptyView
      icon={icon}
      title={title ?? t('forms.signInTitle')}
      message={message ?? t('forms.signInMessage')}
      actionLabel={t('common.signIn')}
      onAction={requireSignIn}
    />
  );
}
