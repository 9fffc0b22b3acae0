import { parse } from 'papaparse';
import type { ReactElement } from 'react';
import { Text } from '@/components/Text';
import { MessageText } from '@/screens/messages/MessageText';
import { useTheme } from '@/theme';
import { Table } from './Table';

/** Each cell becomes a view. */
const MOST_CELLS = 3000;

interface Part {
  title?: string;
  rows: string[][];
}

/** The server writes a workbook as a `# name` line for each sheet, and a line for each row. */
function sheetsOf(text: string): Part[] {
  return text
    .trimEnd()
    .split('\n\n')
    .map((sheet) => {
      const lines = sheet.split('\n');
      const title = lines[0]?.startsWith('# ') ? lines.shift()?.slice(2) : undefined;
      return { title, rows: lines.map((line) => line.split(' | ')) };
    });
}

function tablesOf(fileName: string, text: string): Part[] {
  if (/\.xls[xm]$/i.test(fileName)) return sheetsOf(text);
  if (!/\.[ct]sv$/i.test(fileName)) return [];
  // Excel's own hint of the separator is no row.
  const { data, errors } = parse<string[]>(text.replace(/^sep=.\n/, ''), { skipEmptyLines: true });
  // Where the columns are in doubt, the text as it is says more than a wrong table.
  return errors.length > 0 ? [] : [{ rows: data }];
}

const cellCount = ({ rows }: Part): number => rows.length * Math.max(0, ...rows.map(({ length }) => length));

/** One page of a file's text, laid out as its kind suggests. */
export function PageText({
  fileName,
  text,
  page,
}: {
  fileName: string;
  text: string;
  page: number;
}): ReactElement {
  const { monoFace } = useTheme();
  if (/\.(md|markdown)$/i.test(fileName)) return <MessageText text={text} />;
  const tables = tablesOf(fileName, text);
  if (tables.length === 0 || tables.reduce((sum, part) => sum + cellCount(part), 0) > MOST_CELLS) {
    const isProse = /^[^.]*$|\.(txt|pdf|do[ct][xm]|x?html?)$/i.test(fileName);
    return (
      <Text selectable variant={isProse ? 'message' : 'small'} style={!isProse && { fontFamily: monoFace }}>
        {text.trimEnd()}
      </Text>
    );
  }
  return (
    <>
      {tables.flatMap(({ title, rows }, index) => [
        title && (
          <Text key={`title ${index}`} weight="semibold">
            {title}
          </Text>
        ),
        <Table key={index} rows={rows} hasHeader={title !== undefined || page === 1} />,
      ])}
    </>
  );
}
