import { createDeviceForm } from './deviceSettings';
import { cloneTemplate, getElement } from './dom';

const DESKTOP_MEDIA_QUERY = '(width >= 800px)';
const MAILBOX_POLL_INTERVAL_MS = 1500;

export function isDesktopWindow(): boolean {
  return window.frameElement === null && matchMedia(DESKTOP_MEDIA_QUERY).matches;
}

/** Runs the app in an iframe, so that its modals and window dimensions are those of a phone. */
export function renderDesktopShell(): void {
  const shell = cloneTemplate('desktop-shell');
  const frame = getElement<HTMLIFrameElement>(shell, 'iframe');
  frame.src = location.href;
  frame.addEventListener('load', () => syncAddressBar(frame));
  getElement(shell, '.device-section').append(
    createDeviceForm(() => frame.contentWindow?.location.reload()),
  );
  getElement(document, '#root').append(shell);
  setInterval(() => showLatestCode(shell), MAILBOX_POLL_INTERVAL_MS);
}

function syncAddressBar({ contentWindow }: HTMLIFrameElement): void {
  contentWindow?.navigation?.addEventListener('currententrychange', () => {
    history.replaceState(null, '', contentWindow.location.href);
  });
}

async function showLatestCode(shell: HTMLElement): Promise<void> {
  // An unreachable server or an empty mailbox leaves the panel unchanged until the next poll.
  const response = await fetch(`${process.env.EXPO_PUBLIC_API_URL}/dev/mailbox`).catch(() => null);
  if (response?.status !== 200) return;
  const { email, code }: { email: string; code: string } = await response.json();
  const codeOutput = getElement(shell, '.sign-in-code');
  // Replacing the text would clear the user's selection.
  if (codeOutput.textContent === code) return;
  codeOutput.textContent = code;
  getElement(shell, '.code-recipient').textContent = `For ${email}`;
}
