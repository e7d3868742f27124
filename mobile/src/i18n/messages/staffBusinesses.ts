import { defineMessages } from '../defineMessages';

export const staffBusinesses = defineMessages({
  en: {},
  zh: {},
  ms: {},
});
