import { findDistrictProblem, getDistrictKey } from './district';

describe('findDistrictProblem', () => {
  it.each(['Tulare County', '十勝', '29', "Côtes-d'Armor", 'Area 123456', '𠮷'.repeat(60)])(
    'accepts %s',
    (district) => {
      expect(findDistrictProblem(district)).toBeNull();
    },
  );

  it.each([
    [' a ', 'tooShort'],
    ['a'.repeat(61), 'tooLong'],
    ['--', 'noLetterOrDigit'],
    ['Tulare\nCounty', 'controlCharacter'],
    ['Tulare\u0000', 'controlCharacter'],
    ['Tulare\ud800', 'controlCharacter'],
    ['vet@example.com', 'emailAddress'],
    ['Call 5550123', 'phoneNumber'],
    ['٥٥٥٠١٢٣', 'phoneNumber'],
  ])('classifies %j as %s', (district, expectedProblem) => {
    expect(findDistrictProblem(district)).toBe(expectedProblem);
  });
});

describe('getDistrictKey', () => {
  it('ignores case, Latin accents, punctuation and spacing', () => {
    expect(getDistrictKey(" Côtes-d'Armor ")).toBe(getDistrictKey('COTES  D ARMOR'));
  });

  it('distinguishes names that differ in a mark of another script', () => {
    expect(getDistrictKey('पुणे')).not.toBe(getDistrictKey('पण'));
  });
});
