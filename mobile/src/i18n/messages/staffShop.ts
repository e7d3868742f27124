import { defineMessages } from '../defineMessages';

export const staffShop = defineMessages({
  en: {},
  zh: {},
  ms: {},
});
