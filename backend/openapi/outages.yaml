paths:
  /regions: {}
  /outages: {}
  /sites/{siteId}/outages: {}
  /sites/{siteId}/outage-settings: {}
  /sites/{siteId}/outage-windows: {}
