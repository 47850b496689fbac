import type { feeCalls } from '../../../domain/fees/calls';
import { pricesOn } from '../../../domain/fees/prices';
import { today } from '../core/bank';
import { readAll } from '../core/documents';
import type { Handlers } from '../core/handler';
import { priceVersions } from './priceList';

export const feeHandlers: Handlers<typeof feeCalls> = {
  async getPriceList(bank) {
    const { versions } = await readAll(bank.db, { versions: priceVersions(bank) });
    return { versions: versions.slice(versions.indexOf(pricesOn(versions, today(bank)))) };
  },
};
