import { useEffect, useEffectEvent, useState } from 'react';
import { useAdapters } from '../../hooks/useAdapters';
import type { DeviceMarker } from '../../models/map/mapProtocol';

const POSITION_TIMEOUT_MS = 15_000;

export interface DeviceLocation {
  status: 'locating' | 'located' | 'denied' | 'unavailable';
  /** The latest position, which a later failed request keeps. */
  device: DeviceMarker | null;
  /** False while status is the result of the request made on mount. */
  isRequestedByUser: boolean;
  requestPosition: () => void;
}

/** Requests the device's position on mount. A result after the timeout is still applied. */
export function useDeviceLocation(onLocate: (device: DeviceMarker) => void): DeviceLocation {
  const { location } = useAdapters();
  const [status, setStatus] = useState<DeviceLocation['status']>('locating');
  const [device, setDevice] = useState<DeviceMarker | null>(null);
  const [userRequestCount, setUserRequestCount] = useState(0);
  const reportDevice = useEffectEvent(onLocate);

  useEffect(() => {
    let isCurrent = true;
    let timeoutId: ReturnType<typeof setTimeout> | undefined;

    function finishRequest(finalStatus: DeviceLocation['status']): void {
      clearTimeout(timeoutId);
      if (isCurrent) {
        setStatus(finalStatus);
      }
    }

    async function locateDevice(): Promise<DeviceLocation['status']> {
      if (!(await location.requestPermission())) {
        return 'denied';
      }
      timeoutId = setTimeout(() => finishRequest('unavailable'), POSITION_TIMEOUT_MS);
      const { accuracyM, ...position } = await location.getCurrentPosition();
      if (isCurrent) {
        setDevice({ position, accuracyM });
        reportDevice({ position, accuracyM });
      }
      return 'located';
    }

    locateDevice().then(finishRequest, () => finishRequest('unavailable'));
    return () => {
      isCurrent = false;
      clearTimeout(timeoutId);
    };
  }, [location, userRequestCount]);

  function requestPosition(): void {
    setStatus('locating');
    setUserRequestCount(userRequestCount + 1);
  }

  return { status, device, isRequestedByUser: userRequestCount > 0, requestPosition };
}
