import assert from 'node:assert/strict';
import path from 'node:path';
import {
  APP_DIRECTORY,
  assertExists,
  assertWellFormedXml,
  findCaptures,
  findFiles,
  readText,
} from './project-files';

const ANDROID_DIRECTORY = path.join(APP_DIRECTORY, 'android');
const MAIN_DIRECTORY = path.join(ANDROID_DIRECTORY, 'app/src/main');
const PACKAGE_DIRECTORY = path.join(MAIN_DIRECTORY, 'java/com/sayline/app');
const RESOURCE_DIRECTORY = path.join(MAIN_DIRECTORY, 'res');

export function checkAndroidProject(): void {
  findFiles(MAIN_DIRECTORY, /\.xml$/).forEach(assertWellFormedXml);
  checkGradlePaths();
  checkManifestClasses();
  checkResourceReferences();
}

function checkGradlePaths(): void {
  for (const scriptName of ['settings.gradle', 'build.gradle', 'app/build.gradle']) {
    const scriptPath = path.join(ANDROID_DIRECTORY, scriptName);
    const namedPaths = findCaptures(readText(scriptPath), /(?:file|includeBuild)\(["'](.+?)["']/g);
    for (const namedPath of namedPaths) {
      assertExists(path.resolve(path.dirname(scriptPath), namedPath), scriptName);
    }
  }
  assertExists(path.join(ANDROID_DIRECTORY, 'gradle/wrapper/gradle-wrapper.jar'), 'gradlew');
}

function checkManifestClasses(): void {
  const manifest = readText(path.join(MAIN_DIRECTORY, 'AndroidManifest.xml'));
  for (const className of findCaptures(manifest, /android:name="\.([\w.]+)"/g)) {
    const sourcePath = path.join(PACKAGE_DIRECTORY, `${className.replaceAll('.', '/')}.kt`);
    assertExists(sourcePath, 'AndroidManifest.xml');
  }
}

function checkResourceReferences(): void {
  const resourceNames = new Set(findFiles(RESOURCE_DIRECTORY, /\.\w+$/).flatMap(getResourceNames));
  for (const filePath of findFiles(MAIN_DIRECTORY, /\.(kt|xml)$/)) {
    const text = readText(filePath);
    const references = [
      // @drawable/logo in XML. Resources that start with abc_ belong to AppCompat.
      ...findCaptures(text, /@((?:color|drawable|font|mipmap|string|style|xml)\/(?!abc_)\w+)/g),
      // R.drawable.logo in Kotlin, but not android.R.drawable.logo.
      ...findCaptures(text, /(?<![\w.])R\.(\w+\.\w+)/g).map(name => name.replace('.', '/')),
    ];
    for (const reference of references) {
      assert(resourceNames.has(reference), `${filePath} names the undefined resource ${reference}`);
    }
  }
}

/** The resources that a file defines, each as `type/name`. */
function getResourceNames(filePath: string): string[] {
  const [type] = path.basename(path.dirname(filePath)).split('-');
  if (type !== 'values') {
    return [`${type}/${path.parse(filePath).name}`];
  }
  const definitions = readText(filePath).matchAll(/<(\w+) name="(\w+)"/g);
  return Array.from(definitions, ([, valueType, name]) => `${valueType}/${name}`);
}
