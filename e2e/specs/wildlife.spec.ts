import { SurveyDetailPage } from '../pages/SurveyDetailPage';
import { SurveysPage } from '../pages/SurveysPage';
import { WildlifeStepPage } from '../pages/WildlifeStepPage';
import { WizardPage } from '../pages/WizardPage';
import { expect, test } from '../support/fixtures';

test('acceptance 6: a wildlife record is shown in the review and, after sync, in Survey detail', async ({
  page,
  signedInAccount,
}) => {
  const wizard = new WizardPage(page);
  const wildlife = new WildlifeStepPage(page);
  const surveys = new SurveysPage(page);
  await wizard.openNewSurvey();
  await wizard.fillUntilWildlife({ siteName: 'Salt Pier' });

  await wildlife.openAnimalSheet();
  await wildlife.typeSpecies('turtle');
  // This family is not in the bundled short list, so the server has answered.
  await expect(wildlife.getOption('Leatherback turtles')).toBeVisible();
  await wildlife.getOption('Green turtle').click();
  await wildlife.getOption('Entangled').click();
  await wildlife.openItemSheet();
  await wildlife.getOption('Fishing line').click();
  await wildlife.saveAnimal();

  await wizard.goToStep('review');
  await expect(page.getByText('1 × Green turtle').filter({ visible: true })).toBeVisible();
  await wizard.submitSurvey();
  await surveys.expectStatus('Salt Pier', 'Submitted');
  await surveys.openSurvey('Salt Pier');

  await expect(new SurveyDetailPage(page).content).toContainText(
    /1 × Green turtle\s*Entangled · Fishing line/,
  );
  const [survey] = await signedInAccount.listSurveys();
  expect(survey.wildlifeRecords).toMatchObject([
    { taxonId: 8469, status: 'entangled', count: 1, entanglingItemTypeId: 'fishing_line' },
  ]);
});
