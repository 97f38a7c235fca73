import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import {
  APP_DIRECTORY,
  NODE_MODULES_DIRECTORY,
  readText,
  runInApp,
  type PhonePlatform,
} from './project-files';

export async function checkAutolinking(): Promise<void> {
  const { dependencies } = JSON.parse(readText(path.join(APP_DIRECTORY, 'package.json')));
  const nativePackages = Object.keys(dependencies).filter(hasNativeCode);
  const config = JSON.parse(await runInApp('react-native', ['config']));

  for (const platform of ['android', 'ios'] as const) {
    const expoModules = await listExpoModules(platform);
    const unlinkedPackages = nativePackages.filter(
      name => !config.dependencies[name]?.platforms[platform] && !expoModules.includes(name),
    );
    assert(unlinkedPackages.length === 0, `Not linked on ${platform}: ${unlinkedPackages}`);
    assert(expoModules.includes('expo-modules-core'), `Expo modules are not linked on ${platform}`);
  }
}

function hasNativeCode(packageName: string): boolean {
  const directory = path.join(NODE_MODULES_DIRECTORY, packageName);
  // The Podfile and Gradle link React Native itself.
  if (packageName === 'react-native' || !existsSync(directory)) {
    return false;
  }
  return readdirSync(directory).some(name => name === 'android' || name.endsWith('.podspec'));
}

async function listExpoModules(platform: PhonePlatform): Promise<string[]> {
  const expoPlatform = platform === 'ios' ? 'apple' : 'android';
  const args = ['resolve', '--json', '--platform', expoPlatform];
  const output = await runInApp('expo-modules-autolinking', args);
  const { modules }: { modules: { packageName: string }[] } = JSON.parse(output);
  return modules.map(expoModule => expoModule.packageName);
}
