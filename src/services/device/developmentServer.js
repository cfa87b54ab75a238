import { TurboModuleRegistry } from 'react-native';

const DEVELOPMENT_API_PORT = 8000;

/** Returns the API's address on the computer that served this debug bundle, or null. */
export function getDevelopmentServerUrl() {
  const { scriptURL } =
    TurboModuleRegistry.getEnforcing('SourceCode').getConstants();
  const host = scriptURL.match(/^https?:\/\/([^:/]+)/)?.[1];
  return host ? `http://${host}:${DEVELOPMENT_API_PORT}` : null;
}
