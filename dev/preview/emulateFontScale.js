import { Dimensions } from 'react-native';

/**
 * react-native-web has no system font scale. This reports `fontScale` to the app and enlarges each
 * text element as a phone would, honouring `maxFontSizeMultiplier` and `allowFontScaling`.
 */
export function emulateFontScale(fontScale) {
  const scaledElements = new WeakSet();

  function getMaxScale(element) {
    const fiberKey = Object.keys(element).find(key => key.startsWith('__reactFiber'));
    // The props stand on the components between this DOM element and its parent element.
    for (
      let fiber = element[fiberKey].return;
      fiber && typeof fiber.type !== 'string';
      fiber = fiber.return
    ) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false || maxFontSizeMultiplier) {
        return allowFontScaling === false ? 1 : maxFontSizeMultiplier;
      }
    }
    return Infinity;
  }

  function scaleNewElements() {
    const measurements = [
      ...document.querySelectorAll(
        '#root [dir="auto"], [aria-modal] [dir="auto"], [dir="auto"] span',
      ),
    ]
      .filter(element => !scaledElements.has(element))
      .map(element => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
      });
    for (const { element, fontSize, lineHeight } of measurements) {
      const scale = Math.min(fontScale, getMaxScale(element));
      scaledElements.add(element);
      Object.assign(element.style, {
        fontSize: `${fontSize * scale}px`,
        lineHeight: `${lineHeight * scale}px`,
      });
    }
  }

  function reportFontScale() {
    Dimensions.get('window').fontScale = fontScale;
  }

  reportFontScale();
  // A resize replaces the dimensions object.
  Dimensions.addEventListener('change', reportFontScale);
  new MutationObserver(scaleNewElements).observe(document.body, { childList: true, subtree: true });
}
