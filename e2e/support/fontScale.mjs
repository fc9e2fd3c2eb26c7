/**
 * Runs in the browser before the app. Multiplies font size and line height by `fontScale`, as a phone's text size
 * setting does, within the limits of each text's `allowFontScaling` and `maxFontSizeMultiplier`.
 */
export function emulateFontScale(fontScale) {
  // react-native-web renders a Text with a `dir` attribute, and a nested Text as a span. Sheets are outside #root.
  const TEXT_SELECTOR = 'body :is([dir], span, input, textarea)';
  const scaledElements = new WeakSet();

  // react-native-web passes neither prop to the DOM, so they are read from the components that rendered `element`.
  function getMaxScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
    let fiber = element[fiberKey]?.return;
    while (fiber && typeof fiber.type !== 'string') {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
      fiber = fiber.return;
    }
    return Infinity;
  }

  function getScaledStyle(element) {
    const scale = Math.min(fontScale, getMaxScale(element));
    const { fontSize, lineHeight } = getComputedStyle(element);
    return {
      fontSize: `calc(${fontSize} * ${scale})`,
      lineHeight: lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${scale})`,
    };
  }

  function scaleTextElements() {
    const elements = [...document.querySelectorAll(TEXT_SELECTOR)].filter(
      (element) => !scaledElements.has(element),
    );
    // All styles are read first, so that a nested Text does not inherit a size that is already scaled.
    const styles = elements.map(getScaledStyle);
    elements.forEach((element, index) => {
      Object.assign(element.style, styles[index]);
      scaledElements.add(element);
    });
  }

  new MutationObserver(scaleTextElements).observe(document, { childList: true, subtree: true });
}
