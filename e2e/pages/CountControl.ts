import type { Page } from '@playwright/test';

/** The stepper with the given label, and its keypad. */
export class CountControl {
  readonly valueButton;
  readonly increaseButton;
  readonly keypad;

  constructor(page: Page, label: string) {
    this.valueButton = page
      .getByRole('button', { name: `${label}: ` })
      .and(page.getByRole('button', { name: 'Type a number' }));
    this.increaseButton = page.getByRole('button', { name: `One more: ${label}`, exact: true });
    this.keypad = page.getByRole('dialog', { name: label });
  }

  async tapKey(name: string) {
    await this.keypad.getByRole('button', { name, exact: true }).tap();
  }

  /** Opens the keypad and types count, without applying it. */
  async typeCount(count: number) {
    await this.valueButton.tap();
    for (const digit of String(count)) {
      await this.tapKey(digit);
    }
  }

  async setCount(count: number) {
    await this.typeCount(count);
    await this.tapKey('Set');
  }
}
