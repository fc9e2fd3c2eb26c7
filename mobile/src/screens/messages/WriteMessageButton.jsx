import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import { useRequireSignIn } from '../../context/SignInPromptContext';

export default function WriteMessageButton({ circleId, circleName, ...buttonProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();

  async function openEditor() {
    if (await requireSignIn()) navigation.navigate('MessageEditor', { circleId, circleName });
  }

  return <Button icon="message-circle" label={t('messages.write')} onPress={openEditor} {...buttonProps} />;
}
