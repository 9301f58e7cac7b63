// Regenerates the API description, its types and the license list, and fails if that changed them.
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const GENERATED_PATHS = ['server/openapi.json', 'api/schema.d.ts', 'assets/licenses.json'];

const previousContents = GENERATED_PATHS.map((path) => readFileSync(path, 'utf8'));
execSync('npm run generate:api && npm run generate:licenses', { stdio: 'inherit' });
const stalePaths = GENERATED_PATHS.filter(
  (path, index) => readFileSync(path, 'utf8') !== previousContents[index]
);

if (stalePaths.length > 0) {
  console.error(`Stale generated files, now regenerated: ${stalePaths.join(', ')}. Commit them.`);
  process.exit(1);
}
