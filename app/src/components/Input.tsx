import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { makeStyles, radius, size, space, useTheme } from '@/theme';
import { Icon, type IconName } from './Icon';
import { useDefaultText } from './useDefaultText';

export interface InputProps extends Omit<TextInputProps, 'value' | 'maxLength'> {
  invalid?: boolean;
  icon?: IconName;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/**
 * Takes no `value` or `maxLength`: rewriting a field breaks a Korean syllable or a Pinyin word that is
 * being composed. Keep `defaultValue` up with what is typed, and give it a new `key` to replace the text.
 */
export function Input({
  invalid,
  icon,
  trailing,
  defaultValue,
  style,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const defaultText = useDefaultText(defaultValue);
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.box, focused && styles.focused, invalid && styles.invalid]}>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} size={18} />
        </View>
      )}
      <TextInput
        aria-invalid={invalid}
        placeholderTextColor={colors.secondary}
        {...props}
        defaultValue={defaultText}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline, style]}
      />
      {trailing}
    </View>
  );
}

const useStyles = makeStyles(({ colors, face }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
    backgroundColor: colors.inset,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  icon: { marginLeft: space.md, marginRight: -space.xs },
  // Safari on a phone zooms the page in on a field whose text is under 16 px.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    paddingHorizontal: space.md,
    fontFamily: face,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 112, paddingVertical: space.md, textAlignVertical: 'top' },
}));
