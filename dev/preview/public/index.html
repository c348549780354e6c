<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>%WEB_TITLE%</title>
    <style>
      html {
        display: flex;
        height: 100%;
        background: #d9dce3;
      }
      /* The transform makes the body contain the fixed-position sheets. */
      body {
        width: 100%;
        height: 100%;
        margin: auto;
        overflow: hidden;
        transform: translateZ(0);
      }
      #root {
        display: flex;
        height: 100%;
      }
      @media (min-width: 500px) {
        body {
          width: 390px;
          max-height: 844px;
          border-radius: 24px;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
