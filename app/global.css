@tailwind base;
@tailwind components;
@tailwind utilities;

/* The rest reaches only browsers. */

body [dir],
body input,
body textarea {
  font-family:
    -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Inter, Helvetica, Arial, sans-serif;
}

body input::placeholder,
body textarea::placeholder {
  color: theme('colors.quiet');
}

body :focus-visible {
  outline: 2px solid theme('colors.primary');
  outline-offset: 2px;
}

/* A field shows its focus on the frame around it. */
body input:focus-visible,
body textarea:focus-visible,
body [tabindex='-1']:focus-visible {
  outline: none;
}

body * {
  scrollbar-width: thin;
  scrollbar-color: theme('colors.edge') transparent;
}
