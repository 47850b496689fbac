import { expect, test as base } from '@playwright/test';
import { PROJECT_ID } from '../../../dev/emulators/address';
import { emulatedServices } from '../../../dev/functions/emulatedServices';
import { startSession } from '../../../functions/src/access/sessions';
import { inspect } from './inspect';
import { phoneOn } from './phone';
import { freshWorld } from './world';

export { callUrl } from './phone';
export { expect };

/** The browser logs each refused or dropped request itself. The app has no say in that. */
const isNetworkLog = (message, baseURL) =>
  message.text().startsWith('Failed to load resource') &&
  !message.location().url.startsWith(baseURL);

export const test = base.extend({
  /** Where the bank's clock starts: a Thursday morning, unless a file says `test.use({ start })`. */
  start: ['2026-01-15T10:00Z', { option: true }],
  textSize: ['standard', { option: true }],

  services: [
    async ({ browserName: _any }, provide) => {
      const services = emulatedServices(PROJECT_ID);
      await provide(services);
      await services.close();
    },
    { scope: 'worker' },
  ],

  world: async ({ services, start }, provide) =>
    provide(await freshWorld(services, Date.parse(start))),

  /** The app. `check` inspects the screen, as the journey's end does too. */
  async phone({ page, world, baseURL, textSize }, provide, { project }) {
    const errors = [];
    page.context().on('weberror', error => errors.push(String(error.error().stack)));
    page.context().on('console', message => {
      if (message.type() === 'error' && !isNetworkLog(message, baseURL))
        errors.push(message.text());
    });
    await page.addInitScript(
      display => {
        // This also runs in the PDF viewer's frame, which has no storage.
        if (!localStorage) return;
        localStorage['coppice.state'] ??= JSON.stringify({ format: 1, state: { display } });
      },
      { textSize, reduceMotion: false },
    );

    const phone = phoneOn(page, world);
    await provide({
      ...phone,
      /** Opens the app already signed in. Once the app is open, it goes through the screens. */
      async signIn(customer) {
        if (page.url() !== 'about:blank') return phone.signIn(customer);
        const grant = await startSession(world.bank, customer.userId, 'Browser preview');
        await page.goto(`/#${new URLSearchParams({ grant: JSON.stringify(grant) })}`);
        await phone.text(/^Good (morning|afternoon|evening)/).waitFor();
      },
      check: name => inspect(page, `${name}.${project.name}`),
    });
    await inspect(page);
    expect(errors, 'console errors').toEqual([]);
  },

  /** The back-office panel, in a tab beside the phone. */
  async office({ context, world: _emptiedFirst }, provide) {
    const office = await context.newPage();
    await office.setViewportSize({ width: 1000, height: 900 });
    await office.goto('/?office');
    await provide(office);
  },
});
