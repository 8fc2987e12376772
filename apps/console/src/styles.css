@font-face {
  font-family: Archivo;
  src: url("@expo-google-fonts/archivo/800ExtraBold/Archivo_800ExtraBold.ttf");
  font-weight: 800;
}
@font-face {
  font-family: "Hanken Grotesk";
  src: url("@expo-google-fonts/hanken-grotesk/400Regular/HankenGrotesk_400Regular.ttf");
}
@font-face {
  font-family: "Space Mono";
  src: url("@expo-google-fonts/space-mono/400Regular/SpaceMono_400Regular.ttf");
}

:root {
  --page: #0e0e0f;
  --card: #19191b;
  --inset: #212124;
  --text: #f2f0ea;
  --muted: #94918a;
  --rule: #3a3a3e;
  --accent: #ff5b1f;
  --tint: #2a1a10;
  --danger: #ff6a4d;
  color-scheme: dark;
}
@media (prefers-color-scheme: light) {
  :root {
    --page: #faf9f6;
    --card: #ffffff;
    --inset: #efede7;
    --text: #17171a;
    --muted: #6b6860;
    --rule: #d8d5cd;
    --accent: #b53a08;
    --tint: #ffe6da;
    --danger: #b83015;
    color-scheme: light;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--page);
  color: var(--text);
  font:
    15px / 22px "Hanken Grotesk",
    sans-serif;
  overflow-wrap: anywhere;
}
h1,
h2 {
  font:
    800 18px / 22px Archivo,
    sans-serif;
  text-transform: uppercase;
}
button {
  min-height: 48px;
  padding: 0 16px;
  border: 1.5px solid var(--rule);
  border-radius: 2px;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
button:active {
  opacity: 0.6;
}
button:disabled {
  opacity: 0.4;
  cursor: default;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
table {
  width: 100%;
  border-collapse: collapse;
}
th,
td {
  padding: 8px 0;
  border-bottom: 1.5px solid var(--inset);
  text-align: left;
}
td small {
  display: block;
  color: var(--muted);
}

.primary,
nav button[aria-current="true"] {
  border-color: #ff5b1f;
  background: #ff5b1f;
  color: #0e0e0f;
}
.label,
th {
  color: var(--muted);
  font:
    11px / 16px "Space Mono",
    monospace;
  letter-spacing: 0.6px;
  text-transform: uppercase;
}
.figure {
  padding-left: 16px;
  text-align: right;
  white-space: nowrap;
}
.fault {
  color: var(--danger);
}
.words {
  white-space: pre-wrap;
}
.row {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  align-items: center;
}
.column {
  display: flex;
  flex-direction: column;
  gap: 16px;
}
.fill {
  flex: 1;
}
.spread {
  justify-content: space-between;
}
.bar {
  padding: 12px 16px;
  border-bottom: 1.5px solid var(--rule);
}
.page {
  max-width: 1200px;
  margin: 0 auto;
  padding: 16px;
}
.empty {
  padding: 48px 16px;
  text-align: center;
  align-items: center;
}
.panel {
  padding: 16px;
  border: 1.5px solid var(--rule);
  border-radius: 8px;
  background: var(--card);
}
.panel:focus-visible {
  outline: none;
}
.reported {
  padding: 12px 16px;
  border-left: 3px solid var(--accent);
  background: var(--inset);
}
.marked {
  max-width: 560px;
}
.sheet {
  position: relative;
}
.sheet svg {
  display: block;
  fill: none;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.pin {
  position: absolute;
  width: 24px;
  border: 2px solid #ffffff;
  border-radius: 50%;
  font:
    800 11px / 20px Archivo,
    sans-serif;
  text-align: center;
  white-space: nowrap;
  translate: -50% -50%;
}
.split {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  align-items: start;
}
.items {
  display: flex;
  flex-direction: column;
  gap: 8px;
}
.items .item {
  display: grid;
  padding: 12px;
  text-align: left;
  background: var(--card);
}
.items .item[aria-current="true"] {
  border-color: var(--accent);
}
.clipped {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.decisions {
  position: sticky;
  bottom: 0;
  padding: 12px 0;
  background: var(--card);
}
.shown {
  height: 200px;
  max-width: 100%;
  object-fit: contain;
}

@media (width >= 860px) {
  .split {
    grid-template-columns: 320px minmax(0, 1fr);
  }
  .narrow-only {
    display: none;
  }
}
@media (width < 860px) {
  .wide-only {
    display: none;
  }
  .bar nav {
    order: 1;
    width: 100%;
  }
  .bar nav button {
    flex: 1;
  }
}
