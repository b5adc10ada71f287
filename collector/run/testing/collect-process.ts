// Collects the due stores of a database when told to, for tests that kill it.
import { openCatalog } from '../../../catalog/database';
import { collect } from '../collect';

process.once('message', async ({ file, now }: { file: string; now: number }) => {
  await collect(openCatalog(file), { due: true, clock: () => now, manners: { spacingMs: 0 } });
  process.exit();
});
process.send!('ready');
