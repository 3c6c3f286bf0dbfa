/* A phone draws no focus ring: a field shows focus with its own border. */
input,
textarea,
[tabindex='-1'] {
  outline: none;
}
