import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';

// Omits the sharedpref domain, which holds the tokens: their key never leaves the device.
const RULES = { include: ['database', 'file'].map((domain) => ({ $: { domain, path: '.' } })) };

const XML_RESOURCES = {
  // Android 11 and older.
  backup_rules: { 'full-backup-content': RULES },
  data_extraction_rules: {
    'data-extraction-rules': { 'cloud-backup': RULES, 'device-transfer': RULES },
  },
};

/** Includes drafts, unsent surveys and their photos in backups and transfers to a new phone. */
const withAndroidBackupRules: ConfigPlugin = (config) => {
  config = withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const outputDirectory = `${modConfig.modRequest.platformProjectRoot}/app/src/main/res/xml`;
      for (const [name, xml] of Object.entries(XML_RESOURCES)) {
        await XML.writeXMLAsync({ path: `${outputDirectory}/${name}.xml`, xml });
      }
      return modConfig;
    },
  ]);
};

export default withAndroidBackupRules;
