paths:
  /gateway/telemetry:
    post:
      operationId: uploadSamples
      summary: Upload live or buffered samples
      description: >-
        Idempotent; `ts` identifies a sample. An invalid field is stored as null. A sample whose
        `ts` is invalid, over 30 days old or over a minute ahead is discarded. Neither fails the
        request.
      x-access: gateway
      x-sanitized: true
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [samples]
              properties:
                samples:
                  type: array
                  minItems: 1
                  maxItems: 500
                  items:
                    type: object
                    description: The fields of Telemetry, without `siteId` and `online`.
            example:
              samples:
                - { ts: '2026-01-15T10:00:00.000Z', socPct: 72, powerKW: 3, tempC: 27.4 }
      responses:
        '204': { description: The samples are stored. }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /sites/{siteId}/telemetry:
    get:
      operationId: getTelemetry
      summary: Read the latest sample
      x-access: siteMember
      parameters:
        - $ref: './common.yaml#/components/parameters/SiteId'
      responses:
        '200':
          description: The latest sample. Its fields are null if the site has never reported.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Telemetry' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /sites/{siteId}/history:
    get:
      operationId: getHistory
      summary: Read temperature, SOC, power and outage time over a range that ends now
      x-access: siteMember
      parameters:
        - $ref: './common.yaml#/components/parameters/SiteId'
        - name: range
          in: query
          required: true
          schema: { $ref: '#/components/schemas/HistoryRange' }
          example: 24h
      responses:
        '200':
          description: The buckets that have samples, oldest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/History' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /sites/{siteId}/energy:
    get:
      operationId: listDailyEnergy
      summary: List battery energy, outage time and state of health per day
      x-access: siteMember
      parameters:
        - $ref: './common.yaml#/components/parameters/SiteId'
        - name: days
          in: query
          description: Number of days in the site's time zone, ending with today.
          schema: { type: integer, minimum: 1, maximum: 397, default: 30 }
      responses:
        '200':
          description: The days that have samples, oldest first.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/DailyEnergy' } }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /sites/{siteId}/load-profile:
    get:
      operationId: getLoadProfile
      summary: Read the mean load of the last 14 days by local hour
      x-access: siteMember
      parameters:
        - $ref: './common.yaml#/components/parameters/SiteId'
      responses:
        '200':
          description: The profile is null until each hour of the day has a reading.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [loadProfileKW]
                properties:
                  loadProfileKW:
                    type: [array, 'null']
                    minItems: 24
                    maxItems: 24
                    items: { type: number, minimum: 0 }
        default: { $ref: './common.yaml#/components/responses/Error' }

