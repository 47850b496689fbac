import { expect } from '@playwright/test';
import { PASSWORD } from '../../../dev/logins';
import { conditionKey } from '../../../dev/preview/phone/conditions';
import { REGION } from '../../../domain/core/define';
import { IDLE_LOCK } from '../../../domain/signIn/policy';

/** A URL pattern for `page.route` that matches one call, or all of them. */
export const callUrl = (name = '*') => `**/${REGION}/*/${name}`;

/** The app as a customer handles it. Names match exactly unless they are patterns. */
export function phoneOn(page, world) {
  const named = role => name => page.getByRole(role, { name, exact: true });
  const calls = [];
  const system = [];
  page.on('request', request => {
    const [, path] = request.url().split(`/${REGION}/`);
    if (path && request.method() === 'POST') calls.push(path.split('/').at(-1));
  });
  page.on('console', message => {
    const [, words] = message.text().split('[phone] ');
    if (words) system.push(words);
  });

  const phone = {
    page,
    /** The names of the calls made so far. */
    calls,
    /** "Title: body" for each notification, and each call or map handed to the phone's system. */
    system,
    button: named('button'),
    heading: named('heading'),
    field: named('textbox'),
    radio: named('radio'),
    text: text => page.getByText(text, { exact: true }).filter({ visible: true }).first(),
    tap: name => phone.button(name).first().click(),
    tab: name => page.getByRole('tab', { name }).click(),
    fill: (label, value) => phone.field(label).fill(value),
    setOffline: offline => page.context().setOffline(offline),

    async shows(...texts) {
      for (const text of texts) await expect(phone.text(text)).toBeVisible();
    },

    /** Taps a button that opens the file picker, and picks `{ name, mimeType, buffer }`. */
    async choose(name, file) {
      const choosing = page.waitForEvent('filechooser');
      await phone.tap(name);
      await (await choosing).setFiles(file);
    },

    /** Sets how the pretend camera, uploads, biometrics or notifications behave. */
    set: (condition, value) =>
      page.evaluate(([key, to]) => localStorage.setItem(key, to), [conditionKey(condition), value]),

    async enterPassword({ email }, password = PASSWORD) {
      await phone.fill('E-mail address', email);
      await phone.fill('Password', password);
      await phone.tap('Sign in');
    },

    /** Gives the password first, if the screen is waiting for it. */
    async fillCode({ mobile }) {
      await phone.field('6-digit code').or(phone.field('Password')).first().waitFor();
      const isBlank = fields => fields.some(({ value }) => value === '');
      if (await phone.field('Password').evaluateAll(isBlank)) await phone.askForCode();
      await phone.field('6-digit code').waitFor();
      const text = (await world.textsTo(mobile)).find(body => /^\d{6} /.test(body));
      await phone.fill('6-digit code', text.slice(0, 6));
    },

    async enterCode(customer, confirmLabel = 'Confirm') {
      await phone.fillCode(customer);
      await phone.tap(confirmLabel);
    },

    /** Enters the sign-in code, and turns down the offer of biometrics that follows. */
    async finishSignIn(customer) {
      await phone.enterCode(customer);
      await phone.tap('Not now');
    },

    /** Needs `page.clock.install()`. */
    async goIdle() {
      await world.passSecurityTime(IDLE_LOCK);
      await page.clock.fastForward(IDLE_LOCK);
      await phone.shows('Coppice is locked');
    },

    /** Gives the password where a code is texted only after it. */
    async askForCode() {
      await phone.fill('Password', PASSWORD);
      await phone.tap('Text me a code');
    },

    /** Keeps one call, or all of them, from the bank until what this returns is called. */
    async holdCalls(name) {
      let release;
      const released = new Promise(resolve => (release = resolve));
      await page.route(callUrl(name), route => released.then(() => route.fallback()));
      return release;
    },

    /**
     * Opens a screen whose first read finds that the bank takes the session to be idle. Calls are
     * held until then, or one made in the background could lock the app before the tap.
     */
    async openWhenIdle(open) {
      const release = await phone.holdCalls();
      await open();
      await world.passSecurityTime(IDLE_LOCK);
      release();
      await phone.shows('Coppice is locked');
    },

    async unlock(customer) {
      await phone.tap(/^Unlock( another way)?$/);
      await phone.askForCode();
      await phone.enterCode(customer);
    },

    async signIn(customer) {
      if (page.url() === 'about:blank') await page.goto('/');
      await phone.tap('Sign in');
      await phone.enterPassword(customer);
      await phone.finishSignIn(customer);
      await phone.text(/^Good (morning|afternoon|evening)/).waitFor();
    },
  };
  return phone;
}
