<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src 'unsafe-inline' 'wasm-unsafe-eval' blob:; worker-src blob:; style-src 'unsafe-inline'; font-src data:; img-src blob: data:"
    />
    <title>PDF</title>
    <style>
      #scroller {
        position: fixed;
        inset: 0;
        overflow: auto;
        overflow-anchor: none;
        touch-action: pan-x pan-y;
      }
      /* Every length is a share of the list's width, so a zoom scales all scroll offsets by one factor. */
      .page {
        position: relative;
        margin: 2.5%;
        background: #fff;
        box-shadow: 0 1px 3px rgba(0, 0, 0, 0.2);
      }
      /* A canvas is replaced during a pinch, and a removed touch target stops delivering events to the list. */
      .page canvas {
        pointer-events: none;
        position: absolute;
        width: 100%;
        height: 100%;
      }
    </style>
  </head>
  <body>
    <main id="scroller" tabindex="0"><div id="pages"></div></main>
    <!-- scripts -->
  </body>
</html>
