import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import BackButton from '../../../components/BackButton';
import IconButton from '../../../components/IconButton';
import SearchBox from '../../../components/SearchBox';
import { sizes, spacing } from '../../../constants/theme';
import { useStyles } from '../../../context/ThemeContext';
import { searchMap } from '../../../utils/map/listItems';
import MapList from './MapList';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** The search bar. While `state.isListOpen`, a list covers the map: the results, or without a query the current hall. */
export default function MapSearch({ catalog, checks, stops, state, actions }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [query, setQuery] = useState('');
  const isOpen = state.isListOpen;
  // "Show on map" also closes the list, from another screen.
  if (!isOpen && query !== '') setQuery('');

  // A deep link can close the list while the input keeps its focus, and then `onFocus` does not fire again.
  function changeQuery(text) {
    actions.setListOpen(true);
    setQuery(text);
  }

  function closeList() {
    Keyboard.dismiss();
    actions.setListOpen(false);
  }

  function showItem({ participationId, vacantSpace }) {
    if (vacantSpace) actions.showVacantSpace(vacantSpace);
    else actions.showEntry(catalog.getEntry(participationId));
    closeList();
  }

  function showFirstResult() {
    const [firstResult] = searchMap(catalog, query, state.day);
    if (firstResult) showItem(firstResult);
  }

  // Android's back button and the iOS swipe close the list instead of the event. A deep link proceeds.
  usePreventRemove(isOpen && isFocused, ({ data: { action } }) => {
    closeList();
    if (!BACK_ACTION_TYPES.includes(action.type)) navigation.dispatch(action);
  });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.container, isOpen && styles.open, { paddingTop: insets.top }]}
    >
      <View style={styles.bar}>
        <BackButton variant={isOpen ? 'filled' : 'floating'} onPress={isOpen ? closeList : undefined} />
        <SearchBox
          isFloating={!isOpen}
          placeholder={t('map.searchPlaceholder')}
          value={query}
          style={styles.searchBox}
          onFocus={() => actions.setListOpen(true)}
          onChangeText={changeQuery}
          onSubmitEditing={showFirstResult}
        />
        {!isOpen && (
          <IconButton
            variant="floating"
            icon="maximize"
            label={t('map.fitHall')}
            onPress={() => actions.setFocus('hall')}
          />
        )}
      </View>
      {isOpen && (
        <MapList
          catalog={catalog}
          checks={checks}
          stops={stops}
          day={state.day}
          hall={state.hall}
          query={query}
          onClearQuery={() => setQuery('')}
          onSelect={showItem}
        />
      )}
    </KeyboardAvoidingView>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    container: { ...StyleSheet.absoluteFill, zIndex: 1, pointerEvents: 'box-none' },
    open: { backgroundColor: colors.background, pointerEvents: 'auto' },
    bar: {
      height: sizes.header,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      pointerEvents: 'box-none',
    },
    searchBox: { flex: 1 },
  });
