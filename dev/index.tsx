import { registerApp } from '../app/src/registerApp';
import { createBrowserAdapters } from './preview/adapters/createBrowserAdapters';
import { isDesktopWindow, renderDesktopShell } from './preview/shell/desktopShell';
import { simulateFontScale } from './preview/shell/fontScale';

if (isDesktopWindow()) {
  renderDesktopShell();
} else {
  simulateFontScale();
  registerApp(createBrowserAdapters());
}
