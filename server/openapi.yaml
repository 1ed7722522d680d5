openapi: 3.0.3
info:
  title: Duly API
  version: 1.0.0
paths:
  /agent/orders:
    get:
      operationId: list_agent_orders
      description: 'One page of a segment of the queue: Pro first, then the longest
        waiting.'
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
        description: '`next_cursor` of the previous page.'
      - in: query
        name: segment
        schema:
          enum:
          - to_review
          - with_register
          - with_founder
          type: string
          x-spec-enum-id: 5a40fe46e43d20b6
          default: to_review
          minLength: 1
      tags:
      - agent
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/QueuePage'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: Failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /agent/orders/{order_id}:
    get:
      operationId: get_agent_order
      parameters:
      - in: path
        name: order_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - agent
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AgentOrder'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: Failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /agent/orders/{order_id}/certificate:
    post:
      operationId: upload_certificate
      parameters:
      - in: path
        name: order_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - agent
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/CertificateUploadRequest'
        required: true
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AgentOrder'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: Failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /agent/orders/{order_id}/filing-sheet:
    get:
      operationId: get_filing_sheet
      parameters:
      - in: path
        name: order_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - agent
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FilingSheet'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: Failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /agent/orders/{order_id}/mark-filed:
    post:
      operationId: mark_filed
      parameters:
      - in: path
        name: order_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - agent
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OrderVersionRequest'
        required: true
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AgentOrder'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: Failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /agent/orders/{order_id}/people/{person_id}/decision:
    post:
      operationId: decide_identity
      parameters:
      - in: path
        name: order_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: person_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - agent
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/IdentityDecisionRequest'
        required: true
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AgentOrder'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: Failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /agent/orders/{order_id}/people/{person_id}/photos:
    get:
      operationId: get_identity_photos
      description: Return signed links to the person's photos, and log the access.
      parameters:
      - in: path
        name: order_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: person_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - agent
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PhotoLinks'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: Failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /agent/orders/{order_id}/rejection:
    post:
      operationId: record_rejection
      parameters:
      - in: path
        name: order_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - agent
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RejectionRequest'
        required: true
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AgentOrder'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: Failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /agent/orders/{order_id}/request-changes:
    post:
      operationId: request_changes
      parameters:
      - in: path
        name: order_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - agent
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RequestChangesRequest'
        required: true
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AgentOrder'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: Failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /alerts:
    get:
      operationId: list_alerts
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
      tags:
      - alerts
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AlertPage'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: Failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /alerts/read:
    post:
      operationId: mark_alerts_read
      tags:
      - alerts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReadAlertsRequest'
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnreadCount'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: Failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /auth/request-code:
    post:
      operationId: request_sign_in_code
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeRecipientRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CodeRecipient'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: Failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /auth/sign-out:
    post:
      operationId: revoke_session
      tags:
      - auth
      security:
      - knoxApiToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: Failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /auth/verify:
    post:
      operationId: verify_sign_in_code
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeVerificationRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: Failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /companies:
    get:
      operationId: search_companies
      parameters:
      - in: query
        name: page
        schema:
          type: integer
          maximum: 50
          minimum: 1
          default: 1
      - in: query
        name: q
        schema:
          type: string
          minLength: 2
          maxLength: 160
        description: A company name or number.
        required: true
      - in: query
        name: refresh
        schema:
          type: boolean
          default: false
        description: Bypass the cache.
      tags:
      - companies
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SearchPage'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: Failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /companies/{number}:
    get:
      operationId: get_company_profile
      parameters:
      - in: path
        name: number
        schema:
          type: string
        required: true
      - in: query
        name: refresh
        schema:
          type: boolean
          default: false
        description: Bypass the cache.
      tags:
      - companies
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CompanyProfile'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: Failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /companies/{number}/charges:
    get:
      operationId: list_company_charges
      parameters:
      - in: path
        name: number
        schema:
          type: string
        required: true
      - in: query
        name: page
        schema:
          type: integer
          maximum: 1000
          minimum: 1
          default: 1
      - in: query
        name: refresh
        schema:
          type: boolean
          default: false
        description: Bypass the cache.
      tags:
      - companies
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChargePage'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: Failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /companies/{number}/filings:
    get:
      operationId: list_company_filings
      parameters:
      - in: query
        name: category
        schema:
          enum:
          - accounts
          - officers
          - charges
          - address
          - confirmation
          - control
          - shares
          - insolvency
          type: string
          x-spec-enum-id: 32d1d9ccfe269ecb
          minLength: 1
      - in: path
        name: number
        schema:
          type: string
        required: true
      - in: query
        name: page
        schema:
          type: integer
          maximum: 1000
          minimum: 1
          default: 1
      - in: query
        name: refresh
        schema:
          type: boolean
          default: false
        description: Bypass the cache.
      tags:
      - companies
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FilingPage'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: Failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /companies/{number}/filings/{filing_id}/document:
    get:
      operationId: get_filing_document
      parameters:
      - in: path
        name: filing_id
        schema:
          type: string
          pattern: ^[A-Za-z0-9_=-]{1,100}$
        required: true
      - in: path
        name: number
        schema:
          type: string
        required: true
      tags:
      - companies
      security:
      - {}
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: Failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /companies/{number}/insolvency:
    get:
      operationId: list_company_insolvency_cases
      parameters:
      - in: path
        name: number
        schema:
          type: string
        required: true
      - in: query
        name: refresh
        schema:
          type: boolean
          default: false
        description: Bypass the cache.
      tags:
      - companies
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InsolvencyPage'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: Failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /companies/{number}/officers:
    get:
      operationId: list_company_officers
      parameters:
      - in: path
        name: number
        schema:
          type: string
        required: true
      - in: query
        name: page
        schema:
          type: integer
          maximum: 1000
          minimum: 1
          default: 1
      - in: query
        name: refresh
        schema:
          type: boolean
          default: false
        description: Bypass the cache.
      tags:
      - companies
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OfficerPage'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: Failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /companies/{number}/persons-with-significant-control:
    get:
      operationId: list_persons_with_significant_control
      parameters:
      - in: path
        name: number
        schema:
          type: string
        required: true
      - in: query
        name: page
        schema:
          type: integer
          maximum: 1000
          minimum: 1
          default: 1
      - in: query
        name: refresh
        schema:
          type: boolean
          default: false
        description: Bypass the cache.
      tags:
      - companies
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ControlPage'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: Failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /companies/{number}/risk-indicators:
    get:
      operationId: get_risk_indicators
      parameters:
      - in: path
        name: number
        schema:
          type: string
        required: true
      - in: query
        name: refresh
        schema:
          type: boolean
          default: false
        description: Bypass the cache.
      tags:
      - companies
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RiskReport'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: Failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /devices:
    post:
      operationId: register_device
      description: Set or clear the push token of this session's device.
      tags:
      - devices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeviceRequest'
        required: true
      security:
      - knoxApiToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: Failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /health:
    get:
      operationId: get_health
      tags:
      - health
      security:
      - {}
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
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: Failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /jurisdictions:
    get:
      operationId: locate_postcode
      parameters:
      - in: query
        name: postcode
        schema:
          type: string
          maxLength: 500
        required: true
      tags:
      - jurisdictions
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PostcodeLocation'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: Failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /me:
    get:
      operationId: get_account
      description: The signed-in user's account.
      tags:
      - me
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: Failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: update_preferences
      description: The signed-in user's account.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedPreferencesRequest'
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: Failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: delete_account
      description: The signed-in user's account.
      tags:
      - me
      security:
      - knoxApiToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: Failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /me/deletion-preview:
    get:
      operationId: get_deletion_preview
      tags:
      - me
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletionPreview'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: Failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /name-availability:
    get:
      operationId: check_company_name
      parameters:
      - in: query
        name: name
        schema:
          type: string
          maxLength: 500
        required: true
      tags:
      - name-availability
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NameCheck'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: Failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /officers/{officer_id}/appointments:
    get:
      operationId: list_officer_appointments
      parameters:
      - in: path
        name: officer_id
        schema:
          type: string
          pattern: ^[A-Za-z0-9_=-]{1,100}$
        required: true
      - in: query
        name: page
        schema:
          type: integer
          maximum: 1000
          minimum: 1
          default: 1
      - in: query
        name: refresh
        schema:
          type: boolean
          default: false
        description: Bypass the cache.
      tags:
      - officers
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AppointmentPage'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: Failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /orders:
    get:
      operationId: list_orders
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - orders
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedOrderSummaryList'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: Failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: create_order
      tags:
      - orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateOrderRequest'
        required: true
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: Failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /orders/{order_id}:
    get:
      operationId: get_order
      parameters:
      - in: path
        name: order_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: Failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: update_order
      parameters:
      - in: path
        name: order_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedOrderInputRequest'
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: Failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: delete_order
      parameters:
      - in: path
        name: order_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      security:
      - knoxApiToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: Failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /orders/{order_id}/cancel:
    post:
      operationId: cancel_order
      parameters:
      - in: path
        name: order_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: Failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /orders/{order_id}/certificate:
    get:
      operationId: get_certificate
      parameters:
      - in: path
        name: order_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CertificateLink'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: Failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /orders/{order_id}/messages:
    get:
      operationId: list_messages
      description: One page of the order's chat, oldest first. By default it is the
        newest page.
      parameters:
      - in: query
        name: after
        schema:
          type: integer
          maximum: 2147483647
          minimum: 0
        description: The messages that follow this number.
      - in: query
        name: before
        schema:
          type: integer
          maximum: 2147483647
          minimum: 0
        description: Only messages with a lower number.
      - in: path
        name: order_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MessagePage'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: Failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: send_image_message
      description: Send a message with an image. Text alone is sent over the WebSocket.
      parameters:
      - in: path
        name: order_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ImageMessageRequest'
        required: true
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChatMessage'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: Failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /orders/{order_id}/messages/{message_id}/image:
    get:
      operationId: get_message_image
      parameters:
      - in: path
        name: message_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: order_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImageLink'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: Failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /orders/{order_id}/name-check:
    post:
      operationId: check_order_name
      parameters:
      - in: path
        name: order_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: Failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /orders/{order_id}/pay:
    post:
      operationId: pay_order
      description: Charge for the order. `payment.status` holds the result, a decline
        included.
      parameters:
      - in: path
        name: order_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PayOrderRequest'
        required: true
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: Failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /orders/{order_id}/payment/cancel:
    post:
      operationId: cancel_payment
      description: Abandon the open payment. If it had already succeeded, the order
        is paid instead.
      parameters:
      - in: path
        name: order_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: Failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /orders/{order_id}/payment/refresh:
    post:
      operationId: refresh_payment
      description: Ask the gateway for the open payment's result. This never charges.
      parameters:
      - in: path
        name: order_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: Failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /orders/{order_id}/people/{person_id}:
    put:
      operationId: save_person
      parameters:
      - in: path
        name: order_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: person_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PersonInputRequest'
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: Failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: remove_person
      parameters:
      - in: path
        name: order_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: person_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: Failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /orders/{order_id}/people/{person_id}/personal-code:
    put:
      operationId: save_personal_code
      parameters:
      - in: path
        name: order_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: person_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PersonalCodeRequest'
        required: true
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: Failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /orders/{order_id}/people/{person_id}/photos:
    post:
      operationId: upload_person_photo
      parameters:
      - in: path
        name: order_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: person_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/PhotoUploadRequest'
        required: true
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: Failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /orders/{order_id}/resubmit:
    post:
      operationId: resubmit_order
      parameters:
      - in: path
        name: order_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: Failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /orders/{order_id}/statements:
    put:
      operationId: confirm_statements
      parameters:
      - in: path
        name: order_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ConfirmStatementsRequest'
        required: true
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: Failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /packages:
    get:
      operationId: list_packages
      tags:
      - packages
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PackageList'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: Failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /retention-policy:
    get:
      operationId: get_retention_policy
      tags:
      - retention-policy
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RetentionPolicy'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: Failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /sic-codes:
    get:
      operationId: search_sic_codes
      parameters:
      - in: query
        name: q
        schema:
          type: string
          maxLength: 500
        required: true
      tags:
      - sic-codes
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/SicCode'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: Failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /unread-counts:
    get:
      operationId: list_unread_counts
      description: The caller's chats that have unread messages.
      tags:
      - unread-counts
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/UnreadMessageCount'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: Failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /watches:
    get:
      operationId: list_watches
      tags:
      - watches
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Watchlist'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: Failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /watches/{number}:
    put:
      operationId: follow_company
      description: Follow a company. Soon after a removal, this restores the removed
        watch.
      parameters:
      - in: path
        name: number
        schema:
          type: string
        required: true
      tags:
      - watches
      security:
      - knoxApiToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Watch'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: Failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: unfollow_company
      parameters:
      - in: path
        name: number
        schema:
          type: string
        required: true
      tags:
      - watches
      security:
      - knoxApiToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: Failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
