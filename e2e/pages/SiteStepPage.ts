import { expect, type Page } from '@playwright/test';
import { MapPage } from './MapPage';

export class SiteStepPage {
  readonly map;
  readonly area;

  constructor(private readonly page: Page) {
    this.map = new MapPage(page);
    this.area = page
      .getByText(/^[\d,–]+\s(m|ft)²$/)
      .filter({ visible: true })
      .last();
  }

  getField(name: string) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getRadio(name: string) {
    return this.page.getByRole('radio', { name, exact: true });
  }

  async selectOption(label: 'Country' | 'Environment', optionName: string) {
    await this.getButton(new RegExp(`^${label}:`)).click();
    await this.getRadio(optionName).click();
    await expect(this.getButton(`${label}: ${optionName}`)).toBeVisible();
  }

  async fillDetails({ name = 'Salt Pier', environment = 'Reef' } = {}) {
    await this.getField('Site name').fill(name);
    await this.selectOption('Environment', environment);
  }

  /** Moves the map to coordinates, the way a user with a boat's GPS reading does. */
  async moveMapToCoordinates(coordinates: string) {
    await this.getRadio('By hand').click();
    await this.getField('Latitude').fill(coordinates);
    await this.getRadio('Draw').click();
  }

  /** Leaves the country as the app suggests it. */
  async fillSiteByHand({
    name = 'Salt Pier',
    coordinates = '12.0834, -68.2837',
    area = '200',
    environment = 'Reef',
  } = {}) {
    await this.getRadio('By hand').click();
    await this.getField('Latitude').fill(coordinates);
    await this.getField('Area').fill(area);
    await this.fillDetails({ name, environment });
  }
}
