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

async function requestPermission(): Promise<boolean> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  if (state !== 'prompt') return state === 'granted';
  // A browser prompts only when a position is requested.
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      () => resolve(true),
      (error) => resolve(error.code !== error.PERMISSION_DENIED),
    );
  });
}

export const browserLocation: LocationSource = { requestPermission, getCurrentPosition };
