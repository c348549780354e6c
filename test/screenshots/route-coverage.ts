import { readdirSync } from 'node:fs';

function toRoute(fileName: string) {
  return `/${fileName}`.replace(/\/\([^)]+\)|\/index\.tsx$|\.tsx$/g, '') || '/';
}

function findRoute(routes: string[], pathname: string) {
  const dynamicRoute = routes.find((route) =>
    new RegExp(`^${route.replace(/\[\w+\]/g, '[^/]+')}$`).test(pathname),
  );
  return routes.includes(pathname) ? pathname : (dynamicRoute ?? '/+not-found');
}

export function listUncapturedRoutes(capturedPathnames: string[]) {
  const routes = readdirSync('apps/mobile/src/app', { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.tsx') && !fileName.endsWith('_layout.tsx'))
    .map(toRoute);
  const capturedRoutes = new Set(capturedPathnames.map((pathname) => findRoute(routes, pathname)));
  return routes.filter((route) => !capturedRoutes.has(route));
}
