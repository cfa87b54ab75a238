@font-face {
  font-family: Inter-Regular;
  src: url('../../src/assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('../../src/assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: Inter-Bold;
  src: url('../../src/assets/fonts/Inter-Bold.ttf');
}

* {
  scrollbar-width: none;
}

body {
  margin: 0;
  background: #dde1ed;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
  max-width: 430px;
  height: 100dvh;
  margin: 0 auto;
  overflow: clip;
}

/* The web stack hides a covered screen with `display: none`. FlashList then measures every row as
   empty and mounts them all, so the screen keeps its layout here, as it does on a phone. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
