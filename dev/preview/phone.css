body {
  user-select: none;
}

* {
  scrollbar-width: none;
}

.pager {
  position: absolute;
  inset: 0;
  overflow: clip;
}

.pager,
.pager * {
  touch-action: pan-y !important;
}

.pager-track {
  display: flex;
  height: 100%;
}

/* Gives react-native-web's Switch the size and shape of the one on an iPhone. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;
}

div:has(> input[role='switch']) > div:nth-child(1) {
  height: 100% !important;
  border-radius: 16px !important;
}

div:has(> input[role='switch']) > div:nth-child(2) {
  width: 27px !important;
  height: 27px !important;
  margin: 2px !important;
  background-color: #fff !important;
}

div:has(> input[role='switch']:checked) > div:nth-child(2) {
  margin-left: -29px !important;
}

input[role='switch'] {
  display: none;
}

/* The router shows a form sheet as a full page in a browser. This draws it as a sheet. */
div:has(> div > div > [data-testid='sheet']) {
  top: auto !important;
  max-width: 600px;
  max-height: calc(100% - env(safe-area-inset-top) - 10px);
  margin: 0 auto;
  overflow: hidden;
  border-radius: 26px 26px 0 0;
  box-shadow: 0 0 0 200vmax rgb(0 0 0 / 68%);
}

div:has(> div > [data-testid='sheet']),
div:has(> [data-testid='sheet']) {
  flex-basis: auto !important;
}

div:has(+ div > div > div > [data-testid='sheet']) {
  display: flex !important;
}

div:has(+ div > div > div > [data-testid='sheet']) * {
  pointer-events: none !important;
}
