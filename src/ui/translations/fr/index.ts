import '@formatjs/intl-pluralrules/locale-data/fr.js';
export {};
