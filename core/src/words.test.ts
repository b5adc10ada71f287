import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isWebLink } from './links';
import { isWithinEdits, wordsOf } from './words';

test('case, accents, apostrophes and plurals make no difference to words', () => {
  assert.deepEqual(wordsOf('Piña™ GUMMIES | Lulu’s Cookies #41'), wordsOf("pina gummy lulu's cookie 41"));
  assert.deepEqual(wordsOf('GG4 3.5g Glass'), ['gg', '4', '3.5', 'g', 'glass']);
});

test('one edit is a change, a gap, an extra letter or a swap', () => {
  for (const typed of ['dreem', 'drem', 'dreamm', 'draem', 'ream'])
    assert.equal(isWithinEdits(typed, 'dream', 1), true, typed);
  for (const typed of ['drm', 'creem', 'rdema']) assert.equal(isWithinEdits(typed, 'dream', 1), false, typed);
});

test('only http and https addresses are links', () => {
  assert.equal(isWebLink('https://menus.example/a?b=c'), true);
  for (const text of [
    'javascript:alert(1)',
    ' https://a.example',
    'https://',
    'data:text/html,x',
    'https://a\n.example',
  ]) {
    assert.equal(isWebLink(text), false, text);
  }
});
