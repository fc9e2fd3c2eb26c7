/** Desktop Chromium ignores `text-size-adjust` without this argument. */
export const FONT_SCALE_LAUNCH_ARGUMENT = '--blink-settings=textSizeAdjustEnabled=true';

/**
 * Runs in the browser before the app. Multiplies font size and line height by `fontScale`, as a phone's text size
 * setting does, within the limits of each text's `allowFontScaling` and `maxFontSizeMultiplier`.
 */
export function emulateFontScale(fontScale) {
  // react-native-web renders a Text with a `dir` attribute, and a nested Text as a span.
  const TEXT_SELECTOR = '#root :is([dir], span, input, textarea)';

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

  function scaleTextElements() {
    for (const element of document.querySelectorAll(TEXT_SELECTOR)) {
      element.style.textSizeAdjust = `${Math.min(fontScale, getMaxScale(element)) * 100}%`;
    }
  }

  new MutationObserver(scaleTextElements).observe(document, { childList: true, subtree: true });
}
