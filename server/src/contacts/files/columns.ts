import type { ColumnUse } from '@home-care-crm/core/contacts/importing';

// Whole headings only: "Emergency Phone" and "Spouse Name" are about someone else.
const WHOSE = '(contact|client|customer|patient|candidate|applicant|caregiver|employee|lead)?s?';
const WHICH = '(primary|main|preferred|personal|home|work|business|other|secondary|alt(ernate)?)?';
const NUMBERED = '(numbers?|no|num)?\\d*(value)?';
const TEXTS = '(sms|texts?|texting)?';

const HEADINGS: [ColumnUse, string][] = [
  ['name', `${WHOSE}(full|display)?name|contact|client|customer|patient|candidate|caregiver`],
  ['name', 'nombrecompleto|nombreyapellidos?'],
  ['firstName', `${WHOSE}(first|given|fore|f)name|first|nombres?`],
  ['lastName', `${WHOSE}(last|family|sur|l)name|last|apellidos?`],
  ['company', '(company|business|organi[sz]ation\\d?)(name)?|empresa'],
  ['mobile', `${WHOSE}${WHICH}(mobile|cell|cellular|sms)(phone)?${NUMBERED}`],
  ['mobile', 'phone(mobile|cell)|(telefono)?(celular|movil)'],
  ['phone', `${WHOSE}${WHICH}(phones?|telephone|tel|telefono)${NUMBERED}`],
  ['phone', '(contact)?number|phone(home|work|business|other)|numerodetelefono'],
  ['phoneLabel', 'phone\\d*(label|type)'],
  ['email', `${WHOSE}${WHICH}email\\d*(address|value)?|correo(electronico)?`],
  ['type', '(contact)?type|role|tipo'],
  ['tags', 'tags?|labels?|categor(y|ies)|groups?|groupmembership|etiquetas?|categorias'],
  ['optOut', `${TEXTS}(dnd|dnc|opt(ed)?out(of)?|unsubscribed?)${TEXTS}`],
  ['optOut', 'donot(text|contact|disturb|sms)|baja'],
  ['optIn', `${TEXTS}opt(ed)?in${TEXTS}|(sms|text|texting)consent|okto(text|sms)`],
  ['language', '(preferred|primary)?language|idioma'],
  ['id', 'contactid'],
  ['practice', 'practicecontact'],
];
const PATTERNS = HEADINGS.map(([use, pattern]) => ({ use, pattern: new RegExp(`^(${pattern})$`) }));

/** `key` is a heading's `columnKey`. */
export function guessUse(key: string): ColumnUse {
  return PATTERNS.find(({ pattern }) => pattern.test(key))?.use ?? 'ignore';
}

export interface PhoneColumn {
  place: number;
  /** Its heading, which says what kind of phone it is unless a label column does. */
  kind: string;
  labelPlace?: number;
}

export interface Layout {
  placesOf: Partial<Record<ColumnUse, number[]>>;
  phones: PhoneColumn[];
}

const digitsOf = (key: string): string => key.replace(/\D/g, '');

/** Columns of one use are read in the order of their headings, so moving one changes nothing. */
export function layOut(uses: ColumnUse[], keys: string[]): Layout {
  const keyAt = (place: number): string => keys[place] ?? '';
  const rankOf = (place: number): string => `${digitsOf(keyAt(place)) || 1} ${keyAt(place)}`;
  const placesOf: Layout['placesOf'] = {};
  for (const place of [...uses.keys()].sort((a, b) => rankOf(a).localeCompare(rankOf(b)))) {
    (placesOf[uses[place] ?? 'ignore'] ??= []).push(place);
  }
  const { mobile = [], phone = [], phoneLabel = [] } = placesOf;
  return {
    placesOf,
    phones: [
      ...mobile.map(place => ({ place, kind: 'mobile' })),
      ...phone.map(place => ({
        place,
        kind: keyAt(place),
        labelPlace: phoneLabel.find(label => digitsOf(keyAt(label)) === digitsOf(keyAt(place))),
      })),
    ],
  };
}
