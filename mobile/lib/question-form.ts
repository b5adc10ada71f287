import { MAX_QUESTION_LENGTH } from '@eighth-mile/core';
import { object, string } from 'yup';

export const questionForm = object({
  text: string()
    .trim()
    .required('Type a question first')
    .max(MAX_QUESTION_LENGTH, `Keep it to ${MAX_QUESTION_LENGTH} characters`),
});
