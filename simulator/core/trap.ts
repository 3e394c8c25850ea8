/** A command that the router turned down. The message is the router's own wording. */
export class Trap extends Error {
  constructor(
    message: string,
    readonly kind: 'refused' | 'missing' | 'denied' | 'unknown' = 'refused',
  ) {
    super(message);
  }
}

export const noSuchItem = (): Trap => new Trap('no such item', 'missing');
export const noSuchCommand = (): Trap => new Trap('no such command', 'unknown');
export const notEnoughPermissions = (): Trap => new Trap('not enough permissions (9)', 'denied');
