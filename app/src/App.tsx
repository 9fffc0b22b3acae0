import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { AppNavigation } from '@/navigation/AppNavigation';
import { launch } from './launch';
import { Providers } from './Providers';

void preventAutoHideAsync();

export function App(): ReactElement | null {
  const [ready, setReady] = useState(false);

  useEffect(() => {
    const launched = launch().finally(() => {
      setReady(true);
      hide();
    });
    return () => void launched.then((stop) => stop());
  }, []);

  if (!ready) return null;
  return (
    <Providers>
      <AppNavigation />
    </Providers>
  );
}
