<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <meta name="theme-color" content="#F9FAFB" />
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/app/icon-192.png" />
    <script src="/app/register.js" async></script>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f9fafb;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Home Care CRM needs JavaScript. Home Care CRM necesita JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
