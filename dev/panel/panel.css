:root {
  color-scheme: light dark;
  --page: light-dark(#d9deeb, #05070d);
  --bezel: light-dark(#141b2d, #313a54);
  --background: light-dark(#eef1f8, #0c101b);
  --surface: light-dark(#ffffff, #181e2e);
  --surface-variant: light-dark(#e3e8f3, #252d42);
  --on-surface: light-dark(#141b2d, #e8ecf8);
  --on-surface-variant: light-dark(#535d73, #a3adc4);
  --primary: light-dark(#2149d1, #afc2ff);
  --on-primary: light-dark(#ffffff, #0b2277);
  --primary-container: light-dark(#dde5ff, #22357a);
  --on-primary-container: light-dark(#12309b, #dde5ff);
  --error-container: light-dark(#ffe2de, #5c1512);
  --success-container: light-dark(#d4f3e0, #12402a);
}

body {
  margin: 0;
  background: var(--page);
  color: var(--on-surface);
  font: 14px/20px Figtree-Regular;
}

main {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 32px;
  padding: 24px;
}

aside {
  display: flex;
  flex: 1 1 300px;
  flex-wrap: wrap;
  gap: 10px;
  max-width: 780px;
}

header {
  display: flex;
  flex-basis: 100%;
  align-items: center;
  justify-content: space-between;
}

h1 {
  margin: 0;
  font: 22px/28px Figtree-ExtraBold;
}

strong,
output {
  font-family: Figtree-SemiBold;
}

i {
  font: 20px/1 MaterialDesignIcons;
}

i::before {
  content: attr(data-glyph);
}

pre {
  margin: 0;
  font-size: 12px;
  line-height: 17px;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

button {
  padding: 8px 16px;
  border: 0;
  border-radius: 18px;
  background: var(--primary);
  color: var(--on-primary);
  font: 14px/20px Figtree-SemiBold;
  cursor: pointer;
}

select {
  width: 156px;
  padding: 3px 8px;
  border: 0;
  border-radius: 8px;
  background: var(--surface-variant);
  color: inherit;
  font: inherit;
  text-overflow: ellipsis;
}

:disabled {
  opacity: 0.4;
  cursor: not-allowed;
}

section {
  padding: 12px 16px;
  border-radius: 20px;
  background: var(--surface);
}

section h2 {
  margin: 0 0 6px;
  color: var(--primary);
  font: 13px/18px Figtree-SemiBold;
}

section p {
  margin: 6px 0 0;
  color: var(--on-surface-variant);
  font-size: 13px;
}

.column {
  display: flex;
  flex: 1 1 300px;
  flex-direction: column;
  gap: 10px;
  min-width: 0;
}

.column:first-of-type {
  flex-basis: 420px;
}

.engine-status {
  padding: 4px 12px;
  border-radius: 14px;
  background: var(--surface);
}

.engine-status.ready {
  background: var(--success-container);
}

.engine-status.failed,
[role='alert'] {
  background: var(--error-container);
}

[role='alert'] {
  flex-basis: 100%;
  max-height: 160px;
  padding: 12px 16px;
  overflow: auto;
  border-radius: 20px;
}

.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 28px;
}

[role='switch'] {
  appearance: none;
  flex: none;
  width: 36px;
  height: 22px;
  margin: 0;
  border-radius: 11px;
  background: radial-gradient(circle, var(--on-surface-variant) 6px, transparent 7px) left / 22px no-repeat
    var(--surface-variant);
  cursor: pointer;
  transition: background-position 120ms;
}

[role='switch']:checked {
  background: radial-gradient(circle, var(--on-primary) 7px, transparent 8px) right / 22px no-repeat var(--primary);
}

.actions {
  display: flex;
  justify-content: flex-end;
  gap: 8px;
  margin-top: 8px;
}

.system-screen {
  background: var(--primary-container);
  box-shadow: 0 0 0 2px var(--primary);
}

.hardware-buttons {
  display: grid;
  grid-template-columns: repeat(4, 1fr);
  gap: 6px;
}

.hardware-buttons button {
  display: grid;
  gap: 4px;
  padding: 8px 0;
  border-radius: 14px;
  background: var(--primary-container);
  color: var(--on-primary-container);
  font-size: 11px;
  touch-action: none;
  user-select: none;
}

.hardware-buttons .down {
  background: var(--primary);
  color: var(--on-primary);
}

.notification {
  display: grid;
  width: 100%;
  margin-top: 6px;
  border-radius: 14px;
  background: var(--surface-variant);
  color: inherit;
  font-family: Figtree-Regular;
  text-align: left;
}

.results {
  display: grid;
  grid-template-columns: repeat(3, minmax(0, 1fr));
  gap: 4px;
}

.result {
  display: grid;
  grid-template-columns: 24px minmax(0, 1fr);
  align-items: center;
  padding: 4px 6px;
  border-radius: 12px;
  background: var(--background);
  line-height: 17px;
}

.result i {
  grid-row: span 2;
  font-size: 18px;
}

.result small,
.result output {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.result.highlighted {
  background: #ffc640;
  color: #141b2d;
}
