import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import { spacing } from '../../constants/theme';
import TextLink from './TextLink';

export default function LegalConsent() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View>
      <AppText variant="caption" color="textSecondary">
        {t('auth.consent')}
      </AppText>
      <View style={styles.links}>
        <TextLink label={t('terms.title')} onPress={() => navigation.navigate('Terms')} />
        <TextLink label={t('privacy.title')} onPress={() => navigation.navigate('Privacy')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl, marginBottom: -spacing.sm },
});
