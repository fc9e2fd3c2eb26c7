import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import CardMessage from './CardMessage';

/** Explains a route without stops: all are visited, none is placed on `day`, or nothing is checked. */
export default function RouteEndCard({ catalog, checks, day }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const visitedCount = checks.filter(
    (check) => check.visited && catalog.getEntry(check.participationId)?.day === day,
  ).length;

  if (visitedCount > 0) {
    return (
      <CardMessage
        icon="flag"
        title={t('map.finishedTitle')}
        message={t('map.finishedMessage', { count: visitedCount })}
      />
    );
  }
  return (
    <>
      <CardMessage
        icon="star"
        title={t(checks.length === 0 ? 'map.noChecksTitle' : 'map.noStopsTitle')}
        message={t('map.noChecksMessage')}
      />
      <Button
        isCompact
        variant="secondary"
        label={t('map.browseCircles')}
        onPress={() => navigation.navigate('Circles')}
      />
    </>
  );
}
