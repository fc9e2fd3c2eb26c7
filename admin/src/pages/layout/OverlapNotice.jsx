import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';
import ScrollArea from '../../components/ScrollArea';
import { MAX_LISTED_OVERLAP_COUNT } from '../../constants/limits';

/** @param {{overlaps: import('@meguri/common/schema').SpaceOverlap[]}} props */
export default function OverlapNotice({ overlaps }) {
  const { t } = useTranslation();
  if (overlaps.length === 0) return null;
  return (
    <Notice tone="warning">
      <strong>{t('layout.overlaps')}</strong>
      <ScrollArea label={t('layout.overlaps')} className="max-h-24">
        <ul className="flex flex-wrap gap-x-6">
          {overlaps.map(({ spaceIds, spaceCodes }) => (
            <li key={spaceIds.join()}>{spaceCodes.join(' / ')}</li>
          ))}
        </ul>
      </ScrollArea>
      {overlaps.length >= MAX_LISTED_OVERLAP_COUNT && (
        <p className="mt-1 font-semibold">
          {t('layout.overlapsPartlyListed', { listedCount: overlaps.length })}
        </p>
      )}
    </Notice>
  );
}
