import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import AppText from '../../components/AppText';
import BottomSheet from '../../components/BottomSheet';
import ErrorNotice from '../../components/ErrorNotice';
import { useTheme } from '../../context/ThemeContext';

/** A sheet whose `children` are the sources to copy from. It shows the progress and the error of `mutation`. */
export default function CopySheet({ message, mutation, onClose, children, ...sheetProps }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const spinner = <ActivityIndicator aria-label={t('common.loading')} color={colors.action} />;
  const errorNotice = mutation.error && <ErrorNotice error={mutation.error} />;

  function closeSheet() {
    if (mutation.isError) mutation.reset();
    onClose();
  }

  return (
    <BottomSheet footer={mutation.isPending ? spinner : errorNotice} onClose={closeSheet} {...sheetProps}>
      <AppText color="textSecondary">{message}</AppText>
      <View>{children}</View>
    </BottomSheet>
  );
}
