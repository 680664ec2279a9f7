import { ImpactPage } from '../pages/ImpactPage';
import { SurveysPage } from '../pages/SurveysPage';
import { captureState } from '../support/captureState';
import { expect, test } from '../support/fixtures';

test('an unknown route', async ({ page, signedInAccount: _ }) => {
  await page.goto('/no/such/screen');
  await page.getByText('Nothing down here').waitFor();
  await captureState(page, 'app-unknown-route');

  await page.getByRole('button', { name: 'Back to the start' }).click();
  await expect(new SurveysPage(page).emptyMessage).toBeVisible();
});

test('the error boundary', async ({ page, signedInAccount: _ }) => {
  // My Impact is the first screen to format a weight, which takes two fraction digits.
  await page.evaluate(() => {
    Intl.NumberFormat = new Proxy(Intl.NumberFormat, {
      construct(NumberFormat, [locale, options]) {
        if (options?.maximumFractionDigits === 2) throw new Error('Injected render error');
        return new NumberFormat(locale, options);
      },
    });
  });
  await new ImpactPage(page).openTab();
  await page.getByText('Something went wrong').waitFor();
  await captureState(page, 'app-error-boundary');
});
