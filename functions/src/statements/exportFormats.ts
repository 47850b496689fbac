// docs/records.md describes both formats.
import Big from 'big.js';
import { stringify } from 'csv-stringify/sync';
import XmlBuilder from 'fast-xml-builder';
import upperFirst from 'lodash-es/upperFirst';
import { cutText } from '../../../domain/text/characters';
import { cleanLine, cleanText } from '../../../domain/text/clean';
import type { IsoDate } from '../../../domain/time/calendar';
import type { Instant } from '../../../domain/time/clock';
import { ukDate } from '../../../domain/time/ukTime';
import { signedAmount } from '../../../domain/transactions/model';
import type { AccountRecord } from '../accounts/records';
import type { Line, Period, PeriodLines } from './lines';

const poundsOf = (pence: number) => Big(pence).div(100).toFixed(2);

/** A number is pence. */
const CSV_COLUMNS: Record<string, (line: Line) => string | number | null> = {
  Date: ({ postedAt }) => ukDate(postedAt).split('-').reverse().join('/'),
  Amount: signedAmount,
  Name: ({ counterparty }) => cleanLine(counterparty),
  Reference: ({ reference }) => cleanLine(reference),
  Category: ({ category }) => upperFirst(category),
  Note: ({ note }) => cleanText(note ?? '').trim(),
  Balance: ({ balanceAfterPence }) => balanceAfterPence,
  'Transaction ID': ({ id }) => id,
};

export const csvOf = (lines: Line[]): string =>
  stringify(
    [
      Object.keys(CSV_COLUMNS),
      ...lines.map(line => Object.values(CSV_COLUMNS).map(cellOf => cellOf(line))),
    ],
    {
      // Without the byte order mark, Excel reads UTF-8 as Windows-1252 and garbles accents.
      bom: true,
      record_delimiter: 'windows',
      escape_formulas: true,
      // Some spreadsheets would start a new cell at one of these, and that cell could be a formula.
      quoted_match: /[;\t\n]/,
      cast: { number: poundsOf },
    },
  );

const OFX_HEADER = `<?xml version="1.0" encoding="UTF-8" standalone="no"?>
<?OFX OFXHEADER="200" VERSION="211" SECURITY="NONE" OLDFILEUID="NONE" NEWFILEUID="NONE"?>
`;
const OFX_SUCCESS = { CODE: 0, SEVERITY: 'INFO' };
const LONGEST_OFX = { name: 32, memo: 255 };

const ofxBuilder = new XmlBuilder({
  format: true,
  indentBy: '',
  // OFX escapes only these three characters, and its readers may show XML's "&quot;" as it stands.
  processEntities: false,
  tagValueProcessor: (_tag, value) =>
    String(value).replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;'),
});

/** At noon by default, so that a program which converts it to its own time zone keeps the day. */
const ofxDate = (date: IsoDate, time = '120000') => date.replaceAll('-', '') + time;

function ofxTransaction(line: Line) {
  const fullName = cleanLine(line.counterparty);
  const name = cutText(fullName, LONGEST_OFX.name).trim();
  const memo = [name !== fullName && fullName, line.reference, line.note].filter(Boolean);
  return {
    TRNTYPE: line.direction === 'in' ? 'CREDIT' : 'DEBIT',
    DTPOSTED: ofxDate(ukDate(line.postedAt)),
    TRNAMT: poundsOf(signedAmount(line)),
    // An importer skips an id that it already has, so overlapping files add nothing twice.
    FITID: line.id,
    // OFX allows no empty element.
    NAME: name || undefined,
    MEMO: cutText(cleanLine(memo.join(' - ')), LONGEST_OFX.memo) || undefined,
  };
}

export function ofxOf(
  account: Pick<AccountRecord, 'kind' | 'sortCode' | 'accountNumber'>,
  { entries, closingPence, from, to }: PeriodLines & Period,
  now: Instant,
): string {
  const statement = {
    CURDEF: 'GBP',
    BANKACCTFROM: {
      BANKID: account.sortCode,
      ACCTID: account.accountNumber,
      ACCTTYPE: account.kind === 'savings' ? 'SAVINGS' : 'CHECKING',
    },
    BANKTRANLIST: {
      DTSTART: ofxDate(from, '000000'),
      DTEND: ofxDate(to, '235959'),
      STMTTRN: entries.map(ofxTransaction),
    },
    LEDGERBAL: { BALAMT: poundsOf(closingPence), DTASOF: ofxDate(to) },
  };
  const OFX = {
    SIGNONMSGSRSV1: {
      SONRS: { STATUS: OFX_SUCCESS, DTSERVER: ofxDate(ukDate(now)), LANGUAGE: 'ENG' },
    },
    BANKMSGSRSV1: { STMTTRNRS: { TRNUID: 0, STATUS: OFX_SUCCESS, STMTRS: statement } },
  };
  return OFX_HEADER + ofxBuilder.build({ OFX });
}
