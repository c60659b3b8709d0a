// @ts-check
const DEFAULT_APP_ID = 'app.dogear.mobile';
const DOMAIN_PATTERN = /^[a-z0-9-]+(\.[a-z0-9-]+)+$/;

/** @param {string} value */
function parseHttpsOrigin(value) {
  if (!URL.canParse(value)) return null;
  const url = new URL(value);
  // Universal links and their .well-known files live at the root of the host.
  return url.protocol === 'https:' && url.href === `${url.origin}/` ? url : null;
}

/**
 * Validates the environment of a production build, and throws with every problem listed.
 * @param {Record<string, string | undefined>} environment
 */
function readBuildEnvironment(environment) {
  const apiUrl = parseHttpsOrigin(environment.API_URL ?? '');
  const universityDomain = (environment.UNIVERSITY_DOMAIN ?? '').trim().toLowerCase();

  const problems = [];
  if (!apiUrl) {
    problems.push('API_URL must be an HTTPS URL without a path, such as https://books.example.edu');
  }
  if (!DOMAIN_PATTERN.test(universityDomain)) {
    problems.push('UNIVERSITY_DOMAIN must be a domain name, such as example.edu');
  }
  if (!apiUrl || problems.length > 0) {
    throw new Error(`Invalid build environment: ${problems.join('; ')}`);
  }

  return {
    apiUrl,
    universityDomain,
    iosBundleId: environment.IOS_BUNDLE_ID || DEFAULT_APP_ID,
    androidPackage: environment.ANDROID_PACKAGE || DEFAULT_APP_ID,
    googleServicesFile: environment.GOOGLE_SERVICES_FILE || undefined,
  };
}

module.exports = { readBuildEnvironment };
