import { defineMessages } from '../defineMessages';

export const staffCatalog = defineMessages({
  en: {},
  zh: {},
  ms: {},
});
