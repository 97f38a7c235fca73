import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;
const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'slider', 'switch', 'tab'];
const CONTROL_SELECTOR = [
  'a[href], button, input, textarea',
  ...CONTROL_ROLES.map(role => `[role=${role}]`),
].join(', ');

/** Returns one line for each visible control that is narrower or lower than 44 points. */
export function findSmallTargets(page: Page): Promise<string[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls, minSize) =>
      controls
        .filter(control => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
        .flatMap(control => {
          const { width, height } = control.getBoundingClientRect();
          const name = control.ariaLabel ?? control.textContent;
          const isSmall = Math.round(Math.min(width, height)) < minSize;
          return isSmall ? [`target-size: "${name}" is ${width} × ${height}`] : [];
        }),
    MIN_TARGET_SIZE,
  );
}

/** Resolves after five frames without a DOM change, or after 30 frames on an animated screen. */
export async function waitForLayout(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await document.fonts.ready;
    let unchangedFrameCount = 0;
    const observer = new MutationObserver(() => (unchangedFrameCount = 0));
    observer.observe(document, { subtree: true, childList: true, attributes: true });
    for (let frameCount = 0; frameCount < 30 && unchangedFrameCount < 5; frameCount++) {
      await new Promise(requestAnimationFrame);
      unchangedFrameCount++;
    }
    observer.disconnect();
  });
}
