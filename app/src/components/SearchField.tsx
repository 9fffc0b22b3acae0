import { useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { useTranslation } from '@/i18n/translation';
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
  const [typed, setTyped] = useState(props.defaultValue ?? '');

  function change(text: string): void {
    setTyped(text);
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
      defaultValue={typed}
      onChangeText={change}
      trailing={
        typed !== '' && (
          <IconButton icon="close-circle" tone="secondary" label={t('common.clear')} onPress={clear} />
        )
      }
    />
  );
}
