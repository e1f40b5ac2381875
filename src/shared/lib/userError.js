/** A refusal that the user can act on. `errorText` puts its key and values into words. */
export class UserError extends Error {
  constructor(key, values) {
    super(key);
    this.key = key;
    this.values = values;
  }
}
