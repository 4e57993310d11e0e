@font-face {
  font-family: BricolageGrotesque-Regular;
  src: url('../../assets/fonts/BricolageGrotesque-Regular.ttf');
}
@font-face {
  font-family: BricolageGrotesque-SemiBold;
  src: url('../../assets/fonts/BricolageGrotesque-SemiBold.ttf');
}
@font-face {
  font-family: BricolageGrotesque-Bold;
  src: url('../../assets/fonts/BricolageGrotesque-Bold.ttf');
}

html,
body,
#app {
  height: 100%;
  margin: 0;
}
html {
  overflow: hidden;
}
#app {
  display: flex;
  flex-direction: column;
}

/* As on a phone, icons do not shrink, text is not selectable and scroll bars take no width. */
svg {
  flex-shrink: 0;
}
body {
  user-select: none;
  font-synthesis: none;
}
body * {
  scrollbar-width: none;
}

/* react-native-web ignores `snapToOffsets`, which aligns the options of a wheel. */
[role='slider'] div {
  scroll-snap-type: y proximity;
}
[role='slider'] div:has(> [tabindex]) {
  scroll-snap-align: center;
}

#dev-panel {
  display: none;
}

/* Above tablet width the body is the phone frame, so that dialogs, which attach to it, stay inside. */
@media (min-width: 1025px) {
  html {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 48px;
    background: #e4e6ef;
  }
  body {
    width: 390px;
    height: min(844px, 100vh - 40px);
    contain: paint;
    border-radius: 28px;
    box-shadow: 0 0 0 10px #0d112b;
  }
  #dev-panel {
    display: block;
    width: 320px;
    max-height: 100vh;
    overflow: auto;
    font:
      14px/1.4 system-ui,
      sans-serif;
    color: #1c1f2a;
  }
  #dev-panel fieldset {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
    margin: 0 0 12px;
    border: 1px solid #b5b9cc;
    border-radius: 8px;
  }
  #dev-panel label,
  #dev-panel fieldset div {
    display: flex;
    justify-content: space-between;
    width: 100%;
  }
  #dev-panel button {
    padding: 6px 10px;
  }
}
