import * as v from 'valibot';
import { defineCalls } from '../contract/define';
import { nothing } from '../contract/fields';
import { priceVersionSchema } from './prices';

export const feeCalls = defineCalls({
  getPriceList: {
    access: 'visitor',
    watches: [],
    input: nothing,
    output: v.object({ versions: v.array(priceVersionSchema) }),
  },
});
