import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from '../../../components/IconButton';
import { useOpenCircle } from '../../../hooks/useOpenCircle';

/** Steps to the previous or next circle of the same day, in space order. */
export default function NeighborButtons({ catalog, entry }) {
  const { t } = useTranslation();
  const openCircle = useOpenCircle(catalog.event.id);
  const participationIds = useMemo(
    () => catalog.searchParticipations({ day: entry.day }),
    [catalog, entry.day],
  );
  const index = participationIds.indexOf(entry.participationId);

  function openNeighbor(offset) {
    openCircle(catalog.getEntry(participationIds[index + offset]));
  }

  return (
    <>
      <IconButton
        icon="chevron-left"
        label={t('circleDetail.previous')}
        disabled={index === 0}
        onPress={() => openNeighbor(-1)}
      />
      <IconButton
        icon="chevron-right"
        label={t('circleDetail.next')}
        disabled={index === participationIds.length - 1}
        onPress={() => openNeighbor(1)}
      />
    </>
  );
}
