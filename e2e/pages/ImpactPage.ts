import { expect, type Page } from '@playwright/test';

type TotalName = 'Surveys' | 'Items' | 'Weight';

export class ImpactPage {
  readonly content;

  constructor(private readonly page: Page) {
    this.content = page.getByTestId('impact');
  }

  async openTab() {
    await this.page.getByRole('tab', { name: 'My Impact' }).click();
  }

  async openShareCard() {
    await this.content.getByRole('button', { name: 'Share', exact: true }).click();
  }

  /** expectedText is the figure as shown, such as "1,284" or "2.5 kg". */
  async expectUserTotal(name: TotalName, expectedText: string) {
    await expect(this.getCells(name).nth(1)).toHaveText(expectedText);
  }

  async expectDebrisFreeCount(expectedCount: number) {
    const statistic = this.content.getByText('debris-free', { exact: true }).locator('..');
    await expect(statistic).toHaveText(`${expectedCount}debris-free`);
  }

  async readGlobalTotal(name: 'Surveys' | 'Items') {
    const text = await this.getCells(name).nth(2).innerText();
    return Number(text.replaceAll(',', ''));
  }

  private getCells(name: TotalName) {
    return this.content.getByRole('group', { name: new RegExp(`^${name}:`) }).locator('[dir=auto]');
  }
}
