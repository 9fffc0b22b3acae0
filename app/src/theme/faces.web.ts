/** The browser picks the face for characters that Inter lacks by the page's `lang`. */
export const faceFor = (): string => 'Inter, system-ui, sans-serif';

export const monoFace = 'ui-monospace, Menlo, Consolas, monospace';
