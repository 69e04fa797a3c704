<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <!-- Prevents a request for /favicon.ico until App adds the logo, which is outside Vite's root. -->
    <link rel="icon" href="data:," />
    <title>Amberlane Office</title>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="/src/main.tsx"></script>
  </body>
</html>
