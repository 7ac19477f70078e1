<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Caregiver Family Binder</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      #root {
        display: flex;
      }

      /* One device. Scaling text and inputs stands in for Dynamic Type. */
      .device {
        overflow: hidden;
      }
      .device * {
        scrollbar-width: none;
      }
      .device [dir='auto'] {
        zoom: var(--font-scale);
      }
      .device :is(input, textarea):focus {
        outline: none;
      }
      .device :is(input, textarea)[dir='auto'] {
        padding: calc(12px / var(--font-scale));
        border-radius: calc(12px / var(--font-scale));
        border-width: calc(1px / var(--font-scale));
        min-height: calc(48px / var(--font-scale));
      }
      .device textarea[dir='auto'] {
        field-sizing: content;
        min-height: calc(104px / var(--font-scale));
      }
      .status-bar {
        position: fixed;
        top: 18px;
        left: 44px;
        font: 16px Figtree-SemiBold;
        pointer-events: none;
      }
      .home-indicator {
        position: fixed;
        bottom: 8px;
        left: calc(50% - 67px);
        width: 134px;
        height: 5px;
        border-radius: 3px;
        background: currentColor;
        pointer-events: none;
      }
      .picker {
        zoom: min(var(--font-scale), 1.6);
        height: 44px;
        padding: 0 10px;
        border: 0;
        border-radius: 10px;
        background: #8882;
        font: 17px Figtree-Regular;
      }
      .picker::-webkit-calendar-picker-indicator {
        display: none;
      }

      /* The page around the devices. */
      .workbench {
        flex: 1;
        display: flex;
        flex-wrap: wrap;
        justify-content: center;
        align-items: start;
        gap: 32px;
        padding: 24px;
        overflow: auto;
        background: #ddd8cf;
        color: #1d2522;
        font: 15px system-ui;
      }
      .workbench iframe {
        width: 390px;
        height: 844px;
        border: 0;
        border-radius: 48px;
        box-shadow: 0 0 0 8px #1d2522;
      }
      .controls {
        display: grid;
        gap: 12px;
        width: 200px;
      }
      .controls h1 {
        margin: 0;
        font-size: 18px;
      }
      .controls label {
        display: grid;
        gap: 4px;
      }
      .controls :is(select, button) {
        padding: 8px;
        font: inherit;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
