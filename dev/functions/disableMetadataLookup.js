// Google's auth library would look for a metadata server. Function discovery doesn't inherit the
// launcher's environment, so this is imported first.
process.env.METADATA_SERVER_DETECTION = 'none';
