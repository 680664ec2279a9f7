import { expect, type Page } from '@playwright/test';

/** East and north of the map's centre, in metres. */
type OffsetM = readonly [eastM: number, northM: number];

const DRAG_STEP_COUNT = 8;

export function createSquare(sideM: number): OffsetM[] {
  const halfSideM = sideM / 2;
  return [
    [-halfSideM, halfSideM],
    [halfSideM, halfSideM],
    [halfSideM, -halfSideM],
    [-halfSideM, -halfSideM],
  ];
}

/** The topmost map. It measures distances as a user does, with the scale bar. */
export class MapPage {
  readonly frame;
  readonly scaleBar;
  readonly pointHandles;
  readonly edgeLabels;
  readonly pin;

  constructor(private readonly page: Page) {
    this.frame = page.locator('iframe').filter({ visible: true }).last();
    this.scaleBar = this.frame.contentFrame().locator('.scale-bar');
    this.pointHandles = this.frame.contentFrame().locator('.point-handle');
    this.edgeLabels = this.frame.contentFrame().locator('.edge-label');
    this.pin = this.frame.contentFrame().locator('.pin');
  }

  async allowLocation(position = { latitude: 12.0834, longitude: -68.2837, accuracy: 8 }) {
    await this.page.context().grantPermissions(['geolocation']);
    await this.page.context().setGeolocation(position);
  }

  /** Permits location, but withholds the position until the returned function is called. */
  async deferLocation() {
    await this.allowLocation();
    await this.page.evaluate(() => {
      const getCurrentPosition = navigator.geolocation.getCurrentPosition.bind(
        navigator.geolocation,
      );
      navigator.geolocation.getCurrentPosition = (onPosition, onError, options) => {
        const isPermissionCheck = options?.timeout === 0;
        if (isPermissionCheck) {
          getCurrentPosition(onPosition, onError, options);
        } else {
          window.addEventListener('deliverPosition', () => getCurrentPosition(onPosition));
        }
      };
    });
    return () => this.page.evaluate(() => window.dispatchEvent(new Event('deliverPosition')));
  }

  /** Raises an error event in the map page, as a failure of its renderer does. */
  async reportFailure() {
    await this.scaleBar.evaluate(() => window.dispatchEvent(new Event('error')));
  }

  /** The preview downloads the tile archive that a phone has from its installation. */
  async waitUntilInstalled() {
    await this.page.waitForFunction(() =>
      performance.getEntriesByType('resource').some(({ name }) => name.includes('.pmtiles')),
    );
  }

  getAssetReads() {
    return this.page.evaluate(() => {
      const tileMarks = performance.getEntriesByName('map:readTileBytes') as PerformanceMark[];
      return {
        pageReadCount: performance.getEntriesByName('map:readPageHtml').length,
        tileByteCount: tileMarks.reduce((sum, mark) => sum + mark.detail, 0),
      };
    });
  }

  async expectScale(scaleText: string | RegExp) {
    await expect(this.scaleBar).toHaveText(scaleText);
    await expect(this.page.getByText('Opening the map…')).toHaveCount(0);
  }

  async zoomOneLevel(direction: 'in' | 'out', expectedScaleText: string) {
    await this.page
      .getByRole('button', { name: `Zoom ${direction}` })
      .last()
      .tap();
    await this.expectScale(expectedScaleText);
  }

  /** Taps from too far out to edit, and waits until the map has zoomed in. */
  async tapToZoomIn() {
    const scaleText = await this.scaleBar.innerText();
    await this.tapOffset([0, 0]);
    await expect(this.scaleBar).not.toHaveText(scaleText);
  }

  async tapOffset(offset: OffsetM) {
    const { x, y } = await this.getScreenPoint(offset);
    await this.page.touchscreen.tap(x, y);
  }

  async drawPoints(offsets: readonly OffsetM[]) {
    for (const offset of offsets) {
      const pointCount = await this.pointHandles.count();
      await this.tapOffset(offset);
      await expect(this.pointHandles).toHaveCount(pointCount + 1);
    }
  }

  /** Starts a single-touch drag, and returns the function that ends it. */
  async startDrag(startOffset: OffsetM, endOffset: OffsetM) {
    const start = await this.getScreenPoint(startOffset);
    const end = await this.getScreenPoint(endOffset);
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
    for (let step = 1; step <= DRAG_STEP_COUNT; step += 1) {
      const x = start.x + ((end.x - start.x) * step) / DRAG_STEP_COUNT;
      const y = start.y + ((end.y - start.y) * step) / DRAG_STEP_COUNT;
      await session.send('Input.dispatchTouchEvent', {
        type: 'touchMove',
        touchPoints: [{ x, y }],
      });
    }
    return () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  private async getScreenPoint([eastM, northM]: OffsetM) {
    const pixelsPerMetre = await this.scaleBar.evaluate(
      (scaleBar) => scaleBar.getBoundingClientRect().width / parseFloat(scaleBar.textContent),
    );
    const box = await this.frame.evaluate((frame) => frame.getBoundingClientRect().toJSON());
    return {
      x: box.x + box.width / 2 + eastM * pixelsPerMetre,
      y: box.y + box.height / 2 - northM * pixelsPerMetre,
    };
  }
}
