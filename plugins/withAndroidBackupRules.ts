import path from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  XML,
} from 'expo/config-plugins';

import {
  BACKUP_CONTENT_NAME,
  BACKUP_RULES_BY_RESOURCE_PATH,
  EXTRACTION_RULES_NAME,
} from './androidBackupRules';

const withRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const resourceDirectory = path.join(
        modConfig.modRequest.platformProjectRoot,
        'app/src/main/res',
      );
      for (const [resourcePath, xml] of Object.entries(BACKUP_RULES_BY_RESOURCE_PATH)) {
        await XML.writeXMLAsync({ path: path.join(resourceDirectory, resourcePath), xml });
      }
      return modConfig;
    },
  ]);

const withManifestAttributes: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${EXTRACTION_RULES_NAME}`;
    application.$['android:fullBackupContent'] = `@xml/${BACKUP_CONTENT_NAME}`;
    return modConfig;
  });

export const withAndroidBackupRules: ConfigPlugin = (config) =>
  withManifestAttributes(withRuleFiles(config));
