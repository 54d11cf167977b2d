import type { Page } from '@playwright/test';

import { setDeviceLanguage, setFontScale } from './device-settings';
import { expect } from './fixtures';
import { expectAccessible } from './screenshots';
import { WATCH_SIZES } from '../../dev/watch/frame';

const SETTLE_MS = 400;

const [SMALL_SIZE, LARGE_SIZE] = WATCH_SIZES;
const DEFAULT_PROFILE = { size: SMALL_SIZE, languageTag: 'en-US', fontScale: 1 };

/** The default profile is last, so that a test continues in it. 1.24 is the largest text size of Wear OS. */
const WATCH_PROFILES = {
  large: { ...DEFAULT_PROFILE, size: LARGE_SIZE },
  spanish: { ...DEFAULT_PROFILE, languageTag: 'es-ES' },
  chinese: { ...DEFAULT_PROFILE, languageTag: 'zh-CN' },
  'large-text': { ...DEFAULT_PROFILE, fontScale: 1.24 },
  small: DEFAULT_PROFILE,
};

/** Writes screenshots/watch/<name>-<profile>.png for each profile, and checks its layout. */
export async function captureWatch(watch: Page, name: string) {
  for (const [profileName, { size, languageTag, fontScale }] of Object.entries(WATCH_PROFILES)) {
    await watch.setViewportSize({ width: size, height: size });
    await setDeviceLanguage(watch, languageTag);
    await setFontScale(watch, fontScale);
    await watch.waitForTimeout(SETTLE_MS);
    await watch.screenshot({ path: `screenshots/watch/${name}-${profileName}.png` });
    expect.soft(await watch.evaluate(findLayoutProblems), `${name} in ${profileName}`).toEqual([]);
  }
  await expectAccessible(watch, name);
}

/**
 * Runs in the page. Lists touch targets under 48 points, and controls and lines of text that cross
 * the round edge. What can scroll is judged as near the centre as it can get.
 */
function findLayoutProblems(): string[] {
  const radius = window.innerWidth / 2;
  const root = document.getElementById('root')!;
  const problems: string[] = [];

  function isInsideScreen(element: Element, box: DOMRect, cornerRadius: number): boolean {
    let offsetY = (box.top + box.bottom) / 2 - radius;
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      if (getComputedStyle(parent).overflowY !== 'auto') continue;
      const maxScroll = parent.scrollHeight - parent.clientHeight - parent.scrollTop;
      offsetY -= Math.min(Math.max(offsetY, -parent.scrollTop), maxScroll);
    }
    const x = Math.max(radius - box.left, box.right - radius) - cornerRadius;
    return Math.hypot(x, Math.abs(offsetY) + box.height / 2 - cornerRadius) + cornerRadius <= radius;
  }

  for (const control of root.querySelectorAll<HTMLElement>('[role=button], [role=radio]')) {
    const label = control.ariaLabel ?? control.textContent;
    const box = control.getBoundingClientRect();
    if (Math.min(control.offsetWidth, control.offsetHeight) < 48) problems.push(`small target: ${label}`);
    if (!isInsideScreen(control, box, box.height / 2)) problems.push(`clipped control: ${label}`);
  }
  for (const text of root.querySelectorAll('[dir=auto]:not([role=button] *, [role=radio] *)')) {
    const range = document.createRange();
    range.selectNodeContents(text);
    // A line's box has empty corners above and below its glyphs.
    const isClipped = [...range.getClientRects()].some((line) => !isInsideScreen(text, line, 4));
    if (isClipped) problems.push(`clipped text: ${text.textContent}`);
  }
  return problems;
}
