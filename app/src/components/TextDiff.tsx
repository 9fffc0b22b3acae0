import { structuredPatch } from 'diff';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '@/i18n/translation';
import { makeStyles, radius, space, tint } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** Comparing takes the square of this, so a larger change is shown as one text in place of the other. */
const MOST_CHANGED_LINES = 500;

interface Block {
  kind: 'added' | 'removed' | 'same' | 'gap';
  text: string;
}

function blocksOf(before: string, after: string): Block[] {
  const options = { context: 2, maxEditLength: MOST_CHANGED_LINES };
  const patch = structuredPatch('', '', before && `${before}\n`, after && `${after}\n`, '', '', options);
  if (!patch)
    return [
      { kind: 'removed', text: before },
      { kind: 'added', text: after },
    ];
  const blocks: Block[] = [];
  for (const { lines } of patch.hunks) {
    if (blocks.length > 0) blocks.push({ kind: 'gap', text: '⋯' });
    for (const line of lines) {
      const kind = line.startsWith('+') ? 'added' : line.startsWith('-') ? 'removed' : 'same';
      const last = blocks.at(-1);
      if (last?.kind === kind) last.text += `\n${line.slice(1)}`;
      else blocks.push({ kind, text: line.slice(1) });
    }
  }
  return blocks;
}

/** The lines that differ between two texts, with a little of what is around them. */
export function TextDiff({ before, after }: { before: string; after: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const blocks = useMemo(() => blocksOf(before, after), [before, after]);
  return (
    <View style={styles.diff}>
      {blocks.map(({ kind, text }, index) => {
        const changed = kind === 'added' || kind === 'removed';
        return (
          <View key={index} style={[styles.block, changed && styles[kind]]}>
            <View
              {...(changed && { accessible: true, role: 'img', 'aria-label': t(`diff.${kind}`) })}
              style={styles.mark}
            >
              {changed && (
                <Icon
                  name={kind === 'added' ? 'add' : 'remove'}
                  size={16}
                  tone={kind === 'added' ? 'success' : 'error'}
                />
              )}
            </View>
            <Text selectable variant="small" tone={changed ? 'text' : 'secondary'} style={styles.text}>
              {text}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, monoFace }) => ({
  diff: { borderWidth: 1, borderColor: colors.border, borderRadius: radius.md, overflow: 'hidden' },
  block: { flexDirection: 'row', gap: space.xs, padding: space.xs },
  added: { backgroundColor: tint(colors.success) },
  removed: { backgroundColor: tint(colors.error) },
  mark: { width: 16 },
  text: { flex: 1, fontFamily: monoFace },
}));
