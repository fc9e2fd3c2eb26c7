import { useNavigation } from '@react-navigation/native';

/** Returns a function that opens the detail screen of a catalog entry. */
export function useOpenCircle(eventId) {
  const navigation = useNavigation();
  return ({ circleId, participationId }) =>
    navigation.navigate('CircleDetail', { eventId, circleId, participationId });
}
