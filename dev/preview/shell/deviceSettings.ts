import { readPreviewDevice, updatePreviewDevice } from '../previewDevice';
import { cloneTemplate, getElement, showDialog } from './dom';

const CHECKBOX_NAMES = ['isCameraDenied', 'isLibraryDenied', 'isStorageFull'] as const;

export function createDeviceForm(reloadApp: () => void): HTMLElement {
  const form = cloneTemplate('device-form');
  const device = readPreviewDevice();

  for (const name of CHECKBOX_NAMES) {
    const checkbox = getElement<HTMLInputElement>(form, `[name=${name}]`);
    checkbox.checked = device[name];
    checkbox.addEventListener('change', () => updatePreviewDevice({ [name]: checkbox.checked }));
  }

  const fontScaleSelect = getElement<HTMLSelectElement>(form, '[name=fontScale]');
  fontScaleSelect.value = String(device.fontScale);
  fontScaleSelect.addEventListener('change', () => {
    updatePreviewDevice({ fontScale: Number(fontScaleSelect.value) });
    reloadApp();
  });
  return form;
}

export function showSettingsSheet(): Promise<void> {
  const dialog = cloneTemplate<HTMLDialogElement>('settings-sheet');
  getElement(dialog, 'form').before(createDeviceForm(() => location.reload()));
  return showDialog(dialog);
}
