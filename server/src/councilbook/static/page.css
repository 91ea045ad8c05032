:root { color-scheme: light dark; --card: #fff; --text: #0f172a; --secondary: #475569; --outline: #64748b; --primary: #0e7490; --on-primary: #fff; --danger: #b91c1c; }
@media (prefers-color-scheme: dark) {
  :root { --card: #1e293b; --text: #f1f5f9; --secondary: #cbd5e1; --outline: #7c8ba1; --primary: #67c7dd; --on-primary: #0f172a; --danger: #fca5a5; }
}
* { box-sizing: border-box; }
body { display: grid; place-items: center; min-height: 100dvh; margin: 0; padding: 16px; background: #0f172a; color: var(--text); font: 16px/1.5 Manrope, system-ui, sans-serif; }
main { width: 100%; max-width: 400px; padding: 32px 24px; border-radius: 20px; background: var(--card); text-align: center; overflow-wrap: anywhere; }
img { border-radius: 14px; }
h1 { margin: 12px 0 8px; font-size: 24px; font-weight: 800; line-height: 1.25; }
h2 { margin: 24px 0 0; color: var(--secondary); font-size: 12px; letter-spacing: 0.06em; text-transform: uppercase; }
p { margin: 0; color: var(--secondary); }
form { margin-top: 24px; text-align: left; }
label { display: block; margin-bottom: 4px; font-size: 14px; font-weight: 600; }
input { width: 100%; min-height: 48px; padding: 0 12px; border: 1px solid var(--outline); border-radius: 10px; background: none; color: inherit; font: inherit; }
input:focus { outline: 2px solid var(--primary); outline-offset: -1px; }
#code { font-size: 28px; font-weight: 700; letter-spacing: 0.3em; text-align: center; }
#error { margin-top: 8px; color: var(--danger); font-size: 14px; }
button, .button { display: block; width: 100%; margin-top: 16px; padding: 12px; border: 1px solid var(--primary); border-radius: 12px; background: var(--primary); color: var(--on-primary); font: inherit; font-weight: 700; cursor: pointer; }
button:active, .button:active { opacity: 0.8; }
button.secondary { margin-top: 8px; background: none; color: var(--primary); }
a { display: block; margin-top: 8px; padding: 12px 0; color: var(--primary); font-weight: 600; text-decoration: none; }
pre { margin: 8px 0 0; font: inherit; text-align: left; white-space: pre-wrap; }
