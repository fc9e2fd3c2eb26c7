import { countCodePoints } from '@meguri/common/text';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import { MAX_MEMO_LENGTH } from '../constants/limits';
import { useCheckActions } from './useCheckActions';
import { useCheck } from './useChecks';
import { useInputDraft } from './useInputDraft';

const SAVE_DELAY_MS = 600;

function isTooLong(text) {
  return countCodePoints(text) > MAX_MEMO_LENGTH;
}

/**
 * Saves a check's memo after a pause in typing, on unmount and when the app leaves the foreground. Text that
 * cannot be saved becomes a draft, which replaces the memo in the input until it is saved or discarded.
 */
export function useMemoInput(eventId, participationId) {
  const { updateCheck } = useCheckActions(eventId);
  // As a prop, `memo` would change one render after `pendingText` is cleared, and show the old text meanwhile.
  const memo = useCheck(eventId, participationId)?.memo ?? '';
  const [draftText, setDraftText] = useInputDraft(`memo.${participationId}`);
  // Null once stored as the memo or the draft, so that a change from another screen or phone shows.
  const [pendingText, setPendingText] = useState(null);
  const text = pendingText ?? draftText ?? memo;

  async function saveText(newText) {
    const isSaved = !isTooLong(newText) && (await updateCheck(participationId, { memo: newText }));
    setDraftText(isSaved ? null : newText);
    setPendingText((current) => (current === newText ? null : current));
  }
  const scheduleSave = useDebouncedCallback(saveText, SAVE_DELAY_MS);

  useEffect(() => {
    // Timers stop in the background, where the system may terminate the app.
    const subscription = AppState.addEventListener('change', () => scheduleSave.flush());
    return () => {
      subscription.remove();
      scheduleSave.flush();
    };
  }, [scheduleSave]);

  function changeText(newText) {
    setPendingText(newText);
    scheduleSave(newText);
  }

  function discardText() {
    scheduleSave.cancel();
    setDraftText(null);
    setPendingText(null);
  }

  return {
    text,
    isTooLong: isTooLong(text),
    isUnsaved: text === draftText,
    changeText,
    discardText,
    flushSave: scheduleSave.flush,
    retrySave: () => saveText(text),
  };
}
