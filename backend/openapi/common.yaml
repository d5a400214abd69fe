components:
  parameters:
    SiteId:
      name: siteId
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Uuid' }

  responses:
    Error:
      description: The request was refused or failed.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [error]
            properties:
              error:
                type: object
                additionalProperties: false
                required: [code, message, details]
                properties:
                  code: { $ref: '#/components/schemas/Code' }
                  message: { type: string, description: Technical English; not for display. }
                  details: { type: object }

  schemas:
    Uuid:
      type: string
      # The `uuid` format also admits a "urn:uuid:" prefix, which PostgreSQL rejects.
      pattern: '^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$'
    Instant:
      type: string
      format: date-time
      # The format also admits leap seconds, offsets and years that Date or PostgreSQL rejects.
      pattern: &instantPattern '^[1-8]\d{3}-\d\d-\d\dT\d\d:\d\d:[0-5]\d(\.\d{1,9})?(Z|[+-](0\d|1[0-4]):\d\d)$'
    NullableInstant: { type: [string, 'null'], format: date-time, pattern: *instantPattern }
    Code: { type: string, pattern: '^[A-Z][A-Z0-9_]{0,63}$' }
    Mode: { type: string, enum: [manual, selfConsumption, arbitrage, backupReserve] }
