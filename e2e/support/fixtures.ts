import { test as baseTest, expect, type BrowserContext } from '@playwright/test';
import { SignInPage } from '../pages/SignInPage';
import { API_URL, PREVIEW_URL, USES_DEV_SERVERS } from './addresses';
import { ServerAccount } from './ServerAccount';

const METRO_SOCKET_PATTERN = /\/(hot|message)$/;

/** Blocks requests to any origin but our own two, and returns the list that records them. */
async function blockOutsideRequests(context: BrowserContext) {
  const blockedUrls: string[] = [];
  await context.route(
    (url) => url.protocol.startsWith('http') && ![API_URL, PREVIEW_URL].includes(url.origin),
    (route) => {
      blockedUrls.push(route.request().url());
      return route.abort();
    },
  );
  return blockedUrls;
}

interface Fixtures {
  /** A new account named "Test Diver". The app is not signed in to it. */
  account: ServerAccount;
  /** The same account, with the app signed in to it and showing the Surveys tab. */
  signedInAccount: ServerAccount;
}

/** Every test fails on an uncaught error or an attempted request to an outside origin. */
export const test = baseTest.extend<Fixtures>({
  context: async ({ context }, provideFixture) => {
    const blockedUrls = await blockOutsideRequests(context);
    const uncaughtErrors: Error[] = [];
    context.on('weberror', (webError) => uncaughtErrors.push(webError.error()));
    if (USES_DEV_SERVERS) {
      // Saving a source file would otherwise reload the page in the middle of a test.
      await context.routeWebSocket(METRO_SOCKET_PATTERN, () => {});
    }

    await provideFixture(context);

    expect(blockedUrls).toEqual([]);
    expect(uncaughtErrors).toEqual([]);
  },

  account: async ({}, provideFixture) => {
    const account = await ServerAccount.signIn();
    await account.updateProfile({ displayName: 'Test Diver' });
    await provideFixture(account);
  },

  signedInAccount: async ({ page, account }, provideFixture) => {
    await new SignInPage(page).signIn(account.email);
    await provideFixture(account);
  },
});

export { expect };
