// Gradle and Xcode run this before they bundle a release, so that invalid settings fail the build.
const path = require('node:path');
const dotenv = require('dotenv');
const { parseReleaseSettings } = require('../src/config/parseReleaseSettings');

// The files that react-native-dotenv reads for a release, highest precedence first.
const ENV_FILE_NAMES = ['.env.production.local', '.env.local', '.env.production', '.env'];

dotenv.config({ path: ENV_FILE_NAMES.map(name => path.join(__dirname, '..', name)), quiet: true });

try {
  parseReleaseSettings(process.env);
} catch (error) {
  // Xcode lists a line that starts with "error:" among the build errors.
  console.error(`error: ${error.message}. See mobile/.env.example.`);
  process.exitCode = 1;
}
