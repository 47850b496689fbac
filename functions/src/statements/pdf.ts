import { formatSortCode } from '../../../domain/accounts/model';
import { formatPence } from '../../../domain/money/format';
import { ACCOUNT_NAMES } from '../../../domain/statements/model';
import { firstDayOf, lastDayOf } from '../../../domain/time/calendar';
import { formatDayAndMonth, formatMonth, formatPeriod } from '../../../domain/time/format';
import { ukDate } from '../../../domain/time/ukTime';
import type { Transaction } from '../../../domain/transactions/model';
import { type Cell, openPaper, type Paper, WIDTH } from './paper';
import type { Statement } from './statement';

const COLUMNS = [
  { name: 'date', x: 0, width: 38 },
  { name: 'details', x: 42, width: 229 },
  { name: 'in', x: 271, width: 80, align: 'right' },
  { name: 'out', x: 351, width: 80, align: 'right' },
  { name: 'balance', x: 431, width: 80, align: 'right' },
] as const;

type Line = Partial<Record<(typeof COLUMNS)[number]['name'], string>>;

const rowOf = (line: Line, style: Cell['style']): Cell[] =>
  COLUMNS.map(({ name, ...place }) => ({ ...place, style, text: line[name] ?? '' }));

const HEADINGS = rowOf(
  { date: 'Date', details: 'Details', in: 'Money in', out: 'Money out', balance: 'Balance' },
  'quiet',
);

const balanceRow = (details: string, pence: number) =>
  rowOf({ details, balance: formatPence(pence) }, 'strong');

const entryRow = (entry: Transaction) =>
  rowOf(
    {
      date: formatDayAndMonth(ukDate(entry.postedAt)),
      details: [entry.counterparty, entry.reference].filter(Boolean).join(' · '),
      [entry.direction]: formatPence(entry.amountPence),
      balance: formatPence(entry.balanceAfterPence ?? 0),
    },
    'body',
  );

const accountLine = ({ account }: Statement) =>
  `${ACCOUNT_NAMES[account.kind]} · Sort code ${formatSortCode(account.sortCode)} · Account number ${account.accountNumber}`;

function writeHead(paper: Paper, statement: Statement) {
  const { business, month } = statement;
  const period = formatPeriod({ from: firstDayOf(month), to: lastDayOf(month) });
  paper.write([{ text: 'Coppice', style: 'brand' }], 16);
  paper.write([{ text: `Statement for ${period}`, style: 'title' }], 12);
  paper.write([{ text: business.name, style: 'figure' }], 3);
  paper.write([{ text: business.address, style: 'body' }], 3);
  paper.write([{ text: accountLine(statement), style: 'body' }], 16);
}

function writeSummary(paper: Paper, statement: Statement) {
  const figures = Object.entries({
    'Opening balance': statement.openingPence,
    'Money in': statement.inPence,
    'Money out': statement.outPence,
    'Closing balance': statement.closingPence,
  });
  const width = WIDTH / figures.length;
  const across = (texts: string[], style: Cell['style']) =>
    texts.map((text, column) => ({ text, style, width, x: column * width }));
  const labels = figures.map(([label]) => label);
  const amounts = figures.map(([, pence]) => formatPence(pence));
  paper.rule(12);
  paper.write(across(labels, 'quiet'), 2);
  paper.write(across(amounts, 'figure'), 12);
  paper.rule(20);
}

function writeTable(paper: Paper, { entries, openingPence, closingPence }: Statement) {
  function writeRow(row: Cell[]) {
    paper.write(row, 4);
    paper.rule(5);
  }

  for (const row of [
    HEADINGS,
    balanceRow('Opening balance', openingPence),
    ...(entries.length > 0
      ? entries.map(entryRow)
      : [rowOf({ details: 'No transactions this month' }, 'body')]),
    balanceRow('Closing balance', closingPence),
  ]) {
    if (!paper.hasRoomFor(row)) {
      paper.turnPage();
      writeRow(HEADINGS);
    }
    writeRow(row);
  }
}

export function statementPdf(statement: Statement): Promise<Buffer> {
  const month = formatMonth(statement.month);
  const paper = openPaper(`Coppice statement, ${month}`);
  writeHead(paper, statement);
  writeSummary(paper, statement);
  writeTable(paper, statement);
  return paper.finish((page, pages) => [
    { text: `Coppice · ${accountLine(statement)}`, style: 'quiet' },
    { text: `${month} · Page ${page} of ${pages}`, style: 'quiet', align: 'right' },
  ]);
}
