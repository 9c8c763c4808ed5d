.phone {
  position: relative;
  flex: none;
  overflow: hidden;
  border-radius: 32px;
  background: var(--background);
  box-shadow: 0 0 0 6px var(--bezel);
}

/* Beside the panel, the phone stays in view while the page scrolls. */
@media (width >= 1000px) {
  .phone {
    position: sticky;
    top: 24px;
  }
}

.phone iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}

.foreground-surface {
  position: absolute;
  inset: 0;
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 16px;
  padding: 24px;
  background: var(--surface-variant);
  text-align: center;
}

.foreground-surface h2 {
  margin: 0;
  font: 28px/34px Figtree-ExtraBold;
}

.toast {
  position: absolute;
  bottom: 112px;
  left: 50%;
  translate: -50%;
  padding: 12px 20px;
  border-radius: 24px;
  background: var(--on-surface);
  color: var(--surface);
  pointer-events: none;
}

/* The heights of both bars match the safe-area insets in phone.css. */
.status-bar {
  position: absolute;
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  gap: 2px;
  height: 40px;
  padding: 0 22px 0 24px;
  font-family: Figtree-SemiBold;
  pointer-events: none;
}

.status-bar span {
  flex: 1;
}

.status-bar i {
  font-size: 16px;
}

.gesture-bar {
  position: absolute;
  bottom: 8px;
  left: 50%;
  translate: -50%;
  width: 108px;
  height: 4px;
  border-radius: 2px;
  background: var(--on-surface);
  opacity: 0.6;
  pointer-events: none;
}
