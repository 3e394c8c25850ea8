/** Letters. All but the login and the password share one comment on the router. */
export const LONGEST = { login: 64, password: 64, name: 60, phone: 30, note: 200 };
