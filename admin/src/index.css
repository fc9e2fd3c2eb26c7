@import 'tailwindcss';
@import '@fontsource-variable/outfit';
@import '@fontsource-variable/plus-jakarta-sans';
@config '../tailwind.config.js';

@theme {
  --font-sans: 'Plus Jakarta Sans Variable', 'Hiragino Sans', 'Yu Gothic UI', 'Noto Sans CJK JP', sans-serif;
  --font-display: 'Outfit Variable', var(--font-sans);
}

@layer base {
  :root {
    color-scheme: light dark;
    scroll-padding-block: 6rem;
  }
  :root[data-theme='light'] {
    color-scheme: light;
  }
  :root[data-theme='dark'] {
    color-scheme: dark;
  }
  :root:has(dialog[open]) {
    overflow: hidden;
  }
  * {
    @apply border-border;
    scrollbar-color: theme('colors.map-space-edge') transparent;
  }
  body {
    @apply bg-page text-sm text-text antialiased;
    text-rendering: geometricPrecision;
    word-spacing: 0.06em;
    line-break: strict;
    word-break: auto-phrase;
  }
  button,
  input,
  select,
  textarea {
    text-rendering: inherit;
    word-spacing: inherit;
  }
  h1,
  h2,
  h3 {
    @apply font-display font-semibold wrap-anywhere;
  }
  button:enabled,
  select:enabled {
    cursor: pointer;
  }
  input[type='checkbox'],
  input[type='radio'] {
    @apply size-4.5 shrink-0 cursor-pointer accent-action disabled:cursor-default;

    &:not(:checked) {
      @apply appearance-none rounded-sm border border-text-secondary disabled:opacity-40;
    }
  }
  input[type='radio']:not(:checked) {
    @apply rounded-full;
  }
  input[type='search']::-webkit-search-cancel-button {
    appearance: none;
  }
  :focus-visible {
    @apply outline-2 outline-offset-2 outline-action;
  }
}

@layer components {
  .card {
    @apply min-w-0 rounded-2xl border bg-surface shadow-xs;
  }
  .input {
    @apply block min-h-11 w-full min-w-0 rounded-xl border border-input-border bg-surface px-3.5 py-2 -outline-offset-1 placeholder:text-text-secondary aria-invalid:border-danger aria-invalid:outline-danger;

    /* Safari on iOS zooms the page when a focused input's text is under 16 px. */
    @apply pointer-coarse:text-base;
  }
  .input[readonly] {
    @apply border-border bg-fill text-text-secondary;
  }

  textarea.input {
    @apply field-sizing-content max-h-96 min-h-24 resize-y leading-relaxed;
    word-break: normal;
  }
  .select {
    @apply appearance-none truncate pr-9;
  }
  /* Touch devices keep the system's picker. */
  @media not (pointer: coarse) {
    @supports (appearance: base-select) {
      .select {
        @apply flex items-center overflow-clip;
        overflow-clip-margin: content-box;

        &,
        &::picker(select) {
          appearance: base-select;
        }
        &::picker-icon {
          display: none;
        }
        &::picker(select) {
          @apply my-1.5 max-h-80 rounded-xl border border-input-border/50 bg-surface p-1.5 text-text shadow-xl;
          position-try-order: normal;
        }
        option {
          @apply min-h-9 gap-4 rounded-lg px-2.5 font-medium -outline-offset-2 checked:bg-tint checked:text-action not-checked:hover:bg-fill;
        }
        option::checkmark {
          @apply order-1 ml-auto;
        }
      }
    }
  }
  .icon-button {
    @apply inline-grid size-10 shrink-0 place-items-center rounded-xl text-text-secondary -outline-offset-2 transition hover:bg-border/50 hover:text-text active:bg-border disabled:pointer-events-none disabled:opacity-35 pointer-coarse:size-11;
  }
  .popover {
    @apply m-auto rounded-2xl border border-input-border/50 bg-surface text-text shadow-xl;

    /* A browser without anchor positioning centers it in the window. */
    @supports (position-area: bottom) {
      @apply my-2 -mr-0.5 ml-0;
      position-area: bottom span-left;
      position-try-fallbacks:
        flip-block,
        bottom span-all,
        top span-all,
        span-all;
    }
  }
  .link {
    @apply rounded font-semibold text-action underline-offset-4 hover:underline;
  }
  .toolbar {
    @apply flex flex-wrap items-center gap-2 border-b p-4;
  }
  .caption {
    @apply text-xs text-text-secondary;
  }
}
