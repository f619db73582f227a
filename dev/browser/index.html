<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Gateworth</title>
  </head>
  <body>
    <main id="app"></main>
    <aside id="controls" aria-label="Preview controls"></aside>
    <script type="module" src="/index.js"></script>
  </body>
</html>
