/**
 * Wraps a job so that runs never overlap. Calls made during a run share one
 * further run, so each caller's changes are seen by the run that it awaits.
 */
export function oneAtATime(job) {
  let running = Promise.resolve();
  let next = null;
  return function run() {
    next ??= running.then(() => {
      next = null;
      const result = job();
      running = result.catch(() => {});
      return result;
    });
    return next;
  };
}
