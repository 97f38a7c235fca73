@import './fonts.css';

/* A phone with a home button. */
:root {
  --top-inset: 20px;
  --bottom-inset: 0px;
  font-size: calc(100% * var(--text-scale));
  --system-bar-color: #111114;
}

:root.dark {
  --system-bar-color: white;
}

@media (prefers-color-scheme: dark) {
  :root {
    --system-bar-color: white;
  }
}

/* A phone with a notch and a home indicator. */
@media (min-height: 800px) {
  :root {
    --top-inset: 50px;
    --bottom-inset: 30px;
  }
}

html,
body,
#root {
  display: flex;
  flex: 1;
  height: 100%;
  min-width: 0;
  overflow: hidden;
}

* {
  scrollbar-width: none;
  text-rendering: geometricPrecision;
}

input,
textarea {
  outline: none;
}

/* A multiline field grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}

/* react-native-web ignores maxFontSizeMultiplier, so these repeat the limits of the app's Text. */
.text-timer {
  zoom: min(1, 1.1 / var(--text-scale));
}

.text-tab {
  zoom: min(1, 1.2 / var(--text-scale));
}

.text-display {
  zoom: min(1, 1.3 / var(--text-scale));
}

.text-screen-title {
  zoom: min(1, 1.4 / var(--text-scale));
}

.text-title {
  zoom: min(1, 1.7 / var(--text-scale));
}

/* A page cannot set env(safe-area-inset-*), so this overrides the element that measures it. */
[style*='safe-area-inset-top'] {
  padding-top: var(--top-inset) !important;
  padding-bottom: var(--bottom-inset) !important;
}

/* The status bar's clock and the home indicator. */
body::before,
body::after {
  position: fixed;
  z-index: 1;
  pointer-events: none;
}

body::before {
  content: '9:41';
  top: 0;
  left: calc(var(--top-inset) * 0.7);
  color: var(--system-bar-color);
  font: 600 calc(10px + var(--top-inset) / 10) / var(--top-inset) Inter;
}

body::after {
  content: '';
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: min(5px, var(--bottom-inset));
  border-radius: 3px;
  background: var(--system-bar-color);
}
