import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import ScreenContent from '../../components/ScreenContent';
import ScreenHeader from '../../components/ScreenHeader';
import Section from '../../components/Section';
import { spacing } from '../../constants/theme';
import ContactRow from './ContactRow';
import SettingsGroup from './SettingsGroup';

export function TermsScreen() {
  return <LegalDocument textKey="terms" icon="file-text" />;
}

export function PrivacyScreen() {
  return <LegalDocument textKey="privacy" icon="shield" />;
}

/** The translation at `textKey` has `title`, `summary` and `sections`. Each line of a `body` is a paragraph. */
function LegalDocument({ textKey, icon }) {
  const { t } = useTranslation();
  const { title, summary, sections } = t(textKey, { returnObjects: true });

  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScreenContent contentContainerStyle={styles.content}>
        <Notice tone="success" icon={icon} message={summary} />
        {Object.values(sections).map(({ heading, body }) => (
          <Section key={heading} title={heading}>
            {body.split('\n').map((paragraph) => (
              <AppText key={paragraph} selectable>
                {paragraph}
              </AppText>
            ))}
          </Section>
        ))}
        <SettingsGroup title={t('settings.operator')}>
          <ContactRow />
        </SettingsGroup>
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.xl } });
