// @ts-check
const apiPort = Number(process.env.E2E_PORT || 8180);
const appPort = apiPort + 1;

/** @param {string} name */
function getDatabaseUrl(name) {
  const url = new URL(process.env.DATABASE_URL || 'postgres://localhost:5432');
  url.pathname = name;
  return url.href;
}

const databaseName = `dogear_e2e_${apiPort}`;

module.exports = {
  apiPort,
  appPort,
  apiUrl: `http://localhost:${apiPort}`,
  appUrl: `http://localhost:${appPort}`,
  databaseName,
  databaseUrl: getDatabaseUrl(databaseName),
  adminDatabaseUrl: getDatabaseUrl('postgres'),
};
