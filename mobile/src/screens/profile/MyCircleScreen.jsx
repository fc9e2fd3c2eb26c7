import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import EmptyView from '../../components/EmptyView';
import ErrorView from '../../components/ErrorView';
import ListSkeleton from '../../components/ListSkeleton';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SignedOutView from '../../components/SignedOutView';
import { useSession } from '../../context/SessionContext';
import { useOwnCircle } from '../../hooks/useOwnCircle';
import CircleOverview from './CircleOverview';

export default function MyCircleScreen() {
  const { t } = useTranslation();
  const { user } = useSession();

  return (
    <Screen>
      <ScreenHeader isRoot title={t('tabs.myCircle')} />
      {user ? (
        <MyCircleContent />
      ) : (
        <SignedOutView
          icon="edit-3"
          title={t('myCircle.signedOutTitle')}
          message={t('myCircle.signedOutMessage')}
        />
      )}
    </Screen>
  );
}

function MyCircleContent() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: circle, error, refetch } = useOwnCircle();

  if (circle) return <CircleOverview circle={circle} onRefresh={refetch} />;
  if (circle === null) {
    return (
      <EmptyView
        icon="edit-3"
        title={t('myCircle.emptyTitle')}
        message={t('myCircle.emptyMessage')}
        actionLabel={t('myCircle.create')}
        onAction={() => navigation.navigate('CircleEditor')}
      />
    );
  }
  if (error) return <ErrorView error={error} onRetry={refetch} />;
  return <ListSkeleton rowCount={3} imageWidth={80} imageHeight={80} />;
}
