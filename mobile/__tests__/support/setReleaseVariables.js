import { RELEASE_VARIABLES } from './releaseVariables';

/** Jest's global setup. Babel inlines `@env` outside the test sandbox, so no test can set these. */
export default function setReleaseVariables() {
  Object.assign(process.env, RELEASE_VARIABLES);
}
