/** The colours are those of the app's palette. */
export const STYLESHEET = `
@font-face { font-family: Atkinson; src: url("?font=regular"); font-display: swap; }
@font-face { font-family: Atkinson; src: url("?font=bold"); font-display: swap; font-weight: 700; }
:root {
  color-scheme: light dark;
  --page: #F5F5F7; --card: #FFFFFF; --text: #1E2761; --muted: #4A4D5E;
  --outline: #7C8095; --divider: #D9DAE3; --gold: #6F5410; --gold-tint: #FAF1D9;
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #0D0F1A; --card: #1A1D2E; --text: #FFFFFF; --muted: #B8B8B8;
    --outline: #767C99; --divider: #33384F; --gold: #E8C468; --gold-tint: #332E26;
  }
}
/* On iOS, makes rem follow the text size chosen in the system settings. */
@supports (-webkit-touch-callout: none) { :root { font: -apple-system-body; } }
* { box-sizing: border-box; margin: 0; }
body {
  max-width: 30rem; margin: 0 auto; padding: 16px 16px 32px;
  background: var(--page); color: var(--text);
  font: 1.125rem/1.4 Atkinson, system-ui, sans-serif; overflow-wrap: anywhere;
}
header { display: flex; align-items: center; gap: 12px; padding: 8px 0 24px; font-weight: 700; }
header svg { width: 36px; height: 36px; border-radius: 50%; fill: #D4A843; }
main, form { display: flex; flex-direction: column; gap: 16px; }
h1 { font-size: min(2rem, 15vw); line-height: 1.15; }
.hint { color: var(--muted); }
.hint strong { color: var(--text); }
.field { display: flex; flex-direction: column; gap: 8px; }
label { font-weight: 700; text-wrap: balance; }
input, .button {
  width: 100%; min-height: 64px; padding: 12px 16px;
  border: 2px solid var(--outline); border-radius: 12px;
  background: var(--card); color: inherit; font: inherit; font-size: 1.25rem;
}
input[aria-invalid] { border-color: var(--gold); }
#code { font-size: min(2.25rem, 11.5vw); font-weight: 700; letter-spacing: 0.08em; text-align: center; }
.button {
  display: flex; align-items: center; justify-content: center;
  font-weight: 700; text-align: center; text-decoration: none; cursor: pointer;
  touch-action: manipulation; -webkit-touch-callout: none; -webkit-user-select: none; user-select: none;
}
.primary { border: 0; background: #D4A843 linear-gradient(#D4A843, #B8922F); color: #0D0F1A; }
.button:active { opacity: 0.7; }
:focus-visible { outline: 3px solid var(--gold); outline-offset: 2px; }
.notice {
  padding: 8px 12px; border-left: 6px solid var(--gold);
  background: var(--gold-tint); font-weight: 700;
}
.alternatives { margin-top: 16px; padding-top: 24px; border-top: 1px solid var(--divider); }
.account-id {
  padding: 24px 8px; border: 2px solid var(--gold); border-radius: 16px; background: var(--card);
  font-size: 1.75rem; font-weight: 700; letter-spacing: 0.04em; text-align: center;
  -webkit-user-select: all; user-select: all;
}
`;
