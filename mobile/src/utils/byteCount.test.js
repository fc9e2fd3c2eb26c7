import { formatByteCount } from './byteCount';

test.each([
  [0, '0 KB'],
  [1, '1 KB'],
  [13_107_200, '12.5 MB'],
  [1_288_490_189, '1.2 GB'],
])('formats %d bytes as %s', (byteCount, expected) => {
  expect(formatByteCount(byteCount)).toBe(expected);
});
