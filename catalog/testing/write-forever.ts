// Run by the kill tests. Says "ready", then writes until it is killed.
import { copyFileSync, renameSync } from 'node:fs';
import { applyMenu } from '../apply-menu';
import { openCatalog } from '../database';
import { reconcileProducts } from '../identity';
import { numberedMenu } from './numbered-menu';

const [job, path = '', older = ''] = process.argv.slice(2);
console.log('ready');
for (let number = 0; job === 'migrate'; number++) {
  openCatalog(`${path}/new-${number}.db`).close();
  copyFileSync(older, `${path}/copying`);
  renameSync(`${path}/copying`, `${path}/older-${number}.db`);
  openCatalog(`${path}/older-${number}.db`).close();
}

const db = openCatalog(path);
const lastNumber = db.prepare<[], number>('SELECT count(*) FROM menu_days').pluck().get()!;
for (let number = lastNumber; ; number++) {
  applyMenu(db, 'a', ...numberedMenu(number));
  reconcileProducts(db);
}
