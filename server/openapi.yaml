openapi: 3.0.3
info:
  title: Duly API
  version: 1.0.0
paths:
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
  /me:
    get:
      operationId: get_account
      description: Reads and updates `/me`. `duly.privacy` adds DELETE and mounts
        the path.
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
      description: Reads and updates `/me`. `duly.privacy` adds DELETE and mounts
        the path.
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
        has_partial_data:
          type: boolean
          description: Another registrar keeps this body's records.
      required:
      - accounts_deadline
      - ceased_on
      - confirmation_statement_deadline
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
        is_new_account:
          type: boolean
      required:
      - is_new_account
      - token
      - user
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
    UnreadCount:
      type: object
      properties:
        unread_count:
          type: integer
          description: Counts up to 100.
      required:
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
