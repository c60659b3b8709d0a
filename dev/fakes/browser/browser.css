@media (min-width: 600px) {
  html {
    display: grid;
    place-items: center;
    background: #16241a;
  }

  html body {
    width: 390px;
    height: min(844px, 100vh - 40px);
    margin: 0;
    border-radius: 28px;
    box-shadow:
      0 0 0 8px #050806,
      0 0 0 9px #46554a;
    /* Clips to the frame, and makes it the containing block of fixed-position modals. */
    contain: paint;
  }
}

/* react-native-safe-area-context reads the insets from the padding of this hidden element. */
html[data-insets='phone'] body > div[style*='safe-area-inset-top'] {
  padding-top: 47px !important;
  padding-bottom: 34px !important;
}

.dev-camera {
  position: absolute;
  inset: 0;
  display: flex;
  gap: 8px;
  align-items: center;
  justify-content: center;
  background: #1c1c1e;
}

.dev-camera > *,
.dev-picker {
  box-sizing: border-box;
  height: 44px;
  padding: 0 12px;
  border: 1px solid #8e8e93;
  border-radius: 12px;
  font: 16px system-ui;
  color-scheme: light dark;
}

.dev-camera > input {
  width: 160px;
}

/* A phone's multiline input starts with one line and grows with its text. */
textarea {
  field-sizing: content;
}
