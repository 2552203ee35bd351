import type { Language, Phrase } from '@home-care-crm/core/common/language';
import { LIMITS } from '@home-care-crm/core/common/limits';
import type { ImportedPerson, ImportResult } from '@home-care-crm/core/contacts/importing';
import { formatPhone } from '@home-care-crm/core/contacts/phone';
import type { ContactType } from '@home-care-crm/core/contacts/types';
import { newId } from '../../platform/ids';
import { absorb } from './absorb';
import type { Claims, Directory, Entry } from './Directory';
import { NOTES } from './notes';
import type { FilePerson } from './readPerson';

const PEOPLE_LISTED = 55;

export interface Changes {
  entries: Set<Entry>;
  links: { contactId: string; otherId: string }[];
}

interface PlanOptions {
  language: Language;
  country: string;
  type: ContactType;
}

function objectionTo({ name, numbers, email, practice }: FilePerson): Phrase | undefined {
  if (practice) return NOTES.practice;
  return name || email || numbers.length > 0 ? undefined : NOTES.nobody;
}

/** Decides what each row does, the same way for a preview as for the import itself. */
export class ImportPlan {
  readonly claims: Claims = new Map();
  readonly result: Omit<ImportResult, 'columns'> = {
    created: 0,
    updated: 0,
    unchanged: 0,
    skipped: [],
    warnings: [],
    people: [],
  };

  constructor(private readonly options: PlanOptions) {}

  note(list: 'skipped' | 'warnings', row: number, phrase: Phrase): void {
    this.result[list].push({ row, message: phrase[this.options.language] });
  }

  decide(directory: Directory, people: FilePerson[]): Changes {
    const changes: Changes = { entries: new Set(), links: [] };
    for (const person of people) {
      this.decideOne(directory, person, changes);
      for (const warning of person.warnings) this.note('warnings', person.row, warning);
    }
    return changes;
  }

  private decideOne(directory: Directory, person: FilePerson, changes: Changes): void {
    const { row } = person;
    if (person.name.length > LIMITS.nameCharacters)
      return this.note('skipped', row, NOTES.longName);
    const objection = directory.get(person.id) ? undefined : objectionTo(person);
    if (objection) return this.note('skipped', row, objection);

    const known = directory.find(person);
    const entry = known ?? this.blankEntry(person);
    const free = person.numbers.filter(number => !directory.holderOf(number));
    const hasChanged = absorb(entry, person, free) || !known;
    directory.add(entry);
    if (hasChanged) changes.entries.add(entry);
    this.shareNumbers(directory, entry, person, changes, !known);

    const first = this.claims.get(entry.id);
    if (first) return this.note(hasChanged ? 'warnings' : 'skipped', row, NOTES.sameAs(first.row));
    this.claims.set(entry.id, { row, id: person.id });
    if (hasChanged) this.count(known ? 'updated' : 'created', row, entry);
    else this.result.unchanged++;
  }

  private blankEntry({ type = this.options.type }: FilePerson): Entry {
    return {
      id: newId(),
      type,
      name: '',
      numbers: [],
      email: null,
      tags: [],
      language: 'en',
      optOutBy: null,
      practice: false,
    };
  }

  /** One number, one contact: whoever else has it in the file is linked to its holder. */
  private shareNumbers(
    directory: Directory,
    entry: Entry,
    person: FilePerson,
    changes: Changes,
    isNew: boolean,
  ): void {
    for (const holder of new Set(directory.holdersOf(person))) {
      if (holder === entry) continue;
      const shared = person.numbers.find(number => holder.numbers.includes(number)) ?? '';
      const number = formatPhone(shared, this.options.country);
      const holderName = holder.name || number;
      person.warnings.push(NOTES[isNew ? 'sharedNumber' : 'heldNumber'](number, holderName));
      if (isNew) {
        directory.addLink(entry, holder);
        changes.links.push({ contactId: entry.id, otherId: holder.id });
      }
      if (!person.optOut || holder.optOutBy) continue;
      holder.optOutBy = 'staff';
      changes.entries.add(holder);
      person.warnings.push(NOTES.sharedOptOut(holderName));
    }
  }

  private count(outcome: ImportedPerson['outcome'], row: number, entry: Entry): void {
    if (++this.result[outcome] > PEOPLE_LISTED) return;
    const { name, email, numbers } = entry;
    this.result.people.push({ row, outcome, name, email, phone: numbers[0] ?? null });
  }
}
