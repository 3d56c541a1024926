<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Sunday School</title>
    <link rel="manifest" href="/app.webmanifest" />
    <link rel="apple-touch-icon" href="/icon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        /* The browser's own pull would reload the page. */
        overscroll-behavior-y: none;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #f8f5f2;
      }
      #root {
        display: flex;
      }
      /* A tab that lies under another stays in the page, where a keyboard would reach it. */
      [aria-hidden='true'] main {
        content-visibility: hidden;
      }
      @supports not (content-visibility: hidden) {
        [aria-hidden='true'] main {
          visibility: hidden;
        }
      }
      button:enabled:active {
        opacity: 0.65;
      }
      input[data-blank]::-webkit-datetime-edit {
        opacity: 0;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0f1117;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Sunday School needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
