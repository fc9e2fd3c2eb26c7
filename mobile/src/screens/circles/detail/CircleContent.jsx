import { useTranslation } from 'react-i18next';
import LoadErrorNotice from '../../../components/LoadErrorNotice';
import Notice from '../../../components/Notice';
import Skeleton, { SkeletonBlock } from '../../../components/Skeleton';
import { useCircleDetail } from '../../../hooks/useCircleDetail';
import MessageSection from '../../messages/MessageSection';
import ArtworkSection from './ArtworkSection';
import ProductSection from './ProductSection';
import ProfileSection from './ProfileSection';

/** The circle's own content. Product titles and prices come from the catalog, so they show without `detail`. */
export default function CircleContent({ eventId, entry }) {
  const { t } = useTranslation();
  const { participationId } = entry;
  const { detail, error, refetch } = useCircleDetail(eventId, entry.circleId);

  return (
    <>
      {detail ? <ProfileSection circle={detail} /> : <ProfilePlaceholder error={error} onRetry={refetch} />}
      <ProductSection eventId={eventId} participationId={participationId} detail={detail} />
      {detail && <ArtworkSection artworks={detail.artworks} viewerParams={{ eventId, participationId }} />}
      {detail?.withheldAdultCount > 0 && <Notice icon="eye-off" message={t('circleDetail.adultWithheld')} />}
      <MessageSection
        eventId={eventId}
        circleId={entry.circleId}
        circleName={entry.name}
        representativeId={detail?.ownerUserId}
      />
    </>
  );
}

function ProfilePlaceholder({ error, onRetry }) {
  const { t } = useTranslation();

  if (error) {
    return (
      <LoadErrorNotice error={error} offlineMessage={t('circleDetail.needsConnection')} onRetry={onRetry} />
    );
  }
  return (
    <Skeleton>
      <SkeletonBlock width="100%" height={44} />
    </Skeleton>
  );
}
