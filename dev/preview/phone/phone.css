/* A page cannot set env(safe-area-inset-*), so this overrides the padding that is derived from it. */
body:has(.status-bar) [style*='safe-area-inset-top'] {
  padding: 47px 0 22px !important;
}

/* Phones draw their scroll indicators over the content. */
body:not(:has(.workbench)) * {
  scrollbar-width: none;
}

.status-bar,
.home-indicator {
  position: fixed;
  z-index: 10000;
  pointer-events: none;
}

.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: 47px;
  padding: 6px 28px 0 30px;
  /* expo-status-bar does nothing in a browser. Blending keeps the bar legible on any screen. */
  color: #fff;
  mix-blend-mode: difference;
  font:
    15px PlusJakartaSans_700Bold,
    sans-serif;
}

/* Generated content keeps the clock out of the text that tests search. */
.status-bar::before {
  content: attr(data-time);
}

.home-indicator {
  inset: auto 33% 7px;
  height: 5px;
  border-radius: 3px;
  background: #8592a6;
}

/* Short phones have no notch or home indicator. */
@media (max-height: 699px) {
  body:has(.status-bar) [style*='safe-area-inset-top'] {
    padding: 28px 0 0 !important;
  }

  .status-bar {
    height: 28px;
    font-size: 13px;
  }

  .home-indicator {
    display: none;
  }
}

.viewfinder {
  position: absolute;
  inset: 0;
  display: flex;
  align-items: center;
  justify-content: center;
  overflow: hidden;
  container-type: size;
  background: radial-gradient(#46546b, #222d3f);
}

.viewfinder[data-torch='true'] {
  filter: brightness(1.35);
}

.viewfinder-scene {
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.viewfinder-sticker {
  width: 42cqmin;
  rotate: -6deg;
  filter: drop-shadow(0 8px 16px #0006);
  animation: sticker-enter 400ms ease-out;
}

@keyframes sticker-enter {
  from {
    translate: 40% 70%;
    opacity: 0;
  }
}

.date-dialog {
  width: 300px;
  margin: auto;
  padding: 24px 24px 12px;
  border-radius: 28px;
  color-scheme: light dark;
  font:
    500 15px system-ui,
    sans-serif;
  text-align: end;
}

.date-dialog::backdrop {
  background: #0008;
}

.date-dialog label {
  display: grid;
  gap: 16px;
  margin-bottom: 12px;
  text-align: start;
}

.date-dialog input {
  padding: 14px;
  border: 1px solid GrayText;
  border-radius: 12px;
  font-size: 20px;
}

.date-dialog button {
  min-width: 64px;
  height: 48px;
  font-weight: 700;
}
