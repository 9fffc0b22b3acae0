import type { ReactNode } from 'react';
import { create } from 'zustand';

export const ROOT_LAYER = 'root';

interface Opened {
  id: number;
  layer: string;
  content: ReactNode;
}

/**
 * The app is the root layer, and each open sheet adds one. A phone shows nothing from outside its topmost
 * modal, so toasts and further sheets are drawn inside the top layer.
 */
export const useLayers = create<{ layers: string[]; opened: Opened[] }>(() => ({ layers: [], opened: [] }));

export const topLayer = (): string => useLayers.getState().layers.at(-1) ?? ROOT_LAYER;

export function addLayer(layer: string): () => void {
  useLayers.setState(({ layers }) => ({ layers: [...layers, layer] }));
  return () =>
    useLayers.setState(({ layers, opened }) => {
      const below = layers[layers.indexOf(layer) - 1] ?? ROOT_LAYER;
      return {
        layers: layers.filter((other) => other !== layer),
        opened: opened.map((sheet) => (sheet.layer === layer ? { ...sheet, layer: below } : sheet)),
      };
    });
}

let lastId = 0;

/** Opens a sheet from an event handler: `openSheet((close) => <NewTaskSheet onClose={close} />)`. */
export function openSheet(render: (close: () => void) => ReactNode): void {
  const id = ++lastId;
  const close = () =>
    useLayers.setState(({ opened }) => ({ opened: opened.filter((sheet) => sheet.id !== id) }));
  useLayers.setState(({ opened }) => ({
    opened: [...opened, { id, layer: topLayer(), content: render(close) }],
  }));
}

export function closeAllSheets(): void {
  useLayers.setState({ opened: [] });
}
