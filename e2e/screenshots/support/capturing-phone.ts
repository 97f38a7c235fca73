import { expect } from '@playwright/test';
import { findAccessibilityViolations } from '../../support/accessibility';
import { Phone, type PickedFile } from '../../support/phone';
import type { CapturedState } from './contact-sheets';
import { findSmallTargets, waitForLayout } from './page-checks';
import { t, variant } from './variant';

const REGULAR_VIEWPORT = { width: 390, height: 844 };
export const SMALL_VIEWPORT = { width: 320, height: 568 };

/** The checks are slow, so they run once for each viewport and once for each colour scheme. */
const APPEARANCES = [
  { viewport: REGULAR_VIEWPORT, colorScheme: 'light', isChecked: true },
  { viewport: REGULAR_VIEWPORT, colorScheme: 'dark', isChecked: false },
  { viewport: SMALL_VIEWPORT, colorScheme: 'light', isChecked: false },
  { viewport: SMALL_VIEWPORT, colorScheme: 'dark', isChecked: true },
] as const;

/** A phone in the variant's language and text scale, whose states can be captured. */
export class CapturingPhone extends Phone {
  readonly states: CapturedState[] = [];

  override launch(): Promise<void> {
    return super.launch(variant);
  }

  override async openNote(title: string): Promise<void> {
    await this.getNoteCard(title).click();
    await expect(this.page.getByRole('tab', { name: t('note:tabs.timestamps') })).toBeVisible();
  }

  override async openTab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();
  }

  override async pickFile(file: PickedFile): Promise<void> {
    await super.pickFile(file, t('import'));
  }

  /** Presses the last button whose name contains `text`. */
  async pressRow(text: string): Promise<void> {
    await this.page.getByRole('button', { name: text }).last().click();
  }

  async closeSheet(): Promise<void> {
    await this.page
      .getByRole('dialog')
      .getByRole('button', { name: t('common:close'), exact: true })
      .click();
    await expect(this.page.locator('[role=dialog]')).toHaveCount(0);
  }

  async waitForText(text: string): Promise<void> {
    await expect(this.page.getByText(text).filter({ visible: true }).last()).toBeVisible();
  }

  /** Scrolls the list at the centre of the screen. */
  async scrollBy(distance: number): Promise<void> {
    await this.page.mouse.move(REGULAR_VIEWPORT.width / 2, REGULAR_VIEWPORT.height / 2);
    await this.page.mouse.wheel(0, distance);
  }

  /** Waits for `expectedText`, then photographs and checks the screen in every appearance. */
  async capture(name: string, expectedText: string): Promise<void> {
    const { page } = this;
    await this.waitForText(expectedText);
    await page.mouse.move(0, 0);
    const images: Buffer[] = [];
    const findings: string[] = [];
    for (const { viewport, colorScheme, isChecked } of APPEARANCES) {
      await page.setViewportSize(viewport);
      await page.emulateMedia({ colorScheme });
      await waitForLayout(page);
      images.push(await page.screenshot());
      if (isChecked) {
        findings.push(...(await findSmallTargets(page)));
        findings.push(...(await findAccessibilityViolations(page)));
      }
    }
    this.states.push({ name, images });
    expect.soft([...new Set(findings)], `accessibility of "${name}"`).toEqual([]);
    await page.setViewportSize(REGULAR_VIEWPORT);
    await page.emulateMedia({ colorScheme: 'light' });
    await waitForLayout(page);
  }
}
