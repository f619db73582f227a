body {
  margin: 0;
}

#app {
  display: flex;
  height: 100dvh;
  overflow: hidden;
}
