import { canonicalSize } from '../items';
import { CATEGORIES } from '../model';
import { wordsOf } from '../words';
import { ANYTHING, type Question, type QuestionContext } from './question';

const KNOWN =
  /1\/8(th)?|eighth|ounce|[\d.]+m?g\b|cheapest|on sale|happy hours?|\b(today|nearby|near me|hello|there)\b/gi;

export function readQuestion(text: string, _context: QuestionContext): Question | null {
  const size = canonicalSize(text);
  const all = wordsOf(text.replace(KNOWN, ' '));
  const named = CATEGORIES.find((category) => all.includes(category));
  const words = all.filter((word) => word !== named);
  const deal = /happy hour/i.test(text) ? 'happy_hour' : /on sale/i.test(text) ? 'on_sale' : null;
  if (!size && !deal && all.length === 0) return null;
  const intent = deal ?? (/cheapest/i.test(text) ? 'cheapest' : 'general');
  const category = named ?? (size === '3.5g' || size === '28g' ? 'flower' : null);
  return { ...ANYTHING, intent, words, typedWords: words, category, size };
}
