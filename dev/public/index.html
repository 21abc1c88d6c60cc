<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Wordwren</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      /* Unlike "hidden", this stops a focused field from scrolling a sheet's lower half into view. */
      #root {
        display: flex;
        overflow: clip;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
