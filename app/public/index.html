<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f8fafc;
      }
      #root {
        display: flex;
      }
      /* A field follows the text in it, and an empty one follows the page. */
      html[dir='rtl'] :placeholder-shown {
        direction: rtl;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0b1020;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Social Language Exchange needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
