import { expect } from '@playwright/test';

const MOST_STOPS = 60;

/** Runs in the page: what is wrong with the focus, if anything. */
function focusFault() {
  const node = document.activeElement;
  if (node === document.body || !node.checkVisibility()) return 'The focus is lost';
  const name = node.ariaLabel ?? node.innerText.slice(0, 40);
  const { left, right, top, bottom } = node.getBoundingClientRect();
  const heights = [top + 8, (top + bottom) / 2, bottom - 8];
  const isInSight = [left + 8, (left + right) / 2].some(x =>
    heights.some(y => node.contains(document.elementFromPoint(x, y))),
  );
  if (!isInSight) return `"${name}" is out of sight`;
  // A field's ring is on the box, or the boxes, drawn for it.
  const box = node.parentElement;
  const parts = node.matches('input, textarea') ? [box, ...box.querySelectorAll('*')] : [node];
  const hasRing = parts
    .map(part => getComputedStyle(part))
    .some(({ outlineStyle, outlineWidth }) => outlineStyle !== 'none' && outlineWidth !== '0px');
  return hasRing ? null : `"${name}" has no focus ring`;
}

/** The keyboard alone. After every key, the focus must be somewhere that can be seen. */
export function keysOn(page) {
  const seeFocus = () => expect.poll(() => page.evaluate(focusFault)).toBeNull();

  async function press(key) {
    await page.keyboard.press(key);
    await seeFocus();
  }

  async function reach(control, key = 'Tab') {
    await control.waitFor();
    await seeFocus();
    for (let stops = 0; !(await control.evaluate(node => node.matches(':focus'))); stops += 1) {
      expect(stops, `stops on the way to ${control}`).toBeLessThan(MOST_STOPS);
      await press(key);
    }
  }

  return {
    press,
    reach,

    async use(control, key = 'Enter') {
      await reach(control);
      await expect(control).toBeEnabled();
      await press(key);
    },

    async type(field, text) {
      await reach(field);
      await page.keyboard.insertText(text);
    },
  };
}
