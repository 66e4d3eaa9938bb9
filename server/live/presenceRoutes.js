async function putPresence({ user, body, live }) {
  await live.update(user.id, body, user.tokenHash);
  return {};
}

export const presenceRoutes = { "PUT /presence": putPresence };
