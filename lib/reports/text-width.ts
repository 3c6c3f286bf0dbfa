// The printer's fonts cannot be measured from here, so these guesses err on the wide side.

function characterWidth(character: string) {
  if (/[ .,:;'!|ijlft()-]/.test(character)) return 0.34;
  if (/[mwMW@%]/.test(character)) return 1;
  if (/[a-z0-9]/.test(character)) return 0.6;
  // Alphabets up to Arabic are no wider than capitals. Later scripts and emoji can be square.
  return character < '\u0900' ? 0.8 : 1.25;
}

/** In ems. */
export function textWidth(text: string) {
  let width = 0;
  for (const character of text) width += characterWidth(character);
  return width;
}

/** How many lines the text wraps to, in a column so many ems wide. */
export function countLines(text: string, columnWidth: number) {
  let lines = 1;
  let used = 0;
  for (const word of text.split(/\s+/)) {
    const width = textWidth(word);
    if (used > 0 && used + width > columnWidth) {
      lines += 1;
      used = 0;
    }
    const breaksInWord = Math.max(Math.ceil(width / columnWidth) - 1, 0);
    lines += breaksInWord;
    used += width - breaksInWord * columnWidth + textWidth(' ');
  }
  return lines;
}
