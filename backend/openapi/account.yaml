paths:
  /auth/login:
    post:
      operationId: signIn
      summary: Sign in with a login or an email
      description: Refusals are 401 INVALID_CREDENTIALS and 429 RATE_LIMITED.
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [login, password]
              properties:
                login:
                  description: Letter case and surrounding spaces are ignored.
                  type: string
                  minLength: 1
                  maxLength: 320
                password: { $ref: '#/components/schemas/Password' }
                deviceName: { type: string, maxLength: 100 }
            example: { login: name@example.com, password: example-password, deviceName: Pixel 8 }
      responses:
        '200': { $ref: '#/components/responses/Tokens' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /auth/refresh:
    post:
      operationId: refreshTokens
      summary: Exchange a refresh token for a new token pair
      description: |
        The request may be repeated until a token from one of its replies is used. A later repeat
        revokes the session. The refusal is 401 INVALID_REFRESH_TOKEN.
      x-access: public
      security: []
      requestBody: { $ref: '#/components/requestBodies/RefreshToken' }
      responses:
        '200': { $ref: '#/components/responses/Tokens' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /auth/logout:
    post:
      operationId: signOut
      summary: Revoke the session of a refresh token
      x-access: public
      security: []
      requestBody: { $ref: '#/components/requestBodies/RefreshToken' }
      responses:
        '204': { description: The session no longer exists. }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /me:
    get:
      operationId: getAccount
      summary: Get the signed-in user
      x-access: user
      responses:
        '200': { $ref: '#/components/responses/User' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /me/devices:
    get:
      operationId: listDevices
      summary: List signed-in devices, the calling one first
      x-access: user
      responses:
        '200':
          description: The devices.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/Device' } }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /me/devices/{deviceId}:
    delete:
      operationId: revokeDevice
      summary: Sign a device out
      x-access: user
      parameters:
        - name: deviceId
          in: path
          required: true
          schema: { $ref: './common.yaml#/components/schemas/Uuid' }
      responses:
        '204': { description: The device is signed out. }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /me/password:
    post:
      operationId: changePassword
      summary: Change the password and sign the other devices out
      description: Refusals are 422 PASSWORD_INCORRECT, 422 PASSWORD_LENGTH and 429 RATE_LIMITED.
      x-access: user
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [currentPassword, newPassword]
              properties:
                currentPassword: { $ref: '#/components/schemas/Password' }
                newPassword: { $ref: '#/components/schemas/Password' }
            example: { currentPassword: example-password, newPassword: another-password }
      responses:
        '204': { description: The password is changed. }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /me/deletion-request:
    post:
      operationId: requestDeletion
      summary: Schedule the erasure of the account
      description: Refusals are 422 PASSWORD_INCORRECT and 429 RATE_LIMITED.
      x-access: user
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [password]
              properties:
                password: { $ref: '#/components/schemas/Password' }
            example: { password: example-password }
      responses:
        '200': { $ref: '#/components/responses/User' }
        default: { $ref: './common.yaml#/components/responses/Error' }
    delete:
      operationId: cancelDeletion
      summary: Cancel the scheduled erasure
      x-access: user
      responses:
        '200': { $ref: '#/components/responses/User' }
        default: { $ref: './common.yaml#/components/responses/Error' }

components:
  requestBodies:
    RefreshToken:
      required: true
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [refreshToken]
            properties:
              refreshToken: { type: string, minLength: 1, maxLength: 512 }
          example: { refreshToken: example-token }

  responses:
    Tokens:
      description: A new token pair.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [accessToken, refreshToken]
            properties:
              accessToken: { type: string }
              refreshToken: { type: string }
    User:
      description: The signed-in user.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [id, login, email, name, createdAt, deletionScheduledFor]
            properties:
              id: { $ref: './common.yaml#/components/schemas/Uuid' }
              login: { type: string }
              email: { type: string }
              name: { type: string }
              createdAt: { $ref: './common.yaml#/components/schemas/Instant' }
              deletionScheduledFor: { $ref: './common.yaml#/components/schemas/NullableInstant' }

  schemas:
    Password: { type: string, minLength: 1, maxLength: 1024 }
    Device:
      type: object
      additionalProperties: false
      required: [id, deviceName, createdAt, lastUsedAt, current]
      properties:
        id: { $ref: './common.yaml#/components/schemas/Uuid' }
        deviceName: { type: [string, 'null'] }
        createdAt: { $ref: './common.yaml#/components/schemas/Instant' }
        lastUsedAt: { $ref: './common.yaml#/components/schemas/Instant' }
        current: { type: boolean }
