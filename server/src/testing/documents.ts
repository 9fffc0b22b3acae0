import { buffer } from 'node:stream/consumers';
import { deflateSync } from 'node:zlib';
import { ZipFile } from 'yazl';

const XML = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>';
const SCHEMAS = 'http://schemas.openxmlformats.org';
const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`;

const relations = (...targets: [type: string, target: string][]) =>
  `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${targets
    .map(
      ([type, target], index) =>
        `<Relationship Id="rId${index + 1}" Type="${RELATIONS}/${type}" Target="${target}"/>`,
    )
    .join('')}</Relationships>`;

function office(main: string, type: string, parts: Record<string, string>) {
  const zip = new ZipFile();
  const all = {
    '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types"><Override PartName="/${main}" ContentType="application/vnd.openxmlformats-officedocument.${type}.main+xml"/></Types>`,
    '_rels/.rels': relations(['officeDocument', main]),
    ...parts,
  };
  for (const [name, xml] of Object.entries(all)) zip.addBuffer(Buffer.from(XML + xml), name);
  zip.end();
  return buffer(zip.outputStream);
}

/** A Word document. A string is a paragraph, and a list of rows is a table. */
export function docx(...blocks: (string | string[][])[]) {
  const paragraph = (text: string) => `<w:p><w:r><w:t>${text}</w:t></w:r></w:p>`;
  const row = (cells: string[]) =>
    `<w:tr>${cells.map((cell) => `<w:tc>${paragraph(cell)}</w:tc>`).join('')}</w:tr>`;
  const body = blocks.map((block) =>
    typeof block === 'string' ? paragraph(block) : `<w:tbl>${block.map(row).join('')}</w:tbl>`,
  );
  return office('word/document.xml', 'wordprocessingml.document', {
    'word/document.xml': `<w:document xmlns:w="${SCHEMAS}/wordprocessingml/2006/main"><w:body>${body.join('')}</w:body></w:document>`,
  });
}

/** A number with one of Excel's built-in formats: 14 is a date, 21 a time, 46 a duration, 10 a percentage. */
type Cell = string | number | null | { value: number; format: 10 | 14 | 21 | 46 } | { error: string };
const FORMATS = [0, 10, 14, 21, 46];

function cellXml(cell: Cell, place: string) {
  if (cell === null) return '';
  if (typeof cell === 'string') return `<c r="${place}" t="inlineStr"><is><t>${cell}</t></is></c>`;
  if (typeof cell === 'object' && 'error' in cell)
    return `<c r="${place}" t="e"><f>1/0</f><v>${cell.error}</v></c>`;
  const { value, format } = typeof cell === 'number' ? { value: cell, format: 0 } : cell;
  return `<c r="${place}" s="${FORMATS.indexOf(format)}"><v>${value}</v></c>`;
}

export function xlsx(sheets: Record<string, Cell[][]>) {
  const main = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
  const entries = Object.entries(sheets).map(([name, rows], index) => ({ name, rows, number: index + 1 }));
  const rowXml = (cells: Cell[], index: number) =>
    `<row r="${index + 1}">${cells.map((cell, column) => cellXml(cell, `${'ABCDEFGH'[column]}${index + 1}`)).join('')}</row>`;
  return office('xl/workbook.xml', 'spreadsheetml.sheet', {
    'xl/workbook.xml': `<workbook ${main} xmlns:r="${RELATIONS}"><sheets>${entries
      .map(({ name, number }) => `<sheet name="${name}" sheetId="${number}" r:id="rId${number}"/>`)
      .join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': relations(
      ...entries.map(({ number }): [string, string] => ['worksheet', `worksheets/sheet${number}.xml`]),
      ['styles', 'styles.xml'],
    ),
    'xl/styles.xml': `<styleSheet ${main}><cellXfs>${FORMATS.map((id) => `<xf numFmtId="${id}"/>`).join('')}</cellXfs></styleSheet>`,
    ...Object.fromEntries(
      entries.map(({ rows, number }) => [
        `xl/worksheets/sheet${number}.xml`,
        `<worksheet ${main}><sheetData>${rows.map(rowXml).join('')}</sheetData></worksheet>`,
      ]),
    ),
  });
}

/** The drawing commands for one line of text. A string of hex digits in angle brackets is taken as it is. */
export const pdfLine = (text: string) =>
  `BT /F1 12 Tf 72 720 Td ${text.startsWith('<') ? text : `(${text})`} Tj ET`;

/** A PDF with these drawing commands on each page. */
export function pdf(
  pages: (string | Buffer)[],
  { font = '/Subtype /Type1 /BaseFont /Helvetica /Encoding /WinAnsiEncoding', trailer = '' } = {},
) {
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pages.length} /Kids [${pages.map((_, index) => `${4 + index * 2} 0 R`).join(' ')}] >>`,
    `<< /Type /Font ${font} >>`,
    ...pages.flatMap((commands, index) => {
      const packed = deflateSync(typeof commands === 'string' ? Buffer.from(commands, 'latin1') : commands);
      return [
        `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 612 792] /Resources << /Font << /F1 3 0 R >> >> /Contents ${5 + index * 2} 0 R >>`,
        `<< /Length ${packed.length} /Filter /FlateDecode >>\nstream\n${packed.toString('latin1')}\nendstream`,
      ];
    }),
  ];
  let body = '%PDF-1.4\n';
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    table += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const end = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R ${trailer} >>\nstartxref\n${body.length}\n%%EOF\n`;
  return Buffer.from(body + table + end, 'latin1');
}

/** A font that names a standard Chinese character map, as many invoices do. Its codes are UCS-2. */
export const CHINESE_FONT = `/Subtype /Type0 /BaseFont /STSong-Light /Encoding /UniGB-UCS2-H /DescendantFonts [<<
  /Subtype /CIDFontType0 /BaseFont /STSong-Light /FontDescriptor << /FontName /STSong-Light /Flags 6 >>
  /CIDSystemInfo << /Registry (Adobe) /Ordering (GB1) /Supplement 4 >> >>]`;
