import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const CONTROL_SELECTOR = 'button, a, textarea, input:not([role=switch]), [role=tab], [role=radio]';
const MIN_TOUCH_TARGET = 48;

export async function findAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ['violations'] })
    // This rule is about scrolling with a hardware keyboard in a browser.
    .disableRules('scrollable-region-focusable')
    // react-native-web removes the role of a modal that another modal covers.
    .exclude('[aria-modal]:not([role])')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

/** Names the controls that are smaller than a touch target. */
export function findSmallControls(page: Page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter((control) => {
            const { width, height } = control.getBoundingClientRect();
            return Math.round(Math.min(width, height)) < minSize;
          })
          .map((control) => control.ariaLabel ?? control.textContent),
      MIN_TOUCH_TARGET,
    );
}

/** Lists the texts that an ancestor's left or right edge cuts off, unless it scrolls sideways. */
export function findClippedTexts(page: Page) {
  return page
    .locator('div[dir=auto]')
    .filter({ visible: true })
    .evaluateAll((texts) => {
      function isClipped(text: Element) {
        const textBox = text.getBoundingClientRect();
        for (let parent = text.parentElement; parent; parent = parent.parentElement) {
          const { overflowX } = getComputedStyle(parent);
          if (overflowX === 'auto') {
            return false;
          }
          const { left, right } = parent.getBoundingClientRect();
          if (overflowX === 'hidden' && (textBox.left < left - 1 || textBox.right > right + 1)) {
            return true;
          }
        }
        return false;
      }
      return texts.filter(isClipped).map((text) => text.textContent);
    });
}
