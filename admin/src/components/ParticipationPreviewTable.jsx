import { useTranslation } from 'react-i18next';
import { useFormat } from '../hooks/useFormat';
import PreviewTable from './PreviewTable';
import SpaceCode from './SpaceCode';

/** @param {{label: string, participations: import('@meguri/common/schema').ParticipationSummary[]}} props */
export default function ParticipationPreviewTable({ label, participations }) {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const columns = [
    { header: t('common.circle'), canWrap: true, renderCell: ({ circleName }) => circleName },
    { header: t('common.day'), renderCell: ({ day }) => formatDay(day) },
    { header: t('common.space'), renderCell: ({ spaceCode }) => <SpaceCode code={spaceCode} /> },
  ];
  return <PreviewTable label={label} columns={columns} rows={participations} />;
}
