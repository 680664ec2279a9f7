export function getElement<Match extends HTMLElement>(parent: ParentNode, selector: string): Match {
  const element = parent.querySelector<Match>(selector);
  if (!element) throw new Error(`No element matches selector ${selector}`);
  return element;
}

/** Returns a copy of the root element of a template in public/index.html. */
export function cloneTemplate<Root extends HTMLElement>(templateId: string): Root {
  const template = getElement<HTMLTemplateElement>(document, `template#${templateId}`);
  return getElement<Root>(document.importNode(template.content, true), '*');
}

/** Resolves when the dialog closes. */
export function showDialog(dialog: HTMLDialogElement): Promise<void> {
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve();
    });
  });
}
