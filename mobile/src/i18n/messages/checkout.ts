import { defineMessages } from '../defineMessages';

export const checkout = defineMessages({
  en: {},
  zh: {},
  ms: {},
});
