// npm run artwork redraws the native projects' icons and launch marks from the app's mark and colours.
import { writeFile } from 'node:fs/promises';
import { chromium } from '@playwright/test';
import { colors } from '../../tailwind.config';
import { launchOptions } from '../../test/e2e/support/browser';
import { asColorResources, asSvg, asVectorDrawable } from '../artwork/formats';
import { ANDROID_PICTURES, IOS_PICTURES } from '../artwork/pictures';
import { command } from './command';

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Coppice/Images.xcassets';

command(async cleanups => {
  const { card, green, charcoal } = colors;
  await writeFile(`${ANDROID}/values/colors.xml`, asColorResources({ card, green, charcoal }));
  for (const [name, picture] of Object.entries(ANDROID_PICTURES))
    await writeFile(`${ANDROID}/${name}.xml`, asVectorDrawable(picture));

  const browser = await chromium.launch(launchOptions());
  cleanups.push(() => browser.close());
  for (const [name, picture] of Object.entries(IOS_PICTURES)) {
    const pixels = picture.size * picture.scale;
    const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
    await page.goto(`data:image/svg+xml,${encodeURIComponent(asSvg(picture))}`);
    // Left opaque: the App Store refuses an icon with an alpha channel.
    await page.screenshot({ path: `${IOS}/${name}.png` });
  }
});
