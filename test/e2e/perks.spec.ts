import { perkSeed } from '../../dev/seed/perks';
import { expect, test } from './support/journey';

test("@products a perk's code is fetched when revealed and never kept, and offers end", async ({
  phone,
  page,
  world,
}) => {
  await perkSeed.samples(world.bank, world);
  await phone.signIn(await world.addCustomer());
  await phone.tab('More');
  await phone.tap('Perks');
  await phone.shows('From our partners');
  await phone.check('perks');
  await phone.tap(/^250 business cards/);
  await phone.shows(/^One order for each business/, '1 Mar 2026');
  await phone.check('perk');

  await phone.setOffline(true);
  await phone.shows("You're offline");
  await expect(phone.button('Reveal code')).toBeDisabled();
  await phone.setOffline(false);
  expect(phone.calls).not.toContain('revealPerkCode');
  await phone.tap('Reveal code');
  await phone.shows('CARDS-250');
  await phone.check('perk-code');
  const kept = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(kept).toContain('Quillmarsh');
  expect(await kept()).not.toContain('CARDS-250');

  await world.moveClock('2028-01-10T09:00Z');
  await phone.shows('This offer has ended');
  await phone.tap('Back');
  await phone.shows('No offers at the moment');
  await phone.check('perks-empty');
});
