import type { Excerpt } from '@aiteam/contract/search';
import { Fragment, type ReactElement } from 'react';
import { Text } from '@/components/Text';
import { tint, useTheme } from '@/theme';

export function Snippet({ snippet, highlights }: Excerpt): ReactElement {
  const backgroundColor = tint(useTheme().colors.warning);
  return (
    <Text variant="message">
      {highlights.map(({ start, end }, index) => (
        <Fragment key={start}>
          {snippet.slice(highlights[index - 1]?.end ?? 0, start)}
          <Text testID="search-match" variant="message" weight="bold" style={{ backgroundColor }}>
            {snippet.slice(start, end)}
          </Text>
        </Fragment>
      ))}
      {snippet.slice(highlights.at(-1)?.end ?? 0)}
    </Text>
  );
}
