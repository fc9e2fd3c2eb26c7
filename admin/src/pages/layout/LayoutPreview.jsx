import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';
import LayoutMap from './LayoutMap';
import OverlapNotice from './OverlapNotice';
import { useLayoutSelection } from './useLayoutSelection';

export default function LayoutPreview({ layout, preferredHall }) {
  const { t } = useTranslation();
  const selection = useLayoutSelection(layout, preferredHall);
  if (layout.spaces.length === 0) return null;
  const hasThirdSide = layout.spaces.some((space) => space.side === 'c');
  return (
    <>
      <OverlapNotice overlaps={layout.overlaps} />
      {hasThirdSide && <Notice tone="warning">{t('layout.thirdSide')}</Notice>}
      <LayoutMap layout={layout} selection={selection} className="h-88" />
    </>
  );
}
