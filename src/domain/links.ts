export const URL_PREFIX = 'penside://';
export const DO_NOT_SHIP_PATH = 'do-not-ship';
export const ANIMALS_PATH = 'animals';

export const DO_NOT_SHIP_URL = URL_PREFIX + DO_NOT_SHIP_PATH;

export function getAnimalUrl(animalId: string): string {
  return `${URL_PREFIX}${ANIMALS_PATH}/${encodeURIComponent(animalId)}`;
}
