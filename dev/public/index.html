<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, user-scalable=no" />
    <title>Karstline preview</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #000;
      }
      #root {
        display: flex;
      }
      /* A phone draws neither a focus ring nor a tap flash. */
      * {
        outline: none;
        -webkit-tap-highlight-color: transparent;
      }
      /* A phone takes this colour from the input's selectionColor. */
      ::selection {
        color: currentColor;
        background: color-mix(in srgb, currentColor 25%, transparent);
      }
      svg {
        font-family: sans-serif;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/index.bundle?platform=web&dev=true&lazy=true"></script>
  </body>
</html>
