import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ToastHost } from '../components/toast-host';
import { QueryProvider } from '../offline/query-provider';
import { SessionProvider } from '../session/session-context';
import { LocaleProvider } from './locale-provider';
import { RootNavigator } from './root-navigator';
import { SystemThemeProvider } from './system-theme-provider';

export function RootLayout(): ReactNode {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <SystemThemeProvider>
          <SessionProvider>
            <LocaleProvider>
              <QueryProvider>
                <RootNavigator />
              </QueryProvider>
              <ToastHost />
            </LocaleProvider>
          </SessionProvider>
        </SystemThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
