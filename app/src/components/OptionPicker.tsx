import { matchesQuery } from '@aiteam/contract/text';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/i18n/translation';
import { space, useLayout } from '@/theme';
import { Button } from './Button';
import { NoMatches } from './EmptyState';
import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';
import { MemberRow } from './MemberRow';
import { List } from './PagedList';
import { SearchField } from './SearchField';
import { Sheet, type SheetHandle } from './Sheet';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Draws it as that member, with live presence. */
  memberId?: string;
}

interface Props<Value> {
  title: string;
  options: Option<Value>[];
  selected: Value[];
  /** Lets several be chosen, and labels the button that confirms them. */
  confirmLabel?: string;
  onPick: (values: Value[]) => void;
  onClose: () => void;
}

const MOST_WITHOUT_SEARCH = 10;

/** The sheet behind `pickOption` and `pickOptions`. */
export function OptionPicker<Value>({
  title,
  options,
  selected,
  confirmLabel,
  onPick,
  onClose,
}: Props<Value>): ReactElement {
  const { t } = useTranslation();
  const phone = useLayout() === 'phone';
  const sheet = useRef<SheetHandle>(null);
  const [query, setQuery] = useState('');
  const [chosen, setChosen] = useState(selected);
  const long = options.length > MOST_WITHOUT_SEARCH;
  const finish = (values: Value[]) => sheet.current?.close(() => onPick(values));

  function renderOption(
    { value, label, description, icon, leading, memberId }: Option<Value>,
    key?: number,
  ): ReactElement {
    const checked = chosen.includes(value);
    const toggle = () => setChosen(checked ? chosen.filter((other) => other !== value) : [...chosen, value]);
    const choice = {
      role: confirmLabel ? 'checkbox' : 'radio',
      'aria-checked': checked,
      trailing: checked ? (
        <Icon name="checkmark-circle" tone="accent" />
      ) : (
        confirmLabel && <Icon name="ellipse-outline" />
      ),
      onPress: confirmLabel ? toggle : () => finish([value]),
    } as const;
    if (memberId) return <MemberRow key={key} memberId={memberId} opensCard={false} {...choice} />;
    return (
      <ListRow key={key} title={label} subtitle={description} icon={icon} leading={leading} {...choice} />
    );
  }

  return (
    <Sheet
      ref={sheet}
      title={title}
      layout={long ? 'list' : 'rows'}
      onClose={onClose}
      footer={confirmLabel && <Button label={confirmLabel} onPress={() => finish(chosen)} />}
    >
      {long ? (
        <>
          <View style={styles.search}>
            <SearchField label={t('common.search')} autoFocus={!phone} onChangeText={setQuery} />
          </View>
          <List
            data={options.filter(({ label, description = '' }) =>
              matchesQuery(`${label} ${description}`, query),
            )}
            keyExtractor={({ value }) => String(value)}
            renderItem={({ item }) => renderOption(item)}
            ListEmptyComponent={NoMatches}
          />
        </>
      ) : (
        options.map(renderOption)
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: space.lg, paddingBottom: space.sm } });
