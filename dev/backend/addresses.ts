// The dev entry imports this module, so it must not import from Node.

/** The `demo-` prefix tells the Firebase CLI that no cloud project exists. */
export const PROJECT_ID = 'demo-daytide';
export const LOOPBACK_HOST = '127.0.0.1';

export const PORTS = {
  app: 8081,
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  smtp: 1025,
  inbox: 1080,
} as const;

export function getServiceUrl(service: keyof typeof PORTS, host: string = LOOPBACK_HOST): string {
  return `http://${host}:${PORTS[service]}`;
}

export function getFunctionsUrl(host: string = LOOPBACK_HOST): string {
  return `${getServiceUrl('functions', host)}/${PROJECT_ID}/us-central1`;
}
