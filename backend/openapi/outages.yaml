paths:
  /regions:
    get:
      operationId: listRegions
      summary: List the regions and their outage groups
      x-access: user
      responses:
        '200':
          description: Every region, also those without a connected source.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/Region' } }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /outages:
    get:
      operationId: getGroupOutages
      summary: Get a group's official schedule for today and tomorrow
      description: An unknown region, or a group that its source does not list, answers 404.
      x-access: user
      parameters:
        - name: region
          in: query
          required: true
          schema: { $ref: '#/components/schemas/RegionId' }
          example: kyiv
        - name: group
          in: query
          required: true
          schema: { type: string, pattern: '^[0-9.]{1,7}$' }
          example: '3.1'
      responses:
        '200':
          description: The result of the source's last successful fetch.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GroupOutages' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /sites/{siteId}/outages:
    get:
      operationId: getSiteOutages
      summary: Get the site's outages for today and tomorrow
      x-access: siteMember
      parameters:
        - $ref: './common.yaml#/components/parameters/SiteId'
      responses:
        '200':
          description: The official schedule or, without a connected source, the marked windows.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SiteOutages' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /sites/{siteId}/outage-settings:
    patch:
      operationId: updateOutageSettings
      summary: Choose the region and group, or switch charging before outages
      description: |
        `regionId` and `outageGroup` are sent together, which also confirms the group after a
        renumbering. `outageGroup` is null for a region without groups. Refusals are 422
        REGION_UNKNOWN and OUTAGE_GROUP_UNKNOWN.
      x-access: siteController
      parameters:
        - $ref: './common.yaml#/components/parameters/SiteId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              minProperties: 1
              dependentRequired: { regionId: [outageGroup], outageGroup: [regionId] }
              properties:
                regionId: { $ref: '#/components/schemas/RegionId' }
                outageGroup: { type: [string, 'null'], maxLength: 7 }
                chargeBeforeOutages: { type: boolean }
            example: { regionId: other, outageGroup: null, chargeBeforeOutages: true }
      responses:
        '200':
          description: The site with its new settings.
          content:
            application/json:
              schema: { $ref: './sites.yaml#/components/schemas/Site' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /sites/{siteId}/outage-windows:
    post:
      operationId: addMarkedWindow
      summary: Mark an outage where no source is connected
      description: |
        The window starts today or tomorrow. Refusals are 409 REGION_NOT_CHOSEN and
        OUTAGE_SOURCE_CONNECTED, and 422 OUTAGE_WINDOW_DURATION, OUTAGE_WINDOW_ENDED,
        OUTAGE_WINDOW_DATE, OUTAGE_WINDOW_OVERLAP and OUTAGE_WINDOW_LIMIT.
      x-access: siteController
      parameters:
        - $ref: './common.yaml#/components/parameters/SiteId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [start, end]
              properties:
                start: { $ref: './common.yaml#/components/schemas/Instant' }
                end: { $ref: './common.yaml#/components/schemas/Instant' }
            example: { start: '2026-01-15T14:00:00Z', end: '2026-01-15T17:30:00Z' }
      responses:
        '201':
          description: The marked window.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MarkedWindow' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /sites/{siteId}/outage-windows/{windowId}:
    delete:
      operationId: removeMarkedWindow
      summary: Remove a marked outage
      x-access: siteController
      parameters:
        - $ref: './common.yaml#/components/parameters/SiteId'
        - name: windowId
          in: path
          required: true
          schema: { $ref: './common.yaml#/components/schemas/Uuid' }
      responses:
        '204': { description: The window is removed. }
        default: { $ref: './common.yaml#/components/responses/Error' }

components:
  schemas:
    RegionId: { type: string, pattern: '^[A-Za-z]{1,32}$' }
    Region:
      type: object
      additionalProperties: false
      required: [id, nameUk, nameEn, groups, sourceConnected, sourceNameUk, sourceNameEn]
      properties:
        id: { $ref: '#/components/schemas/RegionId' }
        nameUk: { type: string }
        nameEn: { type: string }
        groups:
          description: As the source lists them; empty without a connected source.
          type: array
          items: { type: string }
        sourceConnected: { type: boolean }
        sourceNameUk: { type: [string, 'null'] }
        sourceNameEn: { type: [string, 'null'] }
    OutageOrigin:
      type: object
      required: [regionId, group, fetchedAt, sourceName]
      properties:
        regionId: { type: [string, 'null'] }
        group: { type: [string, 'null'] }
        fetchedAt: { $ref: './common.yaml#/components/schemas/NullableInstant' }
        sourceName: { type: [string, 'null'] }
    OutageWindow:
      allOf:
        - $ref: '#/components/schemas/OutageOrigin'
        - type: object
          required: [start, end, kind]
          properties:
            start: { $ref: './common.yaml#/components/schemas/Instant' }
            end: { $ref: './common.yaml#/components/schemas/Instant' }
            kind: { type: string, enum: [planned, possible] }
    GroupOutages:
      allOf:
        - $ref: '#/components/schemas/OutageOrigin'
        - type: object
          required: [notice, emergencyUntil, days, windows]
          properties:
            notice: { type: [string, 'null'], description: The operator's own words. }
            emergencyUntil: { $ref: './common.yaml#/components/schemas/NullableInstant' }
            days:
              description: Today and tomorrow in Kyiv; empty without a connected source.
              type: array
              items:
                type: object
                required: [date, status]
                properties:
                  date: { type: string, format: date }
                  status: { type: string, enum: [scheduled, noOutages, unpublished, emergency] }
            windows:
              description: Ordered by start and merged across midnight.
              type: array
              items: { $ref: '#/components/schemas/OutageWindow' }
    MarkedWindow:
      type: object
      additionalProperties: false
      required: [id, start, end]
      properties:
        id: { $ref: './common.yaml#/components/schemas/Uuid' }
        start: { $ref: './common.yaml#/components/schemas/Instant' }
        end: { $ref: './common.yaml#/components/schemas/Instant' }
    SiteOutages:
      allOf:
        - $ref: '#/components/schemas/GroupOutages'
        - type: object
          required: [region, groupNeedsConfirmation, markedWindows]
          properties:
            region:
              oneOf: [{ $ref: '#/components/schemas/Region' }, { type: 'null' }]
            groupNeedsConfirmation:
              description: The operator has changed its groups since this one was chosen.
              type: boolean
            markedWindows: { type: array, items: { $ref: '#/components/schemas/MarkedWindow' } }
