paths:
  /gateway/config:
    get:
      operationId: getGatewayConfig
      summary: Get the configuration of the key's site
      x-access: gateway
      responses:
        '200':
          description: The configuration.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [serverTime, config]
                properties:
                  serverTime: { $ref: './common.yaml#/components/schemas/Instant' }
                  config: { $ref: '#/components/schemas/GatewayConfig' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /gateway/updates:
    get:
      operationId: waitForGatewayUpdates
      summary: Wait up to 25 s for a command or a new configuration
      description: A pending command is delivered again until it is resolved or expires.
      x-access: gateway
      parameters:
        - name: configVersion
          in: query
          description: The version that the gateway holds; 0 if it has none.
          schema: { type: integer, minimum: 0, default: 0 }
      responses:
        '200':
          description: Both `command` and `config` are null if nothing happened.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [serverTime, command, config]
                properties:
                  serverTime: { $ref: './common.yaml#/components/schemas/Instant' }
                  command:
                    oneOf: [{ $ref: '#/components/schemas/DeliveredCommand' }, { type: 'null' }]
                  config:
                    oneOf: [{ $ref: '#/components/schemas/GatewayConfig' }, { type: 'null' }]
        default: { $ref: './common.yaml#/components/responses/Error' }

  /gateway/commands/{commandId}/result:
    post:
      operationId: recordCommandResult
      summary: Report the result of a command
      description: The first result is final; a repeated one changes nothing.
      x-access: gateway
      parameters:
        - $ref: './commands.yaml#/components/parameters/CommandId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [status]
              properties:
                status: { type: string, enum: [confirmed, rejected] }
                reason:
                  oneOf: [{ $ref: './common.yaml#/components/schemas/Code' }, { type: 'null' }]
                reasonParams:
                  type: [object, 'null']
                  maxProperties: 20
                  additionalProperties:
                    anyOf:
                      - { type: string, maxLength: 200 }
                      - { type: number }
                      - { type: [boolean, 'null'] }
            example: { status: rejected, reason: SOC_AT_MAXIMUM, reasonParams: { socMax: 90 } }
      responses:
        '204': { description: The result is recorded. }
        default: { $ref: './common.yaml#/components/responses/Error' }

components:
  schemas:
    DeliveredCommand:
      allOf:
        - $ref: './commands.yaml#/components/schemas/Command'
        - type: object
          required: [remainingMs]
          properties:
            remainingMs: { type: number, description: The time left to start the command. }
    GatewayConfig:
      type: object
      additionalProperties: false
      required: [version, site, slots, outages]
      properties:
        version: { type: integer }
        site:
          type: object
          additionalProperties: false
          required:
            - id
            - name
            - capacityKWh
            - maxPowerKW
            - timezone
            - exportAllowed
            - gridImportLimitKW
            - temperatureThresholds
          properties:
            id: { $ref: './common.yaml#/components/schemas/Uuid' }
            name: { type: string }
            capacityKWh: { type: number }
            maxPowerKW: { type: number }
            timezone: { type: string }
            exportAllowed: { type: boolean }
            gridImportLimitKW: { type: [number, 'null'] }
            temperatureThresholds:
              $ref: './sites.yaml#/components/schemas/TemperatureThresholds'
        slots:
          type: array
          items:
            type: object
            required: [id, start, end, action, powerKW, origin]
            properties:
              id: { $ref: './common.yaml#/components/schemas/Uuid' }
              start: { $ref: './common.yaml#/components/schemas/Instant' }
              end: { $ref: './common.yaml#/components/schemas/Instant' }
              action: { type: string, enum: [charge, discharge, idle] }
              powerKW: { type: [number, 'null'] }
              origin: { type: string, enum: [user, optimiser] }
        outages:
          type: object
          required: [chargeBeforeOutages, emergencyUntil, windows, loadProfileKW]
          properties:
            chargeBeforeOutages: { type: boolean }
            emergencyUntil: { $ref: './common.yaml#/components/schemas/NullableInstant' }
            windows:
              type: array
              items:
                type: object
                required: [start, end]
                properties:
                  start: { $ref: './common.yaml#/components/schemas/Instant' }
                  end: { $ref: './common.yaml#/components/schemas/Instant' }
            loadProfileKW:
              description: Mean load by local hour.
              type: [array, 'null']
              minItems: 24
              maxItems: 24
              items: { type: number }
