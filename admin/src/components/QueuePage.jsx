import { ShieldCheckIcon } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useFilters } from '../hooks/useFilters';
import EmptyView from './EmptyView';
import Page from './Page';
import PagedView from './PagedView';
import SegmentedControl from './SegmentedControl';

/**
 * An administrator's page that renders `children(data)` for the selected one of `statuses`.
 * `textKey` names a translation group with `title`, `description`, `statuses`, `emptyTitle` and `emptyMessage`.
 */
export default function QueuePage({ textKey, statuses, status, query, children }) {
  const { t } = useTranslation();
  const { page, updateFilters, setPage } = useFilters();
  const getText = (name) => t(`${textKey}.${name}`);
  const emptyView = (
    <EmptyView icon={ShieldCheckIcon} title={getText('emptyTitle')} message={getText('emptyMessage')} />
  );

  return (
    <Page title={getText('title')} description={getText('description')}>
      <div className="card">
        <div className="toolbar">
          <SegmentedControl
            label={t('common.status')}
            values={statuses}
            getLabel={(name) => getText(`statuses.${name}`)}
            value={status}
            onChange={(name) => updateFilters({ status: name })}
          />
        </div>
        <PagedView query={query} page={page} onPageChange={setPage} emptyView={emptyView}>
          {children}
        </PagedView>
      </div>
    </Page>
  );
}
