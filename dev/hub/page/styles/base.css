:root {
  color-scheme: light dark;
  --background: light-dark(#f7f8fa, #0f1115);
  --surface: light-dark(#ffffff, #171a21);
  --muted-surface: light-dark(#f3f4f6, #1f242d);
  --border: light-dark(#e5e7eb, #292e38);
  --text: light-dark(#17181c, #f5f7fa);
  --secondary-text: light-dark(#5b6270, #9ca3af);
  --primary: light-dark(#4f46e5, #818cf8);
  --on-primary: light-dark(#ffffff, #0f1115);
  --primary-tint: light-dark(#eef2ff, #1e2342);
  --danger: light-dark(#c81e1e, #f87171);
  --danger-tint: light-dark(#fef2f2, #2c1b1d);
  --success: light-dark(#047857, #34d399);
  --success-tint: light-dark(#ecfdf5, #162c23);
  --warning: light-dark(#a14a08, #fbbf24);
  --warning-tint: light-dark(#fef3c7, #2d2614);
  --header: light-dark(#4f46e5, #312e81);
  --on-header: #ffffff;
  --switch-on: #10b981;
  --switch-off: #0f111566;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    16px/1.5 'Noto Sans TC',
    'Noto Sans CJK TC',
    'PingFang TC',
    'Microsoft JhengHei',
    sans-serif;
  overflow-wrap: anywhere;
}

h1 {
  font-size: 22px;
  line-height: 30px;
}

h2 {
  font-size: 18px;
}

ol,
ul,
fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
  list-style: none;
}

button,
input,
select {
  color: inherit;
  font: inherit;
}

:focus-visible,
.file-picker:has(:focus-visible) {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.grow {
  flex: 1;
  min-width: 0;
}

.secondary {
  color: var(--secondary-text);
  font-size: 14px;
}

.truncated {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
