import type { Page } from '@playwright/test';

export class ReviewStepPage {
  readonly submitButton;
  readonly confirmation;

  constructor(private readonly page: Page) {
    this.submitButton = page.getByRole('button', { name: 'Submit', exact: true });
    this.confirmation = page.getByRole('heading', { name: 'Thank you!' });
  }

  /** The link of the error or warning whose message includes text. */
  getIssue(text: string) {
    return this.page.getByRole('button', { name: text });
  }

  async editStep(stepTitle: string) {
    await this.page.getByRole('button', { name: `Edit: ${stepTitle}` }).click();
  }

  async finishEdit() {
    await this.page.getByRole('button', { name: 'Done', exact: true }).click();
  }
}
