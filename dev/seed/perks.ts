import { plusDays } from '../../domain/time/calendar';
import { today } from '../../functions/src/core/bank';
import type { AreaSeed } from './areaSeed';

/** The partners are made up. */
const OFFERS = [
  {
    id: 'tallywren',
    partner: 'Tallywren Books',
    title: '6 months of bookkeeping software free',
    terms:
      'For businesses that are new to Tallywren. After 6 months it costs £12 a month unless you cancel, which you can do at any time.',
    code: 'COPPICE-TALLY6',
    daysLeft: 540,
  },
  {
    id: 'quillmarsh',
    partner: 'Quillmarsh Print',
    title: '250 business cards for £5',
    terms: 'One order for each business. Delivery in England and Wales is included.',
    code: 'CARDS-250',
    daysLeft: 45,
  },
  {
    id: 'hurdlegate',
    partner: 'Hurdlegate Workspace',
    title: '3 free days at a shared desk',
    terms: 'Weekdays only. Book a day ahead, and use all three days within 60 days of the first.',
    code: 'DESK3-COPPICE',
    daysLeft: 200,
  },
  {
    id: 'withyloom',
    partner: 'Withyloom Sites',
    title: '30% off a website for its first year',
    terms: 'For new yearly plans. The plan renews at the full price.',
    code: 'WITHY30',
    daysLeft: 420,
  },
];

export const perkSeed: AreaSeed = {
  samples: (bank, { agent }) =>
    Promise.all(
      OFFERS.map(({ daysLeft, ...offer }) =>
        agent.call('publishPerk', { ...offer, expiresAt: plusDays(today(bank), daysLeft) }),
      ),
    ),
};
