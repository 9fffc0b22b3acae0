import '@/platform/polyfills';
import { registerRootComponent } from 'expo';
import '@/platform/fonts';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { App } from '@/App';

// A sign-in popup loads the app again, and must hand its result back before any lazy screen loads.
maybeCompleteAuthSession();

registerRootComponent(App);
