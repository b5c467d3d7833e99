<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Hashmark phone</title>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./preview/phone.tsx"></script>
  </body>
</html>
