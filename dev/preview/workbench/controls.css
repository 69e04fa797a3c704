.panel {
  padding: 16px 18px 12px;
  border: 1px solid var(--raised);
  border-radius: 24px;
  background: var(--surface);
}

.panel header {
  display: flex;
  justify-content: space-between;
  margin-bottom: 6px;
}

.panel h2 {
  color: var(--muted);
  font-size: 12px;
  letter-spacing: 1px;
  text-transform: uppercase;
}

.panel :is(a, code) {
  color: var(--primary);
  font-size: 13px;
  white-space: nowrap;
}

.panel a:hover {
  text-decoration: underline;
}

.panel p {
  margin: 6px 0 4px;
}

.panel p[role='alert'] {
  color: var(--error);
}

.panel .row {
  display: flex;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
  width: calc(100% + 16px);
  min-height: 40px;
  margin: 0 -8px;
  padding: 4px 8px;
  border-radius: 14px;
  text-align: start;
}

.panel :is(label, button:enabled):hover {
  background: #ffffff0d;
  cursor: pointer;
}

.panel .row.notification {
  width: 100%;
  margin: 6px 0;
  padding: 8px 12px;
  background: var(--raised);
  animation: notification-enter 900ms ease-out;
}

@keyframes notification-enter {
  from {
    box-shadow: 0 0 0 2px var(--primary);
  }
}

.row-text {
  display: grid;
  flex: 1;
}

.initials {
  display: grid;
  place-content: center;
  width: 36px;
  height: 36px;
  border: 2px solid;
  border-radius: 50%;
  color: var(--primary);
  font:
    12px var(--extraBold),
    sans-serif;
}

.panel button:disabled :is(.initials, code) {
  color: var(--muted);
}

.handover-code {
  padding: 6px 10px 6px 13px;
  border-radius: 14px 14px 14px 4px;
  background: var(--primary);
  color: var(--onPrimary);
  font:
    17px/22px var(--extraBold),
    sans-serif;
  font-variant-numeric: tabular-nums;
  letter-spacing: 3px;
}

.panel select {
  width: 148px;
  height: 32px;
  padding: 0 8px;
  border-right: 6px solid var(--raised);
  border-radius: 10px;
  background: var(--raised);
  font-size: 13px;
  text-overflow: ellipsis;
  cursor: pointer;
}

.panel [role='switch'] {
  width: 44px;
  height: 26px;
  border-radius: 13px;
  appearance: none;
  background: radial-gradient(circle, currentColor 9.5px, transparent 10.5px) left / 26px no-repeat
    var(--border);
  color: var(--muted);
  cursor: pointer;
  transition: background 150ms;
}

.panel [role='switch']:checked {
  background-color: var(--primary);
  background-position: right;
  color: var(--onPrimary);
}
