<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Rebutton</title>
    <link rel="stylesheet" href="./fonts.css" />
    <link rel="stylesheet" href="./phone/phone.css" />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./index.js"></script>
  </body>
</html>
