<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#FFFFFF" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: thin;
      }
      :lang(ko) {
        word-break: keep-all;
      }
      input::placeholder,
      textarea[rows='1']::placeholder {
        overflow: hidden;
        white-space: nowrap;
        text-overflow: ellipsis;
      }
      :focus-visible {
        outline-offset: -2px;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
