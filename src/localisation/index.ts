import { I18n } from 'i18n-js';
import { findBestLanguageTag } from 'react-native-localize';
import board from './lang/en/board.json';
import bridge from './lang/en/bridge.json';
import common from './lang/en/common.json';
import delivery from './lang/en/delivery.json';
import sources from './lang/en/sources.json';
import spatial from './lang/en/spatial.json';
import spectral from './lang/en/spectral.json';

const translations = {
    en: { ...common, ...sources, ...board, ...bridge, ...delivery, ...spatial, ...spectral },
};

export type MessageKey = keyof typeof translations.en;

const i18n = new I18n(translations, {
    enableFallback: true,
    locale: findBestLanguageTag(Object.keys(translations))?.languageTag ?? 'en',
});

/** Returns the message for `key`. `values` fill its `%{name}` placeholders, and `count` picks the plural form. */
export function t(key: MessageKey, values?: Record<string, string | number>): string {
    return i18n.t(key, values);
}
