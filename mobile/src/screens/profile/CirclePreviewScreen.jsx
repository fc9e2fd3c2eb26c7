import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import EmptyView from '../../components/EmptyView';
import ErrorNotice from '../../components/ErrorNotice';
import MissingRecordView from '../../components/MissingRecordView';
import Notice from '../../components/Notice';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import ScreenContent from '../../components/ScreenContent';
import ScreenHeader from '../../components/ScreenHeader';
import Section from '../../components/Section';
import { useSession } from '../../context/SessionContext';
import { useApplications } from '../../hooks/useApplications';
import { useArtworks } from '../../hooks/useArtworks';
import { useOwnCircle } from '../../hooks/useOwnCircle';
import { useProducts } from '../../hooks/useProducts';
import ArtworkSection from '../circles/detail/ArtworkSection';
import CircleSummary from '../circles/detail/CircleSummary';
import ProductRow from '../circles/detail/ProductRow';
import ProfileSection from '../circles/detail/ProfileSection';
import CircleIdentity from './CircleIdentity';
import CircleSkeleton from './CircleSkeleton';

export default function CirclePreviewScreen() {
  const { t } = useTranslation();
  const { user } = useSession();
  const circleQuery = useOwnCircle();

  return (
    <Screen>
      <ScreenHeader title={t('myCircle.preview')} subtitle={t('myCircle.previewSubtitle')} />
      {user?.deletionRequestedAt ? (
        <EmptyView
          icon="eye-off"
          tone="neutral"
          title={t('deletion.requestedTitle')}
          message={t('deletion.contentHidden')}
        />
      ) : (
        <QueryView query={circleQuery} skeleton={<CircleSkeleton />}>
          {(circle) => (circle ? <CirclePreview circle={circle} /> : <MissingRecordView />)}
        </QueryView>
      )}
    </Screen>
  );
}

/** Shows the circle's page at the event of its newest accepted application, or its profile alone without one. */
function CirclePreview({ circle }) {
  const { t } = useTranslation();
  const { data: artworks = [], error, refetch } = useArtworks();
  const application = useApplications().data?.find(({ participations }) => participations.length > 0);
  const participationId = application?.participations[0].id;
  // `CircleIdentity` already shows the icon.
  const profile = application ? circle : { ...circle, iconUrl: null };

  return (
    <ScreenContent>
      {application ? (
        <CircleSummary
          event={application.event}
          entry={createPreviewEntry(circle, application)}
          viewerParams={{ participationId }}
        />
      ) : (
        <CircleIdentity circle={circle} />
      )}
      <ProfileSection circle={profile} />
      {application ? (
        <PreviewProducts participationId={participationId} artworks={artworks} />
      ) : (
        <Notice message={t('myCircle.previewWithoutEvent')} />
      )}
      <ErrorNotice error={error} onRetry={refetch} />
      <ArtworkSection artworks={artworks} />
      {artworks.some(({ adult }) => adult) && <Notice icon="eye-off" message={t('myCircle.previewAdult')} />}
    </ScreenContent>
  );
}

function createPreviewEntry({ id, name, repName, genre }, application) {
  const [{ day, spaceCode }] = application.participations;
  return {
    circleId: id,
    name,
    repName,
    genre: application.genre || genre,
    cutUrl: application.cutUrl,
    day,
    spaceCode,
  };
}

function PreviewProducts({ participationId, artworks }) {
  const { t } = useTranslation();
  const { data: products, error, refetch } = useProducts(participationId);

  return (
    <Section title={t('circleDetail.products')}>
      <ErrorNotice error={error} onRetry={refetch} />
      {products?.length === 0 && <AppText color="textSecondary">{t('circleDetail.noProducts')}</AppText>}
      {products?.map((product) => (
        <ProductRow
          key={product.id}
          product={{ ...product, hasSample: product.artworkId !== null }}
          imageUrl={product.imageUrl}
          artwork={artworks.find(({ id }) => id === product.artworkId)}
          viewerParams={{ participationId }}
        />
      ))}
    </Section>
  );
}
