import ListSkeleton from '../../components/ListSkeleton';
import Screen from '../../components/Screen';

export default function CirclesScreen() {
  return (
    <Screen>
      <ListSkeleton />
    </Screen>
  );
}
