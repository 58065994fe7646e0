import { CASE_SYSTEMS } from './clinical';
import { findDiagnosis, getReportableDiagnosis } from './diagnosis';
import { DIAGNOSES } from './diagnosisCatalog';

describe('findDiagnosis', () => {
  it('resolves every name and synonym to its own diagnosis', () => {
    const collidingNames = DIAGNOSES.flatMap((diagnosis) =>
      [diagnosis.name, ...diagnosis.synonyms].filter((name) => findDiagnosis(name) !== diagnosis),
    );
    expect(collidingNames).toEqual([]);
  });

  it.each([
    [' SHIPPING  fever ', 'Pneumonia (BRD)'],
    ['lda', 'Left displaced abomasum'],
    ['footrot', 'Foot rot'],
    ['Johne’s', "Johne's disease"],
  ])('resolves "%s" to %s', (text, expectedName) => {
    expect(findDiagnosis(text)?.name).toBe(expectedName);
  });

  it('does not match a name inside longer text', () => {
    expect(findDiagnosis('Ketosis at Hill Farm')).toBeUndefined();
  });
});

describe('getReportableDiagnosis', () => {
  it('replaces free text with the fallback of the body system', () => {
    expect(getReportableDiagnosis('cough, Hill Farm 1042', 'respiratory')).toBe(
      'Other respiratory',
    );
  });

  it('keeps a catalog diagnosis of another body system', () => {
    expect(getReportableDiagnosis('mastitis', 'metabolic')).toBe('Clinical mastitis');
  });

  it.each(CASE_SYSTEMS)('has a fallback in the catalog for %s', (bodySystem) => {
    expect(findDiagnosis(getReportableDiagnosis('', bodySystem))?.bodySystem).toBe(bodySystem);
  });
});
