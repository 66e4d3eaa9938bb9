// Gives the records room for decades on Android, and puts them in its backups.
import plugins from "expo/config-plugins.js";

import { withAndroidResource, withGradleProperty } from "./androidProject.js";

const STORAGE_MEGABYTES = "200";
// Only what is included gets backed up, so the token, in shared preferences, stays out.
const RECORDS = `<include domain="database" path="." />`;
const RULES = {
  records_backup: `<full-backup-content>${RECORDS}</full-backup-content>\n`,
  records_extraction: `<data-extraction-rules><cloud-backup>${RECORDS}</cloud-backup><device-transfer>${RECORDS}</device-transfer></data-extraction-rules>\n`,
};

export default function withLastingRecords(config) {
  let result = withGradleProperty(
    config,
    "AsyncStorage_db_size_in_MB",
    STORAGE_MEGABYTES,
  );
  for (const [name, rules] of Object.entries(RULES)) {
    result = withAndroidResource(result, `xml/${name}.xml`, () => rules);
  }
  return plugins.withAndroidManifest(result, (modified) => {
    Object.assign(
      plugins.AndroidConfig.Manifest.getMainApplicationOrThrow(
        modified.modResults,
      ).$,
      {
        "android:allowBackup": "true",
        "android:fullBackupContent": "@xml/records_backup",
        "android:dataExtractionRules": "@xml/records_extraction",
      },
    );
    return modified;
  });
}
