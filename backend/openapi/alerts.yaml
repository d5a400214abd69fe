paths:
  /alarms:
    get:
      operationId: listAlarms
      summary: List the alarms of the caller's sites, newest first
      x-access: user
      parameters:
        - { name: source, in: query, schema: { $ref: '#/components/schemas/AlarmSource' } }
        - { name: siteId, in: query, schema: { $ref: './common.yaml#/components/schemas/Uuid' } }
        - name: cursor
          in: query
          description: The `nextCursor` of the previous page.
          schema:
            { type: string, pattern: '^[0-9]{1,14}_[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$' }
        - {
            name: limit,
            in: query,
            schema: { type: integer, minimum: 1, maximum: 100, default: 30 },
          }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { $ref: '#/components/schemas/Alarms' }
                  nextCursor: { type: [string, 'null'] }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /alarms/{alarmId}:
    get:
      operationId: getAlarm
      summary: Get one alarm
      x-access: user
      parameters:
        - $ref: '#/components/parameters/AlarmId'
      responses:
        '200': { $ref: '#/components/responses/Alarm' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /alarms/{alarmId}/ack:
    post:
      operationId: acknowledgeAlarm
      summary: Acknowledge an alarm for everybody at its site
      description: |
        A repeated request keeps the first user and time. A viewer gets 403, except for the
        viewer's own low-SOC alarms.
      x-access: user
      parameters:
        - $ref: '#/components/parameters/AlarmId'
      responses:
        '200': { $ref: '#/components/responses/Alarm' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /alarm-acknowledgements:
    post:
      operationId: acknowledgeAlarms
      summary: Acknowledge the alarms up to an instant
      description: Skips active critical alarms, and those that the caller may not acknowledge.
      x-access: user
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [until]
              properties:
                until: { $ref: './common.yaml#/components/schemas/Instant' }
                source: { $ref: '#/components/schemas/AlarmSource' }
            example: { until: '2026-01-15T10:00:00Z' }
      responses:
        '204': { description: Acknowledged. }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /alarm-summary:
    get:
      operationId: getAlarmSummary
      summary: Get the badge count and the active critical alarms of the caller's sites
      x-access: user
      responses:
        '200':
          description: The summary.
          content:
            application/json:
              schema:
                type: object
                required: [openAlarmCount, criticalAlarms]
                properties:
                  openAlarmCount: { $ref: '#/components/schemas/OpenAlarmCount' }
                  criticalAlarms: { $ref: '#/components/schemas/Alarms' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /site-summaries:
    get:
      operationId: listSiteSummaries
      summary: List charge, status and open alarms of each of the caller's sites
      x-access: user
      responses:
        '200':
          description: One entry per site.
          content:
            application/json:
              schema:
                type: array
                items:
                  type: object
                  additionalProperties: false
                  required: [siteId, socPct, online, gridOnline, openAlarmCount]
                  properties:
                    siteId: { $ref: './common.yaml#/components/schemas/Uuid' }
                    socPct: { type: [number, 'null'] }
                    online: { type: boolean }
                    gridOnline: { type: [boolean, 'null'] }
                    openAlarmCount: { $ref: '#/components/schemas/OpenAlarmCount' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /me/prefs:
    get:
      operationId: getPrefs
      summary: Get the caller's preferences
      x-access: user
      responses:
        '200': { $ref: '#/components/responses/Prefs' }
        default: { $ref: './common.yaml#/components/responses/Error' }
    patch:
      operationId: updatePrefs
      summary: Change the given preferences
      x-access: user
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Prefs' }
            example: { schedule: false }
      responses:
        '200': { $ref: '#/components/responses/Prefs' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /me/installation:
    put:
      operationId: registerInstallation
      summary: Start queuing notifications for the signed-in device
      description: A token that an earlier session registered moves to this one.
      x-access: user
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [token]
              properties:
                token: { $ref: './common.yaml#/components/schemas/Uuid' }
            example: { token: 3d6f8a52-91c4-4f0b-8f1e-6a2b7c9d0e14 }
      responses:
        '204': { description: Registered. }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /me/notifications:
    get:
      operationId: listNotifications
      summary: Wait for the alarms queued for the signed-in device
      description: Returns at most 200, oldest first. Each is repeated until its receipt arrives.
      x-access: user
      parameters:
        - name: waitSeconds
          in: query
          schema: { type: integer, minimum: 0, maximum: 8, default: 0 }
      responses:
        '200':
          description: Empty if nothing was queued in time.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Alarms' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /me/notifications/receipts:
    post:
      operationId: confirmNotifications
      summary: Remove received alarms from the device's queue
      x-access: user
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [alarmIds]
              properties:
                alarmIds:
                  type: array
                  maxItems: 200
                  items: { $ref: './common.yaml#/components/schemas/Uuid' }
            example: { alarmIds: [5c1e7b90-2f4d-4a36-b8a1-9e0d3c6f7a25] }
      responses:
        '204': { description: Removed. }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /gateway/alarms:
    post:
      operationId: uploadAlarms
      summary: Report the start or the end of alarm episodes
      description: An episode is sent again under the same id, with `clearedAt`, when it ends.
      x-access: gateway
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [alarms]
              properties:
                alarms:
                  type: array
                  minItems: 1
                  maxItems: 100
                  items: { $ref: '#/components/schemas/AlarmEpisode' }
            example:
              alarms:
                - id: 5c1e7b90-2f4d-4a36-b8a1-9e0d3c6f7a25
                  source: bms
                  code: BMS_FAULT
                  severity: critical
                  ts: '2026-01-15T10:00:00Z'
                  clearedAt: null
                  params: { deviceCode: '0x0004' }
      responses:
        '204': { description: Stored. }
        default: { $ref: './common.yaml#/components/responses/Error' }

components:
  parameters:
    AlarmId:
      name: alarmId
      in: path
      required: true
      schema: { $ref: './common.yaml#/components/schemas/Uuid' }

  responses:
    Alarm:
      description: The alarm.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Alarm' }
    Prefs:
      description: All preferences.
      content:
        application/json:
          schema:
            allOf:
              - $ref: '#/components/schemas/Prefs'
              - { type: object, minProperties: 8 }

  schemas:
    AlarmSource: { type: string, enum: [bms, pcs, schedule, outage, soc] }
    OpenAlarmCount:
      description: Unacknowledged warnings and critical alarms, outages aside. Stops at 100 per site.
      type: integer
    AlarmEpisode:
      type: object
      required: [id, source, code, severity, ts, clearedAt, params]
      properties:
        id: { $ref: './common.yaml#/components/schemas/Uuid' }
        source: { $ref: '#/components/schemas/AlarmSource' }
        code: { $ref: './common.yaml#/components/schemas/Code' }
        severity: { type: string, enum: [info, warning, critical] }
        ts: { $ref: './common.yaml#/components/schemas/Instant' }
        clearedAt:
          description: Null while the episode lasts. Equals `ts` for an event without duration.
          $ref: './common.yaml#/components/schemas/NullableInstant'
        params: { type: object, maxProperties: 20 }
    Alarm:
      allOf:
        - $ref: '#/components/schemas/AlarmEpisode'
        - type: object
          required:
            - siteId
            - siteName
            - siteTimezone
            - message
            - acknowledged
            - acknowledgedAt
            - acknowledgedBy
            - canAcknowledge
          properties:
            siteId: { $ref: './common.yaml#/components/schemas/Uuid' }
            siteName: { type: string }
            siteTimezone: { type: string }
            message: { type: string, description: Technical English; not for display. }
            acknowledged: { type: boolean }
            acknowledgedAt: { $ref: './common.yaml#/components/schemas/NullableInstant' }
            acknowledgedBy:
              description: Also null once that user's account is erased.
              type: [object, 'null']
              required: [id, name]
            canAcknowledge: { type: boolean }
    Alarms: { type: array, items: { $ref: '#/components/schemas/Alarm' } }
    Prefs:
      type: object
      additionalProperties: false
      properties:
        userId: { type: string, readOnly: true }
        outage: { type: boolean }
        alarms: { type: boolean }
        schedule: { type: boolean }
        lowSoc: { type: boolean }
        lowSocThreshold: { type: integer, minimum: 10, maximum: 50 }
        outageLeadMin: { type: integer, enum: [15, 30, 45, 60, 90, 120] }
        locale: { type: string, enum: [uk, en] }
        mutedSiteIds:
          type: array
          maxItems: 500
          uniqueItems: true
          items: { $ref: './common.yaml#/components/schemas/Uuid' }
