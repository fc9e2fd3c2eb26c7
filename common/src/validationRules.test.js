import { isKanaReading, parseInteger } from './validationRules';

test.each(['ヴァー・ミリオン', 'やまだ　たろう', 'ﾔﾏﾀﾞ', 'いすゞ', 'あ゛'])('"%s" is a reading', (text) => {
  expect(isKanaReading(text)).toBe(true);
});

test.each(['山田', 'yamada', '・ー', 'やまだ2', ''])('"%s" is not a reading', (text) => {
  expect(isKanaReading(text)).toBe(false);
});

test.each(['1200', ' 1,200 ', '１，２００'])('"%s" parses as 1200', (text) => {
  expect(parseInteger(text)).toBe(1200);
});

test.each(['', '-1', '1.5', '12,00', '1e3'])('"%s" is not an integer', (text) => {
  expect(parseInteger(text)).toBeNaN();
});
