import { countCodePoints } from '@meguri/common/text';
import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import { MAX_MEMO_LENGTH } from '../constants/limits';
import { useCheckActions } from './useCheckActions';
import { useInputDraft } from './useInputDraft';

const SAVE_DELAY_MS = 600;

function isTooLong(text) {
  return countCodePoints(text) > MAX_MEMO_LENGTH;
}

/**
 * Saves a check's memo after a pause in typing, on unmount and when the app leaves the foreground. Text that
 * cannot be saved becomes a draft, which replaces the memo in the input until it is saved or discarded.
 */
export function useMemoInput(eventId, { participationId, memo }) {
  const { updateCheck } = useCheckActions(eventId);
  const [draftText, setDraftText] = useInputDraft(`memo.${participationId}`);
  // `edit` is null while nothing is being edited, so a memo from another phone shows when it arrives.
  const [edit, setEdit] = useState(null);
  const memoRef = useRef(memo);
  // `memo` changes after `updateCheck` resolves. Dropping `edit` earlier would restore the old text for one render.
  if (edit?.isSaved && (memo === edit.text || memo !== edit.previousMemo)) setEdit(null);
  const text = edit?.text ?? draftText ?? memo;

  async function saveText(newText) {
    const isSaved = !isTooLong(newText) && (await updateCheck(participationId, { memo: newText }));
    setDraftText(isSaved ? null : newText);
    const finishedEdit = { text: newText, isSaved, previousMemo: memoRef.current };
    setEdit((current) => (current?.text === newText ? finishedEdit : current));
  }
  const scheduleSave = useDebouncedCallback(saveText, SAVE_DELAY_MS);

  useEffect(() => {
    memoRef.current = memo;
  }, [memo]);
  useEffect(() => {
    // Timers stop in the background, where the system may terminate the app.
    const subscription = AppState.addEventListener('change', () => scheduleSave.flush());
    return () => {
      subscription.remove();
      scheduleSave.flush();
    };
  }, [scheduleSave]);

  function changeText(newText) {
    setEdit({ text: newText, isSaved: false });
    scheduleSave(newText);
  }

  function discardText() {
    scheduleSave.cancel();
    setDraftText(null);
    setEdit(null);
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
