import type { Page } from '@playwright/test';

export class SurveyDetailPage {
  /** The scrolling body, which leaves out the tab behind the screen. */
  readonly content;

  constructor(private readonly page: Page) {
    this.content = page.getByTestId('survey-detail').filter({ visible: true });
  }

  async selectAction(name: 'Edit survey' | 'Survey this site again' | 'Delete survey') {
    await this.page.getByRole('button', { name: 'More actions' }).click();
    await this.page.getByRole('dialog').getByRole('button', { name }).click();
  }

  async deleteSurvey() {
    await this.selectAction('Delete survey');
    await this.page.getByRole('button', { name: 'Delete', exact: true }).click();
  }

  async openShareCard() {
    await this.page.getByRole('button', { name: 'Share survey' }).click();
  }

  async closeSheet() {
    await this.page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  }

  async navigateBack() {
    await this.page.getByRole('button', { name: 'Back', exact: true }).click();
  }
}
