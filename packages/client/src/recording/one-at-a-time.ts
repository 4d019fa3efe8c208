/** Runs saves in the order asked, so that each is checked against the one before. */
export function oneAtATime() {
  let last: Promise<unknown> = Promise.resolve();
  return <T>(save: () => Promise<T>): Promise<T> => {
    const saving = last.then(save, save);
    last = saving;
    return saving;
  };
}
