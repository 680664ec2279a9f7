import { cloneTemplate, getElement, showDialog } from './dom';

export async function showShareSheet(file: File): Promise<void> {
  const fileUrl = URL.createObjectURL(file);
  const dialog = cloneTemplate<HTMLDialogElement>('share-sheet');
  getElement(dialog, '.file-name').textContent = file.name;

  const downloadLink = getElement<HTMLAnchorElement>(dialog, 'a');
  downloadLink.href = fileUrl;
  downloadLink.download = file.name;

  const image = getElement<HTMLImageElement>(dialog, 'img');
  if (file.type.startsWith('image/')) {
    image.src = fileUrl;
    image.alt = file.name;
  } else {
    image.remove();
  }

  await showDialog(dialog);
  URL.revokeObjectURL(fileUrl);
}
