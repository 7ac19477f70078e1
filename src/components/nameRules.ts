import { createNameRule } from '../domain/formRules';

export const binderNameRule = createNameRule('Enter what you call them, like Mom.');

export const ownDisplayNameRule = createNameRule(
  'Enter your name, so the family can see who did what.',
);
