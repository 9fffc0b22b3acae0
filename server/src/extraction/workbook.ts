import { readFile } from 'node:fs/promises';
import { unzipSync, zipSync } from 'fflate';
import readSheets from 'read-excel-file/node';
import { HOUR, SECOND } from '../platform/clock';

const asBuffer = (bytes: Uint8Array): Buffer => Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);

const ERROR_CELL = /(<(?:\w+:)?c\s[^<>]*?\bt=)["']e["']/g;

/** The reader takes a cell with an error, such as #DIV/0!, for an empty one. Marked as text, it is kept. */
function withErrorsAsText(workbook: Buffer): Buffer {
  const parts = unzipSync(workbook, { filter: ({ name }) => /\.(xml|rels)$/i.test(name) });
  let hasErrors = false;
  for (const [name, bytes] of Object.entries(parts)) {
    const xml = asBuffer(bytes).toString('latin1');
    if (xml.search(ERROR_CELL) < 0) continue;
    parts[name] = Buffer.from(xml.replace(ERROR_CELL, '$1"str"'), 'latin1');
    hasErrors = true;
  }
  return hasErrors ? asBuffer(zipSync(parts, { level: 1 })) : workbook;
}

const DAY_ZERO = Date.UTC(1899, 11, 30);

function momentText(cell: Date): string {
  const moment = new Date(Math.round(cell.getTime() / SECOND) * SECOND);
  const [day = '', time = ''] = moment.toISOString().slice(0, 19).split('T');
  if (moment.getUTCFullYear() > 1900 || moment.getTime() < DAY_ZERO)
    return time === '00:00:00' ? day : `${day} ${time}`;
  // A time of day, or a sum of hours, is stored as a moment soon after the spreadsheet's day zero.
  const hours = Math.floor((moment.getTime() - DAY_ZERO) / HOUR);
  return String(hours).padStart(2, '0') + time.slice(2);
}

function cellText(cell: unknown): string {
  if (cell instanceof Date) return momentText(cell);
  // Spreadsheets show 15 digits, which hides the noise of binary fractions.
  if (typeof cell === 'number') return String(Number(cell.toPrecision(15)));
  return typeof cell === 'string' || typeof cell === 'boolean' ? String(cell).replace(/\s+/g, ' ') : '';
}

export async function readWorkbook(path: string): Promise<string> {
  return (await readSheets(withErrorsAsText(await readFile(path))))
    .flatMap(({ sheet, data }) => {
      const rows = data.map((row) => row.map(cellText)).filter((row) => row.some(Boolean));
      return rows.length > 0 ? [[`# ${sheet}`, ...rows.map((row) => row.join(' | '))].join('\n')] : [];
    })
    .join('\n\n');
}
