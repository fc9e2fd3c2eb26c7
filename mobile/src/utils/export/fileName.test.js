import { createFileName } from './fileName';

test.each([
  ['コミック　マーケット１０８', 'Meguri-コミック-マーケット108.pdf'],
  ['../A/B: 100%?', 'Meguri-A-B-100.pdf'],
  ['★', 'Meguri.pdf'],
])('the file name for %j is %j', (eventName, expected) => {
  expect(createFileName(eventName, 'pdf')).toBe(expected);
});
