import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const TALLEST_SHOT = 2600;

/** Runs in the page: whether fonts have loaded and no dialog is part-way through appearing. */
const hasSettled = () =>
  document.fonts.status === 'loaded' &&
  !document.querySelector('[style*="scale(0."]') &&
  document.getAnimations().every(({ effect }) => effect.getTiming().iterations === Infinity) &&
  [...document.querySelectorAll('[style*="opacity"]')].every(
    ({ style, innerText }) => !innerText || !(style.opacity % 1),
  );

/** Runs in the page: text that runs off the side, other than in a row that scrolls sideways. */
function clippedText() {
  const scrollsSideways = node =>
    node && (getComputedStyle(node).overflowX === 'auto' || scrollsSideways(node.parentElement));
  return [...document.querySelectorAll('[dir="auto"]')]
    .filter(node => {
      const { left, right, width } = node.getBoundingClientRect();
      return width > 0 && (left < -1 || right > innerWidth + 1) && !scrollsSideways(node);
    })
    .map(node => node.textContent);
}

/** Runs in the page: how much is scrolled out of sight. */
const hiddenHeight = () =>
  Math.max(
    0,
    ...[...document.querySelectorAll('div')]
      .filter(node => getComputedStyle(node).overflowY === 'auto')
      .map(node => node.scrollHeight - node.clientHeight),
  );

async function photograph(page, path) {
  const phone = page.viewportSize();
  const height = Math.min(TALLEST_SHOT, phone.height + (await page.evaluate(hiddenHeight)));
  await page.setViewportSize({ ...phone, height });
  await page.screenshot({ path, style: '.banner { display: none }' });
  await page.setViewportSize(phone);
}

/** Fails on an accessibility violation or clipped text. `npm run screenshots` also keeps a picture. */
export async function inspect(page, pictureName) {
  await page.waitForFunction(hasSettled);
  const { SCREENSHOTS } = process.env;
  if (SCREENSHOTS && pictureName) await photograph(page, `${SCREENSHOTS}/${pictureName}.png`);

  const axe = new AxeBuilder({ page }).options({
    iframes: false,
    preload: false,
    resultTypes: ['violations'],
  });
  const { violations } = await axe
    .withTags(WCAG_22_AA)
    .exclude('.banner')
    .setLegacyMode()
    .analyze();
  const faults = violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`),
  );
  expect.soft(faults, `accessibility of ${pictureName ?? 'the last screen'}`).toEqual([]);
  expect.soft(await page.evaluate(clippedText), 'clipped text').toEqual([]);
}
