import { z } from 'zod';

import { countCodePoints, foldText, hasControlCharacter } from './text';

const MIN_DISTRICT_LENGTH = 2;
const MAX_DISTRICT_LENGTH = 60;

const PROBLEM_MESSAGES = {
  tooShort: `must have at least ${MIN_DISTRICT_LENGTH} characters`,
  tooLong: `must have at most ${MAX_DISTRICT_LENGTH} characters`,
  noLetterOrDigit: 'must contain a letter or a digit',
  controlCharacter: 'must not contain a control character',
  emailAddress: 'must not contain "@"',
  phoneNumber: 'must not contain seven consecutive digits',
};
type DistrictProblem = keyof typeof PROBLEM_MESSAGES;

export function findDistrictProblem(text: string): DistrictProblem | null {
  const district = text.trim();
  const length = countCodePoints(district);
  if (length < MIN_DISTRICT_LENGTH) return 'tooShort';
  if (length > MAX_DISTRICT_LENGTH) return 'tooLong';
  if (hasControlCharacter(district)) return 'controlCharacter';
  if (!/[\p{L}\p{N}]/u.test(district)) return 'noLetterOrDigit';
  if (/[@＠]/.test(district)) return 'emailAddress';
  if (/\p{Nd}{7}/u.test(district)) return 'phoneNumber';
  return null;
}

export const districtSchema = z
  .string()
  .trim()
  .superRefine((district, context) => {
    const problem = findDistrictProblem(district);
    if (problem) context.addIssue({ code: 'custom', message: PROBLEM_MESSAGES[problem] });
  })
  .describe(`A county or area. It ${Object.values(PROBLEM_MESSAGES).join(', ')}.`);

/** Returns the key that reports are counted under: no case, Latin accents, punctuation or spaces. */
export function getDistrictKey(text: string): string {
  return foldText(text).replace(/[^\p{L}\p{N}\p{M}]/gu, '');
}
