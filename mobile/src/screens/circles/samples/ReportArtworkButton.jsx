import { useTranslation } from 'react-i18next';
import IconButton from '../../../components/IconButton';
import { useOwnCircle } from '../../../hooks/useOwnCircle';
import { useOpenReport } from '../../../hooks/useReports';

/** Renders nothing for an artwork of the user's own circle. */
export default function ReportArtworkButton({ artworkId, circleId, title }) {
  const { t } = useTranslation();
  const { data: ownCircle } = useOwnCircle();
  const openReport = useOpenReport();

  if (ownCircle && ownCircle.id === circleId) return null;
  return (
    <IconButton
      icon="flag"
      label={t('reports.targets.artwork')}
      onPress={() => openReport('artwork', artworkId, title)}
    />
  );
}
