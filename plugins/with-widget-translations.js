const { readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const { AndroidConfig, IOSConfig, withPlugins, withStringsXml, withXcodeProject } = require('expo/config-plugins');

const IOS_TARGET_NAME = 'ExpoWidgetsTarget';
const CATALOG_FILE_NAME = 'Localizable.xcstrings';

/** Expo writes the translations of these resources, from the `android` section of each file in config.locales. */
function withAndroidDefaults(config, englishTexts) {
  return withStringsXml(config, (mod) => {
    // This replaces the descriptions, which react-native-android-widget marks as not translatable.
    const items = Object.entries(englishTexts).map(([name, value]) =>
      AndroidConfig.Resources.buildResourceItem({ name, value }),
    );
    mod.modResults = AndroidConfig.Strings.setStringItem(items, mod.modResults);
    return mod;
  });
}

/** Returns a string catalog with the same translations. SwiftUI uses the English text as the key. */
function createCatalog({ locales, modRequest }, englishTexts) {
  const strings = {};
  for (const [language, localePath] of Object.entries(locales)) {
    const translations = JSON.parse(readFileSync(path.join(modRequest.projectRoot, localePath), 'utf8')).android;
    for (const [name, englishText] of Object.entries(englishTexts)) {
      strings[englishText] ??= { localizations: {} };
      strings[englishText].localizations[language] = { stringUnit: { state: 'translated', value: translations[name] } };
    }
  }
  return { sourceLanguage: 'en', strings, version: '1.0' };
}

/** expo-widgets gives its target no resources phase. */
function linkCatalog(project) {
  const targetUuid = project.findTargetKey(IOS_TARGET_NAME);
  project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid);
  IOSConfig.XcodeUtils.addResourceFileToGroup({
    project,
    targetUuid,
    filepath: CATALOG_FILE_NAME,
    groupName: IOS_TARGET_NAME,
    isBuildFile: true,
  });
  project.hasFile(CATALOG_FILE_NAME).lastKnownFileType = 'text.json.xcstrings';
}

function withIosCatalog(config, englishTexts) {
  return withXcodeProject(config, (mod) => {
    const project = mod.modResults;
    const catalogPath = path.join(mod.modRequest.platformProjectRoot, IOS_TARGET_NAME, CATALOG_FILE_NAME);
    const catalog = JSON.stringify(createCatalog(mod, englishTexts), null, 2);
    writeFileSync(catalogPath, catalog);
    if (!project.hasFile(CATALOG_FILE_NAME)) linkCatalog(project);
    for (const language of Object.keys(mod.locales)) project.addKnownRegion(language);
    return mod;
  });
}

/**
 * Translates the widgets' names and descriptions in the widget galleries. englishTexts maps Android resource
 * names to text. List it before both widget plugins: mods run in reverse.
 */
module.exports = function withWidgetTranslations(config, englishTexts) {
  return withPlugins(config, [
    [withAndroidDefaults, englishTexts],
    [withIosCatalog, englishTexts],
  ]);
};
