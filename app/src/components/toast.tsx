import { StyleSheet } from 'react-native';
import { errorText } from '@/i18n/errorText';
import { withToasts } from '@/platform/toasts';
import { space } from '@/theme';
import { Button } from './Button';
import { topLayer, useLayers } from './layers';

interface Options {
  description?: string;
  action?: { label: string; onPress: () => void };
}

/** A toast this young has not been read yet. */
const UNREAD_MS = 1500;

let latest: { layer: string; shownAt: number; repeat: () => void } | undefined;

function show(kind: 'success' | 'info' | 'error', text: string, options: Options = {}): void {
  const { description, action } = options;
  const layer = topLayer();
  const id = `${layer} ${text} ${description}`;
  latest = { layer, shownAt: Date.now(), repeat: () => show(kind, text, options) };
  withToasts((sonner) =>
    sonner[kind](text, {
      id,
      toasterId: layer,
      description,
      // Sonner's own action goes under the text, which doubles the height of the toast.
      close: action && (
        <Button
          variant="plain"
          label={action.label}
          style={styles.action}
          onPress={() => {
            sonner.dismiss(id);
            action.onPress();
          }}
        />
      ),
    }),
  );
}

// A form says "Saved" and closes. Its toast would go with it, so show that again on what is left.
useLayers.subscribe(({ layers }, previous) => {
  const lostItsLayer = latest && previous.layers.includes(latest.layer) && !layers.includes(latest.layer);
  if (latest && lostItsLayer && Date.now() - latest.shownAt < UNREAD_MS) latest.repeat();
});

export const toast = {
  success: (text: string, options?: Options): void => show('success', text, options),
  info: (text: string, options?: Options): void => show('info', text, options),
  error: (text: string, options?: Options): void => show('error', text, options),
  /** Says why something that was thrown failed. */
  failure: (error: unknown, options?: Options): void => show('error', errorText(error), options),
};

const styles = StyleSheet.create({ action: { alignSelf: 'center', margin: -space.sm, marginLeft: 0 } });
