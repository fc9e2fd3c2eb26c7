import { Trash2Icon } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import DialogButton from '../../components/dialogs/DialogButton';
import HallRemovalDialog from './HallRemovalDialog';
import LandmarksCard from './LandmarksCard';
import LayoutMap from './LayoutMap';
import OverlapNotice from './OverlapNotice';
import { useLayoutSelection } from './useLayoutSelection';

export default function HallEditor({ layout }) {
  const { t } = useTranslation();
  const selection = useLayoutSelection(layout);
  const { hall, hallLayout } = selection;
  return (
    <div className="grid grid-cols-1 items-start gap-4 xl:grid-cols-[minmax(0,1fr)_20rem]">
      <div className="flex min-h-[calc(100dvh-11rem)] flex-col gap-4">
        <OverlapNotice overlaps={layout.overlaps} />
        <LayoutMap layout={layout} selection={selection} className="min-h-96 grow">
          <DialogButton
            icon={Trash2Icon}
            label={t('layout.removeHall')}
            renderDialog={(closeDialog) => <HallRemovalDialog hall={hall} onClose={closeDialog} />}
            key={hall}
          />
        </LayoutMap>
      </div>
      {hallLayout.spaces.length > 0 && <LandmarksCard key={hall} hallLayout={hallLayout} />}
    </div>
  );
}
