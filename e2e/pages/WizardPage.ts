import { expect, type Page } from '@playwright/test';
import { DebrisStepPage } from './DebrisStepPage';
import { DiveStepPage } from './DiveStepPage';
import { ReviewStepPage } from './ReviewStepPage';
import { SiteStepPage } from './SiteStepPage';

const STEP_NUMBERS = { site: 1, dive: 2, debris: 3, wildlife: 4, review: 5 };
type Step = keyof typeof STEP_NUMBERS;

interface SurveyOptions {
  siteName?: string;
  isDebrisFree?: boolean;
}

export class WizardPage {
  readonly site;
  readonly dive;
  readonly debris;
  readonly review;
  readonly progress;

  constructor(private readonly page: Page) {
    this.site = new SiteStepPage(page);
    this.dive = new DiveStepPage(page);
    this.debris = new DebrisStepPage(page);
    this.review = new ReviewStepPage(page);
    this.progress = page.getByText(/^Step \d of 5/).filter({ visible: true });
  }

  async openNewSurvey() {
    await this.page.getByRole('tab', { name: 'New Survey' }).click();
    await this.expectStep('site');
  }

  async expectStep(step: Step) {
    await expect(this.progress).toContainText(`Step ${STEP_NUMBERS[step]}`);
  }

  async tapNext() {
    await this.page.getByRole('button', { name: 'Next', exact: true }).click();
  }

  async tapBack() {
    await this.page.getByRole('button', { name: 'Back', exact: true }).click();
  }

  async closeWizard() {
    await this.page.getByRole('button', { name: 'Close survey' }).click();
  }

  /** Taps Next until step is shown. */
  async goToStep(step: Step) {
    const currentNumber = Number((await this.progress.innerText()).match(/\d/)?.[0]);
    for (let number = currentNumber + 1; number <= STEP_NUMBERS[step]; number++) {
      await this.tapNext();
      await expect(this.progress).toContainText(`Step ${number}`);
    }
  }

  /** Enters 200 m², 45 min and, unless isDebrisFree, 3 fishing line. */
  async fillUntilWildlife({ siteName = 'Salt Pier', isDebrisFree = false }: SurveyOptions = {}) {
    await this.site.fillSiteByHand({ name: siteName });
    await this.goToStep('dive');
    await this.dive.fillDive();
    await this.goToStep('debris');
    if (isDebrisFree) {
      await this.debris.debrisFreeSwitch.click();
    } else {
      await this.debris.getItem('Fishing line').setCount(3);
    }
    await this.goToStep('wildlife');
  }

  async fillSurvey(options?: SurveyOptions) {
    await this.fillUntilWildlife(options);
    await this.goToStep('review');
  }

  /** Ends on the Surveys list. */
  async submitSurvey() {
    await this.review.submitButton.click();
    await expect(this.page.getByRole('tab', { name: 'Surveys', selected: true })).toBeVisible();
  }

  async logSurvey(options?: SurveyOptions) {
    await this.openNewSurvey();
    await this.fillSurvey(options);
    await this.submitSurvey();
  }
}
