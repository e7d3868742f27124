/** English selects a form by the `count` value. Chinese and Malay have one form, so they use a string. */
export interface PluralMessage {
  one: string;
  other: string;
}

export interface MessageTree {
  [key: string]: string | MessageTree;
}

type TranslatedTree<Tree> = {
  [Key in keyof Tree]: Tree[Key] extends string | PluralMessage ? string : TranslatedTree<Tree[Key]>;
};

/** Declares one namespace. `zh` and `ms` must have exactly the keys of `en`. */
export function defineMessages<const Tree extends MessageTree>(messages: {
  en: Tree;
  zh: NoInfer<TranslatedTree<Tree>>;
  ms: NoInfer<TranslatedTree<Tree>>;
}) {
  return messages;
}
