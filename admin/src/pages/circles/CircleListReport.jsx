import { useTranslation } from 'react-i18next';
import CountList from '../../components/CountList';
import Checkbox from '../../components/forms/Checkbox';
import Notice from '../../components/Notice';
import ParticipationPreviewTable from '../../components/ParticipationPreviewTable';
import PreviewTable from '../../components/PreviewTable';
import SpaceCode from '../../components/SpaceCode';
import { useFormat } from '../../hooks/useFormat';

/**
 * @param {object} props
 * @param {import('@meguri/common/schema').CircleListReport & {sentRenamedIds: number[]}} props.report
 * @param {number[]} props.renamedIds
 */
export default function CircleListReport({ report, hasEncoding, renamedIds, onRenamedIdsChange }) {
  const { t } = useTranslation();
  const { formatDay } = useFormat();

  function toggleRename(participationId) {
    const otherIds = renamedIds.filter((id) => id !== participationId);
    onRenamedIdsChange(renamedIds.includes(participationId) ? otherIds : [...otherIds, participationId]);
  }

  // The server extends a confirmed rename to the circle's other days, which then leave `withdrawals`.
  function isKeptWithOtherDay(participationId) {
    const isWithdrawn = report.withdrawals.some(
      (withdrawal) => withdrawal.participationId === participationId,
    );
    return !isWithdrawn && !report.sentRenamedIds.includes(participationId);
  }

  const renameColumns = [
    { header: t('circles.previousName'), canWrap: true, renderCell: ({ previous }) => previous.circleName },
    { header: t('circles.newName'), canWrap: true, renderCell: ({ newName }) => newName },
    { header: t('common.day'), renderCell: ({ previous }) => formatDay(previous.day) },
    { header: t('common.space'), renderCell: ({ previous }) => <SpaceCode code={previous.spaceCode} /> },
    {
      renderCell: ({ previous: { participationId } }) =>
        isKeptWithOtherDay(participationId) ? (
          <p className="py-1.5 text-left text-text-secondary">{t('circles.keptWithOtherDay')}</p>
        ) : (
          <Checkbox
            label={t('circles.sameCircle')}
            checked={renamedIds.includes(participationId)}
            onChange={() => toggleRename(participationId)}
          />
        ),
    },
  ];

  return (
    <>
      <CountList
        items={[
          { labelKey: 'circles.added', count: report.addedCount },
          { labelKey: 'circles.updated', count: report.updatedCount },
          { labelKey: 'circles.unchanged', count: report.unchangedCount },
          { labelKey: 'circles.statuses.withdrawn', count: report.withdrawals.length, isWarning: true },
        ]}
      />
      <Notice>
        <p>{hasEncoding ? t('circles.checkNames') : t('circles.sampleNames')}</p>
        <p className="my-1 font-semibold text-text">{report.sampleNames.join(' / ')}</p>
        <p className="caption">
          {t('circles.columnsRead', {
            columns: report.columnNames
              .map((name) => t(`circles.columns.${name}`))
              .join(t('common.listSeparator')),
          })}
        </p>
      </Notice>
      <PreviewTable
        label={t('circles.renames')}
        description={t('circles.renamesHint')}
        columns={renameColumns}
        rows={report.suspectedRenames}
      />
      <ParticipationPreviewTable label={t('circles.withdrawals')} participations={report.withdrawals} />
      <ParticipationPreviewTable
        label={t('common.displacedCircles')}
        participations={report.clearedPlacements}
      />
    </>
  );
}
