:root {
  --page: #f5f7fa; --card: #fff; --fill: #f1f4f8; --border: #e5e7eb;
  --text: #111827; --muted: #566070; --primary: #0a3d62; --on-primary: #fff;
  --header: linear-gradient(135deg, #0a3d62, #0e5486);
  --blue: #1d4ed8; --blue-fill: #e3edff; --pink: #be185d; --pink-fill: #fde7f1;
  --green: #047857; --green-fill: #dcf7ea; --cyan: #0e7490; --cyan-fill: #d9f5fa;
  --orange: #c2410c; --orange-fill: #ffebd9; --gray: #4b5563; --gray-fill: #eef1f5;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #08131f; --card: #112233; --fill: #182e43; --border: #22384d;
    --text: #f1f5f9; --muted: #9fb2c5; --primary: #7cc4f5; --on-primary: #06243b;
    --header: linear-gradient(135deg, #0b2b45, #0d3c60);
    --blue: #9cc2ff; --blue-fill: #17325c; --pink: #f9a8d4; --pink-fill: #471b35;
    --green: #6ee7b7; --green-fill: #0d3b2e; --cyan: #67e8f9; --cyan-fill: #0c3944;
    --orange: #fdba74; --orange-fill: #47260f; --gray: #c3cfdb; --gray-fill: #1f3449;
  }
}

/* Base */
* { box-sizing: border-box; margin: 0; min-width: 0; }
body {
  background: var(--page); color: var(--text); overflow-wrap: anywhere;
  font: 1rem/1.35 system-ui, sans-serif; font-variant-numeric: tabular-nums;
}
ul { list-style: none; padding: 0; }
h1 { font-size: 1.625rem; line-height: 1.2; letter-spacing: -0.01em; }
h2 { font-size: 1.0625rem; font-weight: 600; line-height: 1.25; }
a { color: var(--primary); }
:focus-visible { outline: 2px solid var(--primary); outline-offset: 2px; }
footer { padding: 12px 16px 32px; color: var(--muted); font-size: 0.8125rem; text-align: center; }
.symbols { position: absolute; width: 0; height: 0; }
.container { position: relative; max-width: 1080px; margin: 0 auto; padding: 16px; }
main, .stack { display: grid; gap: 12px; align-content: start; }
.card { background: var(--card); border: 1px solid var(--border); border-radius: 16px; }
.icon {
  width: 22px; height: 22px; fill: none; stroke: currentColor;
  stroke-width: 2; stroke-linecap: round; stroke-linejoin: round;
}
.badge, .round-button, .search button {
  display: grid; flex: none; place-items: center; width: 44px; height: 44px; border-radius: 50%;
}
.button {
  flex: none; padding: 12px 18px; border-radius: 14px; font-weight: 600; text-decoration: none;
  background: var(--primary); color: var(--on-primary);
}
.button:active, .offer:active, .round-button:active, button:active { opacity: 0.75; }

/* Header */
.masthead { background: var(--header); color: #fff; padding-top: 12px; }
.masthead :focus-visible { outline-color: #fff; }
.shoal { position: absolute; top: 0; right: 12px; width: 200px; fill: #fff; opacity: 0.1; pointer-events: none; }
.eyebrow { font-size: 0.75rem; font-weight: 600; letter-spacing: 0.08em; text-transform: uppercase; opacity: 0.85; }
.title-row { display: flex; gap: 12px; align-items: center; }
.title-row h1 { font-size: 1.25rem; }
.round-button { background: rgb(255 255 255 / 16%); color: #fff; }
.totals { display: flex; flex-wrap: wrap; gap: 8px; max-width: 480px; margin-top: 16px; }
.totals div {
  display: flex; flex: 1 0 5.5rem; flex-direction: column-reverse;
  padding: 10px 12px; border-radius: 14px; background: rgb(255 255 255 / 12%);
}
.totals dd { font-size: 1.25rem; font-weight: 700; }
.totals dt { font-size: 0.75rem; opacity: 0.9; }

/* Contact, search, notices and pages */
.contact { display: flex; gap: 12px; align-items: center; padding: 14px; }
.contact p, .notice p { color: var(--muted); font-size: 0.9375rem; }
.badge { background: var(--orange-fill); color: var(--orange); }
.search { display: flex; padding: 2px 4px 2px 16px; }
.search:focus-within { border-color: var(--primary); }
.search input { flex: 1; border: 0; outline: 0; background: none; color: inherit; font: inherit; }
.search input::placeholder { color: var(--muted); }
.search button { border: 0; background: none; color: var(--primary); cursor: pointer; }
.notice { display: grid; gap: 8px; justify-items: center; padding: 32px 24px; text-align: center; }
.notice .picture { width: 160px; margin-bottom: 8px; }
.notice .button { margin-top: 8px; }
.pages { display: flex; flex-wrap: wrap; gap: 12px; align-items: center; justify-content: center; color: var(--muted); }

/* Offers */
.offers { display: grid; gap: 12px; }
.offer { display: flex; gap: 12px; height: 100%; padding: 10px; color: inherit; text-decoration: none; }
.offer:hover { border-color: var(--primary); }
.picture { display: block; aspect-ratio: 4 / 3; border-radius: 12px; background: var(--fill); object-fit: cover; }
.offer .picture { flex: none; width: min(28vw, 124px); height: 124px; }
.details { display: flex; flex: 1; flex-direction: column; gap: 8px; padding: 2px 2px 2px 0; }
.variant { display: block; color: var(--primary); font-size: 0.9375rem; font-weight: 500; }
.scientific { color: var(--muted); font-size: 0.875rem; font-style: italic; }
.terms { display: flex; flex-wrap: wrap; gap: 4px 8px; align-items: center; justify-content: space-between; margin-top: auto; }
.price { color: var(--muted); font-size: 0.875rem; }
.price strong { color: var(--text); font-size: 1.125rem; }
.pills { display: flex; flex-wrap: wrap; gap: 4px; }
.pill { padding: 3px 8px; border-radius: 999px; background: var(--gray-fill); color: var(--gray); font-size: 0.75rem; font-weight: 600; }
.male { background: var(--blue-fill); color: var(--blue); }
.female { background: var(--pink-fill); color: var(--pink); }
.age { background: var(--cyan-fill); color: var(--cyan); }
.available { background: var(--green-fill); color: var(--green); }

/* One listing */
.listing { display: grid; gap: 12px; }
.listing .details { gap: 10px; padding: 16px; }
.listing .price strong { font-size: 1.625rem; }
.listing .pill { padding: 5px 11px; font-size: 0.875rem; }
.gallery { display: flex; gap: 8px; overflow-x: auto; scroll-snap-type: x mandatory; }
.gallery .picture { flex: none; width: 88%; border-radius: 16px; object-fit: contain; scroll-snap-align: center; }
.gallery .picture:only-child { width: 100%; }

/* The illustration of a listing without photos */
svg.water-0 { background: linear-gradient(#38a9ec, #0b5d93); --fish: #fdba74; }
svg.water-1 { background: linear-gradient(#2dc9b8, #0b6468); --fish: #fde68a; }
svg.water-2 { background: linear-gradient(#7c83f0, #352f94); --fish: #f9a8d4; }
svg.water-3 { background: linear-gradient(#48cf83, #12623d); --fish: #fca5a5; }
.fish { fill: var(--fish); }
.light { fill: #fff; opacity: 0.08; }
.light-fish, .bubbles { fill: #fff; opacity: 0.6; }
.plant { fill: #8ee8bd; opacity: 0.6; }
.gravel { fill: #06243b; opacity: 0.55; }

@media (min-width: 640px) {
  .masthead { padding: 28px 0 12px; }
  h1 { font-size: 2.125rem; }
  .offers { grid-template-columns: repeat(auto-fill, minmax(15rem, 1fr)); }
  .offer { flex-direction: column; gap: 10px; }
  .offer .picture { width: 100%; height: auto; }
  .offer .details { padding: 0 4px 4px; }
  .listing { grid-template-columns: 3fr 2fr; }
}
