import type { TextInput, TextInputKeyPressEvent } from 'react-native';

/** Replaces the text of a field that has no `value`, keeping its focus and its keyboard. */
export function replaceText(field: TextInput, text: string, caret: number): void {
  if (text === '') return field.clear();
  field.setNativeProps({ text });
  field.setSelection(caret, caret);
}

/** A phone's multiline field grows by itself. */
export const fitToText: (field: TextInput) => void = () => undefined;

/** The key, if it can act as a shortcut. A phone's field cannot hold a key back, so there none can. */
export const shortcutKey: (event: TextInputKeyPressEvent) => string | undefined = () => undefined;
