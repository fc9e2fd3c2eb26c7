import { View } from 'react-native';
import AppText from '../../components/AppText';

export default function StepTitle({ title, subtitle }) {
  return (
    <View>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText color="textSecondary">{subtitle}</AppText>
    </View>
  );
}
