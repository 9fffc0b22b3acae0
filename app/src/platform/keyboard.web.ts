// A browser resizes the page for its keyboard (see public/index.html), so these have nothing to do.
export { Fragment as KeyboardProvider } from 'react';
export { KeyboardAvoidingView, ScrollView as KeyboardAwareScrollView } from 'react-native';

export const keyboardDismissMode = 'none';

export const useFocusInView = (): object => ({});
