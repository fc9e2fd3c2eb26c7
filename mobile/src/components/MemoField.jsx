import { countCodePoints } from '@meguri/common/text';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, StyleSheet, View } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import { MAX_MEMO_LENGTH } from '../constants/limits';
import { sizes, spacing } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import AppText from './AppText';
import AppTextInput from './AppTextInput';
import CharacterCounter from './CharacterCounter';
import Icon from './Icon';

const SAVE_DELAY_MS = 600;
/** A longer memo takes the full width, with its counter below. */
const INLINE_COUNTER_MAX_LENGTH = 30;

function isTooLong(text) {
  return countCodePoints(text) > MAX_MEMO_LENGTH;
}

/**
 * Saves a memo after a pause in typing, on blur, on unmount and when the app leaves the foreground.
 * `onSave` resolves to whether it was stored.
 */
export default function MemoField({ memo, onSave }) {
  const { t } = useTranslation();
  // `draft` is null while nothing is being edited, so a memo from another phone shows when it arrives.
  const [draft, setDraft] = useState(null);
  const memoRef = useRef(memo);
  // `memo` changes after `onSave` resolves. Dropping `draft` earlier would restore the old text for one render.
  if (draft?.isStored && (memo === draft.text || memo !== draft.previousMemo)) setDraft(null);
  const text = draft?.text ?? memo;
  const saveText = useDebouncedCallback(async (newText) => {
    if (isTooLong(newText) || !(await onSave(newText))) return;
    const storedDraft = { text: newText, isStored: true, previousMemo: memoRef.current };
    setDraft((current) => (current?.text === newText ? storedDraft : current));
  }, SAVE_DELAY_MS);
  const error = isTooLong(text) && t('circleDetail.memoTooLong', { maxLength: MAX_MEMO_LENGTH });
  const isCounterInline = countCodePoints(text) <= INLINE_COUNTER_MAX_LENGTH;
  const counter = <CharacterCounter text={text} maxLength={MAX_MEMO_LENGTH} />;
  useAnnouncement(error);

  useEffect(() => {
    memoRef.current = memo;
  }, [memo]);

  useEffect(() => {
    // Timers stop in the background, where the system may terminate the app.
    const subscription = AppState.addEventListener('change', () => saveText.flush());
    return () => {
      subscription.remove();
      saveText.flush();
    };
  }, [saveText]);

  function changeText(newText) {
    setDraft({ text: newText, isStored: false });
    saveText(newText);
  }

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <Icon name="edit-2" size={16} color="textSecondary" style={styles.icon} />
        <AppTextInput
          aria-label={t('circleDetail.memo')}
          placeholder={t('circleDetail.memoPlaceholder')}
          multiline
          submitBehavior="blurAndSubmit"
          returnKeyType="done"
          value={text}
          style={styles.input}
          onChangeText={changeText}
          onBlur={saveText.flush}
        />
        {isCounterInline && counter}
      </View>
      {!isCounterInline && <View style={styles.counter}>{counter}</View>}
      {error && (
        <AppText role="alert" variant="footnote" color="danger">
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  icon: { alignSelf: 'flex-start', marginTop: 14 },
  counter: { alignSelf: 'flex-end' },
  input: { minHeight: sizes.touchTarget, paddingTop: spacing.md, paddingBottom: spacing.md, fontSize: 14 },
});
