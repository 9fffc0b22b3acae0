import { CustomStatus } from '@aiteam/contract/presence';
import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { endOfDay } from 'date-fns/endOfDay';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/Chip';
import { FormSheet, TextField, useForm } from '@/components/form';
import { Field } from '@/components/form/Field';
import { openSheet } from '@/components/layers';
import { Segmented } from '@/components/Segmented';
import { useTranslation } from '@/i18n/translation';
import { space } from '@/theme';
import { choosePresence } from './choosePresence';

const EMOJIS = ['💬', '📅', '🎧', '🥪', '🏠', '🤒', '🌴'] as const;
const EXPIRIES = ['hour', 'today', 'week', 'never'] as const;
type Expiry = (typeof EXPIRIES)[number];

const StatusText = CustomStatus.pick({ text: true });

function endOf(expiry: Expiry, now: Date): string | null {
  const ends = { hour: addHours(now, 1), today: endOfDay(now), week: addDays(now, 7), never: null };
  return ends[expiry]?.toISOString() ?? null;
}

function StatusSheet({
  current,
  onClose,
}: {
  current: CustomStatus | null;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const form = useForm(StatusText, { text: current?.text ?? '' });
  const [emoji, setEmoji] = useState(current?.emoji ?? EMOJIS[0]);
  const [expiry, setExpiry] = useState<Expiry>(current?.expiresAt === null ? 'never' : 'today');
  return (
    <FormSheet
      title={t('presence.setStatus')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={({ text }) =>
        choosePresence({ status: { emoji, text, expiresAt: endOf(expiry, new Date()) } })
      }
      onClose={onClose}
    >
      <TextField form={form} name="text" label={t('presence.statusText')} autoFocus />
      <Field label={t('presence.statusEmoji')}>
        <View style={styles.emojis}>
          {EMOJIS.map((option) => (
            <Chip key={option} label={option} selected={option === emoji} onPress={() => setEmoji(option)} />
          ))}
        </View>
      </Field>
      <Field label={t('presence.clearAfter')}>
        <Segmented
          label={t('presence.clearAfter')}
          options={EXPIRIES.map((value) => ({ value, label: t(`presence.expiry.${value}`) }))}
          value={expiry}
          onChange={setExpiry}
        />
      </Field>
    </FormSheet>
  );
}

export function openStatusSheet(current: CustomStatus | null): void {
  openSheet((close) => <StatusSheet current={current} onClose={close} />);
}

const styles = StyleSheet.create({ emojis: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm } });
