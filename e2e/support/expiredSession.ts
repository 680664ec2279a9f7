import type { Page } from '@playwright/test';
import { SignInPage } from '../pages/SignInPage';
import type { ServerAccount } from './ServerAccount';

/** Signs the app in, revokes its session on the server, and restarts the app. */
export async function startWithExpiredSession(page: Page, account: ServerAccount) {
  const [response] = await Promise.all([
    page.waitForResponse('**/auth/email/verify', { timeout: 0 }),
    new SignInPage(page).signIn(account.email),
  ]);
  const { refreshToken } = await response.json();
  await account.client.POST('/auth/signout', { body: { refreshToken } });
  await page.reload();
}
