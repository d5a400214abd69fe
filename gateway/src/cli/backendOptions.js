import { Option } from 'commander';

/** The key has no option, because other users can read a command line; it is `GATEWAY_KEY`. */
export function addBackendOptions(command) {
  return command.addOption(
    new Option('--backend-url <url>', 'HTTPS address of the Komora backend').env(
      'GATEWAY_BACKEND_URL',
    ),
  );
}
