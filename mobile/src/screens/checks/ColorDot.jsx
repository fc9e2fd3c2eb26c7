import { LABEL_COLORS } from '@meguri/common/colors';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../constants/theme';

export default function ColorDot({ colorLabel, ...viewProps }) {
  return <View style={[styles.dot, { backgroundColor: LABEL_COLORS[colorLabel] }]} {...viewProps} />;
}

const styles = StyleSheet.create({ dot: { width: 12, height: 12, borderRadius: radii.full } });
