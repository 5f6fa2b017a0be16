/** Makes a function that runs each task given to it once the earlier ones have finished. */
export function oneAtATime() {
  let previous = Promise.resolve();
  return task => {
    const result = previous.then(task);
    previous = result.catch(() => {});
    return result;
  };
}
