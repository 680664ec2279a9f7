import type { DevicePosition, LocationSource } from '../../../app/src/types/adapters/system';

function getCurrentPosition(): Promise<DevicePosition> {
  return new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({ lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy }),
      (error) => reject(new Error(error.message)),
    );
  });
}

/** A browser prompts only when a position is requested; timeout 0 skips the wait for a fix. */
function requestPermission(): Promise<boolean> {
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      () => resolve(true),
      (error) => resolve(error.code !== error.PERMISSION_DENIED),
      { timeout: 0 },
    );
  });
}

export const browserLocation: LocationSource = { requestPermission, getCurrentPosition };
