import { defineMessages } from '../defineMessages';

export const quickOrder = defineMessages({
  en: {},
  zh: {},
  ms: {},
});
