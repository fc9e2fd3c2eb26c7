import { countCodePoints } from '@meguri/common/text';
import AppText from './AppText';

export default function CharacterCounter({ text, maxLength }) {
  const length = countCodePoints(text);
  return (
    <AppText variant="footnote" color={length > maxLength ? 'danger' : 'textSecondary'}>
      {`${length} / ${maxLength}`}
    </AppText>
  );
}
