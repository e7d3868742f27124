import { defineMessages } from '../defineMessages';

export const staffOrders = defineMessages({
  en: {},
  zh: {},
  ms: {},
});
