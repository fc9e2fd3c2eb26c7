import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import BottomSheet from '../../../components/BottomSheet';
import Button from '../../../components/Button';
import ErrorNotice from '../../../components/ErrorNotice';
import ProgressBar from '../../../components/ProgressBar';
import { listRouteStops } from '../../../utils/routeStops';
import PriorityColorPicker from './PriorityColorPicker';
import ShorteningResult from './ShorteningResult';
import { useRouteShortening } from './useRouteShortening';

export default function ShortenRouteSheet({ catalog, checks, days, onClose }) {
  const { t } = useTranslation();
  const [priorityColors, setPriorityColors] = useState([]);
  const {
    result,
    progress,
    isRunning,
    hasRecentStatusChange,
    error,
    startShortening,
    cancelShortening,
    restoreOrder,
  } = useRouteShortening({ catalog, checks, days });
  const sheetProps = { isVisible: true, title: t('shortening.title'), onClose };
  // Each status has its buttons at the same position, so the second tap of a double tap would press a new one.
  const buttonProps = { disabled: hasRecentStatusChange };

  function undoAndClose() {
    onClose();
    restoreOrder();
  }

  if (isRunning) {
    return (
      <BottomSheet
        {...sheetProps}
        footer={
          <Button
            {...buttonProps}
            variant="secondary"
            label={t('common.cancel')}
            onPress={cancelShortening}
          />
        }
      >
        <AppText color="textSecondary">{t('shortening.running')}</AppText>
        <ProgressBar label={t('shortening.running')} progress={progress} />
      </BottomSheet>
    );
  }

  if (result) {
    const footer = (
      <>
        <Button {...buttonProps} label={t('common.done')} onPress={onClose} />
        {result.hasChanged && (
          <Button {...buttonProps} variant="secondary" label={t('common.undo')} onPress={undoAndClose} />
        )}
      </>
    );
    return (
      <BottomSheet {...sheetProps} footer={footer}>
        <ShorteningResult changePercent={result.changePercent} hasChanged={result.hasChanged} />
      </BottomSheet>
    );
  }

  const stops = days.flatMap((day) => listRouteStops(checks, catalog, day));
  return (
    <BottomSheet
      {...sheetProps}
      footer={
        <Button
          {...buttonProps}
          icon="navigation"
          label={t('shortening.start', { stopCount: stops.length })}
          onPress={() => startShortening(priorityColors)}
        />
      }
    >
      <AppText color="textSecondary">{t('shortening.explanation')}</AppText>
      <PriorityColorPicker stops={stops} value={priorityColors} onChange={setPriorityColors} />
      <ErrorNotice error={error} />
    </BottomSheet>
  );
}
