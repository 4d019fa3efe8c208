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
