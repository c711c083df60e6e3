<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#0E7490" />
    <meta name="description" content="Measures posture from photos and video, on your device." />
    <link rel="icon" href="/icon.svg" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <title>Aplomb</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
        background: #ecfeff;
      }
      svg {
        flex-shrink: 0;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
