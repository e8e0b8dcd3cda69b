// A phone's code is compiled when the app is built, so there is nothing to warm up.
export function WarmChat(): null {
  return null;
}
