import type { Locator, Page } from '@playwright/test';

import type { DevCommands } from '../../dev/controls/commands';

type Name = string | RegExp;

/** Drives the preview by the names that a screen reader would speak. */
export class AppPage {
  constructor(readonly page: Page) {}

  /** storage holds the preview's `dev.*` settings. */
  async openPreview(url: string, storage: Record<string, string>) {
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

  async pressButtons(...names: Name[]) {
    for (const name of names) await this.getControl(name).click();
  }

  async chooseOptions(...names: Name[]) {
    for (const name of names) await this.getControl(name, 'radio').click();
  }

  async chooseMenuItem(name: Name) {
    await this.pressButtons('More options');
    await this.getControl(name, 'menuitem').click();
  }

  async fillFields(textByLabel: Record<string, string>) {
    for (const [label, text] of Object.entries(textByLabel))
      await this.getControl(label, 'textbox').fill(text);
  }

  async openTab(name: string) {
    await this.getControl(new RegExp(`^${name}`), 'tab').click();
  }

  async openAnimal(tag: string) {
    await this.openTab('Herd');
    await this.fillFields({ 'Search animals': tag });
    await this.page.keyboard.press('Enter');
    await this.getControl('Edit animal').waitFor();
  }

  async chooseDrug(query: string, option: Name) {
    await this.pressButtons(/^Drug: /);
    await this.fillFields({ 'Generic or brand name': query });
    await this.pressButtons(option);
  }

  async pickFile(buttonName: string, file: Parameters<Locator['setInputFiles']>[0]) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.pressButtons(buttonName);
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
