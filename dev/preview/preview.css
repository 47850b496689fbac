@font-face {
  font-family: Figtree-Regular;
  src: url('../../assets/fonts/Figtree-Regular.ttf');
}
@font-face {
  font-family: Figtree-SemiBold;
  src: url('../../assets/fonts/Figtree-SemiBold.ttf');
}
@font-face {
  font-family: Figtree-Bold;
  src: url('../../assets/fonts/Figtree-Bold.ttf');
}
@font-face {
  font-family: Figtree-ExtraBold;
  src: url('../../assets/fonts/Figtree-ExtraBold.ttf');
}
@font-face {
  font-family: MaterialIcons-Regular;
  src: url('@react-native-vector-icons/material-icons/fonts/MaterialIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
#root {
  display: flex;
  flex-direction: column;
}

/* Drawn inside the control, where no scroll view can clip it, and in two tones, to show on any fill. */
[tabindex]:focus-visible:not(input, textarea) {
  outline: 2px solid var(--ink);
  outline-offset: -2px;
  box-shadow: inset 0 0 0 2px var(--card);
}

/* A phone keeps a covered screen laid out. The navigator's `display: none` would throw that away. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  position: absolute;
  inset: 0;
  z-index: -1;
  content-visibility: hidden;
}

/* What the pretend camera is pointed at. */
.specimen {
  margin: auto 0;
  padding: 22% 0;
  background: var(--selected);
  color: var(--title);
  font: 24px monospace;
  text-align: center;
}
.specimen.blurred {
  filter: blur(3px);
}

.desk {
  display: flex;
  gap: 24px;
  height: 100%;
  padding: 0 0 0 32px;
  background: var(--line);
}
.desk iframe {
  flex: none;
  align-self: center;
  width: 390px;
  height: min(844px, 100% - 48px);
  border: 8px solid var(--charcoal);
  border-radius: 32px;
  background: var(--card);
}

/* What the phone's own system would show. It leaves the title bar's buttons clear. */
.banner {
  position: fixed;
  z-index: 10000;
  top: 4px;
  left: 72px;
  width: calc(100% - 144px);
  height: 48px;
  padding: 0 12px;
  overflow: hidden;
  border: 0;
  border-radius: 12px;
  background: var(--charcoal);
  color: var(--card);
  font: 13px Figtree-SemiBold;
  text-align: left;
  text-overflow: ellipsis;
  white-space: pre;
  cursor: pointer;
}
