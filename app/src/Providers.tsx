import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from '@/api';
import { TranslationProvider } from '@/i18n/translation';
import { GestureRoot } from '@/platform/gestures';
import { KeyboardProvider } from '@/platform/keyboard';
import { MeContext, useSession } from '@/state/session';
import { ThemeProvider } from '@/theme/ThemeProvider';

export function Providers({ children }: { children: ReactNode }): ReactElement {
  const me = useSession(({ session }) => session?.user ?? null);
  return (
    <GestureRoot>
      <SafeAreaProvider>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <MeContext value={me}>
              <TranslationProvider>
                <ThemeProvider>{children}</ThemeProvider>
              </TranslationProvider>
            </MeContext>
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
