import { defineMessages } from '../defineMessages';

export const profile = defineMessages({
  en: {},
  zh: {},
  ms: {},
});
