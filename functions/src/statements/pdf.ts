import { formatPence } from '../../../domain/money/format';
import { closedOn } from '../../../domain/statements/model';
import { firstDayOf, lastDayOf, monthOf } from '../../../domain/time/calendar';
import {
  formatDate,
  formatDayAndMonth,
  formatMonth,
  formatPeriod,
} from '../../../domain/time/format';
import { ukDate } from '../../../domain/time/ukTime';
import { detailsOf, footerFor, writeHead, writeTable } from './layout';
import type { Line } from './lines';
import { type Cell, openPaper, type Paper, WIDTH } from './paper';
import type { Statement } from './statement';

const COLUMNS = [
  { name: 'date', x: 0, width: 38 },
  { name: 'details', x: 42, width: 229 },
  { name: 'in', x: 271, width: 80, align: 'right' },
  { name: 'out', x: 351, width: 80, align: 'right' },
  { name: 'balance', x: 431, width: 80, align: 'right' },
] as const;

type Texts = Partial<Record<(typeof COLUMNS)[number]['name'], string>>;

const rowOf = (texts: Texts, style: Cell['style']): Cell[] =>
  COLUMNS.map(({ name, ...place }) => ({ ...place, style, text: texts[name] ?? '' }));

const HEADINGS = rowOf(
  { date: 'Date', details: 'Details', in: 'Money in', out: 'Money out', balance: 'Balance' },
  'quiet',
);

const balanceRow = (details: string, pence: number) =>
  rowOf({ details, balance: formatPence(pence) }, 'strong');

const entryRow = (entry: Line) =>
  rowOf(
    {
      date: formatDayAndMonth(ukDate(entry.postedAt)),
      details: detailsOf(entry),
      [entry.direction]: formatPence(entry.amountPence),
      balance: formatPence(entry.balanceAfterPence ?? 0),
    },
    'body',
  );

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

function* tableRows({ entries, openingPence, closingPence }: Statement) {
  yield balanceRow('Opening balance', openingPence);
  for (const entry of entries) yield entryRow(entry);
  if (entries.length === 0) yield rowOf({ details: 'No transactions this month' }, 'body');
  yield balanceRow('Closing balance', closingPence);
}

export function statementPdf(statement: Statement): Promise<Buffer> {
  const { account, month } = statement;
  const lastDay = closedOn(account.statusChanges);
  const isClosing = lastDay !== null && monthOf(lastDay) === month;
  const period = formatPeriod({
    from: firstDayOf(month),
    to: isClosing ? lastDay : lastDayOf(month),
  });
  const paper = openPaper(`Coppice statement, ${formatMonth(month)}`);
  writeHead(paper, `${isClosing ? 'Closing statement' : 'Statement'} for ${period}`, statement);
  if (isClosing) {
    const text = `This account was open from ${formatDate(account.openedAt)} and closed on ${formatDate(lastDay)}. Nothing is owed on it.`;
    paper.write([{ text, style: 'strong' }], 16);
  }
  writeSummary(paper, statement);
  writeTable(paper, HEADINGS, tableRows(statement));
  return paper.finish(footerFor(account, formatMonth(month)));
}
