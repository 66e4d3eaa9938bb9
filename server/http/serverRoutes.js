async function checkHealth({ checkDatabase }) {
  await checkDatabase();
  return { status: "ok" };
}

export const serverRoutes = {
  "GET /health": checkHealth,
  "GET /server-info": ({ settings }) => settings,
};
