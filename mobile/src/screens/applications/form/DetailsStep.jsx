import { createTextRules } from '@meguri/common/validationRules';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import FieldGroup from '../../../components/FieldGroup';
import FormTextField from '../../../components/FormTextField';
import Icon from '../../../components/Icon';
import Panel from '../../../components/Panel';
import ScrollIntoView from '../../../components/ScrollIntoView';
import SelectField from '../../../components/SelectField';
import { MAX_GENRE_LENGTH, MAX_NOTES_LENGTH } from '../../../constants/limits';
import { sizes, spacing } from '../../../constants/theme';
import { useFormField } from '../../../hooks/useFormField';
import ChoiceCard from './ChoiceCard';

/**
 * Each change of `validationCount` scrolls to an invalid genre or consent, which cannot take focus like a text field.
 * @param {{event: import('@meguri/common/schema').Event, validationCount: number}} props
 */
export default function DetailsStep({ event, validationCount }) {
  const { t } = useTranslation();

  return (
    <>
      {event.genres.length > 0 ? (
        <GenreSelect genres={event.genres} validationCount={validationCount} />
      ) : (
        <FormTextField
          name="genre"
          label={t('apply.genre')}
          rules={createTextRules(t, { maxLength: MAX_GENRE_LENGTH })}
        />
      )}
      <FormTextField
        name="notes"
        label={t('apply.notes')}
        hint={t('apply.notesHint')}
        rules={createTextRules(t, { maxLength: MAX_NOTES_LENGTH })}
        counterLimit={MAX_NOTES_LENGTH}
        multiline
      />
      {event.terms !== '' && (
        <FieldGroup label={t('apply.terms')}>
          <Panel style={styles.termsPanel}>
            <ScrollView
              nestedScrollEnabled
              persistentScrollbar
              style={styles.terms}
              contentContainerStyle={styles.termsContent}
            >
              <AppText selectable>{event.terms}</AppText>
            </ScrollView>
          </Panel>
        </FieldGroup>
      )}
      <ConsentCheckbox validationCount={validationCount} />
    </>
  );
}

function ConsentCheckbox({ validationCount }) {
  const { t } = useTranslation();
  const consent = useFormField('termsAccepted', { required: t('apply.consentRequired') });
  const { errors } = useFormState();
  const isFirstError = Boolean(consent.error) && !errors.genre && !errors.notes;

  return (
    <View>
      <FieldGroup error={consent.error}>
        <ChoiceCard
          role="checkbox"
          isSelected={consent.value}
          isInvalid={Boolean(consent.error)}
          style={styles.consent}
          onPress={() => consent.setValue(!consent.value)}
        >
          <Icon
            name={consent.value ? 'check-square' : 'square'}
            color={consent.value ? 'action' : 'textSecondary'}
          />
          <AppText variant="bodyStrong" style={styles.consentLabel}>
            {t('apply.consent')}
          </AppText>
        </ChoiceCard>
      </FieldGroup>
      {isFirstError && <ScrollIntoView key={validationCount} />}
    </View>
  );
}

function GenreSelect({ genres, validationCount }) {
  const { t } = useTranslation();
  const validateGenre = (genre) => genres.includes(genre) || t('apply.genreRequired');
  const { value, error, setValue } = useFormField('genre', { validate: validateGenre });

  return (
    <View>
      {Boolean(error) && <ScrollIntoView key={validationCount} />}
      <SelectField
        label={t('apply.genre')}
        placeholder={t('apply.chooseGenre')}
        options={genres.map((genre) => ({ value: genre, label: genre }))}
        value={value}
        error={error}
        onChange={setValue}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  termsPanel: { padding: 0 },
  terms: { maxHeight: 204 },
  termsContent: { padding: spacing.lg },
  consent: { minHeight: sizes.input, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  consentLabel: { flex: 1 },
});
