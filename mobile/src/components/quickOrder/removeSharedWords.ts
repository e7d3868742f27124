/** Shortens `Green Capsicum` and `Red Capsicum` to `Green` and `Red`, unless that would leave a name empty. */
export function removeSharedWords(names: string[]): string[] {
  const wordLists = names.map((name) => name.split(' '));
  const isShared = (word: string) => wordLists.every((words) => words.includes(word));
  const shortNames = wordLists.map((words) => words.filter((word) => !isShared(word)).join(' '));
  return shortNames.includes('') ? names : shortNames;
}
