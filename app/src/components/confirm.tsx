import { createRef } from 'react';
import { i18n } from '@/i18n';
import { Button } from './Button';
import { openSheet } from './layers';
import { Sheet, type SheetHandle } from './Sheet';
import { Text } from './Text';

interface Question {
  title: string;
  message?: string;
  /** The verb on the button that says yes. */
  action: string;
  cancel?: string;
  destructive?: boolean;
}

/** The buttons share a line, or each fills its own. */
const GROW = { flexGrow: 1 };

export function confirm({
  title,
  message,
  action,
  cancel = i18n.t('common.cancel'),
  destructive,
}: Question): Promise<boolean> {
  return new Promise((resolve) => {
    const sheet = createRef<SheetHandle>();
    openSheet((close) => (
      <Sheet
        dialog
        ref={sheet}
        title={title}
        onClose={() => {
          close();
          resolve(false);
        }}
        footer={
          <>
            <Button variant="secondary" label={cancel} style={GROW} onPress={() => sheet.current?.close()} />
            <Button
              variant={destructive ? 'danger' : 'primary'}
              label={action}
              style={GROW}
              onPress={() => sheet.current?.close(() => resolve(true))}
            />
          </>
        }
      >
        {message ? <Text tone="secondary">{message}</Text> : null}
      </Sheet>
    ));
  });
}
