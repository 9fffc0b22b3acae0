import { readFile } from 'node:fs/promises';
import { unzipSync, zipSync } from 'fflate';
import readSheets from 'read-excel-file/node';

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

function cellText(cell: unknown): string {
  if (cell instanceof Date) {
    const moment = new Date(Math.round(cell.getTime() / 1000) * 1000).toISOString().slice(0, 19);
    // A time of day is stored as a moment on the spreadsheet's day zero.
    return moment.replace(/^1899-12-3\dT|T00:00:00$/, '').replace('T', ' ');
  }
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
