export { FORMATS, type IFormat } from './formats';
export { i18n, phoneLocale, readLocale, setLanguage } from './i18n';
export { LanguageProvider, useFormat, useLocale, useTranslation } from './LanguageProvider';
