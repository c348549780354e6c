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
      #control-panel {
        width: 220px;
        margin: 24px;
        padding: 4px 16px;
        border: 0;
        border-radius: 16px;
        font: 14px/1.6 system-ui;
      }
      #control-panel label {
        display: block;
        margin: 12px 0;
      }
      #file-input {
        width: 100%;
      }
      @media (max-width: 960px) {
        #control-panel {
          display: none;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <aside id="control-panel" popover="manual">
      <label
        ><input id="connection-input" type="checkbox" autocomplete="off" checked /> Network
        connection</label
      >
      <label
        >The file picker returns <input id="file-input" type="file" autocomplete="off"
      /></label>
    </aside>
  </body>
</html>
