/** Gives a function that runs async tasks one after another. A failure does not stop later ones. */
export function createTaskQueue() {
  let tail = Promise.resolve();
  return (task) => {
    const result = tail.then(task);
    tail = result.catch(() => {});
    return result;
  };
}
