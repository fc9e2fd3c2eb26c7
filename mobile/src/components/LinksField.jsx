import { countCodePoints } from '@meguri/common/text';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_LINK_COUNT, MAX_LINK_LENGTH } from '../constants/limits';
import { sizes, spacing } from '../constants/theme';
import { useFormField } from '../hooks/useFormField';
import Button from './Button';
import FieldGroup from './FieldGroup';
import IconButton from './IconButton';
import TextField from './TextField';

function isTooLong(link) {
  return countCodePoints(link) > MAX_LINK_LENGTH;
}

/** The field `name` of the enclosing form, which holds a circle's links. */
export default function LinksField({ name }) {
  const { t } = useTranslation();

  function validateLinks(values) {
    const index = values.findIndex(isTooLong);
    return index === -1 || t('circleForm.linkTooLong', { number: index + 1, maxLength: MAX_LINK_LENGTH });
  }

  const { value: links, error, setValue } = useFormField(name, { validate: validateLinks });
  const changeLink = (linkIndex, text) =>
    setValue(links.map((link, index) => (index === linkIndex ? text : link)));
  const removeLink = (linkIndex) => setValue(links.filter((_, index) => index !== linkIndex));

  return (
    <FieldGroup error={error}>
      <View style={styles.list}>
        {links.map((link, index) => (
          <View key={index} style={styles.row}>
            <TextField
              label={t('circleForm.link', { number: index + 1 })}
              value={link}
              inputMode="url"
              autoCapitalize="none"
              autoCorrect={false}
              style={styles.input}
              onChangeText={(text) => changeLink(index, text)}
            />
            <IconButton
              icon="x"
              label={t('circleForm.removeLink', { number: index + 1 })}
              style={styles.remove}
              onPress={() => removeLink(index)}
            />
          </View>
        ))}
        {links.length < MAX_LINK_COUNT && (
          <Button
            variant="secondary"
            isCompact
            icon="plus"
            label={t('circleForm.addLink')}
            onPress={() => setValue([...links, ''])}
          />
        )}
      </View>
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  input: { flex: 1 },
  remove: { marginBottom: (sizes.input - sizes.touchTarget) / 2 },
});
