import { formatByteCount } from './byteCount';

test.each([
  [0, '0\u00A0KB'],
  [1, '1\u00A0KB'],
  [13_107_200, '12.5\u00A0MB'],
  [1_288_490_189, '1.2\u00A0GB'],
])('formats %d bytes as %s', (byteCount, expected) => {
  expect(formatByteCount(byteCount)).toBe(expected);
});
