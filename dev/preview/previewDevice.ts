const STORAGE_KEY = 'previewDevice';

/** Device conditions that the preview simulates. */
export interface PreviewDevice {
  fontScale: number;
  /** null follows the browser's language. */
  languageTag: string | null;
  isCameraDenied: boolean;
  isLibraryDenied: boolean;
  isStorageFull: boolean;
}

const DEFAULT_DEVICE: PreviewDevice = {
  fontScale: 1,
  languageTag: null,
  isCameraDenied: false,
  isLibraryDenied: false,
  isStorageFull: false,
};

export function readPreviewDevice(): PreviewDevice {
  return { ...DEFAULT_DEVICE, ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}') };
}

export function updatePreviewDevice(changes: Partial<PreviewDevice>): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify({ ...readPreviewDevice(), ...changes }));
}
