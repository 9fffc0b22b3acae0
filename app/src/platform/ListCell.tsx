import type { ComponentType } from 'react';
import type { ViewProps } from 'react-native';

/** A phone's screen reader goes by where rows are drawn, so there the list's own cell will do. */
export const ListCell: ComponentType<ViewProps & { index: number }> | undefined = undefined;
