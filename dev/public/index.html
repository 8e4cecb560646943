<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Chalkpack</title>
    <link rel="icon" href="/vendor/icon.png" />
    <link rel="stylesheet" href="/frame.css" />
  </head>
  <body>
    <main id="root"></main>
    <aside id="controls" aria-label="Developer controls"></aside>
  </body>
</html>
