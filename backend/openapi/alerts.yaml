paths:
  /alarms: {}
  /alarms/{alarmId}: {}
  /alarms/{alarmId}/ack: {}
  /me/prefs: {}
  /me/installation: {}
  /me/notifications: {}
  /gateway/alarms: {}
  /site-summaries: {}
