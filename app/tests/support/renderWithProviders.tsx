import { configure, render } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { AppProviders } from '../../src/providers/AppProviders';
import { startTestServices } from './testServices';

// Queries wait for real HTTP responses, which take over the default 1 s on a loaded machine.
configure({ asyncUtilTimeout: 15_000 });

/** Renders element over the real services, with fake adapters and the stand-in server. */
export async function renderWithProviders(
  element: ReactElement,
  options?: Parameters<typeof startTestServices>[0],
) {
  const testServices = await startTestServices(options);
  const { adapters, services } = testServices;

  function ProvidersWrapper({ children }: PropsWithChildren) {
    return (
      <AppProviders adapters={adapters} services={services}>
        {children}
      </AppProviders>
    );
  }

  render(element, { wrapper: ProvidersWrapper });
  return testServices;
}
