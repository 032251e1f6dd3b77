:root {
  color-scheme: light dark;
  --text: light-dark(#0e2224, #eef4f2);
  --surface: light-dark(#f1f4f2, #162527);
  --outline: light-dark(#7a8988, #6f8687);
  --accent: light-dark(#14693b, #7fdda4);
  --background: light-dark(#fff, #0a1516);
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    16px/1.4 system-ui,
    sans-serif;
}

form {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 20px;
  padding: 12px 20px 24px;
}

header {
  padding: 20px;
  border-radius: 16px;
  background: light-dark(#e2f4e8, #12332a);
}

header p {
  margin: 0 0 4px;
  color: var(--accent);
  font-weight: 600;
}

h1 {
  margin: 0;
  font-size: 22px;
  line-height: 1.25;
}

fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin: 0;
  padding: 0;
  border: 0;
}

legend {
  padding: 0 0 8px;
  font-weight: 600;
}

fieldset label {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 4px;
  min-height: 48px;
  padding: 0 8px;
  border-radius: 12px;
  background: var(--surface);
  accent-color: var(--accent);
}

.field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  font-weight: 600;
}

textarea,
input[type='file'] {
  color: inherit;
  font:
    16px/1.4 system-ui,
    sans-serif;
}

textarea {
  padding: 12px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: none;
}

button,
::file-selector-button {
  min-height: 48px;
  padding: 0 16px;
  border: 0;
  border-radius: 12px;
  font: inherit;
  font-weight: 600;
}

::file-selector-button {
  margin-right: 12px;
  background: var(--surface);
  color: inherit;
}

button {
  background: var(--accent);
  color: var(--background);
}

img {
  width: 100%;
  height: 160px;
  border-radius: 12px;
  object-fit: cover;
}
