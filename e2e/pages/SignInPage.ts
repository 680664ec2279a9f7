import { expect, type Page } from '@playwright/test';
import { readEmailCode } from '../support/ServerAccount';

export class SignInPage {
  constructor(private readonly page: Page) {}

  /** Opens the app and signs in to an account that already has a display name. */
  async signIn(email: string) {
    await this.page.goto('/');
    await this.page.getByRole('textbox', { name: 'E-mail' }).fill(email);
    await this.page.getByRole('button', { name: 'Send me a code' }).click();
    const codeField = this.page.getByRole('textbox', { name: '6-digit code' });
    await codeField.waitFor();
    await codeField.fill(await readEmailCode(email));
    await expect(this.page.getByRole('tab', { name: 'Surveys' })).toBeVisible();
  }
}
