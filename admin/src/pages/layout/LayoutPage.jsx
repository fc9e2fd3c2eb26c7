import { Grid3x3Icon, MapIcon, UploadIcon } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import DialogButton from '../../components/dialogs/DialogButton';
import EmptyView from '../../components/EmptyView';
import Page from '../../components/Page';
import QueryView from '../../components/QueryView';
import Skeleton from '../../components/Skeleton';
import { useCurrentEvent } from '../../hooks/useEvents';
import { useLayout } from '../../hooks/useLayout';
import HallEditor from './HallEditor';
import HallGeneratorDialog from './HallGeneratorDialog';
import LayoutImportDialog from './LayoutImportDialog';

export default function LayoutPage() {
  const { t } = useTranslation();
  const query = useLayout(useCurrentEvent());
  const actions = (
    <>
      <DialogButton
        icon={UploadIcon}
        renderDialog={(closeDialog) => <LayoutImportDialog onClose={closeDialog} />}
      >
        {t('layout.import')}
      </DialogButton>
      <DialogButton
        variant="primary"
        icon={Grid3x3Icon}
        renderDialog={(closeDialog) => <HallGeneratorDialog onClose={closeDialog} />}
      >
        {t('generator.title')}
      </DialogButton>
    </>
  );

  return (
    <Page title={t('layout.title')} description={t('layout.description')} actions={actions}>
      <QueryView query={query} skeleton={<Skeleton variant="cards" count={3} />}>
        {(layout) =>
          layout.spaces.length === 0 ? (
            <div className="card">
              <EmptyView icon={MapIcon} title={t('layout.emptyTitle')} message={t('layout.emptyMessage')} />
            </div>
          ) : (
            <HallEditor layout={layout} />
          )
        }
      </QueryView>
    </Page>
  );
}
