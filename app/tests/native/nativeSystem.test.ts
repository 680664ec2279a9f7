import { preventAutoHideAsync } from 'expo-splash-screen';
import { Appearance } from 'react-native';
import { createNativeSystem } from '../../src/native/nativeSystem';

jest.mock('expo-splash-screen');
jest.mock('expo-system-ui');
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'id-ID', languageCode: 'in' }],
}));

it('keeps the splash screen visible', () => {
  createNativeSystem();

  expect(preventAutoHideAsync).toHaveBeenCalled();
});

it('reports Indonesian as "id" when Android reports "in"', () => {
  expect(createNativeSystem().getLocales()[0].languageCode).toBe('id');
});

it('clears the colour scheme override for the system appearance', () => {
  const setColorSchemeSpy = jest.spyOn(Appearance, 'setColorScheme');

  createNativeSystem().setAppearance('system', 'white');

  expect(setColorSchemeSpy).toHaveBeenCalledWith('unspecified');
});
