import { useTranslation } from 'react-i18next';
import { useRequireSignIn } from '../context/SignInPromptContext';
import EmptyView from './EmptyView';

/** Explains what a screen is for and offers Sign in. */
export default function SignedOutView({ icon, title, message }) {
  const { t } = useTranslation();
  const requireSignIn = useRequireSignIn();
  return (
    <EmptyView
      icon={icon}
      title={title}
      message={message}
      actionLabel={t('common.signIn')}
      onAction={requireSignIn}
    />
  );
}
