/** The colours, type sizes and radii are those of the app's theme. */
export const PAGE_STYLES = `
:root {
  --background: #f2f2f7; --card: #ffffff; --input-background: #e5e5ea; --border: #c7c7cc;
  --foreground: #111114; --muted-foreground: #606066; --primary: #0a6cf0; --link: #005bd1;
  --selection: rgb(10 108 240 / 11%); --danger: #c42017;
}
@media screen and (prefers-color-scheme: dark) {
  :root {
    --background: #1c1c1e; --card: #2c2c2e; --input-background: #3a3a3c; --border: #5a5a5e;
    --foreground: #ffffff; --muted-foreground: #aeaeb4; --link: #62b0ff;
    --selection: rgb(10 108 240 / 25%); --danger: #ff8078;
  }
}

* { box-sizing: border-box; margin: 0; }
[hidden] { display: none !important; }
:focus-visible, .scrubber:has(:focus-visible) { outline: 2px solid var(--link); outline-offset: 2px; }
html { scroll-padding-bottom: 7rem; -webkit-text-size-adjust: 100%; }
body {
  display: flex; flex-direction: column; min-height: 100dvh; max-width: 47rem; margin: 0 auto;
  padding: 0 1rem; background: var(--background); color: var(--foreground);
  font: 1.0625rem/1.53 'Inter Variable', system-ui, sans-serif; overflow-wrap: anywhere;
}
main { flex: 1; }
footer { padding: 1.25rem 0.25rem 2rem; color: var(--muted-foreground); font-size: 0.8125rem; }

.brand { display: flex; align-items: center; gap: 0.625rem; padding: 1.25rem 0.25rem; font-weight: 700; }
.eyebrow {
  margin: 0.75rem 0.25rem 0.375rem; color: var(--muted-foreground); font-size: 0.8125rem;
  font-weight: 600; letter-spacing: 0.03em; text-transform: uppercase;
}
h1 { margin: 0 0.25rem; font-size: clamp(1.5rem, 5vw, 2.25rem); line-height: 1.2; letter-spacing: -0.02em; }
.details { margin: 0.5rem 0.25rem 1.5rem; color: var(--muted-foreground); font-size: 0.9375rem; }
.notice {
  margin-bottom: 1rem; padding: 1rem 1.25rem; border-radius: 1rem; background: var(--card);
  color: var(--muted-foreground);
}

.transcript { padding: 0.5rem; border-radius: 1rem; background: var(--card); list-style: none; }
.transcript li {
  display: flex; align-items: baseline; gap: 0.25rem; padding-inline-end: 0.5rem;
  border-radius: 0.75rem; transition: background-color 200ms;
}
.transcript li[aria-current] { background: var(--selection); }
.transcript p { flex: 1; min-width: 0; padding: 0.5625rem 0; }
.time {
  flex: none; color: var(--muted-foreground); font-size: 0.8125rem; font-weight: 600;
  font-variant-numeric: tabular-nums;
}
.transcript .time { padding: 0.75rem 0.5rem; border-radius: 0.75rem; text-decoration: none; }
a.time { color: var(--link); }
.transcript a.time:hover { text-decoration: underline; }

.player {
  position: sticky; bottom: 0; margin: 0 -1rem; border-radius: 1.75rem 1.75rem 0 0;
  padding: 0.875rem 1rem max(0.875rem, env(safe-area-inset-bottom));
  background: var(--card);
  box-shadow: 0 0 0 1px var(--input-background), 0 0 1.5rem rgb(0 0 0 / 18%);
}
.player audio[controls] { display: block; width: 100%; }
.player button { flex: none; padding: 0; border: 0; border-radius: 2rem; font: inherit; cursor: pointer; }
.player button:active { opacity: 0.6; }
#audio-error { margin: 0 0.25rem 0.75rem; color: var(--danger); font-size: 0.9375rem; }
#controls { display: flex; align-items: center; gap: 0.75rem; }
#toggle { display: grid; place-items: center; width: 3rem; height: 3rem; background: var(--primary); }
#toggle svg { width: 1.375rem; fill: #ffffff; stroke: #ffffff; stroke-width: 2; stroke-linejoin: round; }
.is-playing .play-icon, #controls:not(.is-playing) .pause-icon { display: none; }
#speed {
  width: 3.25rem; height: 2.75rem; background: var(--input-background); color: inherit;
  font-size: 0.9375rem; font-weight: 600;
}
.scrubber { position: relative; flex: 1; height: 2.75rem; border-radius: 0.5rem; }
.scrubber svg { position: absolute; top: 10%; width: 100%; height: 80%; }
.scrubber path { stroke-width: clamp(1.5px, 0.5vw, 4px); stroke-linecap: round; vector-effect: non-scaling-stroke; }
.scrubber input { position: absolute; width: 100%; height: 100%; opacity: 0; cursor: pointer; }
.unplayed { stroke: var(--border); }
.played { stroke: var(--primary); clip-path: inset(0 calc(100% - var(--progress) * 100%) 0 0); }

.unavailable {
  display: flex; flex-direction: column; align-items: center; justify-content: center;
  padding-bottom: 6rem; text-align: center; text-wrap: balance;
}
.unavailable svg {
  width: 4.5rem; margin-bottom: 1.25rem; padding: 1.25rem; border-radius: 50%;
  background: var(--selection); fill: none; stroke: var(--link); stroke-width: 2; stroke-linecap: round;
}
.unavailable h1 { font-size: 1.375rem; }

@media screen and (min-width: 48rem) {
  .eyebrow { margin-top: 2.5rem; }
  .transcript { padding: 1.25rem; }
  .transcript li { gap: 0.75rem; }
  .player { bottom: 1.25rem; margin: 0 1.25rem 1.25rem; padding: 0.75rem; border-radius: 2.5rem; }
}
@media (prefers-reduced-motion: reduce) {
  .transcript li { transition: none; }
}
@media print {
  @page { margin: 2cm; }
  body { display: block; max-width: none; padding: 0; background: none; font-size: 11pt; }
  .player { display: none; }
  .transcript { padding: 0; }
  .transcript li, .transcript li[aria-current] { background: none; break-inside: avoid; }
  .transcript p, .transcript .time { padding-block: 0.25rem; }
  .transcript .time { padding-inline: 0.25rem 0.5rem; color: var(--muted-foreground); }
}
`;
