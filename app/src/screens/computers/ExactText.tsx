import { revealLines } from '@aiteam/contract/reveal';
import type { ReactElement } from 'react';
import { Text } from '@/components/Text';
import { makeStyles, radius, space } from '@/theme';

const HAS_RIGHT_TO_LEFT =
  /^(?=.*[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufeff\u{10800}-\u{10fff}\u{1e800}-\u{1efff}])/gmu;
const LEFT_TO_RIGHT_OVERRIDE = '\u202d';

/** Text as a computer will read it: whole, in the order of its characters, and with nothing hidden. */
export function ExactText({ text }: { text: string }): ReactElement {
  const styles = useStyles();
  return (
    <Text selectable variant="small" style={styles.text}>
      {revealLines(text).replace(HAS_RIGHT_TO_LEFT, LEFT_TO_RIGHT_OVERRIDE)}
    </Text>
  );
}

const useStyles = makeStyles(({ colors, monoFace }) => ({
  text: {
    fontFamily: monoFace,
    padding: space.md,
    backgroundColor: colors.inset,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
  },
}));
