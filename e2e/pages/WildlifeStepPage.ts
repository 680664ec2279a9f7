import type { Page } from '@playwright/test';

export class WildlifeStepPage {
  constructor(private readonly page: Page) {}

  async openAnimalSheet() {
    await this.page.getByRole('button', { name: 'Add an animal' }).click();
  }

  async typeSpecies(text: string) {
    await this.page.getByRole('textbox', { name: 'Species' }).fill(text);
  }

  /** A species, status, outcome or entangling item whose name begins with label. */
  getOption(label: string) {
    return this.page.getByRole('radio', { name: new RegExp(`^${label}`) });
  }

  async openItemSheet() {
    await this.page.getByRole('button', { name: 'Caught in' }).click();
  }

  async saveAnimal() {
    await this.page.getByRole('button', { name: 'Add animal' }).click();
  }
}
