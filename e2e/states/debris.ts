import type { DebrisStepPage } from '../pages/DebrisStepPage';
import { WizardPage } from '../pages/WizardPage';
import { captureState } from '../support/captureState';
import { test } from '../support/fixtures';

let debris: DebrisStepPage;

test.beforeEach(async ({ page, signedInAccount: _account }) => {
  const wizard = new WizardPage(page);
  await wizard.openNewSurvey();
  await wizard.goToStep('debris');
  debris = wizard.debris;
});

test('debris catalogue', async ({ page }) => {
  await debris.selectFilter('Counted');
  await captureState(page, 'debris-nothing-counted');

  await debris.selectFilter('Most found');
  await debris.enterSampleCounts();
  await debris.setWeight('6.4');
  await captureState(page, 'debris-most-found');

  await debris.getItem('Fishing line').typeCount(24);
  await captureState(page, 'debris-typing-a-count');
  await debris.tapSheetButton('Add');

  await debris.selectFilter('Fishing gear');
  await captureState(page, 'debris-group');

  await debris.searchField.fill('bottle');
  await captureState(page, 'debris-search');

  await debris.searchField.fill('Umbrella');
  await captureState(page, 'debris-no-match');
});

test('other items, weight and debris-free', async ({ page }) => {
  await debris.getItem('Drink can').setCount(8);
  await debris.selectFilter('Counted');
  await debris.addOtherItem('Beach umbrella');
  await debris.openOtherItem('Kettle');
  await captureState(page, 'debris-other-item-sheet');
  await debris.tapSheetButton('Add item');
  await captureState(page, 'debris-other-items');

  await debris.summary.click();
  await debris.weightField.fill('1,250');
  await captureState(page, 'debris-weight-ambiguous');
  await debris.weightField.fill('1.25');
  await captureState(page, 'debris-weight');
  await debris.tapSheetButton('Done');

  await debris.debrisFreeSwitch.click();
  await captureState(page, 'debris-free-confirmation');
  await debris.tapSheetButton('Clear and continue');
  await captureState(page, 'debris-free');
});
