import type { LinkingOptions } from '@react-navigation/native';

import { ANIMALS_PATH, DO_NOT_SHIP_PATH, URL_PREFIX } from '@/domain/links';
import type { Notifier } from '@/services/notifier';

import type { StackParamList } from './types';

/** A tapped reminder is the only source of links. */
export function createLinking(notifier: Notifier): LinkingOptions<StackParamList> {
  return {
    prefixes: [URL_PREFIX],
    config: {
      initialRouteName: 'Tabs',
      screens: { AnimalDetail: `${ANIMALS_PATH}/:animalId`, DoNotShip: DO_NOT_SHIP_PATH },
    },
    getInitialURL: notifier.getLaunchUrl,
    subscribe: notifier.subscribeToTaps,
    // Route params hold record ids and form text, which never belong in a URL.
    getPathFromState: () => '/',
  };
}
