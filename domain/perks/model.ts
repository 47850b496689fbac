import * as v from 'valibot';
import { id, isoDate, requiredMultilineText, requiredText } from '../core/fields';
import type { IsoDate } from '../time/calendar';

/** An offer as it is listed. Its code is left out until the customer asks for it. */
export const perkSchema = v.object({
  id,
  partner: requiredText(60, 'Name the partner'),
  title: requiredText(100, 'Say what the offer is'),
  terms: requiredMultilineText(2000, "Give the offer's terms"),
  /** The last day on which it can be used. */
  expiresAt: isoDate,
});

export type Perk = v.InferOutput<typeof perkSchema>;

export const isOnOffer = ({ expiresAt }: Perk, today: IsoDate): boolean => expiresAt >= today;
