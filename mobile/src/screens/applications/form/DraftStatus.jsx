import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import { spacing } from '../../../constants/theme';

export default function DraftStatus({ isSaved }) {
  const { t } = useTranslation();
  const color = isSaved ? 'textSecondary' : 'danger';
  return (
    <View style={styles.status}>
      <Icon name={isSaved ? 'check' : 'alert-circle'} size={14} color={color} />
      <AppText variant="footnote" color={color} maxFontSizeMultiplier={1.1}>
        {t(isSaved ? 'apply.draftSaved' : 'apply.draftNotSaved')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs } });
