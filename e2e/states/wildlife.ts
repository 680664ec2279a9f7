import { WildlifeStepPage } from '../pages/WildlifeStepPage';
import { WizardPage } from '../pages/WizardPage';
import { captureState } from '../support/captureState';
import { test } from '../support/fixtures';

test('Wildlife', async ({ page, context, signedInAccount: _ }) => {
  const wizard = new WizardPage(page);
  const wildlife = new WildlifeStepPage(page);
  await wizard.openNewSurvey();
  await wizard.goToStep('wildlife');
  await captureState(page, 'wildlife-empty');

  await page.route('**/taxa?q=ray', () => {});
  await wildlife.openAnimalSheet();
  await wildlife.typeSpecies('ray');
  await captureState(page, 'wildlife-searching');

  await wildlife.typeSpecies('turtle');
  await wildlife.getOption('Leatherback turtles').waitFor();
  await captureState(page, 'wildlife-results');

  await wildlife.getOption('Green turtle').click();
  await wildlife.openItemSheet();
  await captureState(page, 'wildlife-entangling-item');

  await wildlife.getOption('Fishing line').click();
  await wildlife.getOption('Unharmed').click();
  await wildlife.saveAnimal();
  await context.setOffline(true);
  await wildlife.openAnimalSheet();
  await wildlife.typeSpecies('Caribbean sharpnose pufferfish, juvenile');
  await captureState(page, 'wildlife-offline');

  await wildlife.getOption('Use').click();
  await wildlife.getOption('Dead').click();
  await captureState(page, 'wildlife-free-text');

  await wildlife.saveAnimal();
  await captureState(page, 'wildlife-records');

  await page.getByRole('button', { name: '1 × Green turtle' }).click();
  await captureState(page, 'wildlife-edit-and-remove');
});
