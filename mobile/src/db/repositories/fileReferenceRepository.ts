import { sql } from 'drizzle-orm';
import type { Queryable } from '../database';
import { clips } from '../schema/annotations';
import { documents, pages } from '../schema/library';

/** Returns those of `paths` that no document, page or clip references. Rows in Trash count as references. */
export async function filterUnreferencedPaths(database: Queryable, paths: readonly string[]): Promise<string[]> {
  const rows = await database.values<[string]>(sql`
    select value from json_each(${JSON.stringify(paths)})
    where not exists (select 1 from ${pages} where ${pages.filePath} = value)
    except select ${documents.filePath} from ${documents}
    except select ${clips.imagePath} from ${clips}
  `);
  return rows.map(([path]) => path);
}
