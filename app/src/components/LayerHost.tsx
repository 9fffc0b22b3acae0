import { Fragment, type ReactElement } from 'react';
import { Toaster } from '@/platform/toasts';
import { makeStyles, radius, size, space, useTheme, weights } from '@/theme';
import { Icon } from './Icon';
import { ROOT_LAYER, useLayers } from './layers';

const icons = {
  success: <Icon name="checkmark-circle" tone="success" />,
  info: <Icon name="information-circle" tone="accent" />,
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
    backgroundColor: colors.card,
    padding: space.md,
  },
  toastContentStyle: { gap: space.md },
  titleStyle: { ...text.body, fontWeight: weights.semibold },
  descriptionStyle: { ...text.small, color: colors.secondary },
  actionButtonStyle: {
    minHeight: size.touch,
    justifyContent: 'center',
    borderRadius: radius.md,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  actionButtonTextStyle: { ...text.body, fontWeight: weights.semibold, alignSelf: 'center' },
  success: { borderLeftColor: colors.success },
  info: { borderLeftColor: colors.accent },
  error: { borderLeftColor: colors.error },
}));
