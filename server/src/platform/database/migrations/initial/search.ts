import type { SchemaStep } from '../schemaTools';

const WORD_INDEX = {
  sqlite: [
    // Without an index of its own, a prefix has all its words' lists merged before the first hit.
    `create virtual table "wordIndex" using fts5(
      words, content = 'messageWords', content_rowid = 'position',
      tokenize = 'ascii', detail = none, columnsize = 0, prefix = '3 4 5 6 7 8 9 10'
    )`,
    `create trigger "wordsAdded" after insert on "messageWords" begin
      insert into "wordIndex" (rowid, words) values (new."position", new."words");
    end`,
    `create trigger "wordsRemoved" after delete on "messageWords" begin
      insert into "wordIndex" ("wordIndex", rowid, words)
      values ('delete', old."position", old."words");
    end`,
  ],
  postgres: [
    `create index "wordIndex" on "messageWords"
      using gin (array_to_tsvector(string_to_array("words", ' ')))`,
    `create index "messageWordsByBusiness" on "messageWords" ("businessId", "position")`,
  ],
};

export const createSearchTables: SchemaStep = (t, engine) => [
  `create table "contactTerms" (
    "businessId" ${t.text} not null,
    "term" ${t.text} not null,
    "contactId" ${t.text} not null references "contacts" on delete cascade,
    primary key ("businessId", "term", "contactId")
  ) ${engine.name === 'sqlite' ? 'without rowid' : ''}`,
  `create index "contactTermsByContact" on "contactTerms" ("contactId", "term")`,
  `create table "messageWords" (
    "position" ${engine.name === 'sqlite' ? 'integer' : 'bigserial'} primary key,
    "businessId" ${t.text} not null,
    "messageId" ${t.text} not null unique references "messages" on delete cascade,
    "words" text not null
  )`,
  ...WORD_INDEX[engine.name],
];
