import { BODY_SYSTEMS, type Question } from '@penside/contract';

import { MONOGRAPHS } from './monographs';
import { QUESTIONS } from './questions';

const OPTION_INDEXES = [0, 1, 2, 3];
const CHANCE_RATE = 1 / OPTION_INDEXES.length;
const QUANTITY_PATTERN = /^\d+(\.\d+)? [A-Za-z]+$/;

function findQuestionIds(predicate: (question: Question) => boolean): string[] {
  return QUESTIONS.filter(predicate).map(({ id }) => id);
}

function findDuplicates(values: string[]): string[] {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

/**
 * Returns the expected success rate of always selecting the option at `rank` in ascending order
 * of `measureOption`, with ties broken at random.
 */
function calculateSuccessRate(
  questions: Question[],
  rank: number,
  measureOption: (option: string) => number,
): number {
  let expectedCorrectCount = 0;
  for (const { options, answerIndex } of questions) {
    const values = options.map(measureOption);
    const selectedValue = [...values].sort((left, right) => left - right)[rank];
    if (values[answerIndex] === selectedValue) {
      expectedCorrectCount += 1 / values.filter((value) => value === selectedValue).length;
    }
  }
  return expectedCorrectCount / questions.length;
}

describe('QUESTIONS', () => {
  it('contains at least 180 questions', () => {
    expect(QUESTIONS.length).toBeGreaterThanOrEqual(180);
  });

  it('has unique ids', () => {
    expect(findDuplicates(QUESTIONS.map(({ id }) => id))).toEqual([]);
  });

  it('has unique stems', () => {
    expect(findDuplicates(QUESTIONS.map(({ stem }) => stem))).toEqual([]);
  });

  it('has distinct options in each question', () => {
    expect(findQuestionIds(({ options }) => findDuplicates(options).length > 0)).toEqual([]);
  });

  describe('monograph coverage', () => {
    it('resolves every monographId', () => {
      const monographIds = new Set(MONOGRAPHS.map(({ id }) => id));

      expect(findQuestionIds(({ monographId }) => !monographIds.has(monographId))).toEqual([]);
    });

    it('has at least two questions for each monograph', () => {
      const uncoveredMonographIds = MONOGRAPHS.map(({ id }) => id).filter(
        (id) => findQuestionIds(({ monographId }) => monographId === id).length < 2,
      );

      expect(uncoveredMonographIds).toEqual([]);
    });

    it.each(BODY_SYSTEMS)('has at least 28 %s questions', (bodySystem) => {
      const monographIds = MONOGRAPHS.filter(
        (monograph) => monograph.bodySystem === bodySystem,
      ).map(({ id }) => id);

      const questionIds = findQuestionIds(({ monographId }) => monographIds.includes(monographId));

      expect(questionIds.length).toBeGreaterThanOrEqual(28);
    });
  });

  describe('display limits', () => {
    it('keeps stems under 190 characters', () => {
      expect(findQuestionIds(({ stem }) => stem.length >= 190)).toEqual([]);
    });

    it('keeps options under 45 characters', () => {
      expect(findQuestionIds(({ options }) => options.some(({ length }) => length >= 45))).toEqual(
        [],
      );
    });

    // The bundled font has no glyphs for arrows, Greek letters or check marks.
    it('uses only printable ASCII and the degree, multiplication and division signs', () => {
      const invalidQuestionIds = findQuestionIds(({ stem, options, explanation }) =>
        /[^ -~°×÷]/.test([stem, ...options, explanation].join(' ')),
      );

      expect(invalidQuestionIds).toEqual([]);
    });
  });

  describe('answer bias', () => {
    it.each(OPTION_INDEXES)('has the answer at index %i near the chance rate', (index) => {
      const actualRate =
        findQuestionIds(({ answerIndex }) => answerIndex === index).length / QUESTIONS.length;

      expect(Math.abs(actualRate - CHANCE_RATE)).toBeLessThan(0.03);
    });

    it.each(OPTION_INDEXES)('has the answer at length rank %i near the chance rate', (rank) => {
      const actualRate = calculateSuccessRate(QUESTIONS, rank, ({ length }) => length);

      expect(Math.abs(actualRate - CHANCE_RATE)).toBeLessThan(0.07);
    });

    it.each(OPTION_INDEXES)(
      'has a numeric answer at value rank %i near the chance rate',
      (rank) => {
        const numericQuestions = QUESTIONS.filter(({ options }) =>
          options.every((option) => QUANTITY_PATTERN.test(option)),
        );

        const actualRate = calculateSuccessRate(numericQuestions, rank, Number.parseFloat);

        expect(Math.abs(actualRate - CHANCE_RATE)).toBeLessThan(0.1);
      },
    );
  });
});
