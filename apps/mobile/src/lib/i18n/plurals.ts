// Hermes has no Intl.PluralRules, and without it French would get English plurals.
import "intl-pluralrules";
