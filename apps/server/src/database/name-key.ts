import { IGNORED_NAME_CHARACTERS } from '@debris/core/trucks/summary';
import { sql, type RawBuilder } from 'kysely';

/** `getNameKey` as SQL. The ICU collation maps case as JavaScript does, in any database locale. */
export const buildNameKey = (name: RawBuilder<unknown>) => sql<string>`
  regexp_replace(upper((${name}) collate "und-x-icu"), ${IGNORED_NAME_CHARACTERS.source}, '', 'g')
  collate "C"`;
