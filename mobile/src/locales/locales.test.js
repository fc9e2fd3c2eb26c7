import en from './en.json';
import ja from './ja.json';

/** Lists every key with its sorted placeholders, such as `common.dayNumber {{day}}`. */
function listSignatures(messages, prefix = '') {
  return Object.entries(messages).flatMap(([name, value]) => {
    if (typeof value !== 'string') return listSignatures(value, `${prefix}${name}.`);
    const placeholders = new Set(value.match(/{{(?!count)\w+/g));
    return [`${prefix}${name}`, ...[...placeholders].sort()].join(' ');
  });
}

test('English and Japanese have the same keys and placeholders', () => {
  expect(listSignatures(ja).sort()).toEqual(listSignatures(en).sort());
});
