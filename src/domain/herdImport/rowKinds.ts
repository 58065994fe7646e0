const TOTAL_LABEL_PATTERNS = [
  /^(grand |sub-?)?(totals?|sum|count|average|avg)( (animals|head|cows|cattle|records))?([\s:=]+[\d.,]*( [a-z]+)?)?$/i,
  /\s(sub-?)?total:?$/i,
  /^\(?\d+ (animals|head|cows|records|rows)\)?$/i,
];
const TOTAL_VALUE_PATTERN = /^[\d\s.,'-]+(kg|lbs?)?$/i;
const RULE_PATTERN = /^[-=_]*$/;
const NOTE_PATTERN = /^(# |\/\/|\* )|: |^(pen|group|page) |\p{L}{2,} \p{L}{2,} /iu;

function isTotalLabel(cell: string): boolean {
  return TOTAL_LABEL_PATTERNS.some((pattern) => pattern.test(cell));
}

/** Whether every cell is empty or part of a horizontal rule. */
export function isBlankRow(cells: readonly string[]): boolean {
  return cells.every((cell) => RULE_PATTERN.test(cell));
}

/** Whether the row starts with a label such as "Total: 3" and otherwise holds only figures. */
export function isTotalRow(cells: readonly string[]): boolean {
  return (
    isTotalLabel(cells.find(Boolean) ?? '') &&
    cells.every((cell) => cell === '' || isTotalLabel(cell) || TOTAL_VALUE_PATTERN.test(cell))
  );
}

export function isHeaderRow(cells: readonly string[], headerCells: readonly string[]): boolean {
  return (
    headerCells.length > 0 &&
    headerCells.every(
      (header, index) => header.toLowerCase() === (cells[index] ?? '').toLowerCase(),
    )
  );
}

/** Whether the only filled cell is prose or a section heading, such as "Printed by Sam". */
export function isNoteRow(cells: readonly string[]): boolean {
  return cells.every((cell, index) => (index === 0 ? NOTE_PATTERN.test(cell) : cell === ''));
}
