import { Fragment, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from '@/platform/toasts';
import { makeStyles, radius, size, space, useTheme, weights } from '@/theme';
import { Icon } from './Icon';
import { ROOT_LAYER, useLayers } from './layers';
import { useScreenBar } from './screenBar';

const icons = {
  success: <Icon name="checkmark-circle" tone="success" />,
  info: <Icon name="information-circle" tone="info" />,
  error: <Icon name="alert-circle" tone="error" />,
};

interface Props {
  layer: string;
  /** Holds its sheets back for the layer below. Asked to dismiss a modal that has one on top, iOS keeps it. */
  leaving?: boolean;
}

/** Draws one layer's toasts, and the sheets that were opened over it. */
export function LayerHost({ layer, leaving }: Props): ReactElement {
  const { dark } = useTheme();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const bars = useScreenBar(({ bar }) => (bar ? 2 : 1));
  const opened = useLayers((state) => state.opened);
  return (
    <>
      {opened
        .filter((sheet) => sheet.layer === layer && !leaving)
        .map(({ id, content }) => (
          <Fragment key={id}>{content}</Fragment>
        ))}
      <Toaster
        id={layer}
        theme={dark ? 'dark' : 'light'}
        fullWindowOverlay={layer === ROOT_LAYER}
        // Under the header and a call's bar, so that Back and Mute stay within reach.
        offset={top + bars * size.header + space.sm}
        gap={space.sm}
        visibleToasts={2}
        icons={icons}
        toastOptions={styles}
      />
    </>
  );
}

const useStyles = makeStyles(({ colors, text }) => ({
  toastContainerStyle: { maxWidth: size.dialog + space.xxl, alignSelf: 'center' },
  style: {
    borderRadius: radius.lg,
    borderWidth: 1,
    borderLeftWidth: 4,
    borderColor: colors.border,
    backgroundColor: colors.inset,
    padding: space.md,
  },
  toastContentStyle: { gap: space.md, alignItems: 'center' },
  titleStyle: { ...text.body, fontWeight: weights.semibold },
  descriptionStyle: { ...text.small, color: colors.secondary },
  success: { borderLeftColor: colors.success },
  info: { borderLeftColor: colors.info },
  error: { borderLeftColor: colors.error },
}));
