const PASSWORD = 'komora-dev-password';

function buildLogin(login, name) {
  return { login, name, email: `${login}@example.com`, password: PASSWORD };
}

/** Accounts of the dev seed and the fake API. */
export const TEST_LOGINS = {
  owner: buildLogin('owner', 'Owner'),
  operator: buildLogin('operator', 'Operator'),
  viewer: buildLogin('viewer', 'Viewer'),
  noSites: buildLogin('nosites', 'New account'),
};
