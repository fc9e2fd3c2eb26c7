import { isPastEvent } from '@meguri/common/dates';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ListPanel from '../../components/ListPanel';
import ParticipationRow from '../../components/ParticipationRow';
import Section from '../../components/Section';
import { useNow } from '../../hooks/useNow';

/**
 * Links to the product list of each accepted day of the events that are not over, soonest first.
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
      <ListPanel>
        {participations.map((participation) => (
          <ParticipationRow
            key={participation.id}
            participation={participation}
            onPress={() => navigation.navigate('ProductList', { participationId: participation.id })}
          />
        ))}
      </ListPanel>
    </Section>
  );
}
