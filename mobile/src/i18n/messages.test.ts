import { namespaces } from './namespaces';
import type { MessageTree } from './defineMessages';

function listPlaceholderNames(message: string): string[] {
  return [...new Set(message.match(/(?<={{)\w+(?=}})/g))].sort();
}

/** Maps each dotted key to its message. A plural message is represented by its `other` form. */
function flattenMessages(tree: MessageTree, prefix = ''): [key: string, message: string][] {
  return Object.entries(tree).flatMap(([name, value]): [string, string][] => {
    if (typeof value === 'string') return [[prefix + name, value]];
    if (typeof value.one === 'string' && typeof value.other === 'string')
      return [[prefix + name, value.other]];
    return flattenMessages(value, `${prefix}${name}.`);
  });
}

function mapKeysToPlaceholderNames(tree: MessageTree) {
  return Object.fromEntries(
    flattenMessages(tree).map(([key, message]) => [key, listPlaceholderNames(message)]),
  );
}

describe.each(Object.entries(namespaces))('%s', (_name, messages) => {
  it.each(['zh', 'ms'] as const)('has every English key and placeholder in %s', (locale) => {
    expect(mapKeysToPlaceholderNames(messages[locale])).toEqual(mapKeysToPlaceholderNames(messages.en));
  });

  it('has no empty message', () => {
    expect(flattenMessages(messages).filter(([, message]) => message.trim() === '')).toEqual([]);
  });

  it('names no placeholder after an option of i18n-js', () => {
    const reservedPlaceholder = /{{(locale|scope|defaults|defaultValue)}}/;

    expect(flattenMessages(messages).filter(([, message]) => reservedPlaceholder.test(message))).toEqual([]);
  });
});
