import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import Notice from '../../components/Notice';
import { spacing } from '../../constants/theme';
import { useStyles } from '../../context/ThemeContext';
import { useExchangeSocialCode, useSocialAuthorization } from '../../hooks/useAuthentication';
import { useServiceInfo } from '../../hooks/useServiceInfo';

/** One button for each provider of the server, and the outcome of the last attempt. */
export default function SocialSignIn() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const serviceInfo = useServiceInfo();
  const authorization = useSocialAuthorization();
  const exchange = useExchangeSocialCode();
  const lastProviderId = authorization.variables;
  const isPending = authorization.isPending || exchange.isPending;
  const error = authorization.error ?? exchange.error;

  function handleExchangeError({ code }, grant) {
    if (code !== 'display_name_required') return;
    exchange.reset();
    navigation.navigate('SocialSignUp', grant);
  }

  function signInWithProvider(providerId = lastProviderId) {
    exchange.reset();
    authorization.mutate(providerId, {
      onSuccess: (grant) => exchange.mutate(grant, { onError: handleExchangeError }),
    });
  }

  if (serviceInfo.isLoadingError) {
    return (
      <Notice
        icon="wifi-off"
        message={t('auth.providersUnavailable')}
        actionLabel={t('common.retry')}
        onAction={serviceInfo.refetch}
      />
    );
  }
  if (!serviceInfo.data?.socialProviders.length) return null;
  return (
    <View style={styles.section}>
      <View style={styles.divider}>
        <View style={styles.line} />
        <AppText variant="caption" color="textSecondary">
          {t('auth.or')}
        </AppText>
        <View style={styles.line} />
      </View>
      {error?.code === 'social_cancelled' ? (
        <Notice
          message={t('errors.social_cancelled')}
          actionLabel={t('common.retry')}
          onAction={signInWithProvider}
        />
      ) : (
        <ErrorNotice error={error} onRetry={signInWithProvider} />
      )}
      {serviceInfo.data.socialProviders.map(({ id, name }) => (
        <Button
          key={id}
          variant="secondary"
          icon="log-in"
          label={t('auth.continueWith', { name })}
          isLoading={isPending && id === lastProviderId}
          disabled={isPending && id !== lastProviderId}
          onPress={() => signInWithProvider(id)}
        />
      ))}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    section: { gap: spacing.md },
    divider: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    line: { flex: 1, height: 1, backgroundColor: colors.border },
  });
