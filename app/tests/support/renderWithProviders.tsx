import { render } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { AppProviders } from '../../src/providers/AppProviders';
import { startTestServices } from './testServices';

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
