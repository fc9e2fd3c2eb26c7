import { SendIcon } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import ConfirmButton from '../../components/dialogs/ConfirmButton';
import EventStatusBadge from '../../components/EventStatusBadge';
import Notice from '../../components/Notice';
import Page from '../../components/Page';
import QueryView from '../../components/QueryView';
import Skeleton from '../../components/Skeleton';
import { useCurrentEvent, useOverview } from '../../hooks/useEvents';
import { useFormat } from '../../hooks/useFormat';
import { finishEvent, publishEvent } from '../../services/events';
import { listSetupSteps } from '../../utils/setupSteps';
import { joinCaption } from '../../utils/text';
import ApplicationsByStatusCard from './ApplicationsByStatusCard';
import OverviewStats from './OverviewStats';
import SetupChecklist from './SetupChecklist';
import SpacesByDayCard from './SpacesByDayCard';

export default function OverviewPage() {
  const { t } = useTranslation();
  const event = useCurrentEvent();
  const { formatDateRange } = useFormat();
  const query = useOverview(event.id);

  const description = (
    <span className="flex flex-wrap items-center gap-2">
      <EventStatusBadge status={event.status} />
      {joinCaption(formatDateRange(event), event.venueName)}
    </span>
  );
  const statusButton =
    event.status === 'published' ? (
      <ConfirmButton
        textKey="overview.finish"
        textValues={{ name: event.name }}
        sendRequest={(api) => finishEvent(api, event.id)}
      />
    ) : (
      <ConfirmButton
        key="publish"
        variant="primary"
        icon={SendIcon}
        textKey="overview.publish"
        textValues={{ name: event.name, context: event.status }}
        disabled={query.data?.publishBlockers.length !== 0}
        sendRequest={(api) => publishEvent(api, event.id)}
      />
    );

  return (
    <Page title={event.name} description={description} actions={statusButton}>
      <QueryView query={query} skeleton={<Skeleton variant="cards" />}>
        {(overview) => (
          <>
            {overview.publishBlockers.length > 0 && (
              <Notice tone="warning">
                <strong>{t('overview.blocked')}</strong>{' '}
                {overview.publishBlockers.map((blocker) => t(`overview.blockers.${blocker}`)).join(' ')}
              </Notice>
            )}
            {overview.fees.refundDueCount > 0 && (
              <Notice tone="warning">
                <Link to="payments?view=refunds" className="font-semibold underline">
                  {t('overview.refundsDue', { count: overview.fees.refundDueCount })}
                </Link>
              </Notice>
            )}
            <OverviewStats overview={overview} />
            <div className="grid grid-cols-1 items-start gap-4 xl:grid-cols-[3fr_2fr]">
              <SetupChecklist steps={listSetupSteps(event, overview)} />
              <div className="space-y-4">
                <SpacesByDayCard days={overview.days} />
                {event.applicationsEnabled && <ApplicationsByStatusCard counts={overview.applications} />}
              </div>
            </div>
          </>
        )}
      </QueryView>
    </Page>
  );
}
