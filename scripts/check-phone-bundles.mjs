// Reads the source maps of an `expo export --source-maps`, and fails if a phone bundle holds another platform's engine.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const OTHER_ENGINES = /^\/src\/(platform\/(web|node)\/|.*\.web\.tsx?$)|node_modules\/(@ffmpeg|mediabunny)\//;
const PHONE_ENGINE = 'node_modules/ffmpeg-kit-react-native/';

for (const platform of ['ios', 'android']) {
  const dir = join(process.argv[2], '_expo/static/js', platform);
  const modules = readdirSync(dir)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(join(dir, name), 'utf8')).sources);
  assert.ok(
    modules.some((path) => path.includes(PHONE_ENGINE)),
    `The ${platform} bundle lacks the phone's engine`,
  );
  const strays = modules.filter((path) => OTHER_ENGINES.test(path));
  assert.equal(strays.length, 0, `The ${platform} bundle holds ${strays.join(', ')}`);
  console.log(`${platform}: no browser or Node engine among ${modules.length} modules`);
}
