.dev-tab {
  position: fixed;
  top: 45%;
  left: 0;
  width: 13px;
  height: 44px;
  padding: 0;
  border: 0;
  border-radius: 0 6px 6px 0;
  background: #5f5f6b;
  color: #fff;
  font:
    700 8px system-ui,
    sans-serif;
  writing-mode: vertical-rl;
  opacity: 0.6;
  cursor: pointer;
}

.dev-panel {
  position: fixed;
  inset: 0 auto 0 0;
  box-sizing: border-box;
  width: 300px;
  padding: 12px 16px;
  overflow-y: auto;
  background: #202029;
  color: #f2f2f7;
  color-scheme: dark;
  font:
    13px system-ui,
    sans-serif;
  box-shadow: 0 0 30px #000;
}

.dev-panel header,
.dev-panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 6px;
  padding: 3px 0;
}

.dev-panel h1 {
  flex: 1;
  margin: 0;
  font-size: 16px;
}

.dev-panel h2 {
  margin: 14px 0 4px;
  color: #a0a0ab;
  font-size: 11px;
  text-transform: uppercase;
}

.dev-panel select {
  width: 140px;
}

.dev-panel pre {
  margin: 0;
  white-space: pre-wrap;
}
