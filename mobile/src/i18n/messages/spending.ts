import { defineMessages } from '../defineMessages';

export const spending = defineMessages({
  en: {},
  zh: {},
  ms: {},
});
