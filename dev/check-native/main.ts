// Checks everything about the phone build that needs neither Xcode nor the Android SDK.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkAndroidProject } from './check-android-project';
import { checkAutolinking } from './check-autolinking';
import { checkBundle } from './check-bundle';
import { checkCodegen } from './check-codegen';
import { checkIosProject } from './check-ios-project';

const outputDirectory = await mkdtemp(path.join(tmpdir(), 'sayline-check-native-'));

const checks: Record<string, () => void | Promise<void>> = {
  'Android project': checkAndroidProject,
  'iOS project': checkIosProject,
  Autolinking: checkAutolinking,
  'Android codegen': () => checkCodegen('android', outputDirectory),
  'iOS codegen': () => checkCodegen('ios', outputDirectory),
  'Android bundle': () => checkBundle('android', outputDirectory),
  'iOS bundle': () => checkBundle('ios', outputDirectory),
};

for (const [name, runCheck] of Object.entries(checks)) {
  try {
    await runCheck();
    console.log(`passed  ${name}`);
  } catch (error) {
    console.error(`FAILED  ${name}: ${error instanceof Error ? error.message : error}`);
    process.exitCode = 1;
  }
}

await rm(outputDirectory, { recursive: true });
