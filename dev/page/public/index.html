<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Debris Operations Field</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/desk.css" />
    <link rel="stylesheet" href="/station.css" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #root:empty::before {
        margin: auto;
        color: #3a4a5e;
        font:
          17px system-ui,
          sans-serif;
        content: 'Starting…';
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/page.js"></script>
  </body>
</html>
