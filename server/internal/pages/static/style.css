@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 400;
  font-display: swap;
  src: url('PlusJakartaSans_400Regular.ttf');
}
@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 800;
  font-display: swap;
  src: url('PlusJakartaSans_800ExtraBold.ttf');
}

/* The colours of constants/theme.ts. */
:root {
  --brand: #2d4a35;
  --primary: #4a7c59;
  --on-primary: #fff;
  --background: #fafdf7;
  --card: #fff;
  --border: rgba(74, 124, 89, 0.18);
  --text: #0d2b1d;
  --text-secondary: #3d5a42;
  --text-muted: #56705b;
  --danger: #b42318;
}
@media (prefers-color-scheme: dark) {
  :root {
    --primary: #8fbf9a;
    --on-primary: #0d1a12;
    --background: #0d1a12;
    --card: #1a2e20;
    --border: rgba(143, 191, 154, 0.2);
    --text: #e8f0de;
    --text-secondary: #bcd2bf;
    --text-muted: #9db7a2;
    --danger: #ff9c92;
  }
}

* {
  box-sizing: border-box;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}
body {
  margin: 0;
  background: var(--background);
  color: var(--text-secondary);
  font:
    1rem/1.55 'Plus Jakarta Sans',
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}
header {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 4px;
  padding: 36px 16px 92px;
  background: var(--brand);
  color: #fff;
  font-size: 1.75rem;
  font-weight: 800;
  letter-spacing: -0.02em;
}
main {
  width: min(100% - 32px, 36rem);
  margin: -60px auto 0;
  padding: clamp(20px, 6vw, 36px);
  border: 1px solid var(--border);
  border-radius: 24px;
  background: var(--card);
}
main > :last-child {
  margin-bottom: 0;
}
footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  padding: 12px 8px 32px;
  font-size: 0.875rem;
}
footer a {
  padding: 12px 10px;
  color: var(--text-muted);
}

h1,
h2,
dt,
label,
strong {
  color: var(--text);
  font-weight: 800;
}
h1 {
  margin: 0 0 12px;
  font-size: 1.625rem;
  line-height: 1.2;
  letter-spacing: -0.02em;
}
h2 {
  margin: 32px 0 8px;
  font-size: 1.1875rem;
  line-height: 1.3;
}
p,
ul,
dl {
  margin: 0 0 16px;
}
ul {
  padding-left: 20px;
}
li {
  margin-bottom: 6px;
}
dt {
  margin-top: 14px;
  padding-top: 14px;
  border-top: 1px solid var(--border);
}
dd {
  margin: 2px 0 0;
}
a {
  color: var(--primary);
}

label {
  display: block;
  margin: 24px 0 6px;
  font-size: 0.875rem;
}
input {
  width: 100%;
  min-height: 50px;
  padding: 0 14px;
  border: 1px solid var(--text-muted);
  border-radius: 12px;
  background: var(--background);
  color: var(--text);
  font: inherit;
}
input::placeholder {
  color: var(--text-muted);
}
input[aria-invalid] {
  border-color: var(--danger);
}

.button {
  display: block;
  width: 100%;
  margin-top: 20px;
  padding: 14px 16px;
  border: 0;
  border-radius: 14px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 800;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button:active {
  opacity: 0.8;
}
.button.danger {
  background: var(--danger);
}
.error {
  margin: 6px 0 0;
  color: var(--danger);
  font-size: 0.875rem;
}
.hint {
  margin-top: 16px;
  color: var(--text-muted);
  font-size: 0.875rem;
}
