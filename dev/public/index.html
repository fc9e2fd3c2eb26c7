<!doctype html>
<html lang="ja">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      /* Phones draw a bold font file as it is. Browsers would embolden it a second time. */
      body {
        overflow: hidden;
        background: #d8dce6;
        font-synthesis: none;
      }
      #root {
        display: flex;
        max-width: 430px;
        margin: 0 auto;
      }
      /* A covered screen keeps its layout on a phone. With rows of zero height, FlashList would mount them all. */
      #root [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      /* A multiline input grows with its text on a phone. */
      textarea {
        field-sizing: content;
      }
      input,
      textarea {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
