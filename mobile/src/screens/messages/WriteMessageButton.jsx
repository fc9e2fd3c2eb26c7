import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import { useRequireSignIn } from '../../context/SignInPromptContext';

export default function WriteMessageButton({ circleId, circleName, representativeId, ...buttonProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();

  async function openEditor() {
    const user = await requireSignIn();
    if (user && user.id !== representativeId) navigation.navigate('MessageEditor', { circleId, circleName });
  }

  return <Button icon="message-circle" label={t('messages.write')} onPress={openEditor} {...buttonProps} />;
}