components:
  schemas:
    Reading: { type: [number, 'null'], description: Null when missing or invalid. }
    NullableMode:
      type: [string, 'null']
      enum: [manual, selfConsumption, arbitrage, backupReserve, null]
    HistoryRange: { type: string, enum: [1h, 24h, 7d, 30d] }

    Telemetry:
      type: object
      description: Positive current and power mean charging. `ts` is the time of the device read.
      additionalProperties: false
      required:
        - siteId
        - online
        - ts
        - socPct
        - voltageV
        - currentA
        - tempC
        - powerKW
        - mode
        - socMin
        - socMax
        - gridOnline
        - gridChangedAt
        - loadPowerKW
        - cutoffSocPct
        - sohPct
        - cellTempMinC
        - cellTempMaxC
        - inverterTempC
        - chargeLimitKW
        - dischargeLimitKW
        - controlState
        - temperatureConditions
        - runningAction
      properties:
        siteId: { $ref: './common.yaml#/components/schemas/Uuid' }
        online: { type: boolean, description: The latest sample is at most five minutes old. }
        ts: { $ref: './common.yaml#/components/schemas/NullableInstant' }
        socPct: { $ref: '#/components/schemas/Reading' }
        voltageV: { $ref: '#/components/schemas/Reading' }
        currentA: { $ref: '#/components/schemas/Reading' }
        tempC: { $ref: '#/components/schemas/Reading' }
        powerKW: { $ref: '#/components/schemas/Reading' }
        mode: { $ref: '#/components/schemas/NullableMode' }
        socMin: { type: [integer, 'null'] }
        socMax: { type: [integer, 'null'] }
        rechargeSocPct:
          type: [integer, 'null']
          description: The SOC that the gateway will restore after an outage; null if none is due.
        gridOnline: { type: [boolean, 'null'] }
        gridChangedAt: { $ref: './common.yaml#/components/schemas/NullableInstant' }
        loadPowerKW: { $ref: '#/components/schemas/Reading' }
        cutoffSocPct: { $ref: '#/components/schemas/Reading' }
        sohPct: { $ref: '#/components/schemas/Reading' }
        cellTempMinC: { $ref: '#/components/schemas/Reading' }
        cellTempMaxC: { $ref: '#/components/schemas/Reading' }
        inverterTempC: { $ref: '#/components/schemas/Reading' }
        chargeLimitKW: { $ref: '#/components/schemas/Reading' }
        dischargeLimitKW: { $ref: '#/components/schemas/Reading' }
        controlState: { type: [string, 'null'], enum: [enabled, monitoringOnly, conflict, null] }
        temperatureConditions:
          type: array
          description: The keys of the site's thresholds that are active, and `sensorLost`.
          items: { type: string }
        runningAction: { $ref: '#/components/schemas/RunningAction' }

    RunningAction:
      type: [object, 'null']
      additionalProperties: false
      required: [type, origin, powerKW, startedAt, endsAt, priorMode, suspendedReason]
      properties:
        type: { type: string, enum: [charge, discharge, idle] }
        origin:
          type: string
          enum: [manual, userSlot, optimiserSlot, outagePrecharge, outageRecharge, backupReserve]
        powerKW: { type: [number, 'null'] }
        startedAt: { $ref: './common.yaml#/components/schemas/NullableInstant' }
        endsAt: { $ref: './common.yaml#/components/schemas/NullableInstant' }
        priorMode: { $ref: '#/components/schemas/NullableMode' }
        suspendedReason: { type: [string, 'null'] }

    History:
      type: object
      additionalProperties: false
      required: [range, start, end, bucketSeconds, points]
      properties:
        range: { $ref: '#/components/schemas/HistoryRange' }
        start: { $ref: './common.yaml#/components/schemas/Instant' }
        end: { $ref: './common.yaml#/components/schemas/Instant' }
        bucketSeconds: { type: integer }
        points: { type: array, maxItems: 400, items: { $ref: '#/components/schemas/HistoryPoint' } }

    HistoryPoint:
      type: object
      description: >-
        Means and extremes of the bucket that starts at `ts`. The temperature extremes are those of
        the coldest and the hottest cell.
      additionalProperties: false
      required:
        - ts
        - tempC
        - tempMinC
        - tempMaxC
        - socPct
        - socMinPct
        - socMaxPct
        - powerKW
        - powerMinKW
        - powerMaxKW
        - loadPowerKW
        - outageSeconds
      properties:
        ts: { $ref: './common.yaml#/components/schemas/Instant' }
        tempC: { $ref: '#/components/schemas/Reading' }
        tempMinC: { $ref: '#/components/schemas/Reading' }
        tempMaxC: { $ref: '#/components/schemas/Reading' }
        socPct: { $ref: '#/components/schemas/Reading' }
        socMinPct: { $ref: '#/components/schemas/Reading' }
        socMaxPct: { $ref: '#/components/schemas/Reading' }
        powerKW: { $ref: '#/components/schemas/Reading' }
        powerMinKW: { $ref: '#/components/schemas/Reading' }
        powerMaxKW: { $ref: '#/components/schemas/Reading' }
        loadPowerKW: { $ref: '#/components/schemas/Reading' }
        outageSeconds: { type: integer, minimum: 0 }

    DailyEnergy:
      type: object
      description: Energy is measured at the battery's terminals.
      additionalProperties: false
      required: [date, chargedKWh, dischargedKWh, outageSeconds, sohPct]
      properties:
        date: { type: string, format: date }
        chargedKWh: { type: number, minimum: 0 }
        dischargedKWh: { type: number, minimum: 0 }
        outageSeconds: { type: integer, minimum: 0 }
        sohPct: { $ref: '#/components/schemas/Reading' }
