/** Only a phone's browser opens the camera for a file input. */
export const hasCamera = 'capture' in HTMLInputElement.prototype;
