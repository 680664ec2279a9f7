import * as Location from 'expo-location';
import type { LocationSource } from '../types/adapters/system';

export const nativeLocation: LocationSource = {
  async requestPermission() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    return granted;
  },
  async getCurrentPosition() {
    const { coords } = await Location.getCurrentPositionAsync({
      // On Android the default, Balanced, relies on Wi-Fi and cell towers instead of GPS.
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: false,
    });
    return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy };
  },
};
