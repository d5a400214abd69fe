paths:
  /sites/{siteId}/commands:
    get:
      operationId: listCommands
      summary: List the site's commands, newest first
      x-access: siteMember
      parameters:
        - $ref: './common.yaml#/components/parameters/SiteId'
        - name: cursor
          in: query
          description: The `nextCursor` of the previous page.
          schema: { $ref: './common.yaml#/components/schemas/Uuid' }
        - name: limit
          in: query
          schema: { type: integer, minimum: 1, maximum: 100, default: 30 }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Command' } }
                  nextCursor: { type: [string, 'null'] }
        default: { $ref: './common.yaml#/components/responses/Error' }
    post:
      operationId: createCommand
      summary: Send a command to the site's gateway
      description: |
        Refusals are 409 COMMAND_PENDING, 409 COMMAND_ID_CONFLICT, 422 COMMAND_EXPIRED, and 422 with
        the code of the violated rule.
      x-access: siteController
      parameters:
        - $ref: './common.yaml#/components/parameters/SiteId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CommandRequest' }
            example:
              id: 7b0c1f0e-5a53-4a0c-9d55-0c6f3f6f2a11
              type: charge
              powerKW: 3
              durationMin: 30
      responses:
        '200':
          description: The id was used before; this is the current state of that command.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Command' }
        '202': { $ref: '#/components/responses/Command' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /commands/{commandId}:
    get:
      operationId: getCommand
      summary: Get a command of one of the caller's sites
      x-access: user
      parameters:
        - $ref: '#/components/parameters/CommandId'
      responses:
        '200': { $ref: '#/components/responses/Command' }
        default: { $ref: './common.yaml#/components/responses/Error' }

components:
  parameters:
    CommandId:
      name: commandId
      in: path
      required: true
      schema: { $ref: './common.yaml#/components/schemas/Uuid' }

  responses:
    Command:
      description: The command.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Command' }

  schemas:
    CommandType: { type: string, enum: [charge, discharge, idle, setMode, setLimits] }
    CommandRequest:
      description: Parameters that the type does not use are ignored.
      type: object
      additionalProperties: false
      required: [id, type]
      properties:
        id: { $ref: './common.yaml#/components/schemas/Uuid' }
        type: { $ref: '#/components/schemas/CommandType' }
        powerKW: { type: [number, 'null'] }
        durationMin: { type: [integer, 'null'] }
        mode: { type: [string, 'null'] }
        socMin: { type: [integer, 'null'] }
        socMax: { type: [integer, 'null'] }
        expiresAt:
          description: In server time. The default and the cap are 20 s after receipt.
          $ref: './common.yaml#/components/schemas/Instant'
    Command:
      type: object
      required:
        - id
        - siteId
        - type
        - powerKW
        - durationMin
        - mode
        - socMin
        - socMax
        - status
        - reason
        - reasonParams
        - createdAt
        - createdBy
        - expiresAt
        - resolvedAt
        - confirmedLate
      properties:
        id: { $ref: './common.yaml#/components/schemas/Uuid' }
        siteId: { $ref: './common.yaml#/components/schemas/Uuid' }
        type: { $ref: '#/components/schemas/CommandType' }
        status: { type: string, enum: [pending, confirmed, rejected, timedOut] }
        powerKW: { type: [number, 'null'] }
        durationMin: { type: [integer, 'null'] }
        mode:
          oneOf: [{ $ref: './common.yaml#/components/schemas/Mode' }, { type: 'null' }]
        socMin: { type: [integer, 'null'] }
        socMax: { type: [integer, 'null'] }
        reason: { type: [string, 'null'], description: The code of a rejection. }
        reasonParams: { type: [object, 'null'] }
        createdAt: { $ref: './common.yaml#/components/schemas/Instant' }
        createdBy:
          description: Null once the author's account is erased.
          type: [object, 'null']
          required: [id, name]
          properties:
            id: { $ref: './common.yaml#/components/schemas/Uuid' }
            name: { type: string }
        expiresAt: { $ref: './common.yaml#/components/schemas/Instant' }
        resolvedAt: { $ref: './common.yaml#/components/schemas/NullableInstant' }
        confirmedLate:
          description: The command started in time, but its confirmation came after `expiresAt`.
          type: boolean
