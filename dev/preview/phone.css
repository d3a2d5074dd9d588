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

/* React Native shrinks text below its longest word. Icons, which are aria-hidden, do not shrink. */
[dir='auto']:not([aria-hidden]) {
  min-width: 0;
}

/* The router shows a form sheet as a full page in a browser. This draws it as a sheet. The
   selector matches the screens of the stack. */
#root:has(#sheet-marker) > div > div > div {
  &:last-child {
    top: auto !important;
    max-width: 600px;
    max-height: calc(100% - env(safe-area-inset-top) - 10px);
    margin: 0 auto;
    overflow: hidden;
    border-radius: 26px 26px 0 0;
    box-shadow: 0 0 0 200vmax rgb(0 0 0 / 68%);
  }

  &:last-child > div,
  &:last-child > div > div {
    flex-basis: auto !important;
  }

  &:nth-last-child(2) {
    display: flex !important;
  }

  &:nth-last-child(2) * {
    pointer-events: none !important;
  }
}
