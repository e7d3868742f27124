import { defineMessages } from '../defineMessages';

export const priceSheet = defineMessages({
  en: {},
  zh: {},
  ms: {},
});
