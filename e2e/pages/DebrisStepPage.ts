import type { Page } from '@playwright/test';
import { CountControl } from './CountControl';

export class DebrisStepPage {
  readonly debrisFreeSwitch;
  readonly searchField;
  readonly summary;
  readonly weightField;

  constructor(private readonly page: Page) {
    this.debrisFreeSwitch = page.getByRole('switch', { name: 'No debris found' });
    this.searchField = page.getByRole('textbox', { name: 'Search items' });
    this.summary = page.getByRole('button', { name: /^[\d,]+ items? .*weight$/ });
    this.weightField = page.getByRole('textbox', { name: 'Total weight' });
  }

  getItem(label: string) {
    return new CountControl(this.page, label);
  }

  async selectFilter(name: string) {
    await this.page.getByRole('button', { name: new RegExp(`^${name}( · [\\d,]+)?$`) }).click();
  }

  /** Counts 58 items of five types. */
  async enterSampleCounts() {
    await this.getItem('Fishing line').setCount(37);
    await this.getItem('Plastic drink bottle (up to 0.5 L)').setCount(12);
    await this.getItem('Snack wrapper').setCount(5);
    await this.getItem('Drink can').setCount(3);
    await this.getItem('Glass bottle').increaseButton.tap();
  }

  async openOtherItem(label: string) {
    await this.page.getByRole('button', { name: 'Add something else' }).click();
    await this.page.getByRole('textbox', { name: 'What is it?' }).fill(label);
  }

  async addOtherItem(label: string) {
    await this.openOtherItem(label);
    await this.tapSheetButton('Add item');
  }

  async setWeight(text: string) {
    await this.summary.click();
    await this.weightField.fill(text);
    await this.tapSheetButton('Done');
  }

  async tapSheetButton(name: string) {
    await this.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  }
}
