@font-face {
  font-family: Literata-Regular;
  src: url('../../assets/fonts/Literata-Regular.ttf');
}
@font-face {
  font-family: Literata-Medium;
  src: url('../../assets/fonts/Literata-Medium.ttf');
}
@font-face {
  font-family: Literata-SemiBold;
  src: url('../../assets/fonts/Literata-SemiBold.ttf');
}
@font-face {
  font-family: Literata-Bold;
  src: url('../../assets/fonts/Literata-Bold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body {
  height: 100%;
  margin: 0;
}

#root {
  display: flex;
  height: 100%;
  overflow: hidden;
}

/* Phones overlay their scroll indicators, and the app draws its own focus outline. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

nav {
  display: none;
}

/* On a wide window the body is the phone. Its transform also confines modals to it. */
@media (min-width: 800px) {
  html {
    display: grid;
    place-items: center;
    background: #dde5e0;
  }

  body {
    width: 390px;
    height: min(844px, 100vh - 32px);
    transform: translateZ(0);
    border-radius: 40px;
    box-shadow: 0 12px 40px #0f172a33;
  }

  #root,
  [aria-modal] {
    clip-path: inset(0 round 40px);
  }

  nav {
    position: absolute;
    top: 40px;
    left: calc(100% + 28px);
    display: grid;
    gap: 6px;
    width: 170px;
    font:
      13px system-ui,
      sans-serif;
  }

  nav b {
    margin-top: 12px;
  }

  nav select {
    width: 100%;
  }

  nav a {
    color: #065f46;
  }
}

/* Gesture Handler disables touch scrolling on its targets in a browser. */
[style*='touch-action: none']:has([role='checkbox']) {
  touch-action: pan-y !important;
}
