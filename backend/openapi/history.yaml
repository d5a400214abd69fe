paths:
  /gateway/telemetry: {}
  /sites/{siteId}/telemetry: {}
  /sites/{siteId}/history: {}
  /sites/{siteId}/energy: {}
  /sites/{siteId}/load-profile: {}
