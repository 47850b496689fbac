import { LONGEST_NAME } from '../../../domain/payments/fields';
import {
  type Network,
  networkTextProblem,
  withoutUncarried,
} from '../../../domain/payments/networkText';
import { fitLine } from '../../../domain/text/clean';

/**
 * Puts text that can't be refused, such as the payer's own name, in the network's character set.
 * Another script is spelt out in Latin letters, from a table that is too large to load every time.
 */
export async function speltFor(network: Network, text: string): Promise<string> {
  const latin = networkTextProblem(text, network)
    ? (await import('any-ascii')).default(text.replace(/\p{Extended_Pictographic}/gu, ''))
    : text;
  return fitLine(withoutUncarried(latin, network), LONGEST_NAME);
}
