openapi: 3.1.0
info:
  title: Komora API
  version: 1.0.0
  description: |
    The contract between the backend, the phone app and the site gateway.

    The backend enforces the `x-access` rule of each operation:

    - `public`: anybody
    - `user`: any signed-in user
    - `siteMember`: an owner, operator or viewer of the site in the path
    - `siteController`: its owner or operator
    - `siteOwner`: its owner
    - `gateway`: a gateway key, which also selects the site
security:
  - bearerToken: []
components:
  securitySchemes:
    bearerToken:
      type: http
      scheme: bearer
      description: A gateway key under /gateway, an access token elsewhere.
paths:
  /health/live:
    $ref: './openapi/health.yaml#/paths/~1health~1live'
  /health/ready:
    $ref: './openapi/health.yaml#/paths/~1health~1ready'

  /auth/login:
    $ref: './openapi/account.yaml#/paths/~1auth~1login'
  /auth/refresh:
    $ref: './openapi/account.yaml#/paths/~1auth~1refresh'
  /auth/logout:
    $ref: './openapi/account.yaml#/paths/~1auth~1logout'
  /me:
    $ref: './openapi/account.yaml#/paths/~1me'
  /me/devices:
    $ref: './openapi/account.yaml#/paths/~1me~1devices'
  /me/devices/{deviceId}:
    $ref: './openapi/account.yaml#/paths/~1me~1devices~1{deviceId}'
  /me/password:
    $ref: './openapi/account.yaml#/paths/~1me~1password'
  /me/deletion-request:
    $ref: './openapi/account.yaml#/paths/~1me~1deletion-request'

  /sites:
    $ref: './openapi/sites.yaml#/paths/~1sites'
  /sites/{siteId}/members:
    $ref: './openapi/sites.yaml#/paths/~1sites~1{siteId}~1members'
  /sites/{siteId}/members/{userId}:
    $ref: './openapi/sites.yaml#/paths/~1sites~1{siteId}~1members~1{userId}'

  /sites/{siteId}/commands:
    $ref: './openapi/commands.yaml#/paths/~1sites~1{siteId}~1commands'
  /commands/{commandId}:
    $ref: './openapi/commands.yaml#/paths/~1commands~1{commandId}'

  /gateway/config:
    $ref: './openapi/gateway.yaml#/paths/~1gateway~1config'
  /gateway/updates:
    $ref: './openapi/gateway.yaml#/paths/~1gateway~1updates'
  /gateway/commands/{commandId}/result:
    $ref: './openapi/gateway.yaml#/paths/~1gateway~1commands~1{commandId}~1result'

  /gateway/telemetry:
    $ref: './openapi/history.yaml#/paths/~1gateway~1telemetry'
  /sites/{siteId}/telemetry:
    $ref: './openapi/history.yaml#/paths/~1sites~1{siteId}~1telemetry'
  /sites/{siteId}/history:
    $ref: './openapi/history.yaml#/paths/~1sites~1{siteId}~1history'
  /sites/{siteId}/energy:
    $ref: './openapi/history.yaml#/paths/~1sites~1{siteId}~1energy'
  /sites/{siteId}/load-profile:
    $ref: './openapi/history.yaml#/paths/~1sites~1{siteId}~1load-profile'

  /alarms:
    $ref: './openapi/alerts.yaml#/paths/~1alarms'
  /alarms/{alarmId}:
    $ref: './openapi/alerts.yaml#/paths/~1alarms~1{alarmId}'
  /alarms/{alarmId}/ack:
    $ref: './openapi/alerts.yaml#/paths/~1alarms~1{alarmId}~1ack'
  /alarm-acknowledgements:
    $ref: './openapi/alerts.yaml#/paths/~1alarm-acknowledgements'
  /alarm-summary:
    $ref: './openapi/alerts.yaml#/paths/~1alarm-summary'
  /site-summaries:
    $ref: './openapi/alerts.yaml#/paths/~1site-summaries'
  /me/prefs:
    $ref: './openapi/alerts.yaml#/paths/~1me~1prefs'
  /me/installation:
    $ref: './openapi/alerts.yaml#/paths/~1me~1installation'
  /me/notifications:
    $ref: './openapi/alerts.yaml#/paths/~1me~1notifications'
  /me/notifications/receipts:
    $ref: './openapi/alerts.yaml#/paths/~1me~1notifications~1receipts'
  /gateway/alarms:
    $ref: './openapi/alerts.yaml#/paths/~1gateway~1alarms'

  /regions:
    $ref: './openapi/outages.yaml#/paths/~1regions'
  /outages:
    $ref: './openapi/outages.yaml#/paths/~1outages'
  /sites/{siteId}/outages:
    $ref: './openapi/outages.yaml#/paths/~1sites~1{siteId}~1outages'
  /sites/{siteId}/outage-settings:
    $ref: './openapi/outages.yaml#/paths/~1sites~1{siteId}~1outage-settings'
  /sites/{siteId}/outage-windows:
    $ref: './openapi/outages.yaml#/paths/~1sites~1{siteId}~1outage-windows'
  /sites/{siteId}/outage-windows/{windowId}:
    $ref: './openapi/outages.yaml#/paths/~1sites~1{siteId}~1outage-windows~1{windowId}'

  /prices:
    $ref: './openapi/schedule.yaml#/paths/~1prices'
  /sites/{siteId}/slots:
    $ref: './openapi/schedule.yaml#/paths/~1sites~1{siteId}~1slots'
  /sites/{siteId}/slots/{slotId}:
    $ref: './openapi/schedule.yaml#/paths/~1sites~1{siteId}~1slots~1{slotId}'
  /sites/{siteId}/suggested-plan:
    $ref: './openapi/schedule.yaml#/paths/~1sites~1{siteId}~1suggested-plan'
  /sites/{siteId}/suggested-plan/accept:
    $ref: './openapi/schedule.yaml#/paths/~1sites~1{siteId}~1suggested-plan~1accept'
  /sites/{siteId}/plan-settings:
    $ref: './openapi/schedule.yaml#/paths/~1sites~1{siteId}~1plan-settings'
  /gateway/slot-results:
    $ref: './openapi/schedule.yaml#/paths/~1gateway~1slot-results'
