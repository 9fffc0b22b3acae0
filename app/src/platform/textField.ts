import { codegenNativeCommands, type TextInput, type TextInputKeyPressEvent } from 'react-native';

// The command behind `clear()`. `setNativeProps` does nothing when it is given the same text as last time.
const commands = codegenNativeCommands<{
  setTextAndSelection: (
    field: TextInput,
    editCount: number,
    text: string,
    start: number,
    end: number,
  ) => void;
}>({ supportedCommands: ['setTextAndSelection'] });

/**
 * Replaces the text of a field that has no `value`, keeping its focus and its keyboard. `editCount` is the
 * `eventCount` of its last change, by which a phone knows that nothing has been typed since.
 */
export function replaceText(field: TextInput, text: string, caret: number, editCount: number): void {
  commands.setTextAndSelection(field, editCount, text, caret, caret);
}

/** A phone's multiline field grows by itself. */
export const fitToText: (field: TextInput) => void = () => undefined;

/** The key, if it can act as a shortcut. A phone's field cannot hold a key back, so there none can. */
export const shortcutKey: (event: TextInputKeyPressEvent) => string | undefined = () => undefined;
