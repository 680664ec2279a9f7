import { expect, type Page } from '@playwright/test';
import { readEmailCode } from '../support/ServerAccount';

export class SignInPage {
  readonly emailField;
  readonly codeField;
  readonly passkeyButton;
  readonly offlineMessage;

  constructor(private readonly page: Page) {
    this.emailField = page.getByRole('textbox', { name: 'E-mail' });
    this.codeField = page.getByRole('textbox', { name: '6-digit code' });
    this.passkeyButton = page.getByRole('button', { name: 'Sign in with a passkey' });
    this.offlineMessage = page
      .getByRole('alert')
      .getByText('Connect to sign in for the first time.');
  }

  async openApp() {
    await this.page.goto('/');
    await this.emailField.waitFor();
  }

  /** Opens the app and signs in to an account that already has a display name. */
  async signIn(email: string) {
    await this.openApp();
    await this.submitEmail(email);
    await this.enterMailedCode(email);
    await this.expectSignedIn();
  }

  async submitEmail(email: string) {
    await this.emailField.fill(email);
    await this.page.getByRole('button', { name: 'Send me a code' }).click();
  }

  async enterMailedCode(email: string) {
    await this.codeField.waitFor();
    await this.codeField.fill(await readEmailCode(email));
  }

  /** Resolves once the app has refused the code and cleared the field. */
  async enterWrongCode(email: string) {
    await this.codeField.waitFor();
    await this.codeField.fill((await readEmailCode(email)) === '000000' ? '111111' : '000000');
    await expect(this.codeField).toHaveValue('');
    await expect(this.page.getByRole('button', { name: 'Sign in', exact: true })).toBeEnabled();
  }

  async submitName(displayName: string) {
    await this.page.getByRole('textbox', { name: 'Display name' }).fill(displayName);
    await this.page.getByRole('button', { name: 'Continue' }).click();
  }

  async expectSignedIn() {
    await expect(this.page.getByRole('tab', { name: 'Surveys' })).toBeVisible();
  }
}
