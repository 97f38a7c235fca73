import { expect, type Locator, type Page } from '@playwright/test';
import type { Scenario, ScenarioStore, TestLogin } from '@sayline/dev/devices/scenario';

declare global {
  interface Window {
    /** Set by the preview's entry point. */
    scenario: ScenarioStore;
  }
}

const LONG_PRESS_MS = 900;

interface LaunchOptions {
  language?: string;
  textScale?: number;
}

export interface PickedFile {
  name: string;
  buffer: Buffer;
}

/** The steps that several specs share. Names are the app's English labels. */
export class Phone {
  constructor(
    readonly page: Page,
    private readonly apiBaseUrl: string,
  ) {}

  /** Starts the app with whatever the phone has stored. */
  async launch({ language = 'en-US', textScale = 1 }: LaunchOptions = {}): Promise<void> {
    const query = new URLSearchParams({
      api: this.apiBaseUrl,
      language,
      textScale: `${textScale}`,
    });
    await this.page.goto(`phone.html?${query}`);
    await expect(this.page.getByRole('heading').first()).toBeVisible();
  }

  /** Kills the app and starts it again. Stored data and the scenario stay. */
  async restart(): Promise<void> {
    await this.page.reload();
    await expect(this.page.getByRole('heading').first()).toBeVisible();
  }

  /** Launches the app and signs in, which ends on the Notes tab. */
  async signIn(login: TestLogin): Promise<void> {
    await this.launch();
    await this.setScenario({ login });
    await this.page.getByRole('button', { name: 'Google' }).click();
    await expect(this.page.getByRole('tablist')).toBeVisible();
  }

  async setScenario(changes: Partial<Scenario>): Promise<void> {
    await this.page.evaluate(state => window.scenario.setState(state), changes);
  }

  getButton(name: string): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  async pressButton(name: string): Promise<void> {
    await this.getButton(name).click();
  }

  async longPress(control: Locator): Promise<void> {
    await control.click({ delay: LONG_PRESS_MS });
  }

  async swipeLeft(control: Locator): Promise<void> {
    await control.hover({ position: { x: 300, y: 20 } });
    const { y } = await control.evaluate(element => element.getBoundingClientRect().toJSON());
    await this.page.mouse.down();
    await this.page.mouse.move(100, y + 20, { steps: 10 });
    await this.page.mouse.up();
  }

  /** Selects a tab of the tab bar or of Note Detail. */
  async openTab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }

  /** A card's accessible name is "<title>, <excerpt>, <date and duration>, <tags>, <status>". */
  getNoteCard(title: string): Locator {
    return this.page.getByRole('button', { name: `${title}, ` });
  }

  async openNote(title: string): Promise<void> {
    await this.getNoteCard(title).click();
    await expect(this.page.getByRole('tab', { name: 'Timestamps' })).toBeVisible();
  }

  /** Presses Import and picks `file`, which ends on the Import screen. */
  async pickFile(file: PickedFile, buttonName = 'Import'): Promise<void> {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressButton(buttonName);
    await (await fileChooser).setFiles({ ...file, mimeType: 'application/octet-stream' });
  }

  /** Imports `file` with the default language. */
  async importFile(file: PickedFile): Promise<void> {
    await this.pickFile(file);
    await this.pressButton('Transcribe');
  }
}
