<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Sureline</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <script src="/register-service-worker.js" defer></script>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
        background: #f8f9fa;
      }
      #root {
        display: flex;
      }
      /* The splash screen, until the app renders. */
      #root:empty::before {
        content: '';
        width: 96px;
        height: 96px;
        margin: auto;
        border-radius: 22px;
        background: url('/icon-192.png') center / cover;
      }
    </style>
  </head>
  <body>
    <noscript>Sureline needs JavaScript. Please turn it on, then reload this page.</noscript>
    <div id="root"></div>
  </body>
</html>
