import type { Tone } from './colors';
import type { GradientName } from './gradients';

const SEEDED_TONES: Tone[] = ['amber', 'green', 'violet', 'blue', 'red'];
const SEEDED_GRADIENTS: GradientName[] = [
  'teal',
  'magenta',
  'crimson',
  'orange',
  'green',
  'indigo',
];

function hashText(text: string): number {
  return [...text].reduce((hash, character) => (hash * 31 + character.charCodeAt(0)) % 65_521, 0);
}

/** A stable tone for a name or id. */
export function selectTone(seed: string): Tone {
  return SEEDED_TONES[hashText(seed) % SEEDED_TONES.length] ?? 'blue';
}

/** A stable cover gradient for a name or id. */
export function selectGradient(seed: string): GradientName {
  return SEEDED_GRADIENTS[hashText(seed) % SEEDED_GRADIENTS.length] ?? 'brand';
}
