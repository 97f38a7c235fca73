import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const NAME_MISMATCH_RULE = 'label-content-name-mismatch';

/**
 * axe compares a control's name with only the fragments of its text that are on the screen. They
 * are not contiguous when a scroll view's edge cuts the control, so this compares the whole text.
 */
function isWholeTextInName(page: Page, selector: string): Promise<boolean> {
  return page.locator(selector).evaluate(control => {
    const [name = '', text = ''] = [control.ariaLabel, control.textContent].map(value =>
      value?.replace(/[^\p{L}\p{N}]/gu, ''),
    );
    return name.includes(text);
  });
}

/** Returns one line for each element with a serious or critical axe violation. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  // Legacy mode skips the extra page that only cross-origin frames need.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const lines: string[] = [];
  for (const { id, impact, nodes } of violations) {
    if (impact !== 'serious' && impact !== 'critical') {
      continue;
    }
    for (const { html, target } of nodes) {
      if (id !== NAME_MISMATCH_RULE || !(await isWholeTextInName(page, String(target)))) {
        lines.push(`${id}: ${html}`);
      }
    }
  }
  return lines;
}
