import type { ReactNode } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import type { Services } from '../services/createServices';
import type { Adapters } from '../types/adapters';
import { AdaptersContext } from './AdaptersContext';
import { LocaleProvider } from './LocaleProvider';
import { QueryProvider } from './QueryProvider';
import { ServicesContext } from './ServicesContext';
import { ThemeProvider } from './ThemeProvider';

interface AppProvidersProps {
  adapters: Adapters;
  services: Services;
  children: ReactNode;
}

export function AppProviders({ adapters, services, children }: AppProvidersProps): ReactNode {
  return (
    <AdaptersContext value={adapters}>
      <ServicesContext value={services}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <QueryProvider>
              <LocaleProvider>
                <ThemeProvider>{children}</ThemeProvider>
              </LocaleProvider>
            </QueryProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </ServicesContext>
    </AdaptersContext>
  );
}
