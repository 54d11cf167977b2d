import type { Page } from '@playwright/test';

/** Changes the device's language while the app runs. */
export async function setDeviceLanguage(page: Page, languageTag: string) {
  await page.evaluate((tag) => {
    Object.defineProperty(navigator, 'languages', { value: [tag], configurable: true });
    dispatchEvent(new Event('languagechange'));
  }, languageTag);
}

interface Fiber {
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/**
 * Scales the text on screen as a phone's text size setting does, which react-native-web lacks. It honours
 * allowFontScaling and maxFontSizeMultiplier. A fontScale of 1 restores the sizes.
 */
export async function setFontScale(page: Page, fontScale: number) {
  await page.evaluate((scale) => {
    const getScale = (element: Element) => {
      const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
      for (let fiber = fiberEntry?.[1] as Fiber | null; fiber; fiber = fiber.return) {
        if (fiber.memoizedProps?.allowFontScaling === false) return 1;
        const maxScale = fiber.memoizedProps?.maxFontSizeMultiplier;
        if (maxScale) return Math.min(scale, maxScale);
      }
      return scale;
    };

    // An animation overrides a style without changing it, so React's own styles stay intact.
    for (const animation of document.getAnimations()) if (animation.id === 'font-scale') animation.cancel();
    if (scale === 1) return;
    const texts = [...document.querySelectorAll('[dir=auto], [dir=auto] :is(span, a), input, textarea')];
    const keyframes = texts.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const scaleLength = (length: string) =>
        length === 'normal' ? length : `${parseFloat(length) * getScale(element)}px`;
      return { fontSize: scaleLength(fontSize), lineHeight: scaleLength(lineHeight) };
    });
    texts.forEach((element, index) => element.animate(keyframes[index] ?? {}, { id: 'font-scale', fill: 'forwards' }));
  }, fontScale);
}
