import { CountControl } from '../pages/CountControl';
import { SignInPage } from '../pages/SignInPage';
import { WizardPage } from '../pages/WizardPage';
import { captureState } from '../support/captureState';
import { test } from '../support/fixtures';

test('dive details', async ({ page, signedInAccount: _account }) => {
  const wizard = new WizardPage(page);
  await wizard.openNewSurvey();
  await wizard.goToStep('dive');
  await captureState(page, 'dive-defaults');

  await wizard.dive.fillDive({ duration: '52', maxDepth: '14.5' });
  await new CountControl(page, 'Participants').setCount(12);
  await wizard.dive.noteField.fill('Most of the line was wrapped round the northern pilings.');
  await captureState(page, 'dive-typing');

  // The picker offers no future date, so this error needs a clock that was set back.
  await page.clock.setSystemTime(Date.now() - 2 * 24 * 60 * 60 * 1000);
  await wizard.dive.noteField.fill('Strong current. '.repeat(130));
  await wizard.dive.fillDive({ duration: '700', minDepth: '4 m', maxDepth: '75' });
  await captureState(page, 'dive-errors');
});

test('dive details in imperial units', async ({ page, account }) => {
  const wizard = new WizardPage(page);
  await account.updateProfile({ units: 'imperial' });
  await new SignInPage(page).signIn(account.email);
  await wizard.openNewSurvey();
  await wizard.goToStep('dive');
  await wizard.dive.fillDive({ minDepth: '15', maxDepth: '33' });
  await captureState(page, 'dive-imperial');

  await wizard.dive.fillDive({ minDepth: '40', maxDepth: '33' });
  await captureState(page, 'dive-depth-order');
});
