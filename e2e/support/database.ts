import { expect, type Page } from '@playwright/test';

declare function queryDatabase(selectSql: string): Promise<unknown[]>;
declare function seedDatabase(sqlScript: string): Promise<void>;

/** Returns the rows that a SELECT statement reads from the app's database. */
export async function readRows<Row>(page: Page, selectSql: string) {
  return (await page.evaluate((sql) => queryDatabase(sql), selectSql)) as Row[];
}

/** Returns matchers that run `selectSql` again until they pass. */
export function expectRows(page: Page, selectSql: string) {
  return expect.poll(() => readRows(page, selectSql));
}

/** Runs `sqlScript` on the app's database without notifying the app. */
export function executeSql(page: Page, sqlScript: string) {
  return page.evaluate((script) => seedDatabase(script), sqlScript);
}
