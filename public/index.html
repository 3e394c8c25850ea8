<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="/favicon.svg" type="image/svg+xml" />
    <style id="expo-reset">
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
      input {
        text-overflow: ellipsis;
      }
      /* A tint that shows on every ground. A chip is drawn smaller than its target. */
      @media (hover: hover) {
        :is(button, [role='tab'], [role='menuitem'], [role='checkbox']):hover:not(
            [aria-disabled='true'],
            [aria-pressed]
          ),
        [aria-pressed]:hover > * {
          background-image: linear-gradient(#c4aeff38, #c4aeff38);
        }
      }
      /* Mango and ink together show on every ground. Inside the box, where a list cannot clip it. */
      :focus-visible:not(input, textarea, [tabindex='-1']) {
        outline: 3px solid #ffb81f;
        outline-offset: -3px;
        box-shadow: inset 0 0 0 5px #1b1035;
      }
      :is([role='switch'], [aria-pressed]):focus-visible:not([tabindex='-1']) {
        border-radius: 10px;
        outline-offset: 0;
        box-shadow: 0 0 0 5px #1b1035;
      }
    </style>
  </head>
  <body>
    <noscript>Hotspot Monitor needs JavaScript. Turn it on for this address and reload.</noscript>
    <div id="root"></div>
  </body>
</html>
