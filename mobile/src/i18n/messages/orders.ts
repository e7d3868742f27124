import { defineMessages } from '../defineMessages';

export const orders = defineMessages({
  en: { shortSupply: 'Short supply: {{qty}} ordered', upcomingStep: '{{status}}, not yet' },
  zh: { shortSupply: '供货不足：原订 {{qty}}', upcomingStep: '{{status}}，尚未完成' },
  ms: { shortSupply: 'Bekalan kurang: {{qty}} dipesan', upcomingStep: '{{status}}, belum lagi' },
});
