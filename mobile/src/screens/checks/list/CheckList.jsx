import { useCallback, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';
import { spacing } from '../../../constants/theme';
import { useDragGesture } from '../../../hooks/useDragGesture';
import { useDragSnapshot } from '../../../hooks/useDragSnapshot';
import {
  getOrderAfterDrag,
  getOrderAfterMove,
  listMoveDirections,
  listRowsByColor,
} from '../../../utils/checkRows';
import { indexStopNumbers } from '../../../utils/routeStops';
import CheckSheet from '../sheet/CheckSheet';
import { useReorder } from '../useReorder';
import { StopNumbersContext } from './CheckLocation';
import CheckRow from './CheckRow';
import ColorHeading from './ColorHeading';

/** In screen heights. Each mounted row has its own animated values, so this is less than the default of 21. */
const RENDER_WINDOW_SIZE = 7;

function getRowKey(row) {
  return row.isHeading ? row.colorLabel : String(row.participationId);
}

/** Shows `dayChecks`, a part of `checks`, as draggable rows. */
export default function CheckList({ catalog, checks, dayChecks, isGroupedByColor, showsDay, header }) {
  const applyOrder = useReorder(catalog.event.id, checks);
  const [selectedId, setSelectedId] = useState(null);
  const [ignoredDropCount, setIgnoredDropCount] = useState(0);
  const panGesture = useDragGesture();
  const stopNumbers = useMemo(() => indexStopNumbers(checks, catalog), [checks, catalog]);
  const rows = useMemo(
    () => (isGroupedByColor ? listRowsByColor(dayChecks) : dayChecks),
    [dayChecks, isGroupedByColor],
  );
  const { snapshot, dragProps } = useDragSnapshot({ checks, rows }, handleReorder);
  const selectedCheck = dayChecks.find((check) => check.participationId === selectedId);
  // Another phone can uncheck the selected circle. Checking it again must not reopen the sheet.
  if (selectedId !== null && !selectedCheck) setSelectedId(null);

  const renderRow = useCallback(
    ({ item: row }) => {
      if (row.isHeading) return <ColorHeading colorLabel={row.colorLabel} checkCount={row.checkCount} />;
      return <CheckRow catalog={catalog} check={row} showsDay={showsDay} onSelect={setSelectedId} />;
    },
    [catalog, showsDay],
  );

  async function handleReorder(drag) {
    const hasChanged = await applyOrder(getOrderAfterDrag(snapshot.checks, snapshot.rows, drag));
    // The list keeps its cells displaced until they render again.
    if (!hasChanged) setIgnoredDropCount((count) => count + 1);
  }

  return (
    <StopNumbersContext value={stopNumbers}>
      <ReorderableList
        data={snapshot.rows}
        extraData={ignoredDropCount}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        // Without it, FlatList renders every cell whenever `data` changes.
        strictMode
        windowSize={RENDER_WINDOW_SIZE}
        panGesture={panGesture}
        ListHeaderComponent={header}
        contentContainerStyle={styles.content}
        {...dragProps}
      />
      {selectedCheck && (
        <CheckSheet
          catalog={catalog}
          check={selectedCheck}
          moveDirections={listMoveDirections(dayChecks, rows, selectedCheck)}
          onMove={(direction) => applyOrder(getOrderAfterMove(checks, rows, selectedCheck, direction))}
          onClose={() => setSelectedId(null)}
        />
      )}
    </StopNumbersContext>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: spacing.xl } });
