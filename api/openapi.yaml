openapi: 3.1.0
info:
  title: Clearfathom API
  version: 1.0.0
paths:
  /account:
    get:
      operationId: getProfile
      tags:
      - account
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
    patch:
      operationId: updateProfile
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedProfileUpdateRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
    delete:
      operationId: deleteAccount
      description: Delete the profile with its surveys, photos, passkeys and sessions.
      tags:
      - account
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
  /account/export:
    get:
      operationId: exportSurveys
      tags:
      - account
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/zip:
              schema:
                type: string
                format: binary
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
  /account/passkeys:
    get:
      operationId: listPasskeys
      tags:
      - account
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Passkey'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
  /account/passkeys/{id}:
    delete:
      operationId: deletePasskey
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - account
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
  /auth/email/start:
    post:
      operationId: sendEmailCode
      description: Send a sign-in code. Known and unknown addresses get the same response.
      parameters:
      - in: header
        name: Accept-Language
        schema:
          type: string
        description: 'The message''s language: en (the default), es, fr or id.'
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailStartRequest'
        required: true
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
  /auth/email/verify:
    post:
      operationId: verifyEmailCode
      description: Exchange a code for a session. The first sign-in creates the profile.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailVerifyRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignIn'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
  /auth/passkey/options:
    post:
      operationId: createPasskeyOptions
      description: Start a ceremony. Registration needs a bearer token; authentication
        ignores it.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasskeyCeremonyRequest'
        required: true
      security:
      - bearerAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PasskeyOptions'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
  /auth/passkey/verify:
    post:
      operationId: verifyPasskey
      description: Finish a ceremony. Registration returns a Passkey, and authentication
        a SignIn.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasskeyVerifyRequest'
        required: true
      security:
      - bearerAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PasskeyVerifyResult'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
  /auth/refresh:
    post:
      operationId: refreshSession
      description: Rotate the refresh token. Until its successor is used, a replay
        returns the same one.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
  /auth/signout:
    post:
      operationId: revokeSession
      description: Revoke the session's refresh and access tokens.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
  /health:
    get:
      operationId: getHealth
      description: Report which services are reachable. Uploads work without Redis,
        so it stays 200.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
  /impact:
    get:
      operationId: getImpact
      description: Return the caller's totals and the global totals, over submitted
        surveys.
      tags:
      - impact
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Impact'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
  /surveys:
    get:
      operationId: listSurveyChanges
      description: List the caller's submitted and deleted surveys since cursor, 100
        to a page.
      parameters:
      - in: query
        name: cursor
        schema:
          type: integer
          minimum: 0
          default: 0
        description: The nextCursor of the previous response.
      tags:
      - surveys
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SurveyChanges'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
  /surveys/{id}:
    put:
      operationId: putSurvey
      description: Create or replace a survey. An older revision changes nothing;
        a deleted id gives 410.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - surveys
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SurveyRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Survey'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
    delete:
      operationId: deleteSurvey
      description: Delete a survey and its photos. Answers 204 for any id.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - surveys
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
  /surveys/{id}/photos/{photoId}:
    get:
      operationId: downloadPhoto
      description: Download one of the caller's photos, or its thumbnail.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: photoId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: size
        schema:
          enum:
          - full
          - thumbnail
          type: string
          default: full
          minLength: 1
      tags:
      - surveys
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
    post:
      operationId: uploadPhoto
      description: Upload a photo that the survey lists in photoIds. A resend returns
        the same remoteId.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: photoId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - surveys
      requestBody:
        content:
          image/jpeg:
            schema:
              type: string
              format: binary
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PhotoUpload'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
  /taxa:
    get:
      operationId: searchTaxa
      description: Search common and scientific names. An empty q gives the short
        list for offline use.
      parameters:
      - in: query
        name: q
        schema:
          type: string
          default: ''
          maxLength: 120
      tags:
      - taxa
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Taxon'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
components:
  schemas:
    AssertionRequest:
      type: object
      properties:
        clientDataJSON:
          type: string
          contentEncoding: base64url
        authenticatorData:
          type: string
          contentEncoding: base64url
        signature:
          type: string
          contentEncoding: base64url
      required:
      - authenticatorData
      - clientDataJSON
      - signature
    AttestationRequest:
      type: object
      properties:
        clientDataJSON:
          type: string
          contentEncoding: base64url
        attestationObject:
          type: string
          contentEncoding: base64url
      required:
      - attestationObject
      - clientDataJSON
    AuthenticationCeremony:
      type: object
      properties:
        ceremony:
          type: string
          const: authentication
        options:
          $ref: '#/components/schemas/AuthenticationOptions'
      required:
      - ceremony
      - options
    AuthenticationCredentialRequest:
      type: object
      properties:
        id:
          type: string
          minLength: 1
        rawId:
          type: string
          contentEncoding: base64url
        type:
          type: string
          const: public-key
        response:
          $ref: '#/components/schemas/AssertionRequest'
      required:
      - id
      - rawId
      - response
      - type
    AuthenticationOptions:
      type: object
      properties:
        rpId:
          type: string
        challenge:
          type: string
          contentEncoding: base64url
        timeout:
          type: integer
        userVerification:
          type: string
          const: required
      required:
      - challenge
      - rpId
      - timeout
      - userVerification
    AuthenticatorSelection:
      type: object
      properties:
        residentKey:
          type: string
          const: required
        requireResidentKey:
          type: boolean
        userVerification:
          type: string
          const: required
      required:
      - requireResidentKey
      - residentKey
      - userVerification
    Ceremony:
      enum:
      - registration
      - authentication
      type: string
    CountryCode:
      enum:
      - AD
      - AE
      - AF
      - AG
      - AI
      - AL
      - AM
      - AO
      - AQ
      - AR
      - AS
      - AT
      - AU
      - AW
      - AX
      - AZ
      - BA
      - BB
      - BD
      - BE
      - BF
      - BG
      - BH
      - BI
      - BJ
      - BL
      - BM
      - BN
      - BO
      - BQ
      - BR
      - BS
      - BT
      - BV
      - BW
      - BY
      - BZ
      - CA
      - CC
      - CD
      - CF
      - CG
      - CH
      - CI
      - CK
      - CL
      - CM
      - CN
      - CO
      - CR
      - CU
      - CV
      - CW
      - CX
      - CY
      - CZ
      - DE
      - DJ
      - DK
      - DM
      - DO
      - DZ
      - EC
      - EE
      - EG
      - EH
      - ER
      - ES
      - ET
      - FI
      - FJ
      - FK
      - FM
      - FO
      - FR
      - GA
      - GB
      - GD
      - GE
      - GF
      - GG
      - GH
      - GI
      - GL
      - GM
      - GN
      - GP
      - GQ
      - GR
      - GS
      - GT
      - GU
      - GW
      - GY
      - HK
      - HM
      - HN
      - HR
      - HT
      - HU
      - ID
      - IE
      - IL
      - IM
      - IN
      - IO
      - IQ
      - IR
      - IS
      - IT
      - JE
      - JM
      - JO
      - JP
      - KE
      - KG
      - KH
      - KI
      - KM
      - KN
      - KP
      - KR
      - KW
      - KY
      - KZ
      - LA
      - LB
      - LC
      - LI
      - LK
      - LR
      - LS
      - LT
      - LU
      - LV
      - LY
      - MA
      - MC
      - MD
      - ME
      - MF
      - MG
      - MH
      - MK
      - ML
      - MM
      - MN
      - MO
      - MP
      - MQ
      - MR
      - MS
      - MT
      - MU
      - MV
      - MW
      - MX
      - MY
      - MZ
      - NA
      - NC
      - NE
      - NF
      - NG
      - NI
      - NL
      - 'NO'
      - NP
      - NR
      - NU
      - NZ
      - OM
      - PA
      - PE
      - PF
      - PG
      - PH
      - PK
      - PL
      - PM
      - PN
      - PR
      - PS
      - PT
      - PW
      - PY
      - QA
      - RE
      - RO
      - RS
      - RU
      - RW
      - SA
      - SB
      - SC
      - SD
      - SE
      - SG
      - SH
      - SI
      - SJ
      - SK
      - SL
      - SM
      - SN
      - SO
      - SR
      - SS
      - ST
      - SV
      - SX
      - SY
      - SZ
      - TC
      - TD
      - TF
      - TG
      - TH
      - TJ
      - TK
      - TL
      - TM
      - TN
      - TO
      - TR
      - TT
      - TV
      - TW
      - TZ
      - UA
      - UG
      - UM
      - US
      - UY
      - UZ
      - VA
      - VC
      - VE
      - VG
      - VI
      - VN
      - VU
      - WF
      - WS
      - YE
      - YT
      - ZA
      - ZM
      - ZW
      type: string
    DebrisCount:
      type: object
      properties:
        itemTypeId:
          $ref: '#/components/schemas/ItemTypeId'
        count:
          type: integer
          maximum: 10000
          minimum: 0
        otherLabel:
          type:
          - string
          - 'null'
          description: Required for other_item, and null for every other item type.
          maxLength: 120
      required:
      - count
      - itemTypeId
      - otherLabel
    DebrisCountRequest:
      type: object
      properties:
        itemTypeId:
          $ref: '#/components/schemas/ItemTypeId'
        count:
          type: integer
          maximum: 10000
          minimum: 0
        otherLabel:
          type:
          - string
          - 'null'
          description: Required for other_item, and null for every other item type.
          maxLength: 120
      required:
      - count
      - itemTypeId
      - otherLabel
    EmailStartRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    EmailVerifyRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          description: 6 digits; whitespace is ignored.
      required:
      - code
      - email
    Environment:
      enum:
      - reef
      - sand
      - rock
      - seagrass
      - wreck
      - other
      type: string
    ErrorDetail:
      type: object
      properties:
        code:
          type: string
          description: A stable identifier that clients can translate.
        detail:
          type: string
        attr:
          type:
          - string
          - 'null'
          description: The invalid field's path, such as debrisCounts.1.count.
      required:
      - attr
      - code
      - detail
    ErrorResponse:
      type: object
      properties:
        type:
          $ref: '#/components/schemas/ErrorType'
        errors:
          type: array
          items:
            $ref: '#/components/schemas/ErrorDetail'
      required:
      - errors
      - type
    ErrorType:
      enum:
      - validation_error
      - client_error
      - server_error
      type: string
    GeometryType:
      enum:
      - polygon
      - transect
      - manual
      type: string
    GlobalTotals:
      type: object
      properties:
        surveys:
          type: integer
        items:
          type: integer
        kg:
          type: number
          format: double
      required:
      - items
      - kg
      - surveys
    Health:
      type: object
      properties:
        database:
          type: boolean
        redis:
          type: boolean
      required:
      - database
      - redis
    Impact:
      type: object
      properties:
        userTotals:
          $ref: '#/components/schemas/UserTotals'
        byMaterial:
          type: object
          properties:
            plastic:
              type: integer
            metal:
              type: integer
            glass:
              type: integer
            rubber:
              type: integer
            cloth:
              type: integer
            paper:
              type: integer
            wood:
              type: integer
            fishing_gear:
              type: integer
            other:
              type: integer
          required:
          - plastic
          - metal
          - glass
          - rubber
          - cloth
          - paper
          - wood
          - fishing_gear
          - other
          readOnly: true
          description: The caller's item count for each Material.
        globalTotals:
          $ref: '#/components/schemas/GlobalTotals'
      required:
      - byMaterial
      - globalTotals
      - userTotals
    ItemTypeId:
      enum:
      - plastic_fragment
      - plastic_fragment_large
      - plastic_bag
      - plastic_bag_small
      - plastic_sack
      - mesh_bag
      - plastic_bottle_small
      - plastic_bottle_large
      - cleaner_bottle
      - engine_oil_bottle
      - toiletry_container
      - plastic_drum
      - bucket
      - plastic_crate
      - plastic_cap
      - food_wrapper
      - plastic_food_container
      - foam_food_container
      - plastic_cup
      - plastic_cutlery
      - plastic_plate
      - straw
      - six_pack_ring
      - cigarette_butt
      - lighter
      - tobacco_packaging
      - foam_fragment
      - foam_packaging
      - plastic_sheet
      - strapping_band
      - cable_tie
      - tape
      - plastic_pipe
      - fibreglass
      - plastic_furniture
      - flip_flop
      - plastic_toy
      - sunglasses
      - cotton_bud
      - disposable_glove
      - drink_can
      - food_can
      - aerosol_can
      - metal_cap
      - foil
      - metal_tableware
      - metal_drum
      - gas_cylinder
      - battery_small
      - battery_vehicle
      - vehicle_part
      - appliance
      - wire
      - metal_pipe
      - anchor
      - dive_weight
      - metal_fragment
      - metal_object_large
      - glass_bottle
      - glass_jar
      - glass_tableware
      - light_bulb
      - glass_fragment
      - tyre
      - inner_tube
      - balloon
      - rubber_band
      - condom
      - rubber_fragment
      - clothing
      - towel
      - cloth_bag
      - carpet
      - natural_rope
      - cloth_fragment
      - cardboard
      - paper_bag
      - newspaper
      - paper_fragment
      - timber
      - pallet
      - wood_fragment
      - fishing_line
      - hook_sinker
      - plastic_lure
      - fishing_rod
      - net_small
      - net_large
      - synthetic_rope
      - synthetic_cord
      - trap_plastic
      - trap_metal
      - trap_wood
      - buoy
      - bait_packaging
      - dive_gear
      - shoe
      - ball
      - electronics
      - brick
      - nappy
      - sanitary_item
      - face_mask
      - syringe
      - other_item
      type: string
    LiveAuthentication:
      description: The client's first message on the WebSocket at /ws.
      type: object
      properties:
        accessToken:
          type: string
      required:
      - accessToken
    LiveEvent:
      description: A server message on the WebSocket at /ws.
      oneOf:
      - type: object
        properties:
          type:
            type: string
            const: ready
        required:
        - type
      - type: object
        properties:
          type:
            type: string
            const: surveysChanged
        required:
        - type
      - type: object
        properties:
          type:
            type: string
            const: totalsChanged
          globalTotals:
            $ref: '#/components/schemas/GlobalTotals'
        required:
        - type
        - globalTotals
    Material:
      type: string
      enum:
      - plastic
      - metal
      - glass
      - rubber
      - cloth
      - paper
      - wood
      - fishing_gear
      - other
    'Null':
      type: 'null'
    Passkey:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        lastUsedAt:
          type:
          - string
          - 'null'
          format: date-time
      required:
      - createdAt
      - id
      - lastUsedAt
    PasskeyAlgorithm:
      type: object
      properties:
        type:
          type: string
          const: public-key
        alg:
          type: integer
      required:
      - alg
      - type
    PasskeyAuthenticationRequest:
      type: object
      properties:
        ceremony:
          type: string
          const: authentication
        credential:
          $ref: '#/components/schemas/AuthenticationCredentialRequest'
      required:
      - ceremony
      - credential
    PasskeyCeremonyRequest:
      type: object
      properties:
        ceremony:
          $ref: '#/components/schemas/Ceremony'
      required:
      - ceremony
    PasskeyDescriptor:
      type: object
      properties:
        type:
          type: string
          const: public-key
        id:
          type: string
          contentEncoding: base64url
      required:
      - id
      - type
    PasskeyOptions:
      oneOf:
      - $ref: '#/components/schemas/RegistrationCeremony'
      - $ref: '#/components/schemas/AuthenticationCeremony'
    PasskeyRegistrationRequest:
      type: object
      properties:
        ceremony:
          type: string
          const: registration
        credential:
          $ref: '#/components/schemas/RegistrationCredentialRequest'
      required:
      - ceremony
      - credential
    PasskeyRelyingParty:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
      required:
      - id
      - name
    PasskeyUser:
      type: object
      properties:
        id:
          type: string
          contentEncoding: base64url
        name:
          type: string
        displayName:
          type: string
      required:
      - displayName
      - id
      - name
    PasskeyVerifyRequest:
      oneOf:
      - $ref: '#/components/schemas/PasskeyRegistrationRequest'
      - $ref: '#/components/schemas/PasskeyAuthenticationRequest'
    PasskeyVerifyResult:
      oneOf:
      - $ref: '#/components/schemas/Passkey'
      - $ref: '#/components/schemas/SignIn'
    PatchedProfileUpdateRequest:
      type: object
      properties:
        displayName:
          type: string
          maxLength: 120
        units:
          $ref: '#/components/schemas/Units'
    PhotoUpload:
      type: object
      properties:
        remoteId:
          type: string
          format: uuid
      required:
      - remoteId
    Position:
      type: object
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
      required:
      - lat
      - lng
    PositionRequest:
      type: object
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
      required:
      - lat
      - lng
    Profile:
      type: object
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
        displayName:
          type: string
        units:
          $ref: '#/components/schemas/Units'
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - displayName
      - email
      - id
      - units
    RefreshTokenRequest:
      type: object
      properties:
        refreshToken:
          type: string
          minLength: 1
      required:
      - refreshToken
    RegistrationCeremony:
      type: object
      properties:
        ceremony:
          type: string
          const: registration
        options:
          $ref: '#/components/schemas/RegistrationOptions'
      required:
      - ceremony
      - options
    RegistrationCredentialRequest:
      type: object
      properties:
        id:
          type: string
          minLength: 1
        rawId:
          type: string
          contentEncoding: base64url
        type:
          type: string
          const: public-key
        response:
          $ref: '#/components/schemas/AttestationRequest'
      required:
      - id
      - rawId
      - response
      - type
    RegistrationOptions:
      type: object
      properties:
        rp:
          $ref: '#/components/schemas/PasskeyRelyingParty'
        user:
          $ref: '#/components/schemas/PasskeyUser'
        challenge:
          type: string
          contentEncoding: base64url
        pubKeyCredParams:
          type: array
          items:
            $ref: '#/components/schemas/PasskeyAlgorithm'
        timeout:
          type: integer
        excludeCredentials:
          type: array
          items:
            $ref: '#/components/schemas/PasskeyDescriptor'
        authenticatorSelection:
          $ref: '#/components/schemas/AuthenticatorSelection'
        attestation:
          type: string
          const: none
      required:
      - attestation
      - authenticatorSelection
      - challenge
      - excludeCredentials
      - pubKeyCredParams
      - rp
      - timeout
      - user
    SignIn:
      type: object
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
        profile:
          $ref: '#/components/schemas/Profile'
      required:
      - accessToken
      - profile
      - refreshToken
    Survey:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        ownerId:
          type: string
          format: uuid
          readOnly: true
        revision:
          type: integer
          maximum: 2147483647
          minimum: 1
        siteId:
          type: string
          format: uuid
          description: Shared by repeat surveys of one site.
        siteName:
          type: string
          maxLength: 120
        country:
          $ref: '#/components/schemas/CountryCode'
        environment:
          $ref: '#/components/schemas/Environment'
        geometryType:
          $ref: '#/components/schemas/GeometryType'
        position:
          $ref: '#/components/schemas/Position'
        polygon:
          type: array
          items:
            $ref: '#/components/schemas/Position'
          maxItems: 200
        transectLengthM:
          type:
          - number
          - 'null'
          format: double
          maximum: 1000000
        transectWidthM:
          type:
          - number
          - 'null'
          format: double
          maximum: 1000000
        areaM2:
          type: number
          format: double
          description: Recomputed for a polygon or transect, and rounded to whole
            square metres.
        date:
          type: string
          format: date
        startTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        durationMin:
          type: integer
          maximum: 600
          minimum: 1
        minDepthM:
          type: number
          format: double
          maximum: 60
          minimum: 0
        maxDepthM:
          type: number
          format: double
          maximum: 60
          minimum: 0
        participants:
          type: integer
          maximum: 500
          minimum: 1
        note:
          type: string
          maxLength: 2000
        debrisFree:
          type: boolean
        totalWeightKg:
          type:
          - number
          - 'null'
          format: double
          maximum: 50000
          minimum: 0
        weightEstimated:
          type: boolean
        debrisCounts:
          type: array
          items:
            $ref: '#/components/schemas/DebrisCount'
          maxItems: 155
        wildlifeRecords:
          type: array
          items:
            $ref: '#/components/schemas/WildlifeRecord'
          maxItems: 50
        photoIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 10
        missingPhotoIds:
          type: array
          items:
            type: string
            format: uuid
          readOnly: true
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        submittedAt:
          type:
          - string
          - 'null'
          format: date-time
          readOnly: true
          description: Null until the server first has every photo.
      required:
      - areaM2
      - country
      - createdAt
      - date
      - debrisCounts
      - debrisFree
      - durationMin
      - environment
      - geometryType
      - id
      - maxDepthM
      - minDepthM
      - missingPhotoIds
      - note
      - ownerId
      - participants
      - photoIds
      - polygon
      - position
      - revision
      - siteId
      - siteName
      - startTime
      - submittedAt
      - totalWeightKg
      - transectLengthM
      - transectWidthM
      - updatedAt
      - weightEstimated
      - wildlifeRecords
    SurveyChanges:
      type: object
      properties:
        surveys:
          type: array
          items:
            $ref: '#/components/schemas/Survey'
        deletedIds:
          type: array
          items:
            type: string
            format: uuid
        nextCursor:
          type: integer
        hasMore:
          type: boolean
        profile:
          $ref: '#/components/schemas/Profile'
      required:
      - deletedIds
      - hasMore
      - nextCursor
      - profile
      - surveys
    SurveyRequest:
      type: object
      properties:
        revision:
          type: integer
          maximum: 2147483647
          minimum: 1
        siteId:
          type: string
          format: uuid
          description: Shared by repeat surveys of one site.
        siteName:
          type: string
          minLength: 1
          maxLength: 120
        country:
          $ref: '#/components/schemas/CountryCode'
        environment:
          $ref: '#/components/schemas/Environment'
        geometryType:
          $ref: '#/components/schemas/GeometryType'
        position:
          $ref: '#/components/schemas/PositionRequest'
        polygon:
          type: array
          items:
            $ref: '#/components/schemas/PositionRequest'
          maxItems: 200
        transectLengthM:
          type:
          - number
          - 'null'
          format: double
          maximum: 1000000
        transectWidthM:
          type:
          - number
          - 'null'
          format: double
          maximum: 1000000
        areaM2:
          type: number
          format: double
          description: Recomputed for a polygon or transect, and rounded to whole
            square metres.
        date:
          type: string
          format: date
        startTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        durationMin:
          type: integer
          maximum: 600
          minimum: 1
        minDepthM:
          type: number
          format: double
          maximum: 60
          minimum: 0
        maxDepthM:
          type: number
          format: double
          maximum: 60
          minimum: 0
        participants:
          type: integer
          maximum: 500
          minimum: 1
        note:
          type: string
          maxLength: 2000
        debrisFree:
          type: boolean
        totalWeightKg:
          type:
          - number
          - 'null'
          format: double
          maximum: 50000
          minimum: 0
        weightEstimated:
          type: boolean
        debrisCounts:
          type: array
          items:
            $ref: '#/components/schemas/DebrisCountRequest'
          maxItems: 155
        wildlifeRecords:
          type: array
          items:
            $ref: '#/components/schemas/WildlifeRecordRequest'
          maxItems: 50
        photoIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 10
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
      required:
      - areaM2
      - country
      - createdAt
      - date
      - debrisCounts
      - debrisFree
      - durationMin
      - environment
      - geometryType
      - maxDepthM
      - minDepthM
      - note
      - participants
      - photoIds
      - polygon
      - position
      - revision
      - siteId
      - siteName
      - startTime
      - totalWeightKg
      - transectLengthM
      - transectWidthM
      - updatedAt
      - weightEstimated
      - wildlifeRecords
    Taxon:
      type: object
      properties:
        id:
          type: integer
          description: The NCBI Taxonomy id.
        commonName:
          type: string
        scientificName:
          type: string
        taxonGroup:
          $ref: '#/components/schemas/TaxonGroup'
      required:
      - commonName
      - id
      - scientificName
      - taxonGroup
    TaxonGroup:
      enum:
      - sea_turtle
      - marine_mammal
      - seabird
      - shark_ray
      - bony_fish
      - crustacean
      - mollusc
      - echinoderm
      - coral
      - sponge
      - other
      type: string
    TokenPair:
      type: object
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
      required:
      - accessToken
      - refreshToken
    Units:
      enum:
      - metric
      - imperial
      type: string
    UserTotals:
      type: object
      properties:
        surveys:
          type: integer
        items:
          type: integer
        kg:
          type: number
          format: double
        areaM2:
          type: integer
        debrisFree:
          type: integer
        wildlife:
          type: integer
          description: The number of wildlife records.
      required:
      - areaM2
      - debrisFree
      - items
      - kg
      - surveys
      - wildlife
    WildlifeOutcome:
      enum:
      - unharmed
      - injured
      type: string
    WildlifeRecord:
      type: object
      properties:
        id:
          type: string
          format: uuid
        taxonId:
          type:
          - integer
          - 'null'
          maximum: 2147483647
          minimum: 1
        speciesName:
          type: string
          maxLength: 120
        status:
          $ref: '#/components/schemas/WildlifeStatus'
        outcome:
          oneOf:
          - $ref: '#/components/schemas/WildlifeOutcome'
          - $ref: '#/components/schemas/Null'
        count:
          type: integer
          maximum: 10000
          minimum: 1
        entanglingItemTypeId:
          oneOf:
          - $ref: '#/components/schemas/ItemTypeId'
          - $ref: '#/components/schemas/Null'
      required:
      - count
      - entanglingItemTypeId
      - id
      - outcome
      - speciesName
      - status
      - taxonId
    WildlifeRecordRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        taxonId:
          type:
          - integer
          - 'null'
          maximum: 2147483647
          minimum: 1
        speciesName:
          type: string
          minLength: 1
          maxLength: 120
        status:
          $ref: '#/components/schemas/WildlifeStatus'
        outcome:
          oneOf:
          - $ref: '#/components/schemas/WildlifeOutcome'
          - $ref: '#/components/schemas/Null'
        count:
          type: integer
          maximum: 10000
          minimum: 1
        entanglingItemTypeId:
          oneOf:
          - $ref: '#/components/schemas/ItemTypeId'
          - $ref: '#/components/schemas/Null'
      required:
      - count
      - entanglingItemTypeId
      - id
      - outcome
      - speciesName
      - status
      - taxonId
    WildlifeStatus:
      enum:
      - entangled
      - dead
      type: string
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
