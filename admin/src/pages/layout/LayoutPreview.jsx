import LayoutMap from './LayoutMap';
import OverlapNotice from './OverlapNotice';
import { useLayoutSelection } from './useLayoutSelection';

export default function LayoutPreview({ layout, preferredHall }) {
  const selection = useLayoutSelection(layout, preferredHall);
  if (layout.spaces.length === 0) return null;
  return (
    <>
      <OverlapNotice overlaps={layout.overlaps} />
      <LayoutMap layout={layout} selection={selection} className="h-88" />
    </>
  );
}
