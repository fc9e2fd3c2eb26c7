import { isPastEvent } from '@meguri/common/dates';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Panel from '../../components/Panel';
import ParticipationRow from '../../components/ParticipationRow';
import Section from '../../components/Section';
import { spacing } from '../../constants/theme';
import { useNow } from '../../hooks/useNow';

/**
 * Links to the product list of each accepted day that is not over, soonest first.
 * @param {{applications: import('@meguri/common/schema').Application[]}} props
 */
export default function UpcomingProductLists({ applications }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nowMs = useNow();
  const participations = applications
    .filter(({ event }) => !isPastEvent(event, nowMs))
    .flatMap((application) => application.participations)
    .sort((first, second) => first.date.localeCompare(second.date));

  if (participations.length === 0) return null;
  return (
    <Section title={t('myCircle.productLists')}>
      <Panel style={styles.menu}>
        {participations.map((participation) => (
          <ParticipationRow
            key={participation.id}
            participation={participation}
            onPress={() => navigation.navigate('ProductList', { participationId: participation.id })}
          />
        ))}
      </Panel>
    </Section>
  );
}

const styles = StyleSheet.create({ menu: { paddingVertical: spacing.xs } });
