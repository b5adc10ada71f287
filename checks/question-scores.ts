import { checkQuestions, QUESTION_FILES } from '../core/src/questions/testing/labelled';
import type { Score } from './score';

export function scoreQuestions(): Score[] {
  const results = QUESTION_FILES.map(checkQuestions);
  const total = results.reduce((sum, result) => sum + result.total, 0);
  const misses = results.flatMap((result) => result.misses);
  return [{ name: 'Questions read rightly', right: total - misses.length, total, misses }];
}
