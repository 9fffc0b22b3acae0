// Each library is loaded when its format is met, so that reading plain text starts quickly.
import { readFile } from 'node:fs/promises';
import { limits } from '@aiteam/contract/limits';
import { assetDirs } from '../platform/paths';

async function readPdf(path: string): Promise<string> {
  const { getDocumentProxy } = await import('unpdf');
  const pdf = await getDocumentProxy(new Uint8Array(await readFile(path)), {
    verbosity: 0,
    // Many Chinese, Japanese and Korean PDFs name a standard character map and do not carry it.
    cMapUrl: `${assetDirs.cmaps}/`,
    cMapPacked: true,
    standardFontDataUrl: undefined,
  });
  let text = '';
  for (let number = 1; number <= pdf.numPages && text.length <= limits.extractedText; number++) {
    const page = await pdf.getPage(number);
    const { items } = await page.getTextContent();
    const words = items.map((item) => ('str' in item ? item.str + (item.hasEOL ? '\n' : '') : '')).join('');
    if (words.trim()) text += `${pdf.numPages > 1 ? `[p. ${number}]\n` : ''}${words}\n\n`;
    page.cleanup();
  }
  await pdf.loadingTask.destroy();
  return text.trim();
}

/** Through HTML, because the library's plain text loses tables, lists and footnotes. */
async function readDocx(path: string): Promise<string> {
  const [{ default: mammoth }, { htmlToText }] = await Promise.all([import('mammoth'), import('./html')]);
  const convertImage = mammoth.images.imgElement(() => Promise.resolve({ src: '' }));
  return htmlToText((await mammoth.convertToHtml({ path }, { convertImage })).value);
}

const readXlsx = async (path: string): Promise<string> => (await import('./workbook')).readWorkbook(path);

/** By the ending that a file's content shows it should have. */
export const documentReaders: Partial<Record<string, (path: string) => Promise<string>>> = {
  pdf: readPdf,
  docx: readDocx,
  docm: readDocx,
  dotx: readDocx,
  xlsx: readXlsx,
  xlsm: readXlsx,
  xltx: readXlsx,
};
