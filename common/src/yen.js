const integerFormat = new Intl.NumberFormat('en-US');

/** Formats `amountYen` as `¥14,000`. Both languages use this form. */
export function formatYen(amountYen) {
  return `¥${integerFormat.format(amountYen)}`;
}
