/** Safari ends the composition first, and marks the key that ended it with this code alone. */
const IME_KEY_CODE = 229;

export const isComposingKey = ({
  isComposing,
  keyCode,
}: {
  isComposing: boolean;
  keyCode: number;
}): boolean => isComposing || keyCode === IME_KEY_CODE;

export function replaceText(field: HTMLTextAreaElement, text: string, caret: number): void {
  field.setRangeText(text, 0, field.value.length);
  field.setSelectionRange(caret, caret);
}

export function fitToText(field: HTMLTextAreaElement): void {
  field.style.height = 'auto';
  field.style.height = `${field.scrollHeight}px`;
}

export function shortcutKey({
  nativeEvent,
}: {
  nativeEvent: { key: string; keyCode: number; isComposing: boolean; shiftKey: boolean };
}): string | undefined {
  return isComposingKey(nativeEvent) || nativeEvent.shiftKey ? undefined : nativeEvent.key;
}
