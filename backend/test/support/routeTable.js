import { PROTECTED_ROUTERS, PUBLIC_ROUTERS } from "../../src/modules/routers.js";

function listRoutes([mountPath, router]) {
  return router.stack.flatMap(({ route, handle }) => {
    if (handle.stack) {
      throw new Error(`${mountPath} nests a router, whose path Express doesn't keep. Flatten it.`);
    }
    return Object.keys(route?.methods ?? {}).map((methodName) => {
      const method = methodName.toUpperCase();
      const path = `${mountPath}${route.path}`.replace(/\/$/, "");
      return { method, path, name: `${method} ${path}` };
    });
  });
}

/** Every route as `{ method, path, name }`, in the order in which Express tries them. */
export const ROUTES = Object.entries({ ...PUBLIC_ROUTERS, ...PROTECTED_ROUTERS }).flatMap(
  listRoutes,
);

export function isRequestFor(route, [method, url]) {
  const pathPattern = new RegExp(`^${route.path.replace(/:\w+/g, "[^/]+")}$`);
  return method === route.method && pathPattern.test(url.split("?")[0]);
}

export function getRouteName(method, url) {
  return ROUTES.find((route) => isRequestFor(route, [method, url])).name;
}
