import en from './en.json';
import ja from './ja.json';

/** Lists every key with its sorted placeholders. Japanese has no singular, so `_one` keys are left out. */
function listSignatures(messages, prefix = '') {
  return Object.entries(messages)
    .filter(([name]) => !name.endsWith('_one'))
    .flatMap(([name, value]) =>
      typeof value === 'string'
        ? `${prefix}${name} ${(value.match(/{{\w+/g) ?? []).sort()}`
        : listSignatures(value, `${prefix}${name}.`),
    );
}

test('English and Japanese have the same keys and placeholders', () => {
  expect(listSignatures(ja)).toEqual(listSignatures(en));
});
