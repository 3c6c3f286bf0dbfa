/* A phone draws no focus ring: a field shows focus with its own border. */
input,
textarea,
[tabindex='-1'] {
  outline: none;
}

/* On a phone, text in a row can shrink below its longest word. */
:where([dir='auto']) {
  min-width: 0;
}

/* A browser would drag the image itself, and a zoomed photo could not be panned. */
img {
  pointer-events: none;
}
