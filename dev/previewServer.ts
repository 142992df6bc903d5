const PREVIEW_PORT = 8082;

/** Where the tests and the benchmark find the optimised build of the dev entry. */
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

/** Arguments for `sirv`. Caching lets the browser reuse compiled code between launches. */
export const PREVIEW_SERVER_ARGUMENTS = [
  'dev/dist',
  '--single',
  '--quiet',
  '--maxage=86400',
  `--port=${PREVIEW_PORT}`,
];
