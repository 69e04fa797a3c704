@import 'tailwindcss' source('.');
@import 'leaflet/dist/leaflet.css' layer(components);
@config '../tailwind.config.js';

@theme {
  --font-sans: 'Plus Jakarta Sans Variable', system-ui, sans-serif;
  --text-caption: 0.8125rem;
  --text-caption--line-height: 1.125rem;
  --text-title: 1.75rem;
  --text-title--line-height: 2.25rem;
  --text-title--font-weight: 800;
  --text-title--letter-spacing: -0.02em;
}

@utility card {
  @apply rounded-card border border-border bg-surface;
}

@utility overline-label {
  @apply text-xs font-bold tracking-wider text-muted uppercase;
}

@utility input {
  @apply min-h-11 w-full min-w-0 rounded-tile border border-muted/70 bg-surface px-3.5 py-2 text-text placeholder:text-muted focus-visible:outline-offset-0 aria-invalid:border-error aria-invalid:outline-error pointer-coarse:text-base;
}

@utility numeric-cell {
  @apply text-right whitespace-nowrap tabular-nums;
}

@utility text-link {
  @apply font-bold underline decoration-current/35 underline-offset-3 hover:decoration-current;
}

/* Makes the nearest positioned ancestor the link's click target. */
@utility stretched-link {
  @apply font-bold after:absolute after:inset-0;
}

@layer base {
  html {
    @apply scheme-light-dark print:scheme-light;
  }

  body {
    @apply bg-background text-sm font-medium text-text antialiased print:bg-white;
    word-spacing: 0.06em;
  }

  :focus-visible {
    @apply outline-2 outline-offset-2 outline-accent;
  }

  button:enabled {
    @apply cursor-pointer;
  }

  body:has(> [data-print-sheet]) > #root {
    @apply print:hidden;
  }
}

@layer components {
  .leaflet-container {
    @apply bg-map bg-radial from-muted/30 from-[1px] to-transparent to-[1.5px] bg-size-[22px_22px] font-sans -outline-offset-2;
  }

  .leaflet-tile-pane {
    @apply dark:brightness-90 dark:hue-rotate-180 dark:invert;
  }

  .leaflet-container .leaflet-bar {
    @apply m-4 overflow-hidden rounded-tile border border-border shadow-none;
  }

  .leaflet-container .leaflet-bar a {
    @apply size-11 border-border bg-surface font-sans leading-10 font-medium text-text -outline-offset-4 hover:bg-raised;
  }

  .leaflet-container .leaflet-control-scale {
    @apply m-4;
  }

  .leaflet-control-scale-line {
    @apply border-muted bg-surface text-xs font-bold text-text text-shadow-none;
  }
}
