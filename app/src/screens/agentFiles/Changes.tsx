import { structuredPatch } from 'diff';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { makeStyles, radius, space, tint } from '@/theme';
import { monoFace } from '@/theme/faces';

/** Comparing takes time that grows with the square of this. */
const MOST_CHANGED_LINES = 400;

/** The lines that differ, each marked by a sign as well as a colour. */
export function Changes({ before, after }: { before: string; after: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const hunks = useMemo(
    () =>
      structuredPatch('', '', `${before}\n`, `${after}\n`, '', '', {
        context: 2,
        maxEditLength: MOST_CHANGED_LINES,
      })?.hunks,
    [before, after],
  );
  if (!hunks?.length)
    return <Text tone="secondary">{t(hunks ? 'agentFiles.noChanges' : 'agentFiles.manyChanges')}</Text>;
  return (
    <>
      {hunks.map(({ oldStart, lines }) => (
        <View key={oldStart} style={styles.hunk}>
          {lines.map((line, index) => (
            <Text
              key={index}
              selectable
              variant="small"
              style={[
                styles.line,
                line.startsWith('+') && styles.added,
                line.startsWith('-') && styles.removed,
              ]}
            >
              {`${line.slice(0, 1)} ${line.slice(1)}`}
            </Text>
          ))}
        </View>
      ))}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  hunk: { borderWidth: 1, borderColor: colors.border, borderRadius: radius.md, overflow: 'hidden' },
  line: { fontFamily: monoFace, paddingHorizontal: space.sm, paddingVertical: 2 },
  added: { backgroundColor: tint(colors.success) },
  removed: { backgroundColor: tint(colors.error) },
}));
