body {
  margin: 0;
}

#app {
  display: flex;
  height: 100dvh;
  overflow: hidden;
}

body[inert] :is(input, select, textarea, [role='checkbox'], [role='radio']) {
  filter: opacity(0.5);
}
