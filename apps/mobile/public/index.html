<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html {
        background: #f8f4ec;
        --accent: #9c4a2c;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #1b1917;
          --accent: #e3a084;
        }
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        /* The shipped font is bold already. */
        font-synthesis: none;
        line-break: strict;
      }
      /* Running Japanese breaks anywhere; by phrase, a narrow paragraph is ragged. */
      [role='heading'],
      [role='button'] {
        word-break: auto-phrase;
      }
      #root {
        display: flex;
      }
      /* The router hides a screen by taking it out of the layout, where a list measures its rows as
         empty and then draws them all. As on a phone, it keeps its layout instead. Chromium notes
         such measuring in its verbose log; `visibility` is the alternative, but slower to switch. */
      #root div[style*='display: none'] {
        display: flex !important;
        content-visibility: hidden;
      }
      @media (prefers-reduced-motion: reduce) {
        * {
          animation-duration: 1ms !important;
          animation-iteration-count: 1 !important;
        }
        [style*='transition'] {
          transition-duration: 1ms !important;
        }
      }
      :focus-visible {
        outline: 2px solid var(--accent);
        outline-offset: -2px;
      }
      [tabindex='-1']:not([aria-disabled='true']):focus-visible {
        outline: none;
      }
      [role='button']:focus-visible {
        outline-offset: 2px;
      }
    </style>
  </head>
  <body>
    <noscript
      >This app needs JavaScript. <span lang="ja">JavaScriptを有効にしてください。</span></noscript
    >
    <div id="root"></div>
  </body>
</html>
