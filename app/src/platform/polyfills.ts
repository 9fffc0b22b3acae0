// Hermes has no Intl.PluralRules, without which i18next picks the wrong plural forms.
import 'intl-pluralrules';
