import { execFileSync } from 'node:child_process';
import path from 'node:path';

test('the phone build sets text in Inter', () => {
  const tailwindCli = require.resolve('tailwindcss/lib/cli.js');

  const css = execFileSync(process.execPath, [tailwindCli, '--input', 'global.css'], {
    cwd: path.join(__dirname, '../..'),
    env: { ...process.env, NATIVEWIND_OS: 'android' },
    encoding: 'utf8',
    stdio: 'pipe',
  });

  expect(css).toMatch(/\.font-sans {\s+font-family: Inter;?\s+}/);
});
