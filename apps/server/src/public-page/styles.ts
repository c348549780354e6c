import { Html } from '@phone-shop/domain';

// The colours are those of LOOK.md.
export const STYLE_ELEMENT = new Html(`<style>
:root {
  --background: #F4F5F7; --surface: #FFFFFF; --fill: #E9EBEF; --border: #E3E6EB;
  --text: #11141A; --text-muted: #5F6775; --success: #0B7A48; --success-subtle: #E4F2EB;
  --accent: #2450E6; --on-accent: #FFFFFF; --accent-subtle: #E8EDFE;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #0C0E12; --surface: #181B22; --fill: #242832; --border: #2A2F3A;
    --text: #F2F4F8; --text-muted: #9AA3B2; --success: #45D08C; --success-subtle: #1C322D;
    --accent: #86A2FF; --on-accent: #0C0E12; --accent-subtle: #1E2748;
  }
}

* { box-sizing: border-box; margin: 0; }
body {
  max-width: 1040px; margin: 0 auto; padding: 0 16px 104px; overflow-wrap: anywhere;
  background: var(--background); color: var(--text);
  font: 0.9375rem/1.4 Inter, -apple-system, "Segoe UI", Roboto, Arial, sans-serif;
}
h1 { font-size: 1.625rem; line-height: 1.2; letter-spacing: -0.02em; }
h2 { margin: 24px 0 12px; font-size: 1.0625rem; }
svg {
  flex: none; width: 20px; height: 20px; fill: none; stroke: currentColor; stroke-width: 1.9;
  stroke-linecap: round; stroke-linejoin: round;
}
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }
a:active { opacity: 0.6; }
.muted, dt { color: var(--text-muted); }
.emblem {
  flex: none; display: grid; place-items: center; width: 44px; height: 44px; border-radius: 50%;
  background: var(--accent-subtle); color: var(--accent);
}

header { display: flex; align-items: center; gap: 12px; padding: 16px 0; }
header strong { font-size: 1.0625rem; line-height: 1.25; }
header p { font-size: 0.8125rem; }
.listing { display: grid; grid-template-columns: minmax(0, 1fr); gap: 16px; align-items: start; }

.photos {
  display: flex; overflow-x: auto; scroll-snap-type: x mandatory; scrollbar-width: none;
  border-radius: 16px; background: var(--fill);
}
.photos figure { position: relative; flex: 0 0 100%; scroll-snap-align: center; scroll-margin-top: 100vh; }
.photos img { display: block; width: 100%; aspect-ratio: 1; object-fit: contain; }
.photos figcaption {
  position: absolute; right: 12px; bottom: 12px; padding: 3px 10px; border-radius: 12px;
  background: rgb(12 14 18 / 70%); color: #FFFFFF; font-size: 0.75rem; font-weight: 600;
}
.thumbnails { display: flex; flex-wrap: wrap; gap: 8px; margin-top: 8px; }
.thumbnails img { display: block; width: 56px; height: 56px; border-radius: 12px; object-fit: cover; }
.placeholder {
  display: grid; place-items: center; aspect-ratio: 2; border-radius: 16px;
  background: var(--surface); color: var(--text-muted);
}
.placeholder svg { width: 96px; height: 96px; stroke-width: 0.8; }

.badges { display: flex; flex-wrap: wrap; gap: 8px; margin-bottom: 12px; }
.badge {
  padding: 3px 10px; border-radius: 12px; font-size: 0.75rem; font-weight: 600;
  background: var(--accent-subtle); color: var(--accent);
}
.badge.success { background: var(--success-subtle); color: var(--success); }
.subtitle { margin-top: 4px; }
.price { display: flex; flex-wrap: wrap; align-items: baseline; column-gap: 8px; margin-top: 12px; }
.price strong { font-size: 2rem; letter-spacing: -0.025em; }
dl { padding: 0 16px; border-radius: 16px; background: var(--surface); }
dl div { display: flex; flex-wrap: wrap; justify-content: space-between; column-gap: 16px; padding: 14px 0; }
dl div + div { border-top: 1px solid var(--border); }
dd { font-weight: 500; }

.actions {
  position: fixed; inset: auto 0 0; display: flex; gap: 8px; padding: 12px 16px;
  border-top: 1px solid var(--border); background: var(--surface);
}
.actions a {
  flex: 1; display: flex; align-items: center; justify-content: center; gap: 8px; min-height: 52px;
  border-radius: 16px; background: var(--fill); color: var(--text);
  font-size: 1.0625rem; font-weight: 600; text-decoration: none;
}
.actions a:last-child { background: var(--accent); color: var(--on-accent); }

.unavailable {
  display: grid; place-content: center; justify-items: center; gap: 8px;
  max-width: 340px; min-height: 80vh; margin: 0 auto; text-align: center;
}
.unavailable .emblem { width: 72px; height: 72px; margin-bottom: 8px; }
.unavailable svg { width: 34px; height: 34px; }

@media (prefers-reduced-motion: no-preference) { .photos { scroll-behavior: smooth; } }
@media (min-width: 720px) {
  body { padding: 16px 32px 48px; }
  h1 { font-size: 2rem; }
  .listing { grid-template-columns: repeat(2, minmax(0, 1fr)); gap: 40px; margin-top: 8px; }
  .placeholder { aspect-ratio: 1; }
  .actions { position: static; padding: 16px 0 0; border: 0; background: none; }
}
</style>`);
