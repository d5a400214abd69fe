paths:
  /prices: {}
  /sites/{siteId}/slots: {}
  /sites/{siteId}/slots/{slotId}: {}
  /sites/{siteId}/suggested-plan: {}
  /sites/{siteId}/suggested-plan/accept: {}
  /sites/{siteId}/plan-settings: {}
  /gateway/slot-results: {}