components:
  schemas:
    Account:
      type: object
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
        role:
          enum:
          - user
          - agent
          type: string
          x-spec-enum-id: 56e1bfbd7a63b87a
        theme:
          enum:
          - system
          - light
          - dark
          type: string
          x-spec-enum-id: 37a5dcfe86772478
        biometric_lock:
          type: boolean
        alert_prefs:
          $ref: '#/components/schemas/AlertPreferences'
        created_at:
          type: string
          format: date-time
      required:
      - alert_prefs
      - biometric_lock
      - created_at
      - email
      - id
      - role
      - theme
    AddressInputRequest:
      type: object
      description: Replaces the whole address. A blank country is the United Kingdom.
      properties:
        line_1:
          type: string
          maxLength: 50
        line_2:
          type: string
          maxLength: 50
        town:
          type: string
          maxLength: 50
        postcode:
          type: string
          maxLength: 20
        country:
          type: string
          maxLength: 60
    AffectedOrder:
      type: object
      properties:
        id:
          type: string
          format: uuid
        proposed_name:
          type: string
        amount_pence:
          type: integer
        outcome:
          enum:
          - delete
          - settle_payment
          - cancel_and_refund
          - complete
          - retain
          type: string
          x-spec-enum-id: 834872babf20e796
          readOnly: true
      required:
      - amount_pence
      - id
      - outcome
      - proposed_name
    AgentOrder:
      type: object
      description: What founder and agent both see.
      properties:
        id:
          type: string
          format: uuid
        package:
          enum:
          - standard
          - pro
          type: string
          x-spec-enum-id: f29a02944d53a67f
        state:
          enum:
          - draft
          - paid
          - identity_review
          - changes_requested
          - awaiting_register
          - incorporated
          - rejected
          - cancelled
          type: string
          x-spec-enum-id: b5948048e69d9113
        proposed_name:
          type: string
        company_number:
          type: string
          nullable: true
          readOnly: true
        first_incomplete_step:
          enum:
          - name
          - office
          - directors
          - shareholders
          - control
          - sic
          - identity
          - review
          - payment
          - null
          type: string
          x-spec-enum-id: 9cbd9d4b71fa0b9f
          nullable: true
          readOnly: true
        created_at:
          type: string
          format: date-time
        updated_at:
          type: string
          format: date-time
        state_changed_at:
          type: string
          format: date-time
        paid_at:
          type: string
          format: date-time
          nullable: true
        version:
          type: integer
        office:
          $ref: '#/components/schemas/OrderAddress'
        jurisdiction:
          enum:
          - england-wales
          - wales
          - scotland
          - northern-ireland
          - null
          type: string
          x-spec-enum-id: d96107aabe370566
          nullable: true
          readOnly: true
        registered_email:
          type: string
        share_capital:
          allOf:
          - $ref: '#/components/schemas/ShareCapital'
          readOnly: true
        sic_codes:
          type: array
          items:
            $ref: '#/components/schemas/SicCode'
          readOnly: true
        statements:
          type: array
          items:
            $ref: '#/components/schemas/LegalStatement'
          readOnly: true
        warnings:
          type: array
          items:
            $ref: '#/components/schemas/ComplianceCheck'
          readOnly: true
        price:
          allOf:
          - $ref: '#/components/schemas/Price'
          readOnly: true
        payment:
          allOf:
          - $ref: '#/components/schemas/Payment'
          nullable: true
          readOnly: true
        timeline:
          type: array
          items:
            $ref: '#/components/schemas/TimelineEntry'
        agent_requests:
          type: array
          items:
            $ref: '#/components/schemas/AgentRequest'
          readOnly: true
        incorporated_on:
          type: string
          format: date
          nullable: true
        has_founder_account:
          type: boolean
          readOnly: true
        people:
          type: array
          items:
            $ref: '#/components/schemas/Person'
        allowed_actions:
          type: array
          items:
            enum:
            - decide_identity
            - request_changes
            - mark_filed
            - record_rejection
            - upload_certificate
            type: string
            x-spec-enum-id: cd8fbfb4fe0d489b
          readOnly: true
      required:
      - agent_requests
      - allowed_actions
      - company_number
      - created_at
      - first_incomplete_step
      - has_founder_account
      - id
      - incorporated_on
      - jurisdiction
      - office
      - package
      - paid_at
      - payment
      - people
      - price
      - proposed_name
      - registered_email
      - share_capital
      - sic_codes
      - state
      - state_changed_at
      - statements
      - timeline
      - updated_at
      - version
      - warnings
    AgentRequest:
      type: object
      properties:
        reason:
          type: string
        requested_at:
          type: string
          format: date-time
        is_open:
          type: boolean
      required:
      - is_open
      - reason
      - requested_at
    Alert:
      type: object
      properties:
        id:
          type: string
          format: uuid
        company_number:
          type: string
        company_name:
          type: string
        kind:
          enum:
          - status_change
          - new_filing
          - officer_appointed
          - officer_resigned
          type: string
          x-spec-enum-id: 5c97b13fb7d5b7e7
        severity:
          enum:
          - info
          - warning
          - critical
          type: string
          x-spec-enum-id: aea9973ef0c13de3
        section:
          enum:
          - overview
          - officers
          - filings
          - insolvency
          type: string
          x-spec-enum-id: 97b016a6840f6caf
        summary:
          type: string
        occurred_at:
          type: string
          format: date-time
        detected_at:
          type: string
          format: date-time
        read_at:
          type: string
          format: date-time
          nullable: true
        push_status:
          enum:
          - pending
          - sent
          - failed
          - skipped
          type: string
          x-spec-enum-id: e12b3f3906fc2be3
      required:
      - company_name
      - company_number
      - detected_at
      - id
      - kind
      - occurred_at
      - push_status
      - read_at
      - section
      - severity
      - summary
    AlertPage:
      type: object
      properties:
        unread_count:
          type: integer
          description: Counts up to 100.
        items:
          type: array
          items:
            $ref: '#/components/schemas/Alert'
        next_cursor:
          type: string
          nullable: true
      required:
      - items
      - next_cursor
      - unread_count
    AlertPreferenceChangesRequest:
      type: object
      properties:
        status:
          type: boolean
        filings:
          type: boolean
        officers:
          type: boolean
    AlertPreferences:
      type: object
      properties:
        status:
          type: boolean
        filings:
          type: boolean
        officers:
          type: boolean
      required:
      - filings
      - officers
      - status
    Appointment:
      type: object
      properties:
        role:
          $ref: '#/components/schemas/Term'
        is_current:
          type: boolean
          description: False after a resignation, or if the company is closed.
        appointed_on:
          type: string
          format: date
          nullable: true
        appointed_before:
          type: string
          format: date
          nullable: true
          description: Given for pre-1992 appointments.
        resigned_on:
          type: string
          format: date
          nullable: true
        company_number:
          type: string
        company_name:
          type: string
        company_status:
          $ref: '#/components/schemas/Status'
      required:
      - appointed_before
      - appointed_on
      - company_name
      - company_number
      - company_status
      - is_current
      - resigned_on
      - role
    AppointmentPage:
      type: object
      properties:
        retrieved_at:
          type: string
          format: date-time
        is_stale:
          type: boolean
          description: The register gave no answer, so this is an earlier copy.
        total_count:
          type: integer
        next_page:
          type: integer
          nullable: true
        items:
          type: array
          items:
            $ref: '#/components/schemas/Appointment'
        officer_name:
          type: string
      required:
      - is_stale
      - items
      - next_page
      - officer_name
      - retrieved_at
      - total_count
    CaseDate:
      type: object
      properties:
        key:
          type: string
        label:
          type: string
        date:
          type: string
          format: date
      required:
      - date
      - key
      - label
    CertificateLink:
      type: object
      properties:
        url:
          type: string
          description: A signed link that expires in minutes.
        file_name:
          type: string
      required:
      - file_name
      - url
    CertificateUploadRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
        company_number:
          type: string
        incorporated_on:
          type: string
          format: date
          description: Today if omitted.
      required:
      - company_number
      - file
    Charge:
      type: object
      properties:
        id:
          type: string
        title:
          type: string
        status:
          $ref: '#/components/schemas/Status'
        created_on:
          type: string
          format: date
          nullable: true
        delivered_on:
          type: string
          format: date
          nullable: true
        satisfied_on:
          type: string
          format: date
          nullable: true
        persons_entitled:
          type: array
          items:
            type: string
        particulars:
          type: string
          nullable: true
      required:
      - created_on
      - delivered_on
      - id
      - particulars
      - persons_entitled
      - satisfied_on
      - status
      - title
    ChargePage:
      type: object
      properties:
        retrieved_at:
          type: string
          format: date-time
        is_stale:
          type: boolean
          description: The register gave no answer, so this is an earlier copy.
        total_count:
          type: integer
        next_page:
          type: integer
          nullable: true
        items:
          type: array
          items:
            $ref: '#/components/schemas/Charge'
        outstanding_count:
          type: integer
          description: Includes partly satisfied charges.
        satisfied_count:
          type: integer
      required:
      - is_stale
      - items
      - next_page
      - outstanding_count
      - retrieved_at
      - satisfied_count
      - total_count
    ChatMessage:
      type: object
      properties:
        id:
          type: string
          format: uuid
        order_id:
          type: string
          format: uuid
        number:
          type: integer
          description: Counts from 1 within the order, without gaps.
        sender_role:
          enum:
          - founder
          - agent
          type: string
          x-spec-enum-id: 33418db262a2c6a4
        body:
          type: string
        image:
          allOf:
          - $ref: '#/components/schemas/ImageSize'
          nullable: true
          readOnly: true
        sent_at:
          type: string
          format: date-time
        read_at:
          type: string
          format: date-time
          nullable: true
      required:
      - body
      - id
      - image
      - number
      - order_id
      - read_at
      - sender_role
      - sent_at
    CodeRecipient:
      type: object
      properties:
        email:
          type: string
      required:
      - email
    CodeRecipientRequest:
      type: object
      properties:
        email:
          type: string
          minLength: 1
      required:
      - email
    CodeVerificationRequest:
      type: object
      properties:
        email:
          type: string
          minLength: 1
        code:
          type: string
          minLength: 1
          description: Spaces and hyphens are ignored.
      required:
      - code
      - email
    CompanyProfile:
      type: object
      properties:
        retrieved_at:
          type: string
          format: date-time
        is_stale:
          type: boolean
          description: The register gave no answer, so this is an earlier copy.
        number:
          type: string
        name:
          type: string
        status:
          $ref: '#/components/schemas/Status'
        status_key:
          type: string
        status_detail_key:
          type: string
        type:
          $ref: '#/components/schemas/Term'
        incorporated_on:
          type: string
          format: date
          nullable: true
        ceased_on:
          type: string
          format: date
          nullable: true
        registered_office:
          allOf:
          - $ref: '#/components/schemas/RegisteredOffice'
          nullable: true
        sic_codes:
          type: array
          items:
            $ref: '#/components/schemas/CompanySicCode'
        previous_names:
          type: array
          items:
            $ref: '#/components/schemas/PreviousName'
        accounts_deadline:
          allOf:
          - $ref: '#/components/schemas/Deadline'
          nullable: true
        confirmation_statement_deadline:
          allOf:
          - $ref: '#/components/schemas/Deadline'
          nullable: true
        last_accounts:
          allOf:
          - $ref: '#/components/schemas/LastAccounts'
          nullable: true
        has_insolvency_history:
          type: boolean
        has_partial_data:
          type: boolean
          description: Another registrar keeps this body's records.
      required:
      - accounts_deadline
      - ceased_on
      - confirmation_statement_deadline
      - has_insolvency_history
      - has_partial_data
      - incorporated_on
      - is_stale
      - last_accounts
      - name
      - number
      - previous_names
      - registered_office
      - retrieved_at
      - sic_codes
      - status
      - status_detail_key
      - status_key
      - type
    CompanySicCode:
      type: object
      properties:
        code:
          type: string
        title:
          type: string
          nullable: true
      required:
      - code
      - title
    CompanySummary:
      type: object
      properties:
        number:
          type: string
        name:
          type: string
        status:
          $ref: '#/components/schemas/Status'
        incorporated_on:
          type: string
          format: date
          nullable: true
        town:
          type: string
          nullable: true
      required:
      - incorporated_on
      - name
      - number
      - status
      - town
    ComplianceCheck:
      type: object
      properties:
        step:
          enum:
          - name
          - office
          - directors
          - shareholders
          - control
          - sic
          - identity
          - review
          - payment
          type: string
          x-spec-enum-id: 9cbd9d4b71fa0b9f
        status:
          enum:
          - passed
          - warning
          - failed
          type: string
          x-spec-enum-id: 898655a0dd0ccad9
        title:
          type: string
        detail:
          type: string
        person_id:
          type: string
          format: uuid
          nullable: true
      required:
      - detail
      - person_id
      - status
      - step
      - title
    ConfirmStatementsRequest:
      type: object
      properties:
        keys:
          type: array
          items:
            enum:
            - lawful_purpose
            - memorandum
            - directors_consent
            - not_disqualified
            - appropriate_addresses
            - psc_consent
            - no_psc
            - compliance
            type: string
            x-spec-enum-id: 3f6c316d38845259
      required:
      - keys
    ControlPage:
      type: object
      properties:
        retrieved_at:
          type: string
          format: date-time
        is_stale:
          type: boolean
          description: The register gave no answer, so this is an earlier copy.
        total_count:
          type: integer
        next_page:
          type: integer
          nullable: true
        items:
          type: array
          items:
            $ref: '#/components/schemas/ControllingPerson'
        statements:
          type: array
          items:
            $ref: '#/components/schemas/ControlStatement'
          description: On the first page only.
        has_exemptions:
          type: boolean
          description: It has claimed an exemption, as listed companies do.
      required:
      - has_exemptions
      - is_stale
      - items
      - next_page
      - retrieved_at
      - statements
      - total_count
    ControlStatement:
      type: object
      properties:
        text:
          type: string
        notified_on:
          type: string
          format: date
          nullable: true
        ceased_on:
          type: string
          format: date
          nullable: true
      required:
      - ceased_on
      - notified_on
      - text
    ControllingPerson:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
        is_corporate:
          type: boolean
        natures_of_control:
          type: array
          items:
            type: string
        notified_on:
          type: string
          format: date
          nullable: true
        ceased_on:
          type: string
          format: date
          nullable: true
        is_current:
          type: boolean
        is_sanctioned:
          type: boolean
        company_number:
          type: string
          nullable: true
          description: Set for an owner on the UK register.
      required:
      - ceased_on
      - company_number
      - id
      - is_corporate
      - is_current
      - is_sanctioned
      - name
      - natures_of_control
      - notified_on
    ConversationStatus:
      type: object
      properties:
        order_id:
          type: string
          format: uuid
        company_name:
          type: string
        role:
          enum:
          - founder
          - agent
          type: string
          x-spec-enum-id: 33418db262a2c6a4
          description: The caller's side.
        is_closed:
          type: boolean
          description: The founder's account is deleted.
        last_number:
          type: integer
        founder_read_number:
          type: integer
          description: The founder has read every message up to this number.
        agent_read_number:
          type: integer
          description: An agent has read every message up to this number.
      required:
      - agent_read_number
      - company_name
      - founder_read_number
      - is_closed
      - last_number
      - order_id
      - role
    CreateOrderRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        package:
          enum:
          - standard
          - pro
          type: string
          x-spec-enum-id: f29a02944d53a67f
      required:
      - id
      - package
    Deadline:
      type: object
      properties:
        due_on:
          type: string
          format: date
        is_overdue:
          type: boolean
        last_made_up_to:
          type: string
          format: date
          nullable: true
      required:
      - due_on
      - is_overdue
      - last_made_up_to
    DeletionPreview:
      type: object
      properties:
        record_retention_years:
          type: integer
        orders:
          type: array
          items:
            $ref: '#/components/schemas/AffectedOrder'
      required:
      - orders
      - record_retention_years
    DeviceRequest:
      type: object
      properties:
        platform:
          enum:
          - ios
          - android
          type: string
          x-spec-enum-id: f16174730ad20249
        push_token:
          type: string
          nullable: true
          minLength: 1
          description: The APNs or FCM token. Null reports that notifications are
            not allowed.
          maxLength: 1024
          pattern: ^[A-Za-z0-9_:-]+$
      required:
      - platform
      - push_token
    Filing:
      type: object
      properties:
        id:
          type: string
        date:
          type: string
          format: date
        description:
          type: string
        details:
          type: array
          items:
            type: string
          description: Share capital, resolutions and annotations.
        category:
          $ref: '#/components/schemas/Term'
        form_type:
          type: string
          nullable: true
        page_count:
          type: integer
          nullable: true
        document_id:
          type: string
          nullable: true
          description: Null if the filing has no document yet.
        is_serious:
          type: boolean
          description: The filing concerns insolvency or striking off.
      required:
      - category
      - date
      - description
      - details
      - document_id
      - form_type
      - id
      - is_serious
      - page_count
    FilingEntry:
      type: object
      properties:
        label:
          type: string
        value:
          type: string
      required:
      - label
      - value
    FilingPage:
      type: object
      properties:
        retrieved_at:
          type: string
          format: date-time
        is_stale:
          type: boolean
          description: The register gave no answer, so this is an earlier copy.
        total_count:
          type: integer
        next_page:
          type: integer
          nullable: true
        items:
          type: array
          items:
            $ref: '#/components/schemas/Filing'
        is_history_available:
          type: boolean
          description: False if the register serves no history for it.
      required:
      - is_history_available
      - is_stale
      - items
      - next_page
      - retrieved_at
      - total_count
    FilingSection:
      type: object
      properties:
        title:
          type: string
        entries:
          type: array
          items:
            $ref: '#/components/schemas/FilingEntry'
      required:
      - entries
      - title
    FilingSheet:
      type: object
      properties:
        version:
          type: integer
        warnings:
          type: array
          items:
            $ref: '#/components/schemas/ComplianceCheck'
        sections:
          type: array
          items:
            $ref: '#/components/schemas/FilingSection'
      required:
      - sections
      - version
      - warnings
    FirstDeadline:
      type: object
      properties:
        key:
          enum:
          - corporation_tax
          - confirmation_statement
          - accounts
          type: string
          x-spec-enum-id: a58fcb6c9ecb8748
        title:
          type: string
        description:
          type: string
        due_on:
          type: string
          format: date
          nullable: true
      required:
      - description
      - due_on
      - key
      - title
    Health:
      type: object
      properties:
        is_database_up:
          type: boolean
        is_redis_up:
          type: boolean
        monitoring_run_age_seconds:
          type: number
          format: double
          nullable: true
        stream_event_age_seconds:
          type: number
          format: double
          nullable: true
      required:
      - is_database_up
      - is_redis_up
      - monitoring_run_age_seconds
      - stream_event_age_seconds
    IdentityDecisionRequest:
      type: object
      properties:
        version:
          type: integer
          description: The person's `version` on screen.
        id_status:
          enum:
          - verified
          - failed
          type: string
          x-spec-enum-id: a19e53ca556bbe98
        reason:
          type: string
          maxLength: 1000
      required:
      - id_status
      - version
    ImageLink:
      type: object
      properties:
        url:
          type: string
          format: uri
          description: A signed link that expires in five minutes.
      required:
      - url
    ImageMessageRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: Generated by the sender; a repeat is stored once.
        body:
          type: string
          default: ''
          maxLength: 2000
        image:
          type: string
          format: binary
      required:
      - id
      - image
    ImageSize:
      type: object
      properties:
        width:
          type: integer
        height:
          type: integer
      required:
      - height
      - width
    InsolvencyCase:
      type: object
      properties:
        id:
          type: string
        type:
          $ref: '#/components/schemas/Term'
        is_solvent:
          type: boolean
        dates:
          type: array
          items:
            $ref: '#/components/schemas/CaseDate'
        practitioners:
          type: array
          items:
            $ref: '#/components/schemas/Practitioner'
      required:
      - dates
      - id
      - is_solvent
      - practitioners
      - type
    InsolvencyPage:
      type: object
      properties:
        retrieved_at:
          type: string
          format: date-time
        is_stale:
          type: boolean
          description: The register gave no answer, so this is an earlier copy.
        total_count:
          type: integer
        next_page:
          type: integer
          nullable: true
        items:
          type: array
          items:
            $ref: '#/components/schemas/InsolvencyCase'
      required:
      - is_stale
      - items
      - next_page
      - retrieved_at
      - total_count
    LastAccounts:
      type: object
      properties:
        type:
          allOf:
          - $ref: '#/components/schemas/Term'
          nullable: true
        made_up_to:
          type: string
          format: date
          nullable: true
      required:
      - made_up_to
      - type
    LegalStatement:
      type: object
      properties:
        key:
          enum:
          - lawful_purpose
          - memorandum
          - directors_consent
          - not_disqualified
          - appropriate_addresses
          - psc_consent
          - no_psc
          - compliance
          type: string
          x-spec-enum-id: 3f6c316d38845259
        text:
          type: string
        confirmed_at:
          type: string
          format: date-time
          nullable: true
      required:
      - confirmed_at
      - key
      - text
    MessagePage:
      type: object
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/ChatMessage'
        conversation:
          $ref: '#/components/schemas/ConversationStatus'
      required:
      - conversation
      - items
    NameCheck:
      type: object
      properties:
        name:
          type: string
        error:
          type: string
          nullable: true
        requirements:
          type: array
          items:
            $ref: '#/components/schemas/NameRequirement'
        status:
          enum:
          - available
          - taken
          - not_checked
          type: string
          x-spec-enum-id: 4660c9b9e7fd7721
        conflict:
          allOf:
          - $ref: '#/components/schemas/CompanySummary'
          nullable: true
        sensitive_words:
          type: array
          items:
            type: string
      required:
      - conflict
      - error
      - name
      - requirements
      - sensitive_words
      - status
    NameRequirement:
      type: object
      properties:
        code:
          type: string
        description:
          type: string
        error:
          type: string
          nullable: true
      required:
      - code
      - description
      - error
    Officer:
      type: object
      properties:
        role:
          $ref: '#/components/schemas/Term'
        is_current:
          type: boolean
          description: False after a resignation, or if the company is closed.
        appointed_on:
          type: string
          format: date
          nullable: true
        appointed_before:
          type: string
          format: date
          nullable: true
          description: Given for pre-1992 appointments.
        resigned_on:
          type: string
          format: date
          nullable: true
        appointment_id:
          type: string
        officer_id:
          type: string
          nullable: true
        name:
          type: string
        is_corporate:
          type: boolean
        nationality:
          type: string
          nullable: true
        occupation:
          type: string
          nullable: true
      required:
      - appointed_before
      - appointed_on
      - appointment_id
      - is_corporate
      - is_current
      - name
      - nationality
      - occupation
      - officer_id
      - resigned_on
      - role
    OfficerPage:
      type: object
      properties:
        retrieved_at:
          type: string
          format: date-time
        is_stale:
          type: boolean
          description: The register gave no answer, so this is an earlier copy.
        total_count:
          type: integer
        next_page:
          type: integer
          nullable: true
        items:
          type: array
          items:
            $ref: '#/components/schemas/Officer'
        current_count:
          type: integer
        resigned_count:
          type: integer
      required:
      - current_count
      - is_stale
      - items
      - next_page
      - resigned_count
      - retrieved_at
      - total_count
    Order:
      type: object
      description: What founder and agent both see.
      properties:
        id:
          type: string
          format: uuid
        package:
          enum:
          - standard
          - pro
          type: string
          x-spec-enum-id: f29a02944d53a67f
        state:
          enum:
          - draft
          - paid
          - identity_review
          - changes_requested
          - awaiting_register
          - incorporated
          - rejected
          - cancelled
          type: string
          x-spec-enum-id: b5948048e69d9113
        proposed_name:
          type: string
        company_number:
          type: string
          nullable: true
          readOnly: true
        first_incomplete_step:
          enum:
          - name
          - office
          - directors
          - shareholders
          - control
          - sic
          - identity
          - review
          - payment
          - null
          type: string
          x-spec-enum-id: 9cbd9d4b71fa0b9f
          nullable: true
          readOnly: true
        created_at:
          type: string
          format: date-time
        updated_at:
          type: string
          format: date-time
        state_changed_at:
          type: string
          format: date-time
        paid_at:
          type: string
          format: date-time
          nullable: true
        version:
          type: integer
        office:
          $ref: '#/components/schemas/OrderAddress'
        jurisdiction:
          enum:
          - england-wales
          - wales
          - scotland
          - northern-ireland
          - null
          type: string
          x-spec-enum-id: d96107aabe370566
          nullable: true
          readOnly: true
        registered_email:
          type: string
        share_capital:
          allOf:
          - $ref: '#/components/schemas/ShareCapital'
          readOnly: true
        sic_codes:
          type: array
          items:
            $ref: '#/components/schemas/SicCode'
          readOnly: true
        statements:
          type: array
          items:
            $ref: '#/components/schemas/LegalStatement'
          readOnly: true
        warnings:
          type: array
          items:
            $ref: '#/components/schemas/ComplianceCheck'
          readOnly: true
        price:
          allOf:
          - $ref: '#/components/schemas/Price'
          readOnly: true
        payment:
          allOf:
          - $ref: '#/components/schemas/Payment'
          nullable: true
          readOnly: true
        timeline:
          type: array
          items:
            $ref: '#/components/schemas/TimelineEntry'
        agent_requests:
          type: array
          items:
            $ref: '#/components/schemas/AgentRequest'
          readOnly: true
        incorporated_on:
          type: string
          format: date
          nullable: true
        name_status:
          enum:
          - available
          - taken
          - not_checked
          type: string
          x-spec-enum-id: 4660c9b9e7fd7721
        package_service_address:
          allOf:
          - $ref: '#/components/schemas/OrderAddress'
          nullable: true
          readOnly: true
        people:
          type: array
          items:
            $ref: '#/components/schemas/OrderPerson'
        steps:
          type: array
          items:
            $ref: '#/components/schemas/StepResult'
          readOnly: true
        compliance_checks:
          type: array
          items:
            $ref: '#/components/schemas/ComplianceCheck'
          readOnly: true
        deadlines:
          type: array
          items:
            $ref: '#/components/schemas/FirstDeadline'
          readOnly: true
        allowed_actions:
          type: array
          items:
            enum:
            - edit
            - add_personal_code
            - delete
            - pay
            - resubmit
            - cancel
            - view_certificate
            type: string
            x-spec-enum-id: 46ae701da9dbffa9
          readOnly: true
      required:
      - agent_requests
      - allowed_actions
      - company_number
      - compliance_checks
      - created_at
      - deadlines
      - first_incomplete_step
      - id
      - incorporated_on
      - jurisdiction
      - name_status
      - office
      - package
      - package_service_address
      - paid_at
      - payment
      - people
      - price
      - proposed_name
      - registered_email
      - share_capital
      - sic_codes
      - state
      - state_changed_at
      - statements
      - steps
      - timeline
      - updated_at
      - version
      - warnings
    OrderAddress:
      type: object
      properties:
        line_1:
          type: string
        line_2:
          type: string
        town:
          type: string
        postcode:
          type: string
        country:
          type: string
      required:
      - country
      - line_1
      - line_2
      - postcode
      - town
    OrderPerson:
      type: object
      description: A person as the founder sees them. Photo links are given while
        the order is editable.
      properties:
        id:
          type: string
          format: uuid
        version:
          type: integer
        roles:
          type: array
          items:
            enum:
            - director
            - shareholder
            - psc
            type: string
            x-spec-enum-id: 2344796a4f7d5334
        full_name:
          type: string
        forenames:
          type: string
        surname:
          type: string
        former_names:
          type: string
        dob:
          type: string
          format: date
          nullable: true
        nationality:
          type: string
        country_of_residence:
          type: string
        home_address:
          $ref: '#/components/schemas/OrderAddress'
        service_address_source:
          enum:
          - registered_office
          - home
          - package
          - other
          type: string
          x-spec-enum-id: 22f6da37380aa65b
        service_address:
          allOf:
          - $ref: '#/components/schemas/OrderAddress'
          description: As entered for the source `other`.
        resolved_service_address:
          allOf:
          - $ref: '#/components/schemas/OrderAddress'
          readOnly: true
        shares_held:
          type: integer
        share_percent:
          type: number
          format: double
          readOnly: true
        declared_control:
          type: array
          items:
            enum:
            - right-to-appoint-and-remove-directors
            - significant-influence-or-control
            - significant-influence-or-control-as-trust
            - significant-influence-or-control-as-firm
            type: string
            x-spec-enum-id: 5de5830bb15f0035
        control_nature:
          type: array
          items:
            type: string
        control_descriptions:
          type: array
          items:
            type: string
          readOnly: true
        id_status:
          enum:
          - pending
          - verified
          - failed
          type: string
          x-spec-enum-id: a39ded56dddf7571
        id_failure_reason:
          type: string
        has_id_document:
          type: boolean
          readOnly: true
        has_selfie:
          type: boolean
          readOnly: true
        has_personal_code:
          type: boolean
          readOnly: true
        id_document_url:
          type: string
          nullable: true
          readOnly: true
        selfie_url:
          type: string
          nullable: true
          readOnly: true
      required:
      - control_descriptions
      - control_nature
      - country_of_residence
      - declared_control
      - dob
      - forenames
      - former_names
      - full_name
      - has_id_document
      - has_personal_code
      - has_selfie
      - home_address
      - id
      - id_document_url
      - id_failure_reason
      - id_status
      - nationality
      - resolved_service_address
      - roles
      - selfie_url
      - service_address
      - service_address_source
      - share_percent
      - shares_held
      - surname
      - version
    OrderSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        package:
          enum:
          - standard
          - pro
          type: string
          x-spec-enum-id: f29a02944d53a67f
        state:
          enum:
          - draft
          - paid
          - identity_review
          - changes_requested
          - awaiting_register
          - incorporated
          - rejected
          - cancelled
          type: string
          x-spec-enum-id: b5948048e69d9113
        proposed_name:
          type: string
        company_number:
          type: string
          nullable: true
          readOnly: true
        first_incomplete_step:
          enum:
          - name
          - office
          - directors
          - shareholders
          - control
          - sic
          - identity
          - review
          - payment
          - null
          type: string
          x-spec-enum-id: 9cbd9d4b71fa0b9f
          nullable: true
          readOnly: true
        created_at:
          type: string
          format: date-time
        updated_at:
          type: string
          format: date-time
        state_changed_at:
          type: string
          format: date-time
        paid_at:
          type: string
          format: date-time
          nullable: true
      required:
      - company_number
      - created_at
      - first_incomplete_step
      - id
      - package
      - paid_at
      - proposed_name
      - state
      - state_changed_at
      - updated_at
    OrderVersionRequest:
      type: object
      properties:
        version:
          type: integer
          description: The order's `version` on screen.
      required:
      - version
    PackageList:
      type: object
      properties:
        is_available:
          type: boolean
          description: False if no package can be bought.
        items:
          type: array
          items:
            $ref: '#/components/schemas/PackageOffer'
      required:
      - is_available
      - items
    PackageOffer:
      type: object
      properties:
        package:
          enum:
          - standard
          - pro
          type: string
          x-spec-enum-id: f29a02944d53a67f
        name:
          type: string
        features:
          type: array
          items:
            type: string
        price:
          $ref: '#/components/schemas/Price'
        is_available:
          type: boolean
      required:
      - features
      - is_available
      - name
      - package
      - price
    PaginatedOrderSummaryList:
      type: object
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/OrderSummary'
        next_cursor:
          type: string
          nullable: true
      required:
      - items
      - next_cursor
    PatchedOrderInputRequest:
      type: object
      description: An omitted field keeps its value.
      properties:
        package:
          enum:
          - standard
          - pro
          type: string
          x-spec-enum-id: f29a02944d53a67f
        proposed_name:
          type: string
          maxLength: 500
        office:
          $ref: '#/components/schemas/AddressInputRequest'
        jurisdiction:
          enum:
          - england-wales
          - wales
          - scotland
          - northern-ireland
          type: string
          x-spec-enum-id: d96107aabe370566
          description: If omitted, it follows the postcode.
        registered_email:
          type: string
          maxLength: 254
        nominal_value:
          type: string
          description: 'As typed: £1, 1.00 or 50p.'
          maxLength: 20
        sic_codes:
          type: array
          items:
            type: string
            minLength: 1
          maxItems: 4
        people:
          type: array
          items:
            $ref: '#/components/schemas/PersonChangeRequest'
          description: Creates or updates these people and keeps the others.
    PatchedPreferencesRequest:
      type: object
      properties:
        theme:
          enum:
          - system
          - light
          - dark
          type: string
          x-spec-enum-id: 37a5dcfe86772478
        biometric_lock:
          type: boolean
        alert_prefs:
          $ref: '#/components/schemas/AlertPreferenceChangesRequest'
    PayOrderRequest:
      type: object
      properties:
        idempotency_key:
          type: string
          format: uuid
          description: Repeat it to retry; use a new one after a declined or cancelled
            payment.
        amount_pence:
          type: integer
          description: The total on screen. Nothing is charged if the price differs.
      required:
      - amount_pence
      - idempotency_key
    Payment:
      type: object
      properties:
        status:
          enum:
          - pending
          - action_required
          - succeeded
          - declined
          - cancelled
          type: string
          x-spec-enum-id: 2f5cde5c0c28fe02
          description: '`pending` means that the result is not yet known.'
        amount_pence:
          type: integer
        action_url:
          type: string
          nullable: true
          readOnly: true
        return_url:
          type: string
          readOnly: true
        decline_reason:
          type: string
        refund:
          allOf:
          - $ref: '#/components/schemas/Refund'
          nullable: true
      required:
      - action_url
      - amount_pence
      - decline_reason
      - refund
      - return_url
      - status
    Person:
      type: object
      properties:
        id:
          type: string
          format: uuid
        version:
          type: integer
        roles:
          type: array
          items:
            enum:
            - director
            - shareholder
            - psc
            type: string
            x-spec-enum-id: 2344796a4f7d5334
        full_name:
          type: string
        forenames:
          type: string
        surname:
          type: string
        former_names:
          type: string
        dob:
          type: string
          format: date
          nullable: true
        nationality:
          type: string
        country_of_residence:
          type: string
        home_address:
          $ref: '#/components/schemas/OrderAddress'
        service_address_source:
          enum:
          - registered_office
          - home
          - package
          - other
          type: string
          x-spec-enum-id: 22f6da37380aa65b
        service_address:
          allOf:
          - $ref: '#/components/schemas/OrderAddress'
          description: As entered for the source `other`.
        resolved_service_address:
          allOf:
          - $ref: '#/components/schemas/OrderAddress'
          readOnly: true
        shares_held:
          type: integer
        share_percent:
          type: number
          format: double
          readOnly: true
        declared_control:
          type: array
          items:
            enum:
            - right-to-appoint-and-remove-directors
            - significant-influence-or-control
            - significant-influence-or-control-as-trust
            - significant-influence-or-control-as-firm
            type: string
            x-spec-enum-id: 5de5830bb15f0035
        control_nature:
          type: array
          items:
            type: string
        control_descriptions:
          type: array
          items:
            type: string
          readOnly: true
        id_status:
          enum:
          - pending
          - verified
          - failed
          type: string
          x-spec-enum-id: a39ded56dddf7571
        id_failure_reason:
          type: string
        has_id_document:
          type: boolean
          readOnly: true
        has_selfie:
          type: boolean
          readOnly: true
        has_personal_code:
          type: boolean
          readOnly: true
      required:
      - control_descriptions
      - control_nature
      - country_of_residence
      - declared_control
      - dob
      - forenames
      - former_names
      - full_name
      - has_id_document
      - has_personal_code
      - has_selfie
      - home_address
      - id
      - id_failure_reason
      - id_status
      - nationality
      - resolved_service_address
      - roles
      - service_address
      - service_address_source
      - share_percent
      - shares_held
      - surname
      - version
    PersonChangeRequest:
      type: object
      description: An omitted field keeps its value.
      properties:
        roles:
          type: array
          items:
            enum:
            - director
            - shareholder
            - psc
            type: string
            x-spec-enum-id: 2344796a4f7d5334
          description: '`psc` is derived, and ignored here.'
        forenames:
          type: string
          maxLength: 50
        surname:
          type: string
          maxLength: 160
        former_names:
          type: string
          maxLength: 160
        dob:
          type: string
          format: date
          nullable: true
        nationality:
          type: string
          maxLength: 50
        country_of_residence:
          type: string
          maxLength: 60
        home_address:
          $ref: '#/components/schemas/AddressInputRequest'
        service_address_source:
          enum:
          - registered_office
          - home
          - package
          - other
          type: string
          x-spec-enum-id: 22f6da37380aa65b
        service_address:
          $ref: '#/components/schemas/AddressInputRequest'
        shares_held:
          type: string
          description: 'As typed: 1,000.'
          maxLength: 20
        declared_control:
          type: array
          items:
            enum:
            - right-to-appoint-and-remove-directors
            - significant-influence-or-control
            - significant-influence-or-control-as-trust
            - significant-influence-or-control-as-firm
            type: string
            x-spec-enum-id: 5de5830bb15f0035
        id:
          type: string
          format: uuid
      required:
      - id
    PersonInputRequest:
      type: object
      description: An omitted field keeps its value.
      properties:
        roles:
          type: array
          items:
            enum:
            - director
            - shareholder
            - psc
            type: string
            x-spec-enum-id: 2344796a4f7d5334
          description: '`psc` is derived, and ignored here.'
        forenames:
          type: string
          maxLength: 50
        surname:
          type: string
          maxLength: 160
        former_names:
          type: string
          maxLength: 160
        dob:
          type: string
          format: date
          nullable: true
        nationality:
          type: string
          maxLength: 50
        country_of_residence:
          type: string
          maxLength: 60
        home_address:
          $ref: '#/components/schemas/AddressInputRequest'
        service_address_source:
          enum:
          - registered_office
          - home
          - package
          - other
          type: string
          x-spec-enum-id: 22f6da37380aa65b
        service_address:
          $ref: '#/components/schemas/AddressInputRequest'
        shares_held:
          type: string
          description: 'As typed: 1,000.'
          maxLength: 20
        declared_control:
          type: array
          items:
            enum:
            - right-to-appoint-and-remove-directors
            - significant-influence-or-control
            - significant-influence-or-control-as-trust
            - significant-influence-or-control-as-firm
            type: string
            x-spec-enum-id: 5de5830bb15f0035
    PersonalCodeRequest:
      type: object
      properties:
        personal_code:
          type: string
      required:
      - personal_code
    PhotoLinks:
      type: object
      properties:
        version:
          type: integer
        id_document_url:
          type: string
          nullable: true
          readOnly: true
        selfie_url:
          type: string
          nullable: true
          readOnly: true
      required:
      - id_document_url
      - selfie_url
      - version
    PhotoUploadRequest:
      type: object
      properties:
        kind:
          enum:
          - id_document
          - selfie
          type: string
          x-spec-enum-id: 6bd23f213d971c24
        file:
          type: string
          format: binary
      required:
      - file
      - kind
    PostcodeLocation:
      type: object
      properties:
        postcode:
          type: string
        jurisdictions:
          type: array
          items:
            enum:
            - england-wales
            - wales
            - scotland
            - northern-ireland
            type: string
            x-spec-enum-id: d96107aabe370566
          description: Those that an office at the postcode can be in, the default
            first.
      required:
      - jurisdictions
      - postcode
    Practitioner:
      type: object
      properties:
        name:
          type: string
        role:
          type: string
        address:
          type: string
          nullable: true
        appointed_on:
          type: string
          format: date
          nullable: true
        ceased_on:
          type: string
          format: date
          nullable: true
      required:
      - address
      - appointed_on
      - ceased_on
      - name
      - role
    PreviousName:
      type: object
      properties:
        name:
          type: string
        effective_from:
          type: string
          format: date
          nullable: true
        ceased_on:
          type: string
          format: date
          nullable: true
      required:
      - ceased_on
      - effective_from
      - name
    Price:
      type: object
      properties:
        fee_pence:
          type: integer
          description: The Companies House fee, which has no VAT.
        service_pence:
          type: integer
        vat_pence:
          type: integer
        amount_pence:
          type: integer
          description: The total.
      required:
      - amount_pence
      - fee_pence
      - service_pence
      - vat_pence
    QueueCounts:
      type: object
      properties:
        to_review:
          type: integer
        with_register:
          type: integer
        with_founder:
          type: integer
      required:
      - to_review
      - with_founder
      - with_register
    QueueEntry:
      type: object
      properties:
        id:
          type: string
          format: uuid
        proposed_name:
          type: string
        package:
          enum:
          - standard
          - pro
          type: string
          x-spec-enum-id: f29a02944d53a67f
        state:
          enum:
          - draft
          - paid
          - identity_review
          - changes_requested
          - awaiting_register
          - incorporated
          - rejected
          - cancelled
          type: string
          x-spec-enum-id: b5948048e69d9113
        waiting_since:
          type: string
          format: date-time
        director_count:
          type: integer
        unread_count:
          type: integer
        is_resubmitted:
          type: boolean
        has_sensitive_word:
          type: boolean
      required:
      - director_count
      - has_sensitive_word
      - id
      - is_resubmitted
      - package
      - proposed_name
      - state
      - unread_count
      - waiting_since
    QueuePage:
      type: object
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/QueueEntry'
        next_cursor:
          type: string
          nullable: true
        counts:
          $ref: '#/components/schemas/QueueCounts'
      required:
      - counts
      - items
      - next_cursor
    ReadAlertsRequest:
      type: object
      properties:
        ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 200
        until:
          type: string
          format: date-time
          description: Marks every alert whose `detected_at` is no later than this.
    Refund:
      type: object
      properties:
        status:
          enum:
          - pending
          - succeeded
          type: string
          x-spec-enum-id: b7f885e86713be9c
        refunded_at:
          type: string
          format: date-time
          nullable: true
      required:
      - refunded_at
      - status
    RegisteredOffice:
      type: object
      properties:
        address:
          type: string
          description: The whole address on one line.
        town:
          type: string
          nullable: true
        is_default:
          type: boolean
        is_disputed:
          type: boolean
        is_undeliverable:
          type: boolean
      required:
      - address
      - is_default
      - is_disputed
      - is_undeliverable
      - town
    RejectionRequest:
      type: object
      properties:
        reason:
          type: string
          minLength: 1
          maxLength: 1000
      required:
      - reason
    RequestChangesRequest:
      type: object
      properties:
        version:
          type: integer
          description: The order's `version` on screen.
        reason:
          type: string
          minLength: 1
          maxLength: 1000
      required:
      - reason
      - version
    RetentionPolicy:
      type: object
      properties:
        record_retention_years:
          type: integer
      required:
      - record_retention_years
    RiskIndicator:
      type: object
      properties:
        key:
          type: string
          description: Unique within the report.
        severity:
          enum:
          - critical
          - warning
          - not_checked
          - notice
          - clear
          type: string
          x-spec-enum-id: e954259d291ee836
        title:
          type: string
        detail:
          type: string
        date:
          type: string
          format: date
          nullable: true
        section:
          enum:
          - overview
          - officers
          - filings
          - charges
          - insolvency
          type: string
          x-spec-enum-id: 2407b95479b39b20
          description: Holds the evidence.
        filing_category:
          enum:
          - accounts
          - officers
          - charges
          - address
          - confirmation
          - control
          - shares
          - insolvency
          - null
          type: string
          x-spec-enum-id: 32d1d9ccfe269ecb
          nullable: true
      required:
      - date
      - detail
      - filing_category
      - key
      - section
      - severity
      - title
    RiskReport:
      type: object
      properties:
        retrieved_at:
          type: string
          format: date-time
        is_stale:
          type: boolean
          description: The register gave no answer, so this is an earlier copy.
        items:
          type: array
          items:
            $ref: '#/components/schemas/RiskIndicator'
          description: Worst first.
        summary:
          type: string
          nullable: true
          description: Set when every check ran and found nothing.
        coverage_note:
          type: string
      required:
      - coverage_note
      - is_stale
      - items
      - retrieved_at
      - summary
    SearchPage:
      type: object
      properties:
        retrieved_at:
          type: string
          format: date-time
        is_stale:
          type: boolean
          description: The register gave no answer, so this is an earlier copy.
        total_count:
          type: integer
        next_page:
          type: integer
          nullable: true
        items:
          type: array
          items:
            $ref: '#/components/schemas/CompanySummary'
        is_truncated:
          type: boolean
          description: The list ends here although more companies match.
      required:
      - is_stale
      - is_truncated
      - items
      - next_page
      - retrieved_at
      - total_count
    Session:
      type: object
      properties:
        token:
          type: string
          description: 'Sent as `Authorization: Bearer <token>`.'
        user:
          $ref: '#/components/schemas/Account'
      required:
      - token
      - user
    ShareCapital:
      type: object
      properties:
        shares:
          type: integer
        nominal_pence:
          type: integer
          nullable: true
        total_text:
          type: string
          description: The total nominal value, such as £100.00.
      required:
      - nominal_pence
      - shares
      - total_text
    SicCode:
      type: object
      properties:
        code:
          type: string
        title:
          type: string
      required:
      - code
      - title
    Status:
      type: object
      properties:
        key:
          type: string
        label:
          type: string
        tone:
          enum:
          - success
          - warning
          - error
          - neutral
          type: string
          x-spec-enum-id: 1e61f5942c40cda6
      required:
      - key
      - label
      - tone
    StepProblem:
      type: object
      properties:
        person_id:
          type: string
          format: uuid
          nullable: true
        field:
          type: string
          description: A dotted request field, such as office.postcode.
        message:
          type: string
      required:
      - field
      - message
      - person_id
    StepResult:
      type: object
      properties:
        step:
          enum:
          - name
          - office
          - directors
          - shareholders
          - control
          - sic
          - identity
          - review
          - payment
          type: string
          x-spec-enum-id: 9cbd9d4b71fa0b9f
        is_complete:
          type: boolean
        problems:
          type: array
          items:
            $ref: '#/components/schemas/StepProblem'
      required:
      - is_complete
      - problems
      - step
    Term:
      type: object
      properties:
        key:
          type: string
        label:
          type: string
      required:
      - key
      - label
    TimelineEntry:
      type: object
      properties:
        state:
          enum:
          - draft
          - paid
          - identity_review
          - changes_requested
          - awaiting_register
          - incorporated
          - rejected
          - cancelled
          type: string
          x-spec-enum-id: b5948048e69d9113
        actor_role:
          enum:
          - founder
          - agent
          - system
          type: string
          x-spec-enum-id: 929c762f4ea5b043
        reason:
          type: string
        occurred_at:
          type: string
          format: date-time
      required:
      - actor_role
      - occurred_at
      - reason
      - state
    UnreadCount:
      type: object
      properties:
        unread_count:
          type: integer
          description: Counts up to 100.
      required:
      - unread_count
    UnreadMessageCount:
      type: object
      properties:
        order_id:
          type: string
          format: uuid
        unread_count:
          type: integer
      required:
      - order_id
      - unread_count
    Watch:
      type: object
      properties:
        company_number:
          type: string
        company_name:
          type: string
        status:
          allOf:
          - $ref: '#/components/schemas/Status'
          nullable: true
        needs_attention:
          type: boolean
        added_at:
          type: string
          format: date-time
        last_changed_at:
          type: string
          format: date-time
          nullable: true
          description: Null if nothing has changed since `added_at`.
      required:
      - added_at
      - company_name
      - company_number
      - last_changed_at
      - needs_attention
      - status
    Watchlist:
      type: object
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Watch'
        follow_limit:
          type: integer
        summary:
          $ref: '#/components/schemas/WatchlistSummary'
      required:
      - follow_limit
      - items
      - summary
    WatchlistSummary:
      type: object
      properties:
        week_change_count:
          type: integer
        week_company_count:
          type: integer
        attention_count:
          type: integer
        last_checked_at:
          type: string
          format: date-time
          nullable: true
          description: The check time of the least recently checked company.
        is_behind:
          type: boolean
          description: Recent changes may not have been found yet.
      required:
      - attention_count
      - is_behind
      - last_checked_at
      - week_change_count
      - week_company_count
    ErrorBody:
      type: object
      properties:
        code:
          type: string
          description: Stable identifier of the failure.
        message:
          type: string
          description: Text fit for users.
        field_errors:
          type: object
          description: One message for each invalid field, by dotted path.
          additionalProperties:
            type: string
      required:
      - code
      - message
      - field_errors
  securitySchemes:
    knoxApiToken:
      type: http
      scheme: bearer
