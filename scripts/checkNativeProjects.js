// Parses the Android and iOS projects, and checks what a build or a launch would trip over.
import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import plist from 'plist';
import xcode from 'xcode';

const ANDROID = 'android/app/src/main';
const IOS = 'ios/StoreWarehouse';
const PERMISSIONS = ['CAMERA', 'INTERNET', 'USE_BIOMETRIC', 'VIBRATE'];
const REASONS = ['Camera', 'FaceID', 'LocalNetwork'].map(need => `NS${need}UsageDescription`);

const read = (...path) => readFileSync(join(...path), 'utf8');
const { version } = JSON.parse(read('package.json'));
const { name: moduleName } = JSON.parse(read('app.json'));

const filesIn = (folder, pattern) =>
  readdirSync(folder, { recursive: true })
    .filter(name => pattern.test(name))
    .map(name => join(folder, name));
const parseXml = file =>
  new DOMParser({ onError: onWarningStopParsing }).parseFromString(read(file), 'text/xml');
const elements = (xml, tag) => Array.from(xml.getElementsByTagName(tag));
const assertAll = (needed, isThere, what) => {
  const missing = needed.filter(each => !isThere(each));
  assert(missing.length === 0, `${what}: ${missing.join(', ')}`);
};

const resourcesIn = file => {
  const [, kind] = /res[/\\]([a-z]+)/.exec(file);
  const all = elements(parseXml(file), '*');
  return kind === 'values'
    ? all.map(element => `@${element.tagName}/${element.getAttribute('name')}`)
    : [`@${kind}/${basename(file, '.xml')}`];
};

export const checkAndroidProject = () => {
  const manifestFile = join(ANDROID, 'AndroidManifest.xml');
  const manifest = parseXml(manifestFile);
  const valuesOf = (tag, name) =>
    elements(manifest, tag).map(each => each.getAttribute(`android:${name}`));
  const resourceFiles = filesIn(join(ANDROID, 'res'), /\.xml$/);
  const resources = resourceFiles.flatMap(resourcesIn);
  const used = [manifestFile, ...resourceFiles].flatMap(
    file => read(file).match(/@[a-z]+\/(?!abc_)\w+/g) ?? []
  );
  const kotlin = filesIn(ANDROID, /\.kt$/)
    .map(file => read(file))
    .join('\n');
  const asked = valuesOf('uses-permission', 'name');

  assertAll(used, name => resources.includes(name), 'No such Android resource');
  assertAll(
    PERMISSIONS,
    name => asked.includes(`android.permission.${name}`),
    'Not in the manifest'
  );
  assertAll(
    [...valuesOf('application', 'name'), ...valuesOf('activity', 'name')],
    name => kotlin.includes(`class ${name.slice(1)} `),
    'No such Kotlin class'
  );
  assert(kotlin.includes(`"${moduleName}"`), `Android does not start ${moduleName}`);
  assert.deepEqual(valuesOf('activity', 'windowSoftInputMode'), ['stateAlwaysHidden|adjustResize']);
  // Otherwise Android restarts the activity when a scanner connects.
  const handled = valuesOf('activity', 'configChanges')[0].split('|');
  assertAll(
    ['keyboard', 'keyboardHidden', 'navigation'],
    name => handled.includes(name),
    'Not in configChanges'
  );
  assert(
    read('android/app/build.gradle').includes(`versionName "${version}"`),
    `Android's versionName is not ${version}`
  );
  console.log(`android: the manifest and ${resourceFiles.length} resource files`);
};

const entriesOf = section => Object.values(section).filter(entry => entry.isa);
const unquoted = value => String(value).replaceAll('"', '');

const checkXcodeProject = info => {
  const project = xcode.project(`${IOS}.xcodeproj/project.pbxproj`).parseSync();
  const { objects } = project.hash.project;
  const byId = Object.assign({}, ...Object.values(objects));
  const pathsIn = phase =>
    entriesOf(objects[phase])
      .flatMap(({ files }) => files)
      .map(({ value }) => unquoted(byId[byId[value].fileRef].path));
  const settings = name => [
    ...new Set(
      entriesOf(objects.XCBuildConfiguration)
        .flatMap(each => each.buildSettings[name] ?? [])
        .map(unquoted)
    ),
  ];
  // CocoaPods makes the support files.
  const ownFiles = entriesOf(objects.PBXFileReference)
    .filter(
      file => unquoted(file.sourceTree) === '<group>' && !file.path.includes('Target Support Files')
    )
    .map(file => unquoted(file.path));
  const bundled = pathsIn('PBXResourcesBuildPhase').map(path => basename(path));

  assertAll(
    JSON.stringify(objects).match(/\b[0-9A-F]{24}\b/g),
    id => id in byId,
    'No such Xcode object'
  );
  assertAll(ownFiles, path => existsSync(join('ios', path)), 'No such file of the Xcode project');
  // The icons' font comes with its pod.
  assertAll(
    info.UIAppFonts,
    font => bundled.includes(font) || font.includes('Icons'),
    'Not bundled'
  );
  assert.deepEqual(settings('MARKETING_VERSION'), [version]);
  assert.deepEqual(settings('IPHONEOS_DEPLOYMENT_TARGET'), [
    /oldest_ios = '(.+)'/.exec(read('ios/Podfile'))[1],
  ]);
  return pathsIn('PBXSourcesBuildPhase');
};

export const checkIosProject = () => {
  const xmlFiles = [
    ...filesIn(IOS, /\.(plist|xcprivacy|storyboard)$/),
    ...filesIn(`${IOS}.xcodeproj`, /\.xcscheme$/),
  ];
  xmlFiles.forEach(parseXml);
  const info = plist.parse(read(IOS, 'Info.plist'));
  const privacy = plist.parse(read(IOS, 'PrivacyInfo.xcprivacy'));
  const swift = checkXcodeProject(info)
    .map(path => read('ios', path))
    .join('\n');

  const [scene] =
    info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  const delegate = scene.UISceneDelegateClassName.split('.').at(-1);
  assert(swift.includes(`class ${delegate}:`), `The scene's ${delegate} is in no compiled file`);
  assert(swift.includes(`withModuleName: "${moduleName}"`), `iOS does not start ${moduleName}`);
  assert.equal(privacy.NSPrivacyTracking, false);
  assertAll(REASONS, key => info[key], 'Not in Info.plist');
  for (const language of info.CFBundleLocalizations) {
    const strings = read(IOS, `${language}.lproj/InfoPlist.strings`);
    assertAll(REASONS, key => strings.includes(`"${key}" = "`), `Not translated to ${language}`);
  }
  console.log(`ios: the Xcode project, and ${xmlFiles.length} plists and other XML files`);
};
