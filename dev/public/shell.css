html,
body,
#root {
  height: 100%;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
}

/* A phone draws no scrollbar gutter, and no focus outline on a text input. */
* {
  scrollbar-width: none;
}

input:not([type='checkbox']):focus,
textarea:focus {
  outline: none;
}

/* Tailwind's compiled reset greys an empty input, and axe measures that colour, not the one drawn. */
html :is(input, textarea):placeholder-shown {
  color: var(--placeholderTextColor);
}

/* react-native-web draws a 40 by 20 switch with inline sizes. These are the sizes on iOS. */
div:has(> [role='switch']) {
  width: 51px !important;
  height: 31px !important;

  & > div:nth-child(1) {
    height: 100%;
    border-radius: 16px !important;
  }

  & > div:nth-child(2) {
    inset: 2px auto auto 2px;
    width: 27px !important;
    height: 27px !important;
    margin: 0 !important;
  }

  &:has(:checked) > div:nth-child(2) {
    left: 22px;
  }
}

.shell {
  --shell-card: light-dark(#ffffff, #0f1b2a);
  --shell-border: light-dark(#dce8f4, #2a3e52);
  --shell-text: light-dark(#161c22, #f2f7fc);
  --shell-primary: light-dark(#0d5fa8, #74d0ff);
  color: light-dark(#4d5d6b, #9dafc2);
  font:
    14px/1.45 system-ui,
    sans-serif;

  & h1 {
    color: var(--shell-text);
    font-size: 24px;
    font-weight: 800;
  }

  & h2 {
    margin-bottom: 4px;
    font-size: 12px;
    font-weight: 700;
    letter-spacing: 0.06em;
    text-transform: uppercase;
  }

  & label {
    display: flex;
    align-items: center;
    justify-content: space-between;
    min-height: 36px;
    color: var(--shell-text);
  }

  & select {
    padding: 4px 8px;
    border: 1px solid var(--shell-border);
    border-radius: 8px;
    background: var(--shell-card);
  }

  & input {
    width: 18px;
    height: 18px;
    accent-color: var(--shell-primary);
  }

  & .copyable {
    color: var(--shell-text);
    font-size: 17px;
    font-weight: 700;
    user-select: all;
  }

  & .sign-in-code {
    color: var(--shell-primary);
    font-size: 30px;
    letter-spacing: 0.15em;
  }
}

.desktop-shell {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 48px;
  background: light-dark(#e3edf7, #050b12);
  color-scheme: light dark;

  & iframe {
    box-sizing: content-box;
    width: 390px;
    height: min(844px, 100vh - 48px);
    border: 10px solid light-dark(#161c22, #2a3e52);
    border-radius: 36px;
    box-shadow: 0 24px 60px #0b2f5240;
  }
}

.side-panel {
  display: grid;
  gap: 12px;
  width: 300px;
  max-height: 100vh;
  overflow-y: auto;

  & section {
    padding: 16px;
    border: 1px solid var(--shell-border);
    border-radius: 18px;
    background: var(--shell-card);
    overflow-wrap: anywhere;
  }
}

/* The window was narrowed after loading. Matches DESKTOP_MEDIA_QUERY in desktopShell.ts. */
@media (width < 800px) {
  .desktop-shell iframe {
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: 0;
  }

  .side-panel {
    display: none;
  }
}

dialog.shell {
  width: 100%;
  max-width: none;
  margin: auto 0 0;
  padding: 20px;
  border-radius: 28px 28px 0 0;
  background: var(--shell-card);

  &::backdrop {
    background: #00000080;
  }

  & img {
    max-height: 50vh;
    margin: 16px auto 0;
  }

  & .file-name {
    margin-top: 16px;
    text-align: center;
  }

  & form[method='dialog'] {
    display: flex;
    gap: 12px;
    margin-top: 16px;
  }

  & a,
  & button {
    flex: 1;
    border: 1px solid var(--shell-border);
    border-radius: 16px;
    color: var(--shell-primary);
    font-weight: 700;
    line-height: 48px;
    text-align: center;
  }
}

/* A covered screen keeps its layout, as on a phone. Under the navigator's display: none, FlashList
   measures each row as 0 px high, and so renders all of them. */
[style*='display: none']:has([data-testid='survey-list']) {
  display: flex !important;
  visibility: hidden;
}
