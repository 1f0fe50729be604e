import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import createAppConfig from '../../app.config.js';
import { DEMO_LOGINS } from '../../dev/demo/logins.js';
import { PROJECT_ID } from '../../dev/emulatorConfig.js';

// Checks the output of `npm run export`. DEPLOY_DIRECTORY is an installed copy of dist/functions.

const DEV_STRINGS = [
  PROJECT_ID,
  DEMO_LOGINS[0].password,
  'Demo logins',
  'devTick',
  '.clock-offset',
];

function readBundles(target) {
  const files = readdirSync(`dist/${target}`, { recursive: true }).filter(
    (file) => /\.(js|hbc)$/.test(file) && !file.includes('node_modules'),
  );
  return Buffer.concat(files.map((file) => readFileSync(`dist/${target}/${file}`)));
}

for (const target of ['web', 'ios', 'android', 'functions']) {
  test(`the ${target} build contains the product`, () => {
    assert.ok(readBundles(target).includes('Gamer tag taken'));
  });

  test(`the ${target} build contains nothing of dev/`, () => {
    assert.deepEqual(
      DEV_STRINGS.filter((text) => readBundles(target).includes(text)),
      [],
    );
  });
}

test('the deployable functions load and export every function', () => {
  const script = "console.log(Object.keys(await import('./index.js')).join())";
  const { stdout, stderr } = spawnSync('node', ['--input-type=module', '--eval', script], {
    cwd: process.env.DEPLOY_DIRECTORY ?? path.resolve('dist/functions'),
    encoding: 'utf8',
  });
  const expected =
    'api,autoSchedule,image,onAvailabilityWritten,onDeviceTokenWritten,onFollowWritten,onJobCreated,onMessageCreated,saveImage';
  assert.equal(stdout.trim(), expected, stderr);
});

test('a missing setting stops the build with its name', () => {
  delete process.env.EXPO_PUBLIC_SUPPORT_EMAIL;
  assert.throws(
    () => createAppConfig({ config: {} }),
    /Missing settings: .*EXPO_PUBLIC_SUPPORT_EMAIL/,
  );
});
