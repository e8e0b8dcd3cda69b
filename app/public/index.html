<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#ffffff" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#1a1a1a" media="(prefers-color-scheme: dark)" />
    <title>Team Inbox</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-full.png" />
    <style>
      html, body, #root { height: 100%; }
      body { margin: 0; overflow: hidden; background: #fff; -webkit-font-smoothing: antialiased; }
      @media (prefers-color-scheme: dark) { body { background: #1a1a1a; } }
      #root { display: flex; }
      * { scrollbar-width: thin; }
      /* As on a phone, where long text gives way before an icon does. */
      svg { flex-shrink: 0; }
      :focus-visible { outline: 2px solid #10a37f; outline-offset: -2px; }
      [tabindex="-1"]:focus-visible { outline: none; }
      /* Fields draw their own focus border. */
      input:not([type="checkbox"]):focus-visible, textarea:focus-visible { outline: none; }
      /*
       * The stack hides a covered screen with display: none. A list in it then measures nothing and mounts
       * every row, which freezes the page, and it loses its scroll position. Keep the layout instead.
       */
      #root [aria-hidden="true"][style*="display: none"]:has([data-keeps-layout]) {
        /* biome-ignore lint/complexity/noImportantStyles: it overrides the stack's inline style */
        display: flex !important;
        visibility: hidden;
        /* Hiding restyles everything inside, which can wait until the screen on top has been drawn. */
        transition: visibility 0s 150ms;
      }
    </style>
  </head>
  <body>
    <noscript>Team Inbox needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
