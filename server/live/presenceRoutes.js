async function putPresence({ user, body, live }) {
  await live.update(user.id, body);
  return {};
}

export const presenceRoutes = { "PUT /presence": putPresence };
