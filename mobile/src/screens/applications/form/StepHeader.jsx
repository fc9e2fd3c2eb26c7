import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ScreenHeader from '../../../components/ScreenHeader';
import { radii, spacing } from '../../../constants/theme';
import { useStyles } from '../../../context/ThemeContext';
import { DONE_STEP_NUMBER } from '../../../utils/applications/draftForm';

/** The form's top bar, with one segment for each step. `children` are its trailing content. */
export default function StepHeader({ stepNumber, children }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <>
      <ScreenHeader
        title={t('events.apply')}
        subtitle={t('apply.stepNumber', { number: stepNumber, total: DONE_STEP_NUMBER })}
      >
        {/* The view is always present, because the title's size limit depends on having trailing content. */}
        <View>{children}</View>
      </ScreenHeader>
      <View aria-hidden style={styles.segments}>
        {Array.from({ length: DONE_STEP_NUMBER }, (_, index) => (
          <View key={index} style={[styles.segment, index < stepNumber && styles.reached]} />
        ))}
      </View>
    </>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    segments: {
      flexDirection: 'row',
      gap: spacing.xs,
      paddingHorizontal: spacing.lg,
      paddingBottom: spacing.sm,
    },
    segment: { flex: 1, height: 5, borderRadius: radii.full, backgroundColor: colors.border },
    reached: { backgroundColor: colors.brand },
  });
