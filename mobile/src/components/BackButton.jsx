import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import IconButton from './IconButton';

export default function BackButton({ onPress, ...buttonProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="arrow-left"
      label={t('common.back')}
      onPress={onPress ?? (() => navigation.goBack())}
      {...buttonProps}
    />
  );
}
