import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import CircleCell from '../../components/CircleCell';
import PagedView from '../../components/PagedView';
import SpaceCode from '../../components/SpaceCode';
import Table from '../../components/Table';
import { useFormat } from '../../hooks/useFormat';
import { joinCaption } from '../../utils/text';
import ArtworksDialog from './ArtworksDialog';
import CutDialog from './CutDialog';
import ProductsDialog from './ProductsDialog';
import ProfileDialog from './ProfileDialog';

const EDITORS = [
  { labelKey: 'circles.cut', Editor: CutDialog },
  { labelKey: 'circles.profile', Editor: ProfileDialog },
  { labelKey: 'artworks.title', Editor: ArtworksDialog },
  { labelKey: 'products.title', Editor: ProductsDialog, countName: 'productCount' },
];

function ParticipationBadge({ participation: { withdrawnAt, published } }) {
  const { t } = useTranslation();
  if (withdrawnAt) return <Badge tone="danger">{t('circles.statuses.withdrawn')}</Badge>;
  return published ? (
    <Badge tone="success">{t('circles.statuses.published')}</Badge>
  ) : (
    <Badge>{t('circles.statuses.unpublished')}</Badge>
  );
}

function ContentButtons({ participation, onEdit }) {
  const { t } = useTranslation();
  if (participation.applicationId)
    return <span className="caption whitespace-normal xl:px-3">{t('circles.selfManaged')}</span>;
  if (participation.withdrawnAt) return null;
  return (
    <div className="flex grid-cols-[auto_auto] justify-end justify-items-start max-sm:-mx-1.5 max-sm:flex-wrap max-sm:*:px-1.5 sm:max-xl:grid">
      {EDITORS.map(({ labelKey, Editor, countName }) => (
        <Button
          key={labelKey}
          isSmall
          variant="plain"
          aria-haspopup="dialog"
          onClick={() => onEdit({ Editor, participation })}
        >
          {t(labelKey)}
          {countName && <span className="min-w-3 text-text-secondary">{participation[countName]}</span>}
        </Button>
      ))}
    </div>
  );
}

/**
 * One page of participations. The open editor belongs to the table, not to a row, because a refresh can remove
 * the row from the page.
 */
export default function ParticipationTable({ query, emptyView, page, onPageChange }) {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const [editing, setEditing] = useState(null);
  const columns = [
    {
      header: t('common.circle'),
      canWrap: true,
      renderCell: ({ cutUrl, name, repName, genre }) => (
        <CircleCell cutUrl={cutUrl} name={name || t('common.erased')} caption={joinCaption(repName, genre)} />
      ),
    },
    { header: t('common.day'), renderCell: ({ day }) => formatDay(day) },
    {
      header: t('common.space'),
      renderCell: ({ spaceCode, withdrawnAt }) => (withdrawnAt ? '–' : <SpaceCode code={spaceCode} />),
    },
    {
      header: t('common.status'),
      renderCell: (participation) => <ParticipationBadge participation={participation} />,
    },
    { renderCell: (participation) => <ContentButtons participation={participation} onEdit={setEditing} /> },
  ];
  return (
    <>
      <PagedView query={query} page={page} onPageChange={onPageChange} emptyView={emptyView}>
        {({ participations }) => <Table label={t('circles.title')} columns={columns} rows={participations} />}
      </PagedView>
      {editing && <editing.Editor participation={editing.participation} onClose={() => setEditing(null)} />}
    </>
  );
}
