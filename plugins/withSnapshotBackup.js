const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');
const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const INCLUDE_RULE = '<include domain="file" path="snapshots/latest" />';

/** Android 11 and earlier read the first file, and later versions the second. */
const RULES_BY_RESOURCE = {
  snapshot_backup_rules: `<full-backup-content>${INCLUDE_RULE}</full-backup-content>`,
  snapshot_extraction_rules: `<data-extraction-rules><cloud-backup>${INCLUDE_RULE}</cloud-backup><device-transfer>${INCLUDE_RULE}<include domain="file" path="photos" /></device-transfer></data-extraction-rules>`,
};

async function writeRuleFiles(modConfig) {
  const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await mkdir(directory, { recursive: true });
  for (const [name, rules] of Object.entries(RULES_BY_RESOURCE)) {
    const xml = `<?xml version="1.0" encoding="utf-8"?>\n${rules}\n`;
    await writeFile(path.join(directory, `${name}.xml`), xml);
  }
  return modConfig;
}

function referenceRuleFiles(modConfig) {
  Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults).$, {
    'android:fullBackupContent': '@xml/snapshot_backup_rules',
    'android:dataExtractionRules': '@xml/snapshot_extraction_rules',
  });
  return modConfig;
}

/**
 * Limits Android's cloud backup to the latest snapshot, because an app over the 25 MB quota gets no
 * backup at all. A transfer between two phones has no such quota and also takes the photos.
 */
module.exports = function withSnapshotBackup(config) {
  return withAndroidManifest(
    withDangerousMod(config, ['android', writeRuleFiles]),
    referenceRuleFiles
  );
};
