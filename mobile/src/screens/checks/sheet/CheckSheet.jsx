import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import BottomSheet from '../../../components/BottomSheet';
import CheckPanel from '../../../components/CheckPanel';
import ListRow from '../../../components/ListRow';
import Notice from '../../../components/Notice';
import ShoppingList from '../../../components/shopping/ShoppingList';
import { useCoveredToast } from '../../../context/ToastContext';
import { useCheckActions } from '../../../hooks/useCheckActions';
import { useOpenCircle } from '../../../hooks/useOpenCircle';
import { getCircleName } from '../../../utils/checkText';
import CheckLocation from '../list/CheckLocation';
import MoveButtons from './MoveButtons';
import ToastNotice from './ToastNotice';

/** Everything that can be done with one check. */
export default function CheckSheet({ catalog, check, moveDirections, onMove, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const eventId = catalog.event.id;
  const { participationId } = check;
  const entry = catalog.getEntry(participationId);
  const openCircle = useOpenCircle(eventId);
  const { uncheckCircle, acknowledgeMove } = useCheckActions(eventId);
  const toast = useCoveredToast();

  function leaveSheet(runAction) {
    onClose();
    runAction();
  }

  // The sheet grows upward, so the notice of one move leaves the buttons in position for the next tap.
  const footer = (
    <>
      {toast && <ToastNotice toast={toast} />}
      <MoveButtons enabledDirections={moveDirections} onMove={onMove} />
    </>
  );

  return (
    <BottomSheet isVisible title={getCircleName(check, t)} footer={footer} hasFooterBorder onClose={onClose}>
      {entry ? (
        <CheckLocation check={check} entry={entry} showsDay={catalog.days.length > 1} codeVariant="title" />
      ) : (
        <Notice tone="danger" icon="x-circle" message={t('checks.withdrawnMessage')} />
      )}
      {Boolean(check.previousSpaceCode) && (
        <Notice
          tone="warning"
          icon="corner-up-right"
          message={t('checks.movedMessage', { spaceCode: check.previousSpaceCode })}
          actionLabel={t('checks.acknowledge')}
          onAction={() => acknowledgeMove(participationId)}
        />
      )}
      <CheckPanel eventId={eventId} participationId={participationId} />
      <ShoppingList eventId={eventId} participationId={participationId} />
      <View>
        {entry && (
          <ListRow
            icon="book-open"
            label={t('checks.openCircle')}
            onPress={() => leaveSheet(() => openCircle(entry))}
          />
        )}
        {Boolean(entry?.spaceCode) && (
          <ListRow
            icon="map"
            label={t('circleDetail.showOnMap')}
            onPress={() => leaveSheet(() => navigation.navigate('Map', { participationId }))}
          />
        )}
        <ListRow
          icon="trash-2"
          color="danger"
          label={t('checks.uncheck')}
          trailing={null}
          onPress={() => leaveSheet(() => uncheckCircle(participationId))}
        />
      </View>
    </BottomSheet>
  );
}
