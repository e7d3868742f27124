export { createTranslation, type Translation } from './createTranslation';
export { I18nProvider, useTranslation } from './I18nProvider';
export type { Translate } from './messageTypes';
