// Run by the kill tests. Says "ready", then writes until it is killed.
import { applyMenu } from '../apply-menu';
import { openCatalog } from '../database';
import { reconcileProducts } from '../identity';
import { numberedMenu } from './numbered-menu';

const [job, path = ''] = process.argv.slice(2);
console.log('ready');
if (job === 'migrate') for (let file = 0; ; file++) openCatalog(`${path}/${file}.db`).close();

const db = openCatalog(path);
const lastNumber = db.prepare<[], number>('SELECT count(*) FROM menu_days').pluck().get()!;
for (let number = lastNumber; ; number++) {
  applyMenu(db, 'a', ...numberedMenu(number));
  reconcileProducts(db);
}
