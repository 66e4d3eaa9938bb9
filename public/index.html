<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        background: #08505d;
        color-scheme: dark;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* Hidden overflow can still be scrolled by focus, which would shift a sliding sheet. */
      #root > div,
      #root [role="dialog"] > div > div {
        overflow: clip !important;
      }
      /* Pale on dark, so that it shows on snow as it does by night. */
      :focus-visible {
        box-shadow: 0 0 0 5px #06242a;
        outline: 2px solid #fffaf0;
        outline-offset: 1px;
      }
      [tabindex="-1"]:focus-visible {
        box-shadow: none;
        outline: none;
      }
      * {
        scrollbar-color: #2f7380 transparent;
      }
    </style>
  </head>
  <body>
    <noscript>Focus Camp needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
