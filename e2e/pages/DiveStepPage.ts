import type { Page } from '@playwright/test';

export class DiveStepPage {
  readonly durationField;
  readonly minDepthField;
  readonly maxDepthField;
  readonly noteField;

  constructor(page: Page) {
    this.durationField = page.getByRole('textbox', { name: 'Time underwater' });
    this.minDepthField = page.getByRole('textbox', { name: 'Shallowest' });
    this.maxDepthField = page.getByRole('textbox', { name: 'Deepest' });
    this.noteField = page.getByRole('textbox', { name: 'Note (optional)' });
  }

  async fillDive({ duration = '45', minDepth = '4', maxDepth = '12' } = {}) {
    await this.durationField.fill(duration);
    await this.minDepthField.fill(minDepth);
    await this.maxDepthField.fill(maxDepth);
    await this.maxDepthField.blur();
  }
}
