/** Splits on whitespace only, so a hyphenated word is one word. */
export function splitWords(text: string): string[] {
  return text.split(/\s+/).filter((word) => word !== '');
}

export function countWords(text: string): number {
  return splitWords(text).length;
}

/** Whether `sentence` is a sequence of `tiles`, each used at most once. Case is ignored. */
export function canBuildSentence(sentence: string, tiles: readonly string[]): boolean {
  const remainder = sentence.toLowerCase();
  return tiles.some((tile, tileIndex) => {
    const start = tile.toLowerCase();
    if (remainder === start) return true;
    const unusedTiles = tiles.filter((_, index) => index !== tileIndex);
    return (
      remainder.startsWith(`${start} `) &&
      canBuildSentence(remainder.slice(start.length + 1), unusedTiles)
    );
  });
}
