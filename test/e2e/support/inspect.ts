import { expect } from '@playwright/test';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const TALLEST_SHOT = 2600;
const WIDTHS = [320, 390];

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
    .filter(node => node.checkVisibility())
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
      .filter(node => node.checkVisibility() && getComputedStyle(node).overflowY === 'auto')
      .map(node => node.scrollHeight - node.clientHeight),
  );

const twoFrames = () =>
  new Promise(drawn => requestAnimationFrame(() => requestAnimationFrame(drawn)));

/** Runs in the page, once axe is loaded: each violation of the rules that have these tags. */
async function violationsOf(tags) {
  // A run takes most of a second, and a journey often ends on the screen that it last inspected.
  if (window.lastInspected === document.body.innerHTML) return [];
  window.lastInspected = document.body.innerHTML;
  const { violations } = await window.axe.run(
    { exclude: ['.banner'] },
    { runOnly: tags, iframes: false, preload: false, resultTypes: ['violations'] },
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`),
  );
}

const expectNothingClipped = async (page, what) =>
  expect.soft(await page.evaluate(clippedText), `clipped text in ${what}`).toEqual([]);

async function photograph(page, stem) {
  const phone = page.viewportSize();
  for (const width of WIDTHS) {
    await page.setViewportSize({ ...phone, width });
    // The app lays itself out again in the frame after it hears of a new width.
    await page.evaluate(twoFrames);
    const height = Math.min(TALLEST_SHOT, phone.height + (await page.evaluate(hiddenHeight)));
    await page.setViewportSize({ width, height });
    const path = `${stem}.${width}.png`;
    await page.screenshot({ path, style: '.banner { display: none }' });
    await expectNothingClipped(page, path);
  }
  await page.setViewportSize(phone);
}

/** Fails on an accessibility violation or clipped text. `npm run screenshots` also keeps pictures. */
export async function inspect(page, pictureName) {
  await page.waitForFunction(hasSettled);
  // Loading axe costs more than running it, so a page keeps its copy.
  if (await page.evaluate(() => !window.axe))
    await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });

  const what = pictureName ?? 'the last screen';
  expect
    .soft(await page.evaluate(violationsOf, WCAG_22_AA), `accessibility of ${what}`)
    .toEqual([]);
  await expectNothingClipped(page, what);

  const { SCREENSHOTS } = process.env;
  if (SCREENSHOTS && pictureName) await photograph(page, `${SCREENSHOTS}/${pictureName}`);
}
