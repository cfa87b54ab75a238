:root {
  color-scheme: light dark;
  --background: #f9f9ff;
  --card: #fff;
  --text: #363d4e;
  --muted: #626673;
  --blue: #0066dd;
  --blue-tint: #e8f5ff;
  --success: #0b7a43;
  --success-tint: #e3f8ec;
  --danger: #cf2318;
  --danger-tint: #fff0f0;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #14171f;
    --card: #222734;
    --text: #f2f4fa;
    --muted: #a3aabc;
    --blue: #66afff;
    --blue-tint: #16304f;
    --success: #4cd98f;
    --success-tint: #143526;
    --danger: #ff8079;
    --danger-tint: #441c1a;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden],
p:empty {
  display: none !important;
}

body {
  padding: 12vh 16px 16px;
  background: var(--background);
  color: var(--text);
  font:
    15px/20px Inter,
    -apple-system,
    'Segoe UI',
    Roboto,
    Arial,
    sans-serif;
  text-align: center;
  overflow-wrap: anywhere;
}

main,
form,
label {
  display: grid;
  gap: 12px;
}

main {
  max-width: 420px;
  margin: auto;
  padding: 24px 16px;
  border-radius: 16px;
  background: var(--card);
  box-shadow: 0 2px 10px rgb(54 61 78 / 6%);
}

svg {
  width: 64px;
  margin: auto;
  padding: 12px;
  border-radius: 17px;
}

svg,
button {
  background: linear-gradient(135deg, #0070f5, #0055ff);
}

h1 {
  font-size: 20px;
  font-weight: 600;
  line-height: 26px;
}

#store,
small {
  color: var(--muted);
}

label {
  position: relative;
  gap: 4px;
  padding: 32px 16px;
  border: 1.5px dashed #007aff;
  border-radius: 16px;
}

label:hover,
label:focus-within {
  background: var(--blue-tint);
}

strong {
  color: var(--blue);
  font-weight: 600;
}

/* The transparent input covers its label, so that a dropped file lands on it. */
input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}

button {
  min-height: 52px;
  border: 0;
  border-radius: 12px;
  color: #fff;
  font: inherit;
  font-size: 16px;
  font-weight: 600;
  cursor: pointer;
}

button:disabled {
  opacity: 0.5;
}

#error,
#success {
  padding: 12px;
  border-radius: 12px;
  font-weight: 600;
}

#error {
  background: var(--danger-tint);
  color: var(--danger);
}

#success {
  background: var(--success-tint);
  color: var(--success);
}
