export { makeStyles, useTheme, type Theme } from './theme';
export {
  avatarColors,
  radius,
  size,
  solidTint,
  space,
  tint,
  weights,
  type Colors,
  type TextVariant,
  type Tone,
} from './tokens';
export { useLayout, type Layout } from './useLayout';
