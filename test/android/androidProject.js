import fs from 'node:fs';
import path from 'node:path';
import {XMLParser} from 'fast-xml-parser';
import {dependencies} from '../../package.json';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const APP_SOURCE_DIRECTORY = path.join(ROOT_DIRECTORY, 'android/app/src');

// Every element is parsed as an array, so that one child and many read alike.
const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
});

function listFiles(directory, pattern) {
  return fs
    .readdirSync(directory, {recursive: true})
    .filter(filePath => pattern.test(filePath))
    .map(filePath => path.join(directory, filePath));
}

/** The source directories of React Native and of each autolinked library. */
function listLibrarySourceDirectories() {
  return [
    'react-native/ReactAndroid/src/main',
    ...Object.keys(dependencies).map(name => `${name}/android/src`),
  ]
    .map(directory => path.join(ROOT_DIRECTORY, 'node_modules', directory))
    .filter(directory => fs.existsSync(directory));
}

function parseXmlFile(filePath) {
  return parser.parse(fs.readFileSync(filePath, 'utf8'));
}

export function readAppSource(relativePath) {
  return fs.readFileSync(path.join(APP_SOURCE_DIRECTORY, relativePath), 'utf8');
}

export function readAppXml(relativePath) {
  return parser.parse(readAppSource(relativePath));
}

export function readLibraryXml(relativePath) {
  return parseXmlFile(path.join(ROOT_DIRECTORY, 'node_modules', relativePath));
}

/** Searches the Kotlin and Java of the app and of its libraries. */
export function findSourceFiles(pattern) {
  return [APP_SOURCE_DIRECTORY, ...listLibrarySourceDirectories()]
    .flatMap(directory => listFiles(directory, /\.(kt|java)$/))
    .filter(filePath => pattern.test(fs.readFileSync(filePath, 'utf8')))
    .map(filePath => path.basename(filePath));
}

/**
 * Applies the manifest merger's rule for permissions: from the lowest priority
 * to the highest, each manifest adds or removes entries. Maven dependencies
 * are not available without Gradle, so their manifests are not included.
 */
export function getMergedPermissions(flavor, buildType) {
  const libraryManifestPaths = listLibrarySourceDirectories().flatMap(
    directory => listFiles(directory, /AndroidManifest\w*\.xml$/),
  );
  const appManifestPaths = ['main', flavor, buildType]
    .map(name => path.join(APP_SOURCE_DIRECTORY, name, 'AndroidManifest.xml'))
    .filter(filePath => fs.existsSync(filePath));
  const elements = [...libraryManifestPaths, ...appManifestPaths]
    .map(filePath => parseXmlFile(filePath).manifest[0])
    .flatMap(manifest => [
      ...(manifest['uses-permission'] ?? []),
      ...(manifest['uses-permission-sdk-23'] ?? []),
    ]);

  const permissions = new Set();
  for (const element of elements) {
    const name = element['android:name'].replace('android.permission.', '');
    if (element['tools:node'] === 'remove') {
      permissions.delete(name);
    } else {
      permissions.add(name);
    }
  }
  return [...permissions].sort();
}
