import { setImmediate } from 'node:timers/promises';
import type { Clock } from '../../app/src/lib/clock';
import { createServices, type Services } from '../../app/src/services/createServices';
import type { Adapters } from '../../app/src/types/adapters';

export interface AppProcess {
  services: Services;
  /** Ends the process as the system does: no storage call completes after this one. */
  killProcess(): Promise<void>;
}

/** Creates the app's services over storage that, as on a phone, answers in a later task. */
export function createAppProcess(adapters: Adapters, apiUrl: string, clock: Clock): AppProcess {
  let isKilled = false;

  function connectStorage<Storage extends object>(storage: Storage): Storage {
    return new Proxy(storage, {
      get:
        (target, methodName) =>
        async (...parameters: unknown[]) => {
          await setImmediate();
          if (isKilled) throw new Error(`${String(methodName)} was called by a killed process`);
          // Every member of a storage adapter is a method.
          const method = Reflect.get(target, methodName) as (...values: unknown[]) => unknown;
          return method.apply(target, parameters);
        },
    });
  }

  const services = createServices({
    apiUrl,
    clock,
    adapters: {
      ...adapters,
      keyValueStore: connectStorage(adapters.keyValueStore),
      secureStore: connectStorage(adapters.secureStore),
      fileStore: connectStorage(adapters.fileStore),
    },
  });

  function killProcess(): Promise<void> {
    isKilled = true;
    return services.stopServices();
  }

  return { services, killProcess };
}
