import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

interface Props extends Omit<InputProps, 'ref'> {
  /** Also its placeholder. */
  label: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, onChangeText, ...props }: Props): ReactElement {
  const { t } = useTranslation();
  const input = useRef<TextInput>(null);
  const [filled, setFilled] = useState(Boolean(props.defaultValue));

  function change(text: string): void {
    setFilled(text !== '');
    onChangeText(text);
  }

  function clear(): void {
    input.current?.clear();
    input.current?.focus();
    change('');
  }

  return (
    <Input
      role="searchbox"
      icon="search"
      aria-label={label}
      placeholder={label}
      enterKeyHint="search"
      autoCapitalize="none"
      {...props}
      ref={input}
      onChangeText={change}
      trailing={
        filled && (
          <IconButton icon="close-circle" tone="secondary" label={t('common.clear')} onPress={clear} />
        )
      }
    />
  );
}
