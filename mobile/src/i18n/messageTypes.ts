import type { PluralMessage } from './defineMessages';
import type { namespaces } from './namespaces';

type EnglishTree = { [Name in keyof typeof namespaces]: (typeof namespaces)[Name]['en'] };

type PlaceholderName<Message> = Message extends PluralMessage
  ? 'count' | PlaceholderName<Message['other']>
  : Message extends `${string}{{${infer Name}}}${infer Rest}`
    ? Name | PlaceholderName<Rest>
    : never;

type MessageEntry<Tree, Prefix extends string = ''> = {
  [Key in keyof Tree & string]: Tree[Key] extends string | PluralMessage
    ? { key: `${Prefix}${Key}`; placeholderName: PlaceholderName<Tree[Key]> }
    : MessageEntry<Tree[Key], `${Prefix}${Key}.`>;
}[keyof Tree & string];

type PlaceholderNameByKey = {
  [Entry in MessageEntry<EnglishTree> as Entry['key']]: Entry['placeholderName'];
};

/** The dotted path of a message, such as `common.actions.retry`. */
export type MessageKey = keyof PlaceholderNameByKey;

type MessageArguments<Key extends MessageKey> = [PlaceholderNameByKey[Key]] extends [never]
  ? []
  : [values: { [Name in PlaceholderNameByKey[Key]]: Name extends 'count' ? number : string | number }];

export type Translate = <Key extends MessageKey>(key: Key, ...values: MessageArguments<Key>) => string;
