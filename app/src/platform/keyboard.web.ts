// A browser resizes the page for its keyboard (see public/index.html), so these have nothing to do.
export { Fragment as KeyboardProvider } from 'react';
export { KeyboardAvoidingView } from 'react-native';
