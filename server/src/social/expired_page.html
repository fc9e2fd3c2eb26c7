<!doctype html>
<html lang="{language_tag}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Meguri</title>
  </head>
  <body style="max-width: 28rem; margin: 25vh auto; padding: 0 1.5rem; font-family: system-ui, sans-serif">
    <h1>Meguri</h1>
    <p style="line-height: 1.6">{message}</p>
  </body>
</html>
