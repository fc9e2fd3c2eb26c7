import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ActionSheet from '../../components/ActionSheet';
import IconButton from '../../components/IconButton';
import Spinner from '../../components/Spinner';
import { sizes } from '../../constants/theme';
import { reorderSubset, sortChecksBySpace } from '../../utils/checkOrder';
import { listRouteStops } from '../../utils/routeStops';
import ShortenRouteSheet from './route/ShortenRouteSheet';
import { useChecklistExport } from './useChecklistExport';
import { useReorder } from './useReorder';

/** Each action applies to `dayChecks`, the part of `checks` on the selected `days`. */
export default function ChecksMenu({ catalog, checks, dayChecks, days }) {
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isShortening, setIsShortening] = useState(false);
  const applyOrder = useReorder(catalog.event.id, checks);
  const { isExporting, printChecklist, sharePdf, shareCsv } = useChecklistExport(catalog, dayChecks);
  const canShorten = days.some((day) => listRouteStops(checks, catalog, day).length > 1);

  function sortBySpace() {
    applyOrder(reorderSubset(checks, sortChecksBySpace(dayChecks, catalog)), {
      message: t('checks.sorted'),
      unchangedMessage: t('checks.alreadySorted'),
    });
  }

  const actions = [
    {
      icon: 'navigation',
      label: t('shortening.title'),
      description: t(canShorten ? 'shortening.description' : 'shortening.needsStops'),
      disabled: !canShorten,
      onPress: () => setIsShortening(true),
    },
    { icon: 'list', label: t('checks.sort'), description: t('checks.sortDescription'), onPress: sortBySpace },
    {
      icon: 'printer',
      label: t('checkExport.print'),
      description: t('checkExport.printDescription'),
      onPress: printChecklist,
    },
    {
      icon: 'file-text',
      label: t('checkExport.sharePdf'),
      description: t('checkExport.pdfDescription'),
      onPress: sharePdf,
    },
    {
      icon: 'share',
      label: t('checkExport.shareCsv'),
      description: t('checkExport.csvDescription'),
      onPress: shareCsv,
    },
  ];

  return (
    <>
      {isExporting ? (
        <Spinner style={styles.spinner} />
      ) : (
        <IconButton
          icon="more-horizontal"
          label={t('common.more')}
          disabled={dayChecks.length === 0}
          onPress={() => setIsMenuOpen(true)}
        />
      )}
      <ActionSheet
        isVisible={isMenuOpen}
        title={
          days.length < catalog.days.length ? t('checks.dayMenuTitle', { day: days[0] }) : t('checks.title')
        }
        actions={actions}
        onClose={() => setIsMenuOpen(false)}
      />
      {isShortening && (
        <ShortenRouteSheet
          catalog={catalog}
          checks={checks}
          days={days}
          onClose={() => setIsShortening(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ spinner: { width: sizes.touchTarget } });
