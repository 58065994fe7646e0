import { BCS_GUIDE, DRUGS, MONOGRAPHS } from './index';

// The bundled font has no glyphs for arrows, Greek letters or check marks.
const UNSUPPORTED_CHARACTER_PATTERN = /[^ -~°]/g;

describe('reference content', () => {
  it.each(Object.entries({ BCS_GUIDE, DRUGS, MONOGRAPHS }))(
    'limits %s to printable ASCII and the degree sign',
    (_name, entries) => {
      expect(JSON.stringify(entries).match(UNSUPPORTED_CHARACTER_PATTERN)).toBeNull();
    },
  );
});
