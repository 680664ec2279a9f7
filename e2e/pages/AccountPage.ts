import type { Page } from '@playwright/test';
import { SignInPage } from './SignInPage';

export class AccountPage {
  readonly dialog;

  constructor(private readonly page: Page) {
    this.dialog = page.getByRole('dialog');
  }

  async openTab() {
    await this.page.getByRole('tab', { name: 'Account' }).click();
  }

  getRow(title: string) {
    return this.page.getByRole('button', { name: title });
  }

  async openRow(title: string) {
    await this.getRow(title).click();
  }

  async pressDialogButton(name: string) {
    await this.dialog.getByRole('button', { name, exact: true }).click();
  }

  async selectSetting(title: 'Units' | 'Language' | 'Appearance', option: string) {
    await this.openRow(title);
    await this.dialog.getByRole('radio', { name: option }).click();
  }

  async changeName(displayName: string) {
    await this.openRow('Edit name');
    await this.dialog.getByRole('textbox', { name: 'Display name' }).fill(displayName);
    await this.pressDialogButton('Save');
  }

  async signOut() {
    await this.openRow('Sign out');
    await this.pressDialogButton('Sign out');
    await new SignInPage(this.page).emailField.waitFor();
  }

  async deleteAccount() {
    await this.openRow('Delete account');
    await this.pressDialogButton('Delete everything');
    await new SignInPage(this.page).emailField.waitFor();
  }
}
