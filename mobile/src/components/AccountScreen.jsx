import { useOwnerId } from '../hooks/useUserQuery';
import Screen from './Screen';
import ScreenHeader from './ScreenHeader';
import SignedOutView from './SignedOutView';

/** A screen whose `children` need an account. They keep their state while that user's session is renewed. */
export default function AccountScreen({ children, ...headerProps }) {
  const ownerId = useOwnerId();

  return (
    <Screen key={ownerId}>
      <ScreenHeader {...headerProps} />
      {ownerId ? children : <SignedOutView />}
    </Screen>
  );
}
