/** A refusal whose message is written for the app's user and is shown as it is. */
export class UserError extends Error {}

export class DuplicateAnimalError extends UserError {
  constructor(
    readonly field: 'tag' | 'eid',
    readonly existingAnimal: { id: string; tag: string; isCulled: boolean },
  ) {
    super(field === 'tag' ? 'Tag already registered' : 'EID already registered');
  }
}
