import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import EmptyView from '../../components/EmptyView';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SignedOutView from '../../components/SignedOutView';
import { useSession } from '../../context/SessionContext';
import { useOwnCircle } from '../../hooks/useOwnCircle';
import CircleOverview from './CircleOverview';
import CircleSkeleton from './CircleSkeleton';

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
  const circleQuery = useOwnCircle();
  return (
    <QueryView query={circleQuery} skeleton={<CircleSkeleton />}>
      {(circle) =>
        circle ? (
          <CircleOverview circle={circle} refreshError={circleQuery.error} onRefresh={circleQuery.refetch} />
        ) : (
          <NoCircleView />
        )
      }
    </QueryView>
  );
}

function NoCircleView() {
  const { t } = useTranslation();
  const navigation = useNavigation();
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
