// The transformer wraps each of the app's modules in `defineAppModule`, so that a killed app can
// forget them all while React Native, which is slow to load, stays.
type Require = (name: string) => any;
type Body = (module: object, exports: object, require: Require) => void;

const instances = new Map<Body, { exports: any }>();
const loaders = new WeakMap<object, () => object>();

export function forgetAppModules() {
  instances.clear();
}

/** Gives the running launch's copy of a module, and runs the module if it has not run yet. */
export function loadAppModule(imported: any) {
  return loaders.get(imported)?.() ?? imported;
}

/** What a test imports: a view of the module as the running launch has it. */
export function defineAppModule(require: Require, body: Body) {
  function load() {
    if (!instances.has(body)) {
      const module = { exports: {} };
      instances.set(body, module);
      body(module, module.exports, (name) => loadAppModule(require(name)));
    }
    return instances.get(body)!.exports;
  }

  const view = new Proxy(
    {},
    {
      get: (_, key) => load()[key],
      set: (_, key, value) => Reflect.set(load(), key, value),
      has: (_, key) => key in load(),
      ownKeys: () => Reflect.ownKeys(load()),
      getOwnPropertyDescriptor(_, key) {
        const descriptor = Reflect.getOwnPropertyDescriptor(load(), key);
        return descriptor && { ...descriptor, configurable: true };
      },
    },
  );
  loaders.set(view, load);
  return view;
}
