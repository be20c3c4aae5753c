// A client id is fixed when the app is built, so the sync tests need an export of their own.
import { execSync } from 'node:child_process';
import { test } from '@playwright/test';
import { DRIVE_BUILD } from './drive';

test('export the app with a test client id', () => {
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: 'stand-in-client',
  };
  execSync(`npx expo export --platform web --output-dir ${DRIVE_BUILD}`, { env, stdio: 'pipe' });
});
