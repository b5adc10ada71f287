import assert from 'node:assert/strict';
import { once } from 'node:events';
import { PassThrough } from 'node:stream';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { pino } from 'pino';
import { jan, openShop } from '../catalog/testing/shop';
import { serve } from './testing/serve';

test("when the new day's database cannot be made, the old one is served and the next try is not at once", async (t) => {
  const { file } = openShop();
  let asked = 0;
  const log = new PassThrough();
  const server = await serve(file, {
    clock: () => jan(4),
    log: pino(log),
    fileAt() {
      if (asked++ > 0) throw new Error('the disk is full');
      return file;
    },
  });
  t.after(server.close);
  assert.match(String(await once(log, 'data')), /Loading new prices failed/);
  await setTimeout(1200);
  assert.equal((await (await fetch(`${server.url}/health`)).json()).stores, 3);
  assert.equal(asked, 2);
});
