<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Clearfathom preview</title>
    <link rel="stylesheet" href="/shell.css" />
  </head>
  <body>
    <div id="root"></div>

    <template id="desktop-shell">
      <main class="shell desktop-shell">
        <iframe title="Clearfathom"></iframe>
        <div class="side-panel">
          <h1>Clearfathom preview</h1>
          <p>The phone app in a browser, with stand-ins for the camera, storage and sharing.</p>
          <section>
            <h2>Test login</h2>
            <p class="copyable">diver@example.org</p>
            <p>Any other address starts an empty account.</p>
          </section>
          <section>
            <h2>Latest sign-in code</h2>
            <output class="copyable sign-in-code">––––––</output>
            <p class="code-recipient">No e-mail is sent. The code appears here.</p>
          </section>
          <section class="device-section">
            <h2>Phone settings</h2>
          </section>
        </div>
      </main>
    </template>

    <template id="device-form">
      <form>
        <label>
          Text size
          <select name="fontScale">
            <option value="1">100%</option>
            <option value="1.3">130%</option>
            <option value="2">200%</option>
          </select>
        </label>
        <label>Deny the camera <input type="checkbox" name="isCameraDenied" /></label>
        <label>Deny the photo library <input type="checkbox" name="isLibraryDenied" /></label>
        <label>Storage is full <input type="checkbox" name="isStorageFull" /></label>
      </form>
    </template>

    <template id="share-sheet">
      <dialog class="shell" aria-label="Share sheet">
        <h2>Share sheet</h2>
        <p>On a phone, the system share sheet opens here.</p>
        <img alt="" />
        <p class="copyable file-name"></p>
        <form method="dialog">
          <a>Download</a>
          <button>Close</button>
        </form>
      </dialog>
    </template>

    <template id="settings-sheet">
      <dialog class="shell" aria-label="Phone settings">
        <h2>Phone settings</h2>
        <p>On a phone, the Settings app opens here.</p>
        <form method="dialog"><button>Close</button></form>
      </dialog>
    </template>
  </body>
</html>
