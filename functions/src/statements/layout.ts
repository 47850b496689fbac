// The parts that every kind of statement shares.
import { BANK, formatIban, ibanOf } from '../../../domain/accounts/bankDetails';
import { formatSortCode } from '../../../domain/accounts/model';
import { ACCOUNT_NAMES } from '../../../domain/statements/model';
import type { Transaction } from '../../../domain/transactions/model';
import type { AccountRecord } from '../accounts/records';
import type { BusinessRecord } from '../people/records';
import type { Cell, Paper } from './paper';

const accountLine = (account: AccountRecord) =>
  `${ACCOUNT_NAMES[account.kind]} · Sort code ${formatSortCode(account.sortCode)} · Account number ${account.accountNumber}`;

export const detailsOf = (entry: Pick<Transaction, 'counterparty' | 'reference'>): string =>
  [entry.counterparty, entry.reference].filter(Boolean).join(' · ');

export function writeHead(
  paper: Paper,
  title: string,
  { account, business }: { account: AccountRecord; business: BusinessRecord },
): void {
  paper.write([{ text: 'Coppice', style: 'brand' }], 2);
  paper.write([{ text: BANK.address, style: 'quiet' }], 16);
  paper.write([{ text: title, style: 'title' }], 12);
  paper.write([{ text: business.name, style: 'figure' }], 3);
  paper.write([{ text: business.address, style: 'body' }], 3);
  paper.write([{ text: accountLine(account), style: 'body' }], 3);
  paper.write(
    [{ text: `IBAN ${formatIban(ibanOf(account))} · BIC ${BANK.bic}`, style: 'body' }],
    16,
  );
}

/** The headings are repeated on each new page. */
export function writeTable(paper: Paper, headings: Cell[], rows: Iterable<Cell[]>): void {
  function writeRow(row: Cell[]) {
    paper.write(row, 4);
    paper.rule(5);
  }

  if (!paper.hasRoomFor(headings)) paper.turnPage();
  writeRow(headings);
  for (const row of rows) {
    if (!paper.hasRoomFor(row)) {
      paper.turnPage();
      writeRow(headings);
    }
    writeRow(row);
  }
}

export const footerFor =
  (account: AccountRecord, subject: string) =>
  (page: number, pages: number): Cell[] => [
    { text: `Coppice · ${accountLine(account)}`, style: 'quiet' },
    { text: `${subject} · Page ${page} of ${pages}`, style: 'quiet', align: 'right' },
  ];
