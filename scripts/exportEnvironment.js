export const OFFLINE_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Tree shaking makes the bundle smaller, but Metro can't cache its work. */
export const EXPORT_ENVIRONMENT = {
  ...OFFLINE_ENVIRONMENT,
  EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1',
  EXPO_UNSTABLE_TREE_SHAKING: '1',
};
