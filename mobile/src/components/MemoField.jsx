import { countCodePoints } from '@meguri/common/text';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_MEMO_LENGTH } from '../constants/limits';
import { sizes, spacing } from '../constants/theme';
import { useMemoInput } from '../hooks/useMemoInput';
import AppTextInput from './AppTextInput';
import CharacterCounter from './CharacterCounter';
import Icon from './Icon';
import Notice from './Notice';

/** A longer memo takes the full width, with its counter below. */
const INLINE_COUNTER_MAX_LENGTH = 30;

export default function MemoField({ eventId, participationId }) {
  const { t } = useTranslation();
  const { text, isTooLong, isUnsaved, changeText, discardText, flushSave, retrySave } = useMemoInput(
    eventId,
    participationId,
  );
  const isCounterInline = countCodePoints(text) <= INLINE_COUNTER_MAX_LENGTH;
  const counter = <CharacterCounter text={text} maxLength={MAX_MEMO_LENGTH} />;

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
          onBlur={flushSave}
        />
        {isCounterInline && counter}
      </View>
      {!isCounterInline && <View style={styles.counter}>{counter}</View>}
      {isTooLong && (
        <Notice
          tone="danger"
          icon="alert-circle"
          message={t('circleDetail.memoTooLong', { maxLength: MAX_MEMO_LENGTH })}
          actionLabel={t('forms.discard')}
          style={styles.notice}
          onAction={discardText}
        />
      )}
      {isUnsaved && !isTooLong && (
        <Notice
          tone="danger"
          icon="alert-circle"
          message={t('circleDetail.memoNotSaved')}
          actionLabel={t('common.save')}
          style={styles.notice}
          onAction={retrySave}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  icon: { alignSelf: 'flex-start', marginTop: 14 },
  notice: { marginTop: spacing.sm },
  counter: { alignSelf: 'flex-end' },
  input: { minHeight: sizes.touchTarget, paddingTop: spacing.md, paddingBottom: spacing.md, fontSize: 14 },
});
