import { useStore } from 'zustand';
import type { Settings } from '../models/settings';
import { useServices } from './useServices';

export function useSettings(): Settings {
  return useStore(useServices().settings.store);
}
