import { getTileLayout } from './tileLayout';

test('a wide tile has its cut beside the text', () => {
  expect(getTileLayout(120, 56, true)).toMatchObject({ isRow: true, cutSize: { width: 35, height: 50 } });
});

test('a tall tile has its cut above one line of name', () => {
  expect(getTileLayout(80, 100, true)).toMatchObject({ isRow: false, nameLineCount: 1 });
});

test('without a cut the name takes the whole tile', () => {
  expect(getTileLayout(80, 100, false)).toMatchObject({ cutSize: null, nameLineCount: 4 });
});

test('a small tile keeps its cut and drops the name', () => {
  expect(getTileLayout(60, 36, true)).toMatchObject({ cutSize: { width: 21, height: 30 }, nameLineCount: 0 });
});

test('a tile as high as two lines still shows the name', () => {
  expect(getTileLayout(77, 26, false).nameLineCount).toBe(1);
});
