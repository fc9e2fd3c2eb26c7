import ListSkeleton from '../../components/ListSkeleton';
import Screen from '../../components/Screen';

export default function EventsScreen() {
  return (
    <Screen>
      <ListSkeleton />
    </Screen>
  );
}
