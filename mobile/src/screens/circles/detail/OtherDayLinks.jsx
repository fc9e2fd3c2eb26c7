import { useTranslation } from 'react-i18next';
import Notice from '../../../components/Notice';
import { useOpenCircle } from '../../../hooks/useOpenCircle';
import { describeSpace } from '../../../utils/catalog/entryDisplay';

/** Links to the same circle's other days, each of which has its own space, products and check. */
export default function OtherDayLinks({ catalog, entry }) {
  const { t } = useTranslation();
  const openCircle = useOpenCircle(catalog.event.id);
  const otherEntries = catalog
    .findCircleParticipationIds(entry.circleId)
    .filter((participationId) => participationId !== entry.participationId)
    .map((participationId) => catalog.getEntry(participationId));

  return otherEntries.map((otherEntry) => (
    <Notice
      key={otherEntry.participationId}
      icon="calendar"
      message={t('circleDetail.otherDay', {
        day: otherEntry.day,
        spaceCode: describeSpace(otherEntry, t),
      })}
      actionLabel={t('circleDetail.openOtherDay')}
      onAction={() => openCircle(otherEntry)}
    />
  ));
}
