import { useTranslation } from 'react-i18next';
import { useApplication } from '../../hooks/useApplications';
import { getCircleName, isRefundDueToErasedApplicant } from '../../utils/applications';
import Dialog from '../dialogs/Dialog';
import Notice from '../Notice';
import QueryView from '../QueryView';
import ApplicationBadges from './ApplicationBadges';
import ApplicationDeposits from './ApplicationDeposits';
import ApplicationFields from './ApplicationFields';
import ApplicationHistory from './ApplicationHistory';
import DecisionButtons from './DecisionButtons';
import PaymentButtons from './PaymentButtons';

export default function ApplicationDialog({ applicationId, onClose }) {
  const { t } = useTranslation();
  const query = useApplication(applicationId);
  const application = query.data;
  const footer = application && (
    <>
      <PaymentButtons application={application} />
      {application.status === 'paid' && <DecisionButtons applications={[application]} />}
    </>
  );

  return (
    <Dialog
      title={application ? getCircleName(application, t) : t('applications.detail')}
      description={application?.snapshot.nameKana}
      footer={footer}
      onClose={onClose}
    >
      <QueryView query={query}>
        {() => (
          <>
            {isRefundDueToErasedApplicant(application) && (
              <Notice tone="warning">{t('payments.refund.message_erased')}</Notice>
            )}
            <div className="flex flex-wrap items-start gap-6">
              <div className={application.cutUrl ? 'w-40 space-y-3' : 'w-full'}>
                {application.cutUrl && (
                  <a href={application.cutUrl} target="_blank" rel="noreferrer" className="block">
                    <img
                      src={application.cutUrl}
                      alt={t('circles.cut')}
                      className="w-full rounded-lg border"
                    />
                  </a>
                )}
                <ApplicationBadges application={application} />
              </div>
              <ApplicationFields application={application} />
            </div>
            {application.deposits.length > 0 && <ApplicationDeposits deposits={application.deposits} />}
            <ApplicationHistory application={application} />
          </>
        )}
      </QueryView>
    </Dialog>
  );
}
