.button,
.icon-button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  min-height: 44px;
  border-radius: 12px;
  cursor: pointer;

  & svg {
    width: 20px;
  }

  &:active {
    opacity: 0.7;
  }

  &:disabled,
  &:has(:disabled) {
    opacity: 0.45;
    cursor: default;
  }
}

.button {
  gap: 6px;
  padding: 0 14px;
  border: 1px solid var(--border);
  background: var(--surface);
  font-size: 14px;
  font-weight: 700;
  text-decoration: none;
  white-space: nowrap;

  &:hover {
    filter: brightness(0.96);
  }

  &.primary,
  &.tinted,
  &.plain,
  &.danger {
    border-color: transparent;
  }

  &.primary {
    background: var(--primary);
    color: var(--on-primary);
  }

  &.plain {
    color: var(--primary);
  }
}

.icon-button {
  width: 44px;
  padding: 0;
  border: 0;
  background: none;
  color: var(--secondary-text);

  &:enabled:hover {
    background: var(--muted-surface);
  }

  &[type='submit'] {
    color: var(--primary);
  }
}

.file-picker {
  position: relative;

  & input {
    position: absolute;
    inset: 0;
    width: 100%;
    opacity: 0;
    pointer-events: none;
  }
}

.field {
  min-width: 0;
  height: 44px;
  padding: 0 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--muted-surface);
  font-size: 14px;

  &::placeholder {
    color: var(--secondary-text);
  }
}

.field-error {
  color: var(--danger);
  font-size: 14px;
}

.switch {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  font-weight: 700;
  cursor: pointer;

  & input {
    flex: none;
    width: 52px;
    height: 32px;
    padding: 4px;
    border-radius: 16px;
    background: var(--switch-off);
    outline-color: var(--on-header);
    appearance: none;
    cursor: inherit;
  }

  & input::before {
    display: block;
    width: 24px;
    height: 24px;
    border-radius: 50%;
    background: var(--on-header);
    content: '';

    @media (prefers-reduced-motion: no-preference) {
      transition: translate 150ms;
    }
  }

  & input:checked {
    background: var(--switch-on);
  }

  & input:checked::before {
    translate: 20px;
  }
}

.pill {
  padding: 2px 10px;
  border-radius: 12px;
  font-size: 12px;
  font-weight: 700;
}

.pill.neutral {
  background: var(--muted-surface);
  color: var(--secondary-text);
}

.pill.success {
  background: var(--success-tint);
  color: var(--success);
}

.pill.warning {
  background: var(--warning-tint);
  color: var(--warning);
}

.pill.danger,
.button.danger,
.toast {
  background: var(--danger-tint);
  color: var(--danger);
}

.pill.accent,
.button.tinted,
.avatar,
.notice-icon {
  background: var(--primary-tint);
  color: var(--primary);
}

.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  margin-right: 4px;
  border-radius: 50%;
  font-weight: 700;
}

.connection {
  color: var(--warning);
  font-size: 12px;
  line-height: 22px;

  &.connected {
    color: var(--success);
  }

  &::before {
    display: inline-block;
    width: 8px;
    height: 8px;
    margin-right: 4px;
    border-radius: 50%;
    background: currentColor;
    content: '';
  }
}

.notice {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 4px;
  padding: 16px;
  text-align: center;

  & .button {
    margin-top: 12px;
  }
}

.notice-icon {
  width: 56px;
  height: 56px;
  margin-bottom: 8px;
  padding: 14px;
  border-radius: 50%;
}

.toast {
  position: fixed;
  bottom: 24px;
  left: 50%;
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 4px 4px 4px 16px;
  border: 1px solid;
  border-radius: 16px;
  translate: -50%;
}
