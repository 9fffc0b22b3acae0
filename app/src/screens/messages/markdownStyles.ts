import type { TextStyle } from 'react-native';
import { removeTextStyleProps, styles as libraryStyles } from 'react-native-markdown-display';
import { makeStyles, radius, space, weights } from '@/theme';

type Styles = Record<string, TextStyle>;

declare module 'react-native-markdown-display' {
  export const styles: Styles;
  export function removeTextStyleProps(style: TextStyle): TextStyle;
}

/** What the library's rules read. Left to it, it works this out again for every message. */
function completed(ours: Styles): Styles {
  const styles = { ...libraryStyles, ...ours };
  const forViews = Object.entries(styles).map(
    ([name, style]) => [`_VIEW_SAFE_${name}`, removeTextStyleProps(style)] as const,
  );
  return { ...styles, ...Object.fromEntries(forViews) };
}

/** By the names that react-native-markdown-display gives its nodes. */
export const useMarkdownStyles = makeStyles(({ colors, text, monoFace }) => {
  const code = { fontFamily: monoFace, fontSize: text.small.fontSize, backgroundColor: colors.inset };
  const outline = { borderWidth: 1, borderColor: colors.border, borderRadius: radius.sm };
  const codeBlock = { ...code, ...outline, lineHeight: text.body.lineHeight, padding: space.sm };
  const marker = { marginLeft: space.xs, marginRight: space.sm };
  return completed({
    body: { ...text.message, gap: space.sm },
    paragraph: {},
    heading1: text.subheading,
    heading2: text.label,
    heading3: text.label,
    heading4: text.label,
    heading5: text.label,
    heading6: text.label,
    strong: { fontWeight: weights.bold },
    link: { color: colors.accent, textDecorationLine: 'underline' },
    hr: { height: 1, marginVertical: space.xs, backgroundColor: colors.border },
    blockquote: { borderLeftWidth: 3, borderColor: colors.border, paddingLeft: space.md, gap: space.xs },
    bullet_list_icon: marker,
    ordered_list_icon: marker,
    code_inline: { ...code, ...outline, paddingHorizontal: space.xs },
    code_block: codeBlock,
    fence: codeBlock,
    table: { ...outline, flex: 1, overflow: 'hidden' },
    thead: { fontWeight: weights.semibold, backgroundColor: colors.inset },
    tr: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.border },
    td: { paddingHorizontal: space.sm, paddingVertical: space.xs },
  });
});
