import { readFileSync } from 'node:fs';
import { wordsOf } from '../../words';
import type { Question, QuestionContext } from '../question';
import { readQuestion } from '../read-question';

/** The first was written before the reader, the others after it. */
export const QUESTION_FILES = ['labelled-questions.tsv', 'later-questions.tsv', 'last-questions.tsv'];

const LISTED_WORDS = new Set(
  wordsOf(`blue dream runtz gelato 33 41 gg4 ak 47 wedding pound ice cream cake girl scout cookies half baked 9 hammer
    hash hole burger chocolate thai gummy buns jelly donut orange soda pipe seed junky flower power zip tie sour diesel
    apple moon rocks northern lights green crack light jeeter stiiizy wyld cbn deli prepack pack blunt brownie shatter
    badder kief balm lotion patch battery papers grinder royal house super lemon haze`),
);

/** The invented market that the labelled questions are asked of. */
export const CONTEXT: QuestionContext = {
  stores: [
    { id: 'harbor', name: 'Harbor Light Cannabis Co.' },
    { id: 'palace-1', name: 'Palace of Green - 8 Mile' },
    { id: 'palace-2', name: 'Palace of Green - Ferndale' },
    { id: 'quillby', name: "Quillby's Provisioning Center" },
    { id: 'barn', name: 'The Flower Barn' },
    { id: 'northern', name: 'Northern Lights Dispensary' },
  ],
  hasWord: (word) => LISTED_WORDS.has(word),
};

/** In the labels' notation: `on_sale flower 3.5g +indica -shake $20 bogo open order @store "blue dream"`, or `none`. */
function notationOf(question: Question | null): string {
  if (!question) return 'none';
  const parts = [
    question.intent,
    question.category,
    question.size,
    ...question.traits.map((trait) => `+${trait}`),
    ...question.withoutTraits.map((trait) => `-${trait}`),
    question.maxPriceCents !== null && `$${question.maxPriceCents / 100}`,
    question.dealType,
    question.openNow && 'open',
    question.wantsToOrder && 'order',
    ...(question.stores?.ids.map((id) => `@${id}`) ?? []),
    question.words.length > 0 && `"${question.words.join(' ')}"`,
  ];
  return parts.filter(Boolean).join(' ');
}

function comparable(notation: string): string {
  const [fields = '', product = '', more = ''] = notation.split('"');
  const words = wordsOf(product).map((word) => `"${word}"`);
  return [...new Set([...`${fields} ${more}`.trim().split(/ +/), ...words])].sort().join(' ');
}

/** Reads a file of model-labelled questions. A question is right only if every field is. */
export function checkQuestions(file: string): { total: number; misses: string[] } {
  const rows = readFileSync(new URL(file, import.meta.url), 'utf8')
    .trim()
    .split('\n')
    .slice(1);
  const misses = rows.flatMap((row) => {
    const [text = '', expected = ''] = row.split('\t');
    const read = notationOf(readQuestion(text, CONTEXT));
    return comparable(read) === comparable(expected) ? [] : `${text}: read ${read}, expected ${expected}`;
  });
  return { total: rows.length, misses };
}
