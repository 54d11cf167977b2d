import type { Page } from '@playwright/test';

/** Changes the device's language while the app runs. */
export async function setDeviceLanguage(page: Page, languageTag: string) {
  await page.evaluate((tag) => {
    Object.defineProperty(navigator, 'languages', { value: [tag], configurable: true });
    dispatchEvent(new Event('languagechange'));
  }, languageTag);
}

interface Hook {
  next?: Hook | null;
  memoizedState?: { fontScale?: number } | null;
  queue?: { dispatch?: (update: (state: object) => object) => void } | null;
}

interface Fiber {
  return: Fiber | null;
  child: Fiber | null;
  sibling: Fiber | null;
  stateNode: { current: Fiber };
  memoizedState: Hook | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/** Changes the fontScale in the state of each mounted useWindowDimensions, which react-native-web fixes at 1. */
async function setWindowFontScale(page: Page, fontScale: number) {
  await page.evaluate(async (scale) => {
    const rootEntry = Object.entries(document.getElementById('root')!).find(([key]) =>
      key.startsWith('__reactContainer$'),
    );
    const fibers: (Fiber | null)[] = [(rootEntry![1] as Fiber).stateNode.current];
    for (const fiber of fibers) {
      if (!fiber) continue;
      fibers.push(fiber.child, fiber.sibling);
      for (let hook: Hook['next'] = fiber.memoizedState; hook; hook = hook.next) {
        const currentScale = hook.memoizedState?.fontScale;
        if (currentScale && currentScale !== scale) hook.queue?.dispatch?.((state) => ({ ...state, fontScale: scale }));
      }
    }
    await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
  }, fontScale);
}

/**
 * Scales the text on screen as a phone's text size setting does, which react-native-web lacks. It honours
 * allowFontScaling and maxFontSizeMultiplier. A fontScale of 1 restores the sizes.
 */
export async function setFontScale(page: Page, fontScale: number) {
  await setWindowFontScale(page, fontScale);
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
