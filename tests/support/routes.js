import { readdirSync } from 'node:fs';

const routeFiles = readdirSync('app', { recursive: true }).filter(
  (file) => file.endsWith('.jsx') && !file.includes('_layout'),
);

const toRoute = (file) => `/${file.replace(/\(\w+\)\//, '').replace(/\/?index\.jsx$|\.jsx$/, '')}`;

// Read from the file system, so that a new route is covered without an edit here.
export const SIGNED_OUT_ROUTES = routeFiles
  .filter((file) => file.startsWith('(auth)'))
  .map(toRoute);
export const SIGNED_IN_ROUTES = routeFiles
  .filter((file) => !file.startsWith('(auth)'))
  .map(toRoute);

export const fillRoute = (route, params) => route.replace(/\[(\w+)\]/, (_, name) => params[name]);
