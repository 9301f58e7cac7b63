import { createDatabaseName, dropDatabase, prepareDatabase } from '@/e2e/support/databases';

/**
 * Seeds the database that every worker copies. If E2E_TEMPLATE_DATABASE names one, it is kept, so
 * that the next run imports only what changed.
 */
export default function prepareTemplateDatabase(): () => void {
  const isKept = process.env.E2E_TEMPLATE_DATABASE !== undefined;
  const name = (process.env.E2E_TEMPLATE_DATABASE ??= createDatabaseName());
  prepareDatabase(name);
  return () => {
    if (!isKept) dropDatabase(name);
  };
}
