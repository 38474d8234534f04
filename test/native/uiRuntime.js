// A stand-in for the UI runtime of phones. Jest and browsers run a worklet as an ordinary closure.
// Phones evaluate the code string that Babel emitted, in a second runtime, with copies of the
// captured values. This module does the same in a separate V8 context.
import { createContext, runInContext } from 'node:vm';

const context = createContext({
  performance: { now: () => performance.now() },
  requestAnimationFrame: (callback) => requestAnimationFrame(callback),
});
const hostValues = new WeakSet();

/** Marks `value` as implemented natively, so that both runtimes use it without a copy. */
export function shareHostValue(value) {
  hostValues.add(value);
  return value;
}

function copyFunction(source) {
  if (!source.__workletHash) {
    const throwError = () => {
      throw new Error(`The UI runtime called "${source.name}", which is not a worklet.`);
    };
    return Object.assign(throwError, { remoteFunction: source });
  }
  const worklet = runInContext(`(${source.__initData.code}\n)`, context);
  return worklet.bind({ __closure: copyAcrossRuntimes(source.__closure) });
}

export function copyAcrossRuntimes(value) {
  const isPrimitive = Object(value) !== value;
  if (isPrimitive || hostValues.has(value)) return value;
  const isSkiaObject = '__typename__' in value;
  if (isSkiaObject || value._isReanimatedSharedValue) return value;
  if (typeof value === 'function') return copyFunction(value);
  if (Array.isArray(value)) return Array.from(value, copyAcrossRuntimes);
  if (value.constructor.name !== 'Object') {
    throw new Error(`An instance of ${value.constructor.name} cannot be copied between runtimes.`);
  }
  return Object.fromEntries(
    Object.entries(value).map(([key, field]) => [key, copyAcrossRuntimes(field)]),
  );
}

/** Returns the `worklets` module with schedulers that cross between the two runtimes. */
export function wrapWorkletsModule(worklets) {
  return {
    ...worklets,
    scheduleOnUI(worklet, ...args) {
      // Under Jest, Reanimated's own worklets are its web implementation.
      if (!isAppWorklet(worklet)) return worklets.scheduleOnUI(worklet, ...args);
      return worklets.scheduleOnUI(copyFunction(worklet), ...copyAcrossRuntimes(args));
    },
    scheduleOnRN: shareHostValue((callback, ...args) =>
      worklets.scheduleOnRN(callback.remoteFunction ?? callback, ...copyAcrossRuntimes(args)),
    ),
  };
}

/** Returns the `reanimated` module with hooks that run their worklets in the UI runtime. */
export function wrapReanimatedModule(reanimated) {
  // The hooks find a worklet's dependencies in its properties.
  const copyArgument = (argument) =>
    isAppWorklet(argument) ? Object.assign(copyFunction(argument), argument) : argument;
  const wrapHook =
    (hook) =>
    (...args) =>
      hook(...args.map(copyArgument));
  return {
    ...reanimated,
    __esModule: true,
    useAnimatedReaction: wrapHook(reanimated.useAnimatedReaction),
    useAnimatedStyle: wrapHook(reanimated.useAnimatedStyle),
    useDerivedValue: wrapHook(reanimated.useDerivedValue),
  };
}

function isAppWorklet(value) {
  return Boolean(value?.__workletHash) && !value.__initData.location.includes('node_modules');
}
