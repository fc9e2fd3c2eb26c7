import { formatYen } from '@meguri/common/yen';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { getOutstandingYen } from '../../utils/applications';
import { joinCaption } from '../../utils/text';

function formatPositiveYen(amountYen) {
  return amountYen > 0 ? formatYen(amountYen) : null;
}

/**
 * Lists the fields that have a value.
 * @param {{application: import('@meguri/common/schema').AdminApplicationDetail}} props
 */
export default function ApplicationFields({ application }) {
  const { t } = useTranslation();
  const { formatDay, formatDays } = useFormat();
  const { snapshot, participations } = application;
  const fields = [
    [t('applications.representative'), joinCaption(snapshot.repName, snapshot.repNameKana)],
    [t('common.genre'), application.genre],
    [
      t('applications.request'),
      joinCaption(t(`applications.spaceTypes.${application.spaceType}`), formatDays(application.days)),
    ],
    [t('applications.fee'), formatYen(application.feeYen)],
    [t('applications.received'), formatPositiveYen(application.receivedYen)],
    [t('applications.outstanding'), formatPositiveYen(getOutstandingYen(application))],
    [t('applications.payments.refunded'), formatPositiveYen(application.refundedYen)],
    [
      t('applications.payments.refund_due'),
      application.refundStatus === 'due' && formatYen(application.refundYen),
    ],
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
      {fields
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
