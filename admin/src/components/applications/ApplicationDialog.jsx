import { formatYen } from '@meguri/common/yen';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { useApplication } from '../../hooks/useApplications';
import { useFormat } from '../../hooks/useFormat';
import { joinCaption } from '../../utils/text';
import Dialog from '../dialogs/Dialog';
import QueryView from '../QueryView';
import ApplicationBadges from './ApplicationBadges';
import ApplicationHistory from './ApplicationHistory';
import DecisionButtons from './DecisionButtons';
import PaymentButtons from './PaymentButtons';

function ApplicationFacts({ application }) {
  const { t } = useTranslation();
  const { formatDay, formatDays } = useFormat();
  const { snapshot, participations } = application;
  const facts = [
    [t('applications.representative'), joinCaption(snapshot.repName, snapshot.repNameKana)],
    [t('common.genre'), application.genre],
    [
      t('applications.request'),
      joinCaption(t(`applications.spaceTypes.${application.spaceType}`), formatDays(application.days)),
    ],
    [t('applications.fee'), formatYen(application.feeYen)],
    [t('applications.reference'), application.paymentRef],
    [
      t('common.space'),
      participations
        .map(({ day, spaceCode }) => joinCaption(formatDay(day), spaceCode ?? t('common.unplaced')))
        .join('\n'),
    ],
    [t('applications.notes'), application.notes],
    [t('circles.bio'), snapshot.bio],
    [t('circles.links'), snapshot.links.join('\n')],
  ];
  return (
    <dl className="grid min-w-0 flex-1 basis-72 grid-cols-[auto_minmax(0,1fr)] gap-x-5 gap-y-2.5">
      {facts
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <Fragment key={label}>
            <dt className="text-text-secondary">{label}</dt>
            <dd className="font-medium wrap-anywhere whitespace-pre-line">{value}</dd>
          </Fragment>
        ))}
    </dl>
  );
}

export default function ApplicationDialog({ applicationId, onDecided, onClose }) {
  const { t } = useTranslation();
  const query = useApplication(applicationId);
  const application = query.data;
  const footer = application && (
    <>
      <PaymentButtons application={application} />
      {application.status === 'paid' && (
        <DecisionButtons applications={[application]} onSuccess={() => onDecided?.(application)} />
      )}
    </>
  );

  return (
    <Dialog
      title={application?.snapshot.name || t('applications.detail')}
      description={application?.snapshot.nameKana}
      footer={footer}
      onClose={onClose}
    >
      <QueryView query={query}>
        {() => (
          <>
            <div className="flex flex-wrap items-start gap-6">
              <div className="w-40 space-y-3">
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
              <ApplicationFacts application={application} />
            </div>
            <ApplicationHistory application={application} />
          </>
        )}
      </QueryView>
    </Dialog>
  );
}
