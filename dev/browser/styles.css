/* Styles for the System dialogs and the Phone panel. No selector matches an element of the app. */

.dev-surface {
  --border: light-dark(#c9ccd1, #45484d);
  --muted: light-dark(#565a61, #a9adb4);
  color-scheme: light dark;
  box-sizing: border-box;
  background: light-dark(#eceef1, #232528);
  color: light-dark(#17181a, #f0f1f3);
  font:
    14px/1.4 system-ui,
    sans-serif;
}

.dev-surface :is(h1, p) {
  margin: 0;
}

.dev-surface :is(button, select),
.dev-surface ::file-selector-button {
  min-height: 32px;
  padding: 0 10px;
  border: 1px solid var(--border);
  border-radius: 6px;
  background: light-dark(#fff, #313438);
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.dev-surface button:active {
  background: var(--border);
}

.dev-field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 4px;
  width: 100%;
}

.dev-checkbox {
  display: flex;
  align-items: center;
  gap: 6px;
  width: 100%;
  min-height: 24px;
}

.system-dialog {
  display: flex;
  flex-direction: column;
  gap: 8px;
  width: 340px;
  padding: 20px;
  border: 0;
  border-radius: 16px;
  outline: 0;
  font-size: 16px;
}

.system-dialog::backdrop {
  background: rgb(0 0 0 / 50%);
}

.system-dialog small {
  color: var(--muted);
}

.system-dialog :is(button, .system-files label) {
  min-height: 44px;
}

.system-files,
.system-photos {
  overflow-y: auto;
  overflow-wrap: anywhere;
}

.system-files label {
  display: flex;
  align-items: center;
  gap: 8px;
}

.system-photos {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  grid-auto-rows: 96px;
  gap: 2px;
}

.system-photos label {
  position: relative;
  background: var(--border);
}

.system-photos img {
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.system-photos input {
  position: absolute;
  top: 2px;
  right: 2px;
  width: 24px;
  height: 24px;
}

.system-photos span {
  position: absolute;
  inset: auto 0 0;
  overflow: hidden;
  padding: 1px 4px;
  background: rgb(0 0 0 / 70%);
  color: #fff;
  font-size: 11px;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.panel-page {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 40px;
  padding: 16px;
}

.panel-page iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100% - 12px);
  border: 6px solid #0c0d0e;
  border-radius: 20px;
}

.panel-page iframe[inert] {
  opacity: 0.4;
}

.panel {
  display: grid;
  flex: 0 1 640px;
  grid-template-columns: repeat(auto-fit, minmax(300px, 1fr));
  gap: 20px 32px;
  max-height: 100%;
  overflow-y: auto;
}

.panel header {
  grid-column: 1 / -1;
}

.panel h1 {
  font-size: 22px;
}

.panel p {
  width: 100%;
  color: var(--muted);
  font-variant-numeric: tabular-nums;
}

.panel fieldset {
  display: flex;
  flex-wrap: wrap;
  align-content: start;
  gap: 6px;
  min-width: 0;
  margin: 0;
  padding: 6px 0 0;
  border: 0;
  border-top: 1px solid var(--border);
}

.panel legend {
  padding: 0 8px 0 0;
  font-weight: 600;
}
