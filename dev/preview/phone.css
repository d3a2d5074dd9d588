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
