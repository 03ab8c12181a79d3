import Table from 'cli-table3';

type Row = Record<string, unknown>;

/** Named parts of a command's result: each a list of rows, or a single record. */
export type Report = Record<string, Row | Row[]>;

const WIDEST_CELL = 60;
// What could move the cursor, recolour the terminal or reverse a line.
const CONTROLS = /[\p{Cc}\p{Bidi_Control}\p{Zl}\p{Zp}]/gu;

export function harmless(text: string): string {
  return text.replace(
    CONTROLS,
    (control) => `\\u${control.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

function cell(value: unknown): string {
  const text = value instanceof Date ? value.toISOString() : harmless(String(value ?? ''));
  return text.replace(new RegExp(`(?=.{${WIDEST_CELL}})(.{1,${WIDEST_CELL}}) `, 'gu'), '$1\n');
}

function table(part: Row | Row[]): string {
  if (Array.isArray(part) && part.length === 0) return 'None.';
  const drawn = new Table({
    head: Array.isArray(part) ? Object.keys(part[0] ?? {}) : [],
    style: { head: [], border: [], compact: true },
  });
  const rows = Array.isArray(part) ? part.map((row) => Object.values(row)) : Object.entries(part);
  drawn.push(...rows.map((row) => row.map(cell)));
  return drawn.toString();
}

export function formatReport(report: Report, asJson: boolean): string {
  if (asJson) return harmless(JSON.stringify(report));
  return Object.entries(report)
    .map(([name, part]) => `${name.toUpperCase()}\n${table(part)}`)
    .join('\n\n');
}
