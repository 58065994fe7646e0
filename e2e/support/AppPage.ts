import type { Locator, Page } from '@playwright/test';

import type { DevCommands } from '../../dev/controls/commands';

type Name = string | RegExp;

/** Drives the preview by the names that a screen reader would speak. */
export class AppPage {
  constructor(readonly page: Page) {}

  /** storage holds the preview's `dev.*` settings. */
  async open(url: string, storage: Record<string, string>) {
    await this.page.addInitScript(
      (items) => {
        for (const [key, value] of Object.entries(items)) localStorage[key] ??= value;
      },
      { 'dev.hidesControls': 'true', ...storage },
    );
    await this.page.goto(url);
    await this.page.getByRole('tablist').waitFor();
  }

  /** Of several matches the last, which is that of the topmost sheet or dialog. */
  getControl(name: Name, role: Parameters<Page['getByRole']>[0] = 'button'): Locator {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  getText(text: Name): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).last();
  }

  async press(...names: Name[]) {
    for (const name of names) await this.getControl(name).click();
  }

  async choose(...names: Name[]) {
    for (const name of names) await this.getControl(name, 'radio').click();
  }

  async chooseMenuItem(name: Name) {
    await this.press('More options');
    await this.getControl(name, 'menuitem').click();
  }

  async fill(textByLabel: Record<string, string>) {
    for (const [label, text] of Object.entries(textByLabel))
      await this.getControl(label, 'textbox').fill(text);
  }

  async openTab(name: string) {
    await this.getControl(new RegExp(`^${name}`), 'tab').click();
  }

  async openAnimal(tag: string) {
    await this.openTab('Herd');
    await this.fill({ 'Search animals': tag });
    await this.page.keyboard.press('Enter');
    await this.getControl('Edit animal').waitFor();
  }

  async chooseDrug(query: string, option: Name) {
    await this.press(/^Drug: /);
    await this.fill({ 'Generic or brand name': query });
    await this.press(option);
  }

  async pickFile(buttonName: string, file: Parameters<Locator['setInputFiles']>[0]) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.press(buttonName);
    await (await chooser).setFiles(file);
  }

  async scrollTo(text: Name) {
    await this.getText(text).evaluate((element) => {
      element.style.scrollMarginTop = '16px';
      element.scrollIntoView();
    });
  }

  async runCommand<Command extends keyof DevCommands>(
    command: Command,
    ...args: Parameters<DevCommands[Command]>
  ) {
    await this.page.evaluate(`devCommands.${command}(...${JSON.stringify(args)})`);
  }
}
