export { FORMATS, type IFormat } from './formats';
export { i18n, phoneLocale, readLocale, setLanguage } from './i18n';
export { useFormat, useLocale } from './useFormat';
export { useTranslation } from './useTranslation';
