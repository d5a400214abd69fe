paths:
  /health/live:
    get:
      operationId: getLiveness
      summary: Check that the process answers
      x-access: public
      security: []
      responses:
        '200': { $ref: '#/components/responses/Healthy' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /health/ready:
    get:
      operationId: getReadiness
      summary: Check that the process reaches the database
      description: Answers 503 while the database is unavailable.
      x-access: public
      security: []
      responses:
        '200': { $ref: '#/components/responses/Healthy' }
        default: { $ref: './common.yaml#/components/responses/Error' }

components:
  responses:
    Healthy:
      description: The check passed.
      content:
        application/json:
          schema:
            type: object
            required: [status]
            properties:
              status: { type: string, enum: [ok] }
