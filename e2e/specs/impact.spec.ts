import { ImpactPage } from '../pages/ImpactPage';
import { SharePage } from '../pages/SharePage';
import { SignInPage } from '../pages/SignInPage';
import { WizardPage } from '../pages/WizardPage';
import { API_URL } from '../support/addresses';
import { expect, test } from '../support/fixtures';
import { ServerAccount } from '../support/ServerAccount';

test('acceptance 10: Share opens the share sheet with an image of the totals', async ({
  page,
  context,
  account,
}) => {
  const impact = new ImpactPage(page);
  const share = new SharePage(page);
  await account.createSurvey();
  await new SignInPage(page).signIn(account.email);
  await impact.openTab();
  await impact.expectUserTotal('Items', '12');
  await context.setOffline(true);

  await impact.openShareCard();
  const imageSize = await share.shareImage('card-acceptance');

  expect(imageSize).toEqual({ width: 1080, height: 1350 });
  await expect(share.card).toHaveText(
    'Clearfathom Test Diver has removed 12 items from the ocean Plastic 100% 1 survey 2.5 kg removed 200 m² surveyed',
    { useInnerText: true },
  );
});

test("another diver's submission moves the global totals live", async ({
  page,
  browser,
  account,
}) => {
  const impact = new ImpactPage(page);
  const otherAccount = await ServerAccount.signIn();
  await otherAccount.updateProfile({ displayName: 'Other Diver' });
  const otherPhone = await browser.newPage();
  await new SignInPage(otherPhone).signIn(otherAccount.email);
  await new WizardPage(otherPhone).openNewSurvey();
  await new WizardPage(otherPhone).fillSurvey();
  await new SignInPage(page).signIn(account.email);
  await impact.openTab();
  const previousItemCount = await impact.readGlobalTotal('Items');
  // From here on, only the socket can deliver totals.
  await page.route(`${API_URL}/impact`, (route) => route.abort());

  await new WizardPage(otherPhone).submitSurvey();

  // Parallel tests change the global totals too, so the expected value comes from the server.
  await expect(async () => {
    const { userTotals, globalTotals } = await otherAccount.getImpact();
    expect(userTotals.items).toBe(3);
    expect(globalTotals.items).not.toBe(previousItemCount);
    expect(await impact.readGlobalTotal('Items')).toBe(globalTotals.items);
  }).toPass();
  await impact.expectUserTotal('Items', '0');
  await otherPhone.close();
});

test('totals follow a submission without the socket', async ({ page, account }) => {
  const impact = new ImpactPage(page);
  await page.routeWebSocket(/\/ws$/, (socket) => socket.close());
  await new SignInPage(page).signIn(account.email);
  await impact.openTab();
  await impact.expectUserTotal('Items', '0');

  await new WizardPage(page).logSurvey();
  await impact.openTab();

  await impact.expectUserTotal('Items', '3');
});
