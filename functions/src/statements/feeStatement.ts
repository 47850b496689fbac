import sortBy from 'lodash-es/sortBy';
import type { Input } from '../../../domain/contract';
import { notFound, Refusal } from '../../../domain/core/refusal';
import { type FeesPaid, lineLabel, whyUncharged } from '../../../domain/fees/paid';
import { formatPence, withCommas } from '../../../domain/money/format';
import { formatDate, formatPeriod } from '../../../domain/time/format';
import { ukDate } from '../../../domain/time/ukTime';
import { signedAmount } from '../../../domain/transactions/model';
import { accounts } from '../accounts/records';
import type { Bank } from '../core/bank';
import { readOne, type Tx } from '../core/documents';
import { chargesOf, readFeesPaid } from '../fees/paid';
import { businesses } from '../people/records';
import { detailsOf, footerFor, writeHead, writeTable } from './layout';
import { type Line, LINE_FIELDS } from './lines';
import { type Cell, openPaper, WIDTH } from './paper';

const MOST_LINES = 5000;
const AMOUNT = { x: WIDTH - 80, width: 80, align: 'right' } as const;

const totalRow = (label: string, amount: string, style: Cell['style']): Cell[] => [
  { style, text: label, width: AMOUNT.x },
  { style, text: amount, ...AMOUNT },
];

const datedRow = (date: string, details: string, amount: string, style: Cell['style']): Cell[] => [
  { style, text: date, width: 62 },
  { style, text: details, x: 66, width: AMOUNT.x - 66 },
  { style, text: amount, ...AMOUNT },
];

async function readFees(tx: Tx, bank: Bank, input: Input<'getFeeStatement'>) {
  const paid = await readFeesPaid(tx, bank, input);
  const { docs } = await tx.get(
    chargesOf(bank, { ...input, from: paid.from, to: paid.to })
      .orderBy('postedAt', 'desc')
      .limit(MOST_LINES + 1)
      .select('status', ...LINE_FIELDS),
  );
  if (docs.length > MOST_LINES) {
    throw new Refusal(
      'against_rules',
      `A statement of fees holds up to ${withCommas(MOST_LINES)} charges. Choose fewer dates.`,
    );
  }
  const charges = docs.filter(doc => doc.get('status') === 'posted').map(doc => doc.data() as Line);
  return { paid, charges: charges.toReversed() };
}

function historyRows({ uncharged }: FeesPaid, charges: Line[]): Cell[][] {
  const lines = [
    ...uncharged.map(month => ({
      date: month.to,
      details: `Monthly account fee · ${formatPeriod(month)} · ${whyUncharged(month)}`,
      pence: 0,
    })),
    ...charges.map(entry => ({
      date: ukDate(entry.postedAt),
      details: detailsOf(entry),
      pence: -signedAmount(entry),
    })),
  ];
  if (lines.length === 0) return [datedRow('', 'No charges between these dates', '', 'body')];
  return sortBy(lines, 'date').map(({ date, details, pence }) =>
    datedRow(formatDate(date), details, formatPence(pence), 'body'),
  );
}

export async function feeStatement(bank: Bank, input: Input<'getFeeStatement'>) {
  const account = await readOne(accounts(bank).doc(input.accountId));
  const business = account && (await readOne(businesses(bank).doc(account.businessId)));
  if (!account || !business) throw notFound('statement');
  const { paid, charges } = await bank.db.runTransaction(tx => readFees(tx, bank, input), {
    readOnly: true,
  });

  const title = `Statement of fees for ${formatPeriod(paid)}`;
  const paper = openPaper(title);
  writeHead(paper, title, { account, business });
  writeTable(paper, totalRow('What you paid', 'Amount', 'quiet'), [
    ...paid.lines.map(line => totalRow(lineLabel(line), formatPence(line.amountPence), 'body')),
    totalRow('Total', formatPence(paid.totalPence), 'figure'),
  ]);
  paper.skip(20);
  writeTable(paper, datedRow('Date', 'Details', 'Amount', 'quiet'), historyRows(paid, charges));
  return {
    fileName: `Coppice-fees-${paid.from}-to-${paid.to}.pdf`,
    base64: (await paper.finish(footerFor(account, 'Fees'))).toString('base64'),
  };
}
