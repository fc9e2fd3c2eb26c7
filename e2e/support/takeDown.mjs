/** Reports the circle as a new user, and takes it down with the administrator's client `api`. */
export async function takeDownCircle(server, { api }, circleId) {
  const reporter = await server.signUp();
  await reporter.api.post('/reports', { targetType: 'circle', targetId: circleId, reason: 'copyright' });
  const { reports } = await api.get('/admin/reports');
  await api.post(`/admin/reports/${reports[0].id}/take-down`);
}
