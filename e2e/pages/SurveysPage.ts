import { expect, type Page } from '@playwright/test';

type StatusLabel = 'Draft' | 'Queued' | 'Uploading' | 'Submitted' | 'Failed';

export class SurveysPage {
  readonly emptyMessage;
  readonly cards;

  constructor(private readonly page: Page) {
    this.emptyMessage = page.getByText('No surveys yet — log your first dive.');
    this.cards = page.getByTestId('survey-card').filter({ visible: true });
  }

  async openTab() {
    await this.page.getByRole('tab', { name: 'Surveys' }).click();
  }

  getCard(siteName: string) {
    return this.cards.filter({ hasText: siteName });
  }

  async expectStatus(siteName: string, status: StatusLabel) {
    await expect(this.getCard(siteName).getByText(status, { exact: true })).toBeVisible();
  }

  /** Opens Survey detail. */
  async openSurvey(siteName: string) {
    await this.getCard(siteName).getByRole('button', { name: siteName }).first().click();
  }

  async resumeDraft(siteName: string) {
    await this.getCard(siteName).getByRole('button', { name: 'Continue at step' }).click();
  }

  async retrySurvey(siteName: string) {
    await this.getCard(siteName).getByRole('button', { name: 'Retry' }).click();
  }

  async searchSurveys(query: string) {
    await this.page.getByRole('button', { name: 'Search surveys' }).click();
    await this.page.getByRole('textbox', { name: 'Search surveys' }).fill(query);
  }
}
