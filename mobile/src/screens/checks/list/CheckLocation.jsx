import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import WrappingLine from '../../../components/WrappingLine';
import { describeSpace } from '../../../utils/catalog/entryDisplay';

/** One visit renumbers every later stop. As a context, that re-renders this line and not the rows around it. */
export const StopNumbersContext = createContext(new Map());

/** A check's space code, day and stop number. A withdrawn circle has no `entry`. */
export default function CheckLocation({ check, entry, showsDay, codeVariant = 'code', color }) {
  const { t } = useTranslation();
  const stopNumber = useContext(StopNumbersContext).get(check.participationId);
  const details = [];
  if (showsDay && check.day) details.push(t('common.dayNumber', { day: check.day }));
  if (stopNumber) details.push(t('map.stopNumber', { stopNumber }));

  return (
    <WrappingLine>
      {entry && (
        <AppText variant={codeVariant} color={color}>
          {describeSpace(entry, t)}
        </AppText>
      )}
      {details.length > 0 && (
        <AppText variant="footnote" color="textSecondary">
          {details.join(' · ')}
        </AppText>
      )}
    </WrappingLine>
  );
}
