import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';

/** @param {{overlaps: import('@meguri/common/schema').SpaceOverlap[]}} props */
export default function OverlapNotice({ overlaps }) {
  const { t } = useTranslation();
  if (overlaps.length === 0) return null;
  return (
    <Notice tone="warning">
      <strong>{t('layout.overlaps')}</strong>
      <ul className="flex max-h-24 flex-wrap gap-x-6 overflow-y-auto">
        {overlaps.map(({ spaceIds, spaceCodes }) => (
          <li key={spaceIds.join()}>{spaceCodes.join(' / ')}</li>
        ))}
      </ul>
    </Notice>
  );
}
