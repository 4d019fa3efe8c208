html,
body,
#root {
  height: 100%;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
}

#root .maplibregl-ctrl-group button {
  width: 56px;
  height: 56px;
}

/* Two colours, so that the ring shows on both white and blue controls. */
[tabindex='0']:focus-visible {
  outline: 4px solid #2f7de1;
  outline-offset: -4px;
  box-shadow: inset 0 0 0 5px #fff;
}
