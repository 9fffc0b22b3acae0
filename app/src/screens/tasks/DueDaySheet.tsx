import { Day } from '@aiteam/contract/fields';
import { formatISO } from 'date-fns/formatISO';
import { useRef, useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Sheet, type SheetHandle } from '@/components/Sheet';
import { useTranslation } from '@/i18n/translation';
import { DayPicker } from '@/platform/DayPicker';

interface Props {
  dueAt: string | null;
  onPick: (dueAt: string | null) => void;
  onClose: () => void;
}

export function DueDaySheet({ dueAt, onPick, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const sheet = useRef<SheetHandle>(null);
  const [day, setDay] = useState(() => dueAt ?? formatISO(new Date(), { representation: 'date' }));
  const finish = (picked: string | null) => sheet.current?.close(() => onPick(picked));
  return (
    <Sheet
      ref={sheet}
      title={t('tasks.dueDay')}
      onClose={onClose}
      footer={
        <>
          {dueAt && <Button variant="secondary" label={t('common.clear')} onPress={() => finish(null)} />}
          <Button
            label={t('common.done')}
            disabled={!Day.safeParse(day).success}
            onPress={() => finish(day)}
          />
        </>
      }
    >
      <DayPicker label={t('tasks.dueDay')} day={day} onChange={setDay} />
    </Sheet>
  );
}
