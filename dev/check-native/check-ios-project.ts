import assert from 'node:assert/strict';
import path from 'node:path';
import { PBXFileReference, XcodeProject } from '@bacons/xcode';
import plist from 'plist';
import {
  APP_DIRECTORY,
  assertExists,
  assertWellFormedXml,
  findCaptures,
  findFiles,
  readText,
} from './project-files';

const IOS_DIRECTORY = path.join(APP_DIRECTORY, 'ios');
const SOURCE_DIRECTORY = path.join(IOS_DIRECTORY, 'Sayline');
const XCODE_PROJECT_DIRECTORY = path.join(IOS_DIRECTORY, 'Sayline.xcodeproj');

export function checkIosProject(): void {
  findFiles(SOURCE_DIRECTORY, /\.(plist|storyboard|xcprivacy)$/).forEach(assertWellFormedXml);
  findFiles(XCODE_PROJECT_DIRECTORY, /\.xcscheme$/).forEach(assertWellFormedXml);
  plist.parse(readText(path.join(SOURCE_DIRECTORY, 'PrivacyInfo.xcprivacy')));

  const project = XcodeProject.open(path.join(XCODE_PROJECT_DIRECTORY, 'project.pbxproj'));
  checkProjectPaths(project);
  checkFonts(project);
  checkAssetCatalog();
  checkPodfilePaths();
}

function checkProjectPaths(project: XcodeProject): void {
  for (const object of project.values()) {
    if (PBXFileReference.is(object) && object.props.sourceTree === '<group>') {
      const { path: namedPath = '' } = object.props;
      // `pod install` generates the target support files.
      if (!namedPath.startsWith('Target Support Files/')) {
        assertExists(path.join(IOS_DIRECTORY, namedPath), 'project.pbxproj');
      }
    }
  }

  const settingPattern = /(?:INFOPLIST_FILE|SWIFT_OBJC_BRIDGING_HEADER) = "?([^";]+)/g;
  for (const namedPath of findCaptures(readText(project.filePath), settingPattern)) {
    assertExists(path.join(IOS_DIRECTORY, namedPath), 'project.pbxproj');
  }
}

function checkFonts(project: XcodeProject): void {
  const info = plist.parse(readText(path.join(SOURCE_DIRECTORY, 'Info.plist')));
  const resources = project.rootObject.getMainAppTarget()?.getResourcesBuildPhase().props.files;
  const resourceNames = resources?.map(resource => resource.props.fileRef?.getDisplayName());
  for (const fontName of (info as { UIAppFonts: string[] }).UIAppFonts) {
    assert(resourceNames?.includes(fontName), `The target does not copy the font ${fontName}`);
  }
}

function checkAssetCatalog(): void {
  for (const contentsPath of findFiles(SOURCE_DIRECTORY, /Contents\.json$/)) {
    const { images = [] }: { images?: { filename: string }[] } = JSON.parse(readText(contentsPath));
    for (const { filename } of images) {
      assertExists(path.join(path.dirname(contentsPath), filename), contentsPath);
    }
  }
}

function checkPodfilePaths(): void {
  const podfile = readText(path.join(IOS_DIRECTORY, 'Podfile'));
  for (const scriptPath of findCaptures(podfile, /require_relative '(.+)'/g)) {
    assertExists(path.join(IOS_DIRECTORY, `${scriptPath}.rb`), 'Podfile');
  }
  for (const podPath of findCaptures(podfile, /:path => '(.+)'/g)) {
    assertExists(path.join(IOS_DIRECTORY, podPath, `${path.basename(podPath)}.podspec`), 'Podfile');
  }
}
