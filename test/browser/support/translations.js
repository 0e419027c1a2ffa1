import { createInstance } from 'i18next';
import fr from '../../../locales/fr.json' with { type: 'json' };
import nl from '../../../locales/nl.json' with { type: 'json' };

const i18n = createInstance();
i18n.init({ resources: { nl: { translation: nl }, fr: { translation: fr } }, initAsync: false });

export const getTranslator = (language) => i18n.getFixedT(language);
