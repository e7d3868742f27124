import { hasHanCharacter } from './normalizeName';

const MIN_LENGTH_FOR_ONE_EDIT = 5;
const MIN_LENGTH_FOR_TWO_EDITS = 10;

/** One edit makes another word of a short word (`ayam`, `bayam`) or of any Chinese name, so those allow none. */
export function getMaxEditDistance(term: string): number {
  if (term.length < MIN_LENGTH_FOR_ONE_EDIT || hasHanCharacter(term)) return 0;
  return term.length < MIN_LENGTH_FOR_TWO_EDITS ? 1 : 2;
}
