html {
  height: 100%;
  color-scheme: dark;
  background: black;
}

/* The body is the phone: the transform keeps dialogs, which are fixed, inside it. */
body {
  height: 100%;
  margin: 0;
  transform: translateZ(0);
}

#app {
  display: flex;
  height: 100%;
  overflow: hidden;
}
#app * {
  scrollbar-width: none;
}

#controls {
  font:
    13px/1.4 DMSans-Regular,
    sans-serif;
  color: silver;
}
#controls h2 {
  margin: 14px 0 4px;
  font: 14px DMSans-Bold;
  color: white;
}
#controls p,
#controls ul {
  margin: 4px 0;
}
#controls ul {
  padding-left: 16px;
}
#controls label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 30px;
}
#controls :is(button, input, select) {
  font: inherit;
}
#controls .panel button {
  margin: 2px 4px 2px 0;
  padding: 4px 8px;
  text-align: left;
}

.panel {
  position: fixed;
  inset: 0;
  display: none;
  padding: 0 24px 24px;
  overflow: auto;
  background: black;
}
.panel.expanded {
  display: block;
}

.panel-toggle {
  position: fixed;
  z-index: 1;
  top: 45%;
  right: 0;
  width: 6px;
  height: 56px;
  padding: 0;
  border: 0;
  border-radius: 6px 0 0 6px;
  background: dimgray;
}
.panel-toggle::before {
  content: '';
  position: absolute;
  inset: 0 0 0 -10px;
}
.panel-toggle[aria-expanded='true'] {
  width: 18px;
}

@media (min-width: 900px) {
  html {
    display: flex;
    align-items: center;
    justify-content: center;
  }
  body {
    width: 390px;
    height: min(844px, 100%);
    margin-right: 400px;
  }
  #app {
    border-radius: 24px;
    outline: 2px solid dimgray;
  }
  .panel {
    display: block;
    left: 100%;
    width: 360px;
    margin-left: 8px;
  }
  .panel-toggle {
    display: none;
  }
}
