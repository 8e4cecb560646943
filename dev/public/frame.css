html,
body,
#root {
  height: 100%;
  margin: 0;
}

html {
  overflow: hidden;
}

#root {
  display: flex;
  overflow: hidden;
}

#controls {
  display: none;
}

/* The body is the phone, and its transform keeps dialogs, which are fixed, inside it. */
@media (min-width: 900px) {
  html {
    display: flex;
    align-items: center;
    justify-content: center;
    background: #d9dce1;
  }

  body {
    width: 390px;
    height: min(844px, 100% - 32px);
    margin-right: 280px;
    transform: translateZ(0);
  }

  #root,
  body > div > div {
    border-radius: 32px;
    clip-path: inset(0 round 32px);
  }

  #controls {
    position: absolute;
    top: 0;
    left: calc(100% + 32px);
    display: grid;
    gap: 16px;
    width: 208px;
    padding: 20px;
    border-radius: 20px;
    background: #fff;
    color: #111827;
    font:
      14px system-ui,
      sans-serif;
  }

  #controls label {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    justify-content: space-between;
    gap: 6px;
  }

  #controls :is(select, button, input:not([type='checkbox'])) {
    box-sizing: border-box;
    width: 100%;
    min-height: 36px;
    padding: 6px 10px;
    border: 1px solid #8b93a1;
    border-radius: 12px;
    background: #fff;
    color: inherit;
    font: inherit;
  }

  #controls button[type='button'] {
    border-color: transparent;
    background: #e6f0ff;
    color: #0052cc;
    font-weight: 600;
    cursor: pointer;
  }

  #controls [type='checkbox'] {
    width: 24px;
    height: 24px;
  }
}
