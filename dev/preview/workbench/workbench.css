.workbench {
  --screen-height: clamp(640px, 100vh - 60px, 844px);
  display: grid;
  flex: 1;
  grid-template-columns: minmax(300px, 350px) auto minmax(300px, 350px);
  gap: 14px clamp(20px, 3vw, 48px);
  align-content: safe center;
  justify-content: safe center;
  padding: 20px;
  overflow: auto;
  background:
    radial-gradient(circle at 96% 0, var(--primaryTint) 340px, transparent 341px),
    radial-gradient(circle at 2% 100%, var(--primaryTint) 220px, transparent 221px), #090e1a;
  color: var(--text);
  color-scheme: dark;
  font:
    14px/20px var(--medium),
    sans-serif;
}

.workbench :focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.workbench :is(strong, code, a, h2, select) {
  font-family: var(--bold), sans-serif;
  font-weight: normal;
}

.workbench :is(small, p) {
  color: var(--muted);
  font-size: 13px;
}

.workbench h1 {
  display: flex;
  gap: 14px;
  align-items: center;
  margin: 4px 0 8px;
  font:
    26px/30px var(--extraBold),
    sans-serif;
  letter-spacing: -0.5px;
}

.workbench h1 svg {
  width: 52px;
}

.workbench h1 small {
  display: block;
  color: var(--primary);
  font-size: 12px;
  line-height: 18px;
  letter-spacing: 1.5px;
  text-transform: uppercase;
}

.workbench-column {
  display: flex;
  flex-direction: column;
  gap: 14px;
}

.phone-frame {
  position: sticky;
  top: 0;
  box-sizing: content-box;
  width: 390px;
  height: var(--screen-height);
  border: 10px solid #020617;
  border-radius: 52px;
  background: var(--background);
  box-shadow:
    0 0 0 2px #475569,
    0 30px 80px #000a;
}

/* Without a GPU, Chromium clips the iframe's corners imperfectly, so the bezel is repeated above it. */
.phone-frame::after {
  content: '';
  position: absolute;
  inset: -10px;
  border: inherit;
  border-radius: inherit;
  pointer-events: none;
}

.phone-frame iframe {
  width: 100%;
  height: 100%;
  clip-path: inset(0 round 42px);
  /* An iframe inherits its preferred color scheme from this element. */
  color-scheme: light dark;
}

.background-cover {
  position: absolute;
  inset: 0;
  display: grid;
  gap: 8px;
  place-content: center;
  padding: 48px;
  border-radius: 42px;
  background: #0f172ae6;
  backdrop-filter: blur(16px);
  font-size: 18px;
}

@media (max-width: 1139px) {
  .workbench {
    grid-template-columns: auto minmax(300px, 350px);
  }

  .phone-frame {
    grid-area: 1 / 1 / span 2;
  }
}
