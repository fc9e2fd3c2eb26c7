import {
  CommonActions,
  StackActions,
  useNavigation,
  usePreventRemove,
  useRoute,
} from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import ConfirmSheet from '../components/ConfirmSheet';

/**
 * While `hasChanges`, asks before the screen closes by any means. Render `discardPrompt` in the screen.
 * `closeScreen` goes back without the question, for use after saving.
 */
export function useDiscardPrompt(hasChanges) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const [blockedAction, setBlockedAction] = useState(null);
  const isClosingRef = useRef(false);

  /** A deep link can remove this screen from below others, and a sheet shows only on the top one. */
  function closeScreensAbove() {
    const { routes, index } = navigation.getState();
    const screenCount = index - routes.findIndex(({ key }) => key === route.key);
    if (screenCount > 0) navigation.dispatch(StackActions.pop(screenCount));
  }

  usePreventRemove(hasChanges, ({ data }) => {
    Keyboard.dismiss();
    if (isClosingRef.current) {
      navigation.dispatch(data.action);
      return;
    }
    closeScreensAbove();
    setBlockedAction(data.action);
  });

  function closeScreen() {
    isClosingRef.current = true;
    // Without `target`, the stack pops its top route, which a deep link may have opened during the save.
    navigation.dispatch({ ...CommonActions.goBack(), target: navigation.getState().key });
  }

  function discardChanges() {
    // A form below may block `blockedAction` too, and then closes this screen with another action.
    isClosingRef.current = true;
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  const discardPrompt = (
    <ConfirmSheet
      isVisible={blockedAction !== null}
      title={t('forms.discardTitle')}
      message={t('forms.discardMessage')}
      confirmLabel={t('forms.discard')}
      cancelLabel={t('forms.keepEditing')}
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(null)}
    />
  );
  return { discardPrompt, closeScreen };
}
