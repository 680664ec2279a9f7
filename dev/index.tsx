import { registerApp } from '../app/src/registerApp';
import { createBrowserAdapters } from './preview/adapters/createBrowserAdapters';
import { isDesktopWindow, renderDesktopShell } from './preview/shell/desktopShell';
import { applyFontScale } from './preview/shell/fontScale';

if (isDesktopWindow()) {
  renderDesktopShell();
} else {
  applyFontScale();
  registerApp(createBrowserAdapters());
}
