/// <reference lib="dom" />
import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import App from '../App';
import { i18n } from '../src/locales';

const declareLanguage = () => {
  document.documentElement.lang = i18n.language === 'pt' ? 'pt-BR' : 'en';
};
declareLanguage();
i18n.on('languageChanged', declareLanguage);

const root = document.getElementById('root');
if (root) {
  createRoot(root).render(createElement(App));
}
