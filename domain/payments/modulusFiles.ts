import { Refusal } from '../core/refusal';
import type { ModulusCheck, ModulusTable } from './modulus';

/** Two sort codes, a method, 14 weights, and perhaps one of the exceptions that modulus.ts knows. */
const WEIGHTS_LINE = /^\d{6} \d{6} (MOD10|MOD11|DBLAL)( -?\d{1,3}){14}( [1-9]| 1[0-4])?$/;
const SUBSTITUTE_LINE = /^\d{6} \d{6}$/;

function rowsOf(file: string, shape: RegExp, name: string): string[][] {
  const lines = file.split(/\r\n?|\n/).map(line => line.trim().replace(/\s+/g, ' '));
  const wrong = lines.findIndex(line => line !== '' && !shape.test(line));
  if (wrong >= 0)
    throw new Refusal('invalid_input', `We can't read line ${wrong + 1} of the ${name} file.`);
  const rows = lines.filter(Boolean).map(line => line.split(' '));
  if (rows.length === 0) throw new Refusal('invalid_input', `The ${name} file is empty.`);
  return rows;
}

/** Reads the text of Vocalink's valacdos.txt and scsubtab.txt. Rows with the same check are joined. */
export function readModulusFiles(files: {
  version: string;
  weights: string;
  substitutions: string;
}): ModulusTable {
  const checks = new Map<string, ModulusCheck>();
  for (const [from = '', to, ...rule] of rowsOf(files.weights, WEIGHTS_LINE, 'weights')) {
    const [method = '', ...figures] = rule;
    const check = checks.get(rule.join()) ?? {
      method,
      weights: figures.slice(0, 14).map(Number),
      exception: Number(figures[14] ?? 0),
      ranges: [],
    };
    check.ranges.push(from === to ? from : `${from}-${to}`);
    checks.set(rule.join(), check);
  }
  return {
    version: files.version,
    checks: [...checks.values()],
    substitutes: Object.fromEntries(rowsOf(files.substitutions, SUBSTITUTE_LINE, 'substitutions')),
  };
}
