.startup {
  display: flex;
  min-height: 100dvh;
}

.page {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  max-width: 1680px;
  margin: auto;
  padding: 16px;
}

.page-header {
  display: flex;
  align-items: center;
  gap: 16px;
  padding: 16px 24px;
  border-radius: 24px;
  background: var(--header);
  color: var(--on-header);

  & p {
    font-size: 14px;
  }

  & .logo {
    flex: none;
    width: 40px;
  }
}

.layout {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;

  @media (width >= 900px) {
    grid-template-columns: 380px minmax(0, 1fr);
  }
}

.column {
  display: grid;
  grid-template: auto 1fr / minmax(0, 1fr);
  gap: 16px;
}

.panel-grid {
  display: flex;
  flex-wrap: wrap;
  gap: 16px;

  & > .panel {
    flex: 1 1 260px;
    min-width: 0;
  }
}

.panel {
  padding: 8px 16px 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);

  & > fieldset {
    display: flex;
    flex-direction: column;
    gap: 8px;
    height: 100%;
  }
}

.panel-header,
.row,
.button-row,
.pill-row {
  display: flex;
  align-items: center;
  gap: 8px;
}

.panel-header {
  min-height: 52px;
}

.button-row {
  flex-wrap: wrap;

  & > .button {
    flex: auto;
  }
}

.pill-row {
  flex-wrap: wrap;
  row-gap: 4px;
}

.list {
  &.scrollable {
    flex: auto;
    height: 220px;
    overflow-y: auto;
  }

  & > li {
    padding: 8px 0;
  }

  & > li + li {
    border-top: 1px solid var(--border);
  }

  & p + .pill-row {
    margin-top: 4px;
  }
}

.join-details {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 16px;

  & dd {
    font-weight: 700;
  }
}

.qr-code {
  border: 1px solid var(--border);
  border-radius: 12px;
}

.join-code {
  margin-bottom: 12px;
  color: var(--primary);
  font-size: 28px;
  letter-spacing: 2px;
}

.field.qr-text {
  color: var(--secondary-text);
  font: 12px monospace;
  text-overflow: ellipsis;
}

.screens {
  display: grid;
  gap: 16px;

  &.idle {
    min-height: 288px;
    border-radius: 12px;
    background: var(--background);
  }

  &.presenting {
    grid-template-columns: minmax(0, 100vh);
    justify-content: center;
  }

  &.demo {
    grid-template-columns: repeat(auto-fill, minmax(max(240px, 30%), 1fr));
  }
}

.student-screen {
  & figcaption {
    margin-top: 8px;
  }

  & .frame {
    position: relative;
    display: grid;
    place-items: center;
    overflow: hidden;
    aspect-ratio: 16 / 10;
    border: 1px solid var(--border);
    border-radius: 12px;
    background: var(--muted-surface);
  }

  & canvas {
    position: absolute;
    width: 100%;
    height: 100%;
    object-fit: contain;
  }
}

.message-log {
  /* column-reverse keeps the scroll position at the newest message. */
  display: flex;
  flex: auto;
  flex-direction: column-reverse;
  height: 220px;
  overflow-y: auto;
}

.message {
  display: grid;
  justify-items: start;
  margin-bottom: 8px;

  & .secondary {
    font-size: 12px;
  }

  & p {
    max-width: 90%;
    padding: 6px 12px;
    border-radius: 12px;
    background: var(--muted-surface);
    white-space: pre-wrap;
  }

  &.teacher {
    justify-items: end;
  }

  &.teacher p {
    background: var(--primary);
    color: var(--on-primary);
  }
}

.field.recipient {
  width: 76px;
  padding: 0 8px;
}

.link-form {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  gap: 8px;

  & > :first-child {
    grid-column: span 2;
  }
}
