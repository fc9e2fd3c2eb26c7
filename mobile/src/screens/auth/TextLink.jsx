import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import PressableScale from '../../components/PressableScale';
import { sizes } from '../../constants/theme';

export default function TextLink({ label, onPress }) {
  return (
    <PressableScale role="link" style={styles.link} onPress={onPress}>
      <AppText variant="bodyStrong" color="action">
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({ link: { minHeight: sizes.touchTarget, justifyContent: 'center' } });
