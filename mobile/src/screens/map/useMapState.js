import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useValueChange } from '../../hooks/useValueChange';
import { getOpeningLocation } from '../../utils/map/openingLocation';

/**
 * @typedef {object} MapState
 * @property {number} day
 * @property {string} hall
 * @property {{participationId: number} | {vacantSpace: import('@meguri/common/schema').Space} | null} selection
 * @property {'hall' | 'selection' | 'route' | null} focus What the camera follows, until the user moves it.
 * @property {boolean} isListOpen Whether the search list covers the map.
 */

function createActions(setState) {
  function updateState(changes) {
    setState((state) => ({ ...state, ...changes }));
  }
  return {
    showHall: (day, hall) => updateState({ day, hall, selection: null, focus: 'hall' }),
    showStop: ({ entry }) =>
      updateState({ day: entry.day, hall: entry.hall, selection: null, focus: 'route' }),
    showVacantSpace: (space) =>
      updateState({ hall: space.hall, selection: { vacantSpace: space }, focus: 'selection' }),
    showEntry({ participationId, day, hall }) {
      const location = hall === null ? {} : { day, hall };
      updateState({ ...location, selection: { participationId }, focus: 'selection', isListOpen: false });
    },
    setSelection: (selection, focus = null) => updateState({ selection, focus }),
    setListOpen: (isListOpen) => updateState({ isListOpen }),
    // Every gesture calls this. Returning the same state skips the render.
    setFocus: (focus) => setState((state) => (state.focus === focus ? state : { ...state, focus })),
  };
}

/** Returns the circle that now occupies the selected vacant space, or the selected circle if it is placed elsewhere. */
function findMovedEntry({ selection, day, hall }, catalog) {
  if (selection?.vacantSpace)
    return catalog.getEntry(catalog.findParticipationId(selection.vacantSpace.id, day));
  const entry = catalog.getEntry(selection?.participationId);
  return entry?.hall && (entry.hall !== hall || entry.day !== day) ? entry : undefined;
}

/**
 * Holds what the map shows, and applies the `participationId` route parameter of "Show on map".
 * @param {number | null} currentDay Today's day number during the event.
 * @returns {[MapState, ReturnType<typeof createActions>]} The actions are stable.
 */
export function useMapState(catalog, checks, currentDay) {
  const navigation = useNavigation();
  const participationId = useRoute().params?.participationId;
  const [state, setState] = useState(() => ({
    ...getOpeningLocation(checks, catalog, currentDay),
    selection: null,
    focus: 'hall',
    isListOpen: false,
  }));
  const actions = useMemo(() => createActions(setState), []);

  function showOpeningLocation() {
    const { day, hall } = getOpeningLocation(checks, catalog, currentDay);
    actions.showHall(day, hall);
  }

  // An update can move the selected circle, fill the selected space, or remove the hall or the day.
  useValueChange(catalog, () => {
    const movedEntry = findMovedEntry(state, catalog);
    if (movedEntry) actions.showEntry(movedEntry);
    else if (!catalog.halls.includes(state.hall) || !catalog.days.includes(state.day)) showOpeningLocation();
  });

  useValueChange(currentDay, () => {
    if (currentDay !== null && currentDay !== state.day) showOpeningLocation();
  });

  useEffect(() => {
    if (participationId === undefined) return;
    // A deep link supplies the parameter as a string.
    const entry = catalog.getEntry(Number(participationId));
    if (entry) actions.showEntry(entry);
    navigation.setParams({ participationId: undefined });
  }, [participationId, catalog, actions, navigation]);

  return [state, actions];
}
