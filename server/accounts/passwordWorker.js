import bcrypt from "bcryptjs";

export function hash({ password, cost }) {
  return bcrypt.hashSync(password, cost);
}

export function compare({ password, passwordHash }) {
  return bcrypt.compareSync(password, passwordHash);
}
