// In a browser gestures need no root, and the library would be a tenth of the first load.
export { Fragment as GestureRoot } from 'react';
