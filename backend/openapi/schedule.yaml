paths:
  /prices:
    get:
      operationId: listPrices
      summary: List the hourly prices of today and tomorrow in Kyiv time
      x-access: user
      parameters:
        - name: zone
          in: query
          required: true
          schema: { $ref: './sites.yaml#/components/schemas/PriceZone' }
          example: dayAhead
      responses:
        '200':
          description: The published hours in order; 23 to 25 a day. An unpublished hour is absent.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/PricePoint' } }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /sites/{siteId}/slots:
    get:
      operationId: listSlots
      summary: List the slots that end today or later
      x-access: siteMember
      parameters:
        - $ref: './common.yaml#/components/parameters/SiteId'
      responses:
        '200': { $ref: '#/components/responses/Slots' }
        default: { $ref: './common.yaml#/components/responses/Error' }
    post:
      operationId: createSlot
      summary: Add a user slot
      description: >-
        Trims or replaces the optimiser slots that it overlaps. Overlapping a user slot answers 409
        SLOT_OVERLAP. The other rules answer 422 ARBITRAGE_REQUIRED, POWER_RANGE, DURATION_RANGE,
        SLOT_IN_PAST or SLOT_TOO_FAR_AHEAD.
      x-access: siteController
      parameters:
        - $ref: './common.yaml#/components/parameters/SiteId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              allOf:
                - $ref: '#/components/schemas/SlotFields'
                - { type: object, required: [start, end, action] }
            example:
              start: '2027-01-12T00:00:00Z'
              end: '2027-01-12T02:00:00Z'
              action: charge
              powerKW: 2
      responses:
        '201': { $ref: '#/components/responses/Slot' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /sites/{siteId}/slots/{slotId}:
    patch:
      operationId: updateSlot
      summary: Edit a slot that has not started
      description: >-
        The rules of createSlot apply, and an optimiser slot becomes a user slot. A slot that has
        started answers 409 SLOT_STARTED.
      x-access: siteController
      parameters:
        - $ref: './common.yaml#/components/parameters/SiteId'
        - $ref: '#/components/parameters/SlotId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SlotFields' }
            example: { powerKW: 3 }
      responses:
        '200': { $ref: '#/components/responses/Slot' }
        default: { $ref: './common.yaml#/components/responses/Error' }
    delete:
      operationId: deleteSlot
      summary: Delete a slot that has not started
      x-access: siteController
      parameters:
        - $ref: './common.yaml#/components/parameters/SiteId'
        - $ref: '#/components/parameters/SlotId'
      responses:
        '204': { description: The slot is deleted. }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /sites/{siteId}/suggested-plan:
    get:
      operationId: getSuggestedPlan
      summary: Read the optimiser's plan
      description: A missing or stale plan is recalculated by a job; ask again while it is pending.
      x-access: siteMember
      parameters:
        - $ref: './common.yaml#/components/parameters/SiteId'
      responses:
        '200':
          description: The plan, or why there is none.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Suggestion' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /sites/{siteId}/suggested-plan/accept:
    post:
      operationId: acceptSuggestedPlan
      summary: Replace the future optimiser slots with the plan's
      description: A plan that no longer fits the site answers 409 PLAN_STALE and is recalculated.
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
              required: [planId]
              properties:
                planId: { $ref: './common.yaml#/components/schemas/Uuid' }
            example: { planId: 5b0f6f0e-8a0b-4a52-9c55-0d6f3c1e7a11 }
      responses:
        '200': { $ref: '#/components/responses/Slots' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /sites/{siteId}/plan-settings:
    patch:
      operationId: updatePlanSettings
      summary: Set the price zone or automatic acceptance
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
              properties:
                priceZone: { $ref: './sites.yaml#/components/schemas/PriceZone' }
                autoAcceptPlan: { type: boolean }
            example: { priceZone: twoZone }
      responses:
        '200':
          description: The updated site.
          content:
            application/json:
              schema: { $ref: './sites.yaml#/components/schemas/Site' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /gateway/slot-results:
    post:
      operationId: uploadSlotResults
      summary: Report slots that have started or ended
      description: Repeated results and results for unknown slots are ignored.
      x-access: gateway
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [results]
              properties:
                results:
                  type: array
                  maxItems: 100
                  items: { $ref: '#/components/schemas/SlotResult' }
            example:
              results:
                - slotId: 5b0f6f0e-8a0b-4a52-9c55-0d6f3c1e7a12
                  status: done
                  energyKWh: 3.9
                  reason: null
                  ts: '2027-01-12T02:00:00Z'
      responses:
        '204': { description: The results are stored. }
        default: { $ref: './common.yaml#/components/responses/Error' }

components:
  parameters:
    SlotId:
      name: slotId
      in: path
      required: true
      schema: { $ref: './common.yaml#/components/schemas/Uuid' }

  responses:
    Slot:
      description: The saved slot.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ScheduleSlot' }
    Slots:
      description: The site's slots that end today or later, in order of start.
      content:
        application/json:
          schema: { type: array, items: { $ref: '#/components/schemas/ScheduleSlot' } }

  schemas:
    SlotAction: { type: string, enum: [charge, discharge, idle] }
    PricePoint:
      type: object
      additionalProperties: false
      required: [zone, start, priceUahPerMWh]
      properties:
        zone: { $ref: './sites.yaml#/components/schemas/PriceZone' }
        start: { $ref: './common.yaml#/components/schemas/Instant' }
        priceUahPerMWh: { type: number }
    SlotFields:
      type: object
      additionalProperties: false
      minProperties: 1
      properties:
        start: { $ref: './common.yaml#/components/schemas/Instant' }
        end: { $ref: './common.yaml#/components/schemas/Instant' }
        action: { $ref: '#/components/schemas/SlotAction' }
        powerKW: { type: [number, 'null'], description: Stored as 0 for an idle slot. }
    ScheduleSlot:
      type: object
      additionalProperties: false
      required:
        [id, siteId, start, end, action, powerKW, origin, status, energyKWh, message, planReason]
      properties:
        id: { $ref: './common.yaml#/components/schemas/Uuid' }
        siteId: { $ref: './common.yaml#/components/schemas/Uuid' }
        start: { $ref: './common.yaml#/components/schemas/Instant' }
        end: { $ref: './common.yaml#/components/schemas/Instant' }
        action: { $ref: '#/components/schemas/SlotAction' }
        powerKW: { type: number }
        origin: { type: string, enum: [user, optimiser] }
        status: { type: string, enum: [planned, running, done, failed, skipped] }
        energyKWh: { type: [number, 'null'], description: Measured in the slot's direction. }
        message:
          type: [string, 'null']
          description: The code of the result's reason, such as GRID_OFFLINE or NOT_REPORTED.
        planReason: { $ref: '#/components/schemas/PlanReason' }
        expectedFlows: { $ref: '#/components/schemas/ExpectedFlows' }
    ExpectedFlows:
      description: >-
        The energy that a slot is forecast to move, in parts that lie inside one hour. Null or
        absent without a forecast.
      type: [array, 'null']
      items:
        type: object
        additionalProperties: false
        required: [start, end, energyKWh]
        properties:
          start: { $ref: './common.yaml#/components/schemas/Instant' }
          end: { $ref: './common.yaml#/components/schemas/Instant' }
          energyKWh: { type: number }
    PlanReason:
      description: Why the optimiser chose a slot; null for a user slot.
      type: [object, 'null']
      additionalProperties: false
      required: [code, params]
      properties:
        code: { $ref: './common.yaml#/components/schemas/Code' }
        params:
          type: object
          required: [priceUahPerKWh]
          properties:
            priceUahPerKWh: { type: number }
            outageStart: { $ref: './common.yaml#/components/schemas/Instant' }
    SlotResult:
      type: object
      required: [slotId, status, ts]
      properties:
        slotId: { $ref: './common.yaml#/components/schemas/Uuid' }
        status: { type: string, enum: [running, done, failed, skipped] }
        energyKWh: { type: [number, 'null'], minimum: 0, maximum: 100000 }
        reason: { type: [string, 'null'], pattern: '^[A-Z][A-Z0-9_]{0,63}$' }
        ts: { $ref: './common.yaml#/components/schemas/Instant' }
    Suggestion:
      type: object
      additionalProperties: false
      required: [status, reason, plan]
      properties:
        status: { type: string, enum: [ready, pending, unavailable] }
        reason:
          type: [string, 'null']
          description: SITE_OFFLINE, SOC_UNKNOWN or PRICES_UNPUBLISHED while unavailable.
        plan: { $ref: '#/components/schemas/SuggestedPlan' }
    SuggestedPlan:
      type: [object, 'null']
      additionalProperties: false
      required: [id, createdAt, isAccepted, savingUah, slots, socCurve, reserveShortfalls]
      properties:
        id: { $ref: './common.yaml#/components/schemas/Uuid' }
        createdAt: { $ref: './common.yaml#/components/schemas/Instant' }
        isAccepted: { type: boolean, description: The schedule already holds exactly these slots. }
        savingUah: { type: number }
        slots:
          type: array
          items:
            type: object
            required: [start, end, action, powerKW, planReason, expectedFlows]
            properties:
              start: { $ref: './common.yaml#/components/schemas/Instant' }
              end: { $ref: './common.yaml#/components/schemas/Instant' }
              action: { $ref: '#/components/schemas/SlotAction' }
              powerKW: { type: number }
              planReason: { $ref: '#/components/schemas/PlanReason' }
              expectedFlows: { $ref: '#/components/schemas/ExpectedFlows' }
        socCurve:
          type: array
          items:
            type: object
            required: [ts, socPct]
            properties:
              ts: { $ref: './common.yaml#/components/schemas/Instant' }
              socPct: { type: number }
        reserveShortfalls:
          description: The planned outages that begin with less charge than they need.
          type: array
          items:
            type: object
            required: [start, end, socPct, targetSocPct]
            properties:
              start: { $ref: './common.yaml#/components/schemas/Instant' }
              end: { $ref: './common.yaml#/components/schemas/Instant' }
              socPct: { type: number }
              targetSocPct: { type: number }
