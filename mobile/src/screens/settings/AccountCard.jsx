import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import { radii, spacing } from '../../constants/theme';
import { useRequireSignIn } from '../../context/SignInPromptContext';
import { useStyles } from '../../context/ThemeContext';

/** @param {{user: import('@meguri/common/schema').User | null}} props */
export default function AccountCard({ user }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.card}>
      <Icon name="map-pin" size={132} color="onImage" style={styles.watermark} />
      {user ? <UserSummary user={user} /> : <SignInOffer />}
    </View>
  );
}

function UserSummary({ user }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.summary}>
      <Avatar name={user.displayName} size={56} />
      <View style={styles.names}>
        <AppText variant="title" color="onImage" numberOfLines={2}>
          {user.displayName}
        </AppText>
        <AppText variant="footnote" color="onImage" numberOfLines={1} ellipsizeMode="middle">
          {user.email ?? t('settings.socialAccount')}
        </AppText>
        {user.deletionRequestedAt && (
          <Badge tone="warning" icon="clock" label={t('deletion.requestedTitle')} style={styles.status} />
        )}
      </View>
    </View>
  );
}

function SignInOffer() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const requireSignIn = useRequireSignIn();
  return (
    <>
      <AppText variant="title" color="onImage">
        {t('settings.signedOutTitle')}
      </AppText>
      <AppText color="onImage">{t('settings.signedOutMessage')}</AppText>
      <Button
        variant="onImage"
        isCompact
        label={t('common.signIn')}
        style={styles.signIn}
        onPress={requireSignIn}
      />
    </>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    card: {
      gap: spacing.xs,
      paddingHorizontal: spacing.lg,
      paddingVertical: 20,
      borderRadius: radii.card,
      backgroundColor: colors.actionOnImage,
      overflow: 'hidden',
    },
    watermark: { position: 'absolute', right: -18, bottom: -34, opacity: 0.08 },
    summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    names: { flex: 1, gap: 2 },
    status: { marginTop: spacing.xs },
    signIn: { alignSelf: 'flex-start', marginTop: spacing.md, paddingHorizontal: spacing.xl },
  });
