<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Hashmark watch</title>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./preview/watch.tsx"></script>
  </body>
</html>
