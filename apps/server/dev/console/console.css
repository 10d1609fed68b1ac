:root {
  color-scheme: light dark;
  --background: light-dark(#faf8f5, #141312);
  --surface: light-dark(#ffffff, #201e1c);
  --border: light-dark(#e7e2db, #38342f);
  --text: light-dark(#1c1917, #f5f2ee);
  --text-muted: light-dark(#645d57, #aba39b);
  --primary: light-dark(#14594b, #6fd0b6);
  --on-primary: light-dark(#ffffff, #0b2b24);
}

body {
  max-width: 1080px;
  margin: 0 auto;
  padding: 24px 16px;
  background: var(--background);
  color: var(--text);
  font:
    15px/1.5 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  margin-bottom: 24px;
}

main {
  display: grid;
  column-gap: 16px;
}

@media (min-width: 800px) {
  main {
    grid-template-columns: 380px 1fr;
  }
}

h1 {
  margin: 0;
  font-size: 28px;
}

h1 span {
  color: var(--text-muted);
  font-weight: 400;
}

h2 {
  margin: 0 0 8px;
  font-size: 17px;
}

section {
  margin-bottom: 16px;
  padding: 16px 16px 4px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
}

p {
  margin: 0 0 12px;
  color: var(--text-muted);
}

small {
  display: block;
  color: var(--text-muted);
  font-size: 13px;
}

a {
  color: var(--primary);
  font-weight: 600;
}

ul {
  margin: 0;
  padding: 0;
  list-style: none;
}

li,
details {
  padding: 12px 0;
  border-top: 1px solid var(--border);
}

summary {
  cursor: pointer;
}

code {
  user-select: all;
}

pre {
  margin: 12px 0 0;
  padding: 12px;
  border-radius: 8px;
  background: var(--background);
  font: inherit;
  white-space: pre-wrap;
}

iframe {
  box-sizing: border-box;
  width: 100%;
  height: 480px;
  margin-top: 12px;
  border: 1px solid var(--border);
  border-radius: 8px;
}

time {
  font-size: 28px;
  font-variant-numeric: tabular-nums;
}

form {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
  margin-bottom: 12px;
}

button {
  min-height: 44px;
  border: 1px solid var(--primary);
  border-radius: 8px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

button:active {
  opacity: 0.7;
}

button.secondary {
  grid-column: 1 / -1;
  background: none;
  color: var(--primary);
}
