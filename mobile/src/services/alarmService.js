export function fetchAlarmPage(api, { source, cursor }) {
  return api.get('/alarms', { params: { source, cursor } });
}

export function fetchAlarm(api, alarmId) {
  return api.get(`/alarms/${alarmId}`);
}

export function fetchAlarmSummary(api) {
  return api.get('/alarm-summary');
}

export function sendAcknowledgement(api, alarmId) {
  return api.post(`/alarms/${alarmId}/ack`);
}

export function sendBulkAcknowledgement(api, { until, source }) {
  return api.post('/alarm-acknowledgements', { until, source });
}
