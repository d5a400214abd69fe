paths:
  /sites:
    get:
      operationId: listSites
      summary: List the caller's sites by name
      x-access: user
      responses:
        '200':
          description: The sites.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/Site' } }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /sites/{siteId}/members:
    get:
      operationId: listMembers
      summary: List the users who can view or control the site
      x-access: siteOwner
      parameters:
        - $ref: './common.yaml#/components/parameters/SiteId'
      responses:
        '200':
          description: Owners, then operators, then viewers.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/Member' } }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /sites/{siteId}/members/{userId}:
    delete:
      operationId: removeMember
      summary: Remove a user's access to the site
      description: Removing the only owner answers 409 LAST_OWNER.
      x-access: siteOwner
      parameters:
        - $ref: './common.yaml#/components/parameters/SiteId'
        - name: userId
          in: path
          required: true
          schema: { $ref: './common.yaml#/components/schemas/Uuid' }
      responses:
        '204': { description: The user has lost access. }
        default: { $ref: './common.yaml#/components/responses/Error' }

components:
  schemas:
    Role: { type: string, enum: [owner, operator, viewer] }
    PriceZone: { type: string, enum: [dayAhead, fixed, twoZone, threeZone] }
    TemperatureThresholds:
      description: Levels per condition, in °C (`fastRise` in °C per minute).
      type: object
      additionalProperties:
        type: object
        required: [trigger, clear]
        properties:
          trigger: { type: number }
          clear: { type: number }
    Site:
      type: object
      additionalProperties: false
      required:
        - id
        - name
        - role
        - capacityKWh
        - maxPowerKW
        - timezone
        - regionId
        - outageGroup
        - chargeBeforeOutages
        - priceZone
        - autoAcceptPlan
        - exportAllowed
        - gridImportLimitKW
        - chemistry
        - temperatureThresholds
      properties:
        id: { $ref: './common.yaml#/components/schemas/Uuid' }
        name: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        capacityKWh: { type: number }
        maxPowerKW: { type: number }
        timezone: { type: string }
        regionId: { type: [string, 'null'] }
        outageGroup: { type: [string, 'null'] }
        chargeBeforeOutages: { type: boolean }
        priceZone: { $ref: '#/components/schemas/PriceZone' }
        autoAcceptPlan: { type: boolean }
        exportAllowed: { type: boolean }
        gridImportLimitKW: { type: [number, 'null'] }
        chemistry: { type: string, enum: [lfp, nmc] }
        temperatureThresholds: { $ref: '#/components/schemas/TemperatureThresholds' }
    Member:
      type: object
      additionalProperties: false
      required: [userId, name, email, role]
      properties:
        userId: { $ref: './common.yaml#/components/schemas/Uuid' }
        name: { type: string }
        email: { type: string }
        role: { $ref: '#/components/schemas/Role' }
