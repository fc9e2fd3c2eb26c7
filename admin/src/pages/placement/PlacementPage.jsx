import { MapIcon, SendIcon, UploadIcon, WandSparklesIcon } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import DialogButton from '../../components/dialogs/DialogButton';
import EmptyView from '../../components/EmptyView';
import Page from '../../components/Page';
import QueryView from '../../components/QueryView';
import Skeleton from '../../components/Skeleton';
import { useCurrentEvent } from '../../hooks/useEvents';
import { useLayout } from '../../hooks/useLayout';
import { listHalls } from '../../utils/layout';
import AutomaticPlacementDialog from './AutomaticPlacementDialog';
import PlacementEditor from './PlacementEditor';
import PlacementImportDialog from './PlacementImportDialog';
import PublicationDialog from './PublicationDialog';

function PlacementActions({ layout }) {
  const { t } = useTranslation();
  return (
    <>
      <DialogButton
        icon={UploadIcon}
        renderDialog={(closeDialog) => <PlacementImportDialog onClose={closeDialog} />}
      >
        {t('placement.import')}
      </DialogButton>
      <DialogButton
        icon={WandSparklesIcon}
        renderDialog={(closeDialog) => (
          <AutomaticPlacementDialog halls={listHalls(layout)} onClose={closeDialog} />
        )}
      >
        {t('placement.automatic')}
      </DialogButton>
      <DialogButton
        variant="primary"
        icon={SendIcon}
        renderDialog={(closeDialog) => <PublicationDialog onClose={closeDialog} />}
      >
        {t('placement.publish')}
      </DialogButton>
    </>
  );
}

export default function PlacementPage() {
  const { t } = useTranslation();
  const query = useLayout(useCurrentEvent());
  const hasSpaces = query.data?.spaces.length > 0;
  return (
    <Page
      title={t('placement.title')}
      description={t('placement.description')}
      actions={hasSpaces && <PlacementActions layout={query.data} />}
    >
      <QueryView query={query} skeleton={<Skeleton variant="cards" count={3} />}>
        {(layout) =>
          hasSpaces ? (
            <PlacementEditor layout={layout} />
          ) : (
            <div className="card">
              <EmptyView icon={MapIcon} title={t('layout.emptyTitle')} message={t('placement.needsLayout')}>
                <Button variant="primary" to="../layout">
                  {t('placement.openLayout')}
                </Button>
              </EmptyView>
            </div>
          )
        }
      </QueryView>
    </Page>
  );
}
