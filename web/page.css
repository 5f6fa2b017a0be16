@font-face {
  font-family: Feather;
  src: url('@react-native-vector-icons/feather/fonts/Feather.ttf') format('truetype');
  font-display: block;
}

html {
  color-scheme: light dark;
  background: light-dark(#f4f5f7, #0c111d);
  -webkit-font-smoothing: antialiased;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

/* Screens scroll inside the frame, so that the navigation stays put. */
body {
  overflow: hidden;
}

#root {
  display: flex;
}

#root:empty {
  background: url('/favicon.svg') center / 56px no-repeat;
}

:where(:focus-visible) {
  outline: 2px solid #6366f1;
  outline-offset: 2px;
}

[role='tab']:focus-visible {
  outline-offset: -2px;
}

/* A title takes the focus only to mark the start of its screen. */
h1:focus {
  outline: none;
}
