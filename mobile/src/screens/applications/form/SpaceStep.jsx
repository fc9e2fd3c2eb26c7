import { formatDate, getDayDate, listEventDays } from '@meguri/common/dates';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import FieldGroup from '../../../components/FieldGroup';
import Icon from '../../../components/Icon';
import Section from '../../../components/Section';
import { spacing } from '../../../constants/theme';
import { useFormField } from '../../../hooks/useFormField';
import { getDailyFeeYen } from '../../../utils/applications/draftForm';
import ChoiceCard from './ChoiceCard';
import FeeSummary from './FeeSummary';
import SpaceTypeCard from './SpaceTypeCard';

const SPACE_TYPES = ['single', 'double'];

/** @param {{event: import('@meguri/common/schema').Event}} props */
export default function SpaceStep({ event }) {
  const { t, i18n } = useTranslation();
  const spaceType = useFormField('spaceType');
  const days = useFormField('days', { validate: (value) => value.length > 0 || t('apply.dayRequired') });
  const eventDays = listEventDays(event);

  // The device's draft can contain a day that the organizer has removed, which has no card to deselect it.
  useEffect(() => {
    const validDays = days.value.filter((day) => eventDays.includes(day));
    if (validDays.length < days.value.length) days.setValue(validDays);
  }, [days, eventDays]);

  function toggleDay(day) {
    const newDays = days.value.includes(day)
      ? days.value.filter((other) => other !== day)
      : [...days.value, day];
    days.setValue(newDays.sort((first, second) => first - second));
  }

  return (
    <>
      <View role="radiogroup" aria-label={t('apply.spaceType')} style={styles.cards}>
        {SPACE_TYPES.map((type) => (
          <SpaceTypeCard
            key={type}
            spaceType={type}
            dailyFeeYen={getDailyFeeYen(event, type)}
            isSelected={spaceType.value === type}
            onPress={() => spaceType.setValue(type)}
          />
        ))}
      </View>
      <Section title={t('apply.whichDays')}>
        <FieldGroup error={days.error}>
          <View style={styles.cards}>
            {eventDays.map((day) => (
              <DayCard
                key={day}
                title={t('common.dayNumber', { day })}
                date={formatDate(getDayDate(event, day), i18n.language)}
                isSelected={days.value.includes(day)}
                onPress={() => toggleDay(day)}
              />
            ))}
          </View>
        </FieldGroup>
      </Section>
      <FeeSummary
        spaceType={spaceType.value}
        dayCount={days.value.length}
        dailyFeeYen={getDailyFeeYen(event, spaceType.value)}
      />
    </>
  );
}

function DayCard({ title, date, isSelected, onPress }) {
  return (
    <ChoiceCard role="checkbox" isSelected={isSelected} style={styles.day} onPress={onPress}>
      <View style={styles.dayText}>
        <AppText variant="subheading">{title}</AppText>
        <AppText variant="footnote" color={isSelected ? 'text' : 'textSecondary'}>
          {date}
        </AppText>
      </View>
      <Icon name={isSelected ? 'check-circle' : 'circle'} color={isSelected ? 'action' : 'textSecondary'} />
    </ChoiceCard>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  day: { flexGrow: 1, flexBasis: '40%', flexDirection: 'row', alignItems: 'center' },
  dayText: { flex: 1 },
});
