import { View } from 'react-native';
import AppText from '../../components/AppText';
import BottomSheet from '../../components/BottomSheet';
import ErrorNotice from '../../components/ErrorNotice';
import Spinner from '../../components/Spinner';

/** A sheet whose `children` are the sources to copy from. It shows the progress and the error of `mutation`. */
export default function CopySheet({ message, mutation, onClose, children, ...sheetProps }) {
  const errorNotice = mutation.error && <ErrorNotice error={mutation.error} />;

  function closeSheet() {
    if (mutation.isError) mutation.reset();
    onClose();
  }

  return (
    <BottomSheet footer={mutation.isPending ? <Spinner /> : errorNotice} onClose={closeSheet} {...sheetProps}>
      <AppText color="textSecondary">{message}</AppText>
      <View>{children}</View>
    </BottomSheet>
  );
}
