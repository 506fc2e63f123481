openapi: 3.0.3
info:
  title: Daymark API
  version: 0.1.0
  description: |
    Conventions are in docs/api.md. The server enforces the `validate` tags of request schemas.
    A required number or boolean has a pointer `x-go-type`, so that an absent value differs from zero.
security:
  - bearer: []
tags:
  - name: auth
  - name: organisation
  - name: scheduling
  - name: attendance
  - name: tracking
  - name: portal
  - name: system

paths:
  # system
  /healthz:
    get:
      tags: [system]
      operationId: getHealth
      summary: Answers 200 when the database answers.
      security: []
      responses:
        '200': { description: Healthy. }
        default: { $ref: '#/components/responses/Error' }
  /server-info:
    get:
      tags: [system]
      operationId: getServerInfo
      summary: Optional features of this deployment.
      security: []
      responses:
        '200':
          description: The features.
          content: { application/json: { schema: { $ref: '#/components/schemas/ServerInfo' } } }
        default: { $ref: '#/components/responses/Error' }

  # auth
  /auth/register:
    post:
      tags: [auth]
      operationId: register
      summary: Creates an organisation with its presets and makes the caller its admin.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RegisterInput' } } }
      responses:
        '201':
          description: Signed in.
          content: { application/json: { schema: { $ref: '#/components/schemas/AuthSession' } } }
        default: { $ref: '#/components/responses/Error' }
  /auth/login:
    post:
      tags: [auth]
      operationId: login
      summary: Issues a token. It expires after 30 days without use.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/LoginInput' } } }
      responses:
        '200':
          description: Signed in.
          content: { application/json: { schema: { $ref: '#/components/schemas/AuthSession' } } }
        default: { $ref: '#/components/responses/Error' }
  /auth/logout:
    post:
      tags: [auth]
      operationId: logout
      summary: Revokes the caller's token.
      responses:
        '204': { description: Revoked. }
        default: { $ref: '#/components/responses/Error' }
  /auth/password:
    put:
      tags: [auth]
      operationId: changePassword
      summary: Changes the password and revokes the member's other tokens.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ChangePasswordInput' } } }
      responses:
        '204': { description: Changed. }
        default: { $ref: '#/components/responses/Error' }
  /auth/password-reset:
    post:
      tags: [auth]
      operationId: requestPasswordReset
      summary: Mails a reset code. The response does not reveal whether the email has an account.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PasswordResetRequestInput' } } }
      responses:
        '204': { description: Accepted. }
        default: { $ref: '#/components/responses/Error' }
  /auth/password-reset/confirm:
    post:
      tags: [auth]
      operationId: resetPassword
      summary: Sets a password with a reset code, revokes every token of the member and issues a new one.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PasswordResetInput' } } }
      responses:
        '200':
          description: Signed in.
          content: { application/json: { schema: { $ref: '#/components/schemas/AuthSession' } } }
        default: { $ref: '#/components/responses/Error' }
  /members/{id}/reset-code:
    post:
      tags: [auth]
      operationId: createResetCode
      summary: Issues a password reset code for an active member. Admin only.
      parameters: [{ $ref: '#/components/parameters/ID' }]
      responses:
        '201':
          description: The code. It replaces any earlier one.
          content: { application/json: { schema: { $ref: '#/components/schemas/ResetCode' } } }
        default: { $ref: '#/components/responses/Error' }
  /invites:
    get:
      tags: [auth]
      operationId: listInvites
      summary: Unused, unexpired invites, newest first. Admin only.
      parameters: [{ $ref: '#/components/parameters/Cursor' }, { $ref: '#/components/parameters/Limit' }]
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/InvitePage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      tags: [auth]
      operationId: createInvite
      summary: Creates a single-use code that expires after 7 days. Admin only.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/InviteInput' } } }
      responses:
        '201':
          description: The invite.
          content: { application/json: { schema: { $ref: '#/components/schemas/Invite' } } }
        default: { $ref: '#/components/responses/Error' }
  /invites/{id}:
    delete:
      tags: [auth]
      operationId: revokeInvite
      summary: Revokes an unused invite. Admin only.
      parameters: [{ $ref: '#/components/parameters/ID' }]
      responses:
        '204': { description: Revoked. }
        default: { $ref: '#/components/responses/Error' }
  /invites/accept:
    post:
      tags: [auth]
      operationId: acceptInvite
      summary: Joins the invite's organisation. A bad code is 422 on `code` and creates no account.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AcceptInviteInput' } } }
      responses:
        '201':
          description: Signed in.
          content: { application/json: { schema: { $ref: '#/components/schemas/AuthSession' } } }
        default: { $ref: '#/components/responses/Error' }

  # organisation
  /me:
    get:
      tags: [organisation]
      operationId: getMe
      summary: The caller and their organisation.
      responses:
        '200':
          description: The caller.
          content: { application/json: { schema: { $ref: '#/components/schemas/Me' } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      tags: [organisation]
      operationId: updateProfile
      summary: Changes the caller's profile.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ProfilePatch' } } }
      responses:
        '200':
          description: The member.
          content: { application/json: { schema: { $ref: '#/components/schemas/Member' } } }
        default: { $ref: '#/components/responses/Error' }
  /organisation:
    patch:
      tags: [organisation]
      operationId: updateOrganisation
      summary: Admin only. The timezone is fixed once a shift or clock record exists.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/OrganisationPatch' } } }
      responses:
        '200':
          description: The organisation.
          content: { application/json: { schema: { $ref: '#/components/schemas/Organisation' } } }
        default: { $ref: '#/components/responses/Error' }
  /members:
    get:
      tags: [organisation]
      operationId: listMembers
      summary: Members by name.
      parameters:
        - { $ref: '#/components/parameters/Search' }
        - name: team_only
          in: query
          description: Only the caller and the members below them; everyone for an admin.
          schema: { type: boolean }
        - name: managers_only
          in: query
          description: Only managers and admins.
          schema: { type: boolean }
        - name: active
          in: query
          description: Defaults to true. Only an admin may pass false.
          schema: { type: boolean }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/MemberPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /members/{id}:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    get:
      tags: [organisation]
      operationId: getMember
      summary: One member of the caller's organisation.
      responses:
        '200':
          description: The member.
          content: { application/json: { schema: { $ref: '#/components/schemas/Member' } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      tags: [organisation]
      operationId: updateMember
      summary: Admin only. The reports of a member who is deactivated or made an employee move to that member's manager.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MemberPatch' } } }
      responses:
        '200':
          description: The member.
          content: { application/json: { schema: { $ref: '#/components/schemas/Member' } } }
        default: { $ref: '#/components/responses/Error' }
  /sites:
    get:
      tags: [organisation]
      operationId: listSites
      summary: Sites that are not archived, by name.
      parameters: [{ $ref: '#/components/parameters/Cursor' }, { $ref: '#/components/parameters/Limit' }]
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/SitePage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      tags: [organisation]
      operationId: createSite
      summary: Admin only.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SiteInput' } } }
      responses:
        '201':
          description: The site.
          content: { application/json: { schema: { $ref: '#/components/schemas/Site' } } }
        default: { $ref: '#/components/responses/Error' }
  /sites/{id}:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    put:
      tags: [organisation]
      operationId: updateSite
      summary: Admin only.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SiteInput' } } }
      responses:
        '200':
          description: The site.
          content: { application/json: { schema: { $ref: '#/components/schemas/Site' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      tags: [organisation]
      operationId: archiveSite
      summary: Admin only. 409 while a template or an unfinished shift uses the site, or it is the last site of a required geofence.
      responses:
        '204': { description: Archived. }
        default: { $ref: '#/components/responses/Error' }

  # scheduling
  /shift-templates:
    get:
      tags: [scheduling]
      operationId: listShiftTemplates
      summary: Templates that are not archived, by start time.
      parameters: [{ $ref: '#/components/parameters/Cursor' }, { $ref: '#/components/parameters/Limit' }]
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/ShiftTemplatePage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      tags: [scheduling]
      operationId: createShiftTemplate
      summary: Admin only.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ShiftTemplateInput' } } }
      responses:
        '201':
          description: The template.
          content: { application/json: { schema: { $ref: '#/components/schemas/ShiftTemplate' } } }
        default: { $ref: '#/components/responses/Error' }
  /shift-templates/{id}:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    patch:
      tags: [scheduling]
      operationId: updateShiftTemplate
      summary: Admin only. Shifts that have not started follow the change.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ShiftTemplatePatch' } } }
      responses:
        '200':
          description: The template.
          content: { application/json: { schema: { $ref: '#/components/schemas/ShiftTemplate' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      tags: [scheduling]
      operationId: archiveShiftTemplate
      summary: Admin only. Assigned shifts stay.
      responses:
        '204': { description: Archived. }
        default: { $ref: '#/components/responses/Error' }
  /shifts:
    get:
      tags: [scheduling]
      operationId: listShifts
      summary: Shifts of the caller and their team, by date; all shifts for an admin.
      parameters:
        - { $ref: '#/components/parameters/From' }
        - { $ref: '#/components/parameters/To' }
        - { name: member_id, in: query, schema: { type: string, format: uuid } }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/ShiftPage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      tags: [scheduling]
      operationId: createShift
      summary: A manager schedules their team and themselves, an admin everyone. 409 `shift_exists` when the date has a shift.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ShiftInput' } } }
      responses:
        '201':
          description: The shift.
          content: { application/json: { schema: { $ref: '#/components/schemas/Shift' } } }
        default: { $ref: '#/components/responses/Error' }
  /shifts/{id}:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    patch:
      tags: [scheduling]
      operationId: updateShift
      summary: Assigns another template. Permissions are those of createShift.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ShiftPatch' } } }
      responses:
        '200':
          description: The shift.
          content: { application/json: { schema: { $ref: '#/components/schemas/Shift' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      tags: [scheduling]
      operationId: deleteShift
      summary: Clears a shift. Permissions are those of createShift.
      responses:
        '204': { description: Cleared. }
        default: { $ref: '#/components/responses/Error' }

  # attendance
  /attendance/rule:
    get:
      tags: [attendance]
      operationId: getAttendanceRule
      summary: The organisation's attendance rule.
      responses:
        '200':
          description: The rule.
          content: { application/json: { schema: { $ref: '#/components/schemas/AttendanceRule' } } }
        default: { $ref: '#/components/responses/Error' }
    put:
      tags: [attendance]
      operationId: updateAttendanceRule
      summary: Admin only. Shifts that have started keep their grace.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AttendanceRuleInput' } } }
      responses:
        '200':
          description: The rule.
          content: { application/json: { schema: { $ref: '#/components/schemas/AttendanceRule' } } }
        default: { $ref: '#/components/responses/Error' }
  /clock:
    post:
      tags: [attendance]
      operationId: createClockRecord
      summary: Clocks in or out. A clock-in can get 422 `outside_site` or `location_required`, or 409 `already_clocked_in`.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ClockInput' } } }
      responses:
        '201':
          description: The record.
          content: { application/json: { schema: { $ref: '#/components/schemas/ClockRecord' } } }
        default: { $ref: '#/components/responses/Error' }
  /attendance:
    get:
      tags: [attendance]
      operationId: getAttendanceMonth
      summary: Every date of a month, for the member, their manager chain and admins.
      parameters:
        - name: month
          in: query
          required: true
          schema: { type: string, pattern: '^\d{4}-\d{2}$' }
          x-oapi-codegen-extra-tags: { validate: 'datetime=2006-01' }
        - { $ref: '#/components/parameters/MemberID' }
      responses:
        '200':
          description: The month.
          content: { application/json: { schema: { $ref: '#/components/schemas/AttendanceMonth' } } }
        default: { $ref: '#/components/responses/Error' }
  /team/attendance:
    get:
      tags: [attendance]
      operationId: listTeamAttendance
      summary: One date for each active member of the caller's team, by name. Managers and admins.
      parameters:
        - { $ref: '#/components/parameters/Date' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/TeamAttendancePage' } } }
        default: { $ref: '#/components/responses/Error' }

  # tracking
  /track/batch:
    post:
      tags: [tracking]
      operationId: uploadTrackBatch
      summary: Stores the valid points of a batch and counts the others. 404 when the session is not the caller's.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TrackBatchInput' } } }
      responses:
        '200':
          description: The counts.
          content: { application/json: { schema: { $ref: '#/components/schemas/TrackBatchResult' } } }
        default: { $ref: '#/components/responses/Error' }
  /track/sessions/{id}:
    put:
      tags: [tracking]
      operationId: setTrackingEnabled
      summary: Pauses or resumes tracking on duty. `id` is the clock-in's; enabling opens the session if the clock-in has none.
      parameters: [{ $ref: '#/components/parameters/ID' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TrackingEnabledInput' } } }
      responses:
        '204': { description: Stored. }
        default: { $ref: '#/components/responses/Error' }
  /route:
    get:
      tags: [tracking]
      operationId: getRoute
      summary: The route of one work date, for the member, their manager chain and admins.
      parameters: [{ $ref: '#/components/parameters/Date' }, { $ref: '#/components/parameters/MemberID' }]
      responses:
        '200':
          description: The route.
          content: { application/json: { schema: { $ref: '#/components/schemas/Route' } } }
        default: { $ref: '#/components/responses/Error' }
  /team/locations:
    get:
      tags: [tracking]
      operationId: listTeamLocations
      summary: The latest position of each active member of the caller's team, by name. Managers and admins.
      parameters: [{ $ref: '#/components/parameters/Cursor' }, { $ref: '#/components/parameters/Limit' }]
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/TeamLocationPage' } } }
        default: { $ref: '#/components/responses/Error' }

  # portal
  /portal:
    get:
      tags: [portal]
      operationId: getPortal
      summary: Everything that the Portal shows, and what the app needs to clock in offline.
      responses:
        '200':
          description: The portal.
          content: { application/json: { schema: { $ref: '#/components/schemas/Portal' } } }
        default: { $ref: '#/components/responses/Error' }

components:
  securitySchemes:
    bearer: { type: http, scheme: bearer, bearerFormat: JWT }

  responses:
    Error:
      description: A refusal or failure.
      content: { application/json: { schema: { $ref: '#/components/schemas/ErrorBody' } } }

  parameters:
    ID: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    Cursor: { name: cursor, in: query, schema: { type: string } }
    Limit:
      name: limit
      in: query
      description: Defaults to 50.
      schema: { type: integer, minimum: 1, maximum: 200 }
      x-oapi-codegen-extra-tags: { validate: 'omitnil,min=1,max=200' }
    Search:
      name: q
      in: query
      description: Text to find, without regard to case or accents.
      schema: { type: string, maxLength: 200 }
      x-oapi-codegen-extra-tags: { validate: 'omitnil,max=200' }
    MemberID: { name: member_id, in: query, description: Defaults to the caller., schema: { type: string, format: uuid } }
    Date:
      name: date
      in: query
      description: Defaults to today in the organisation's timezone.
      schema: { type: string, format: date }
    From: { name: from, in: query, required: true, schema: { type: string, format: date } }
    To:
      name: to
      in: query
      required: true
      description: Inclusive. A range covers at most 366 days.
      schema: { type: string, format: date }

  schemas:
    # common
    ErrorBody:
      type: object
      required: [code, message]
      properties:
        code: { type: string }
        message: { type: string }
        fields: { type: object, additionalProperties: { type: string }, x-go-type-skip-optional-pointer: true }
    NextCursor: { type: string, nullable: true }
    NameText:
      type: string
      minLength: 1
      maxLength: 200
      x-oapi-codegen-extra-tags: { validate: 'omitnil,notblank,max=200' }
    NoteText:
      type: string
      maxLength: 4000
      x-oapi-codegen-extra-tags: { validate: 'omitnil,max=4000' }
    EmailText:
      type: string
      description: Letter case and surrounding spaces are ignored.
      x-oapi-codegen-extra-tags: { validate: 'omitnil,max=254,padded_email' }
    NewPasswordText:
      type: string
      description: 8 characters to 72 bytes.
      x-oapi-codegen-extra-tags: { validate: 'min=8,bcrypt_length' }
    RequiredText:
      type: string
      x-oapi-codegen-extra-tags: { validate: 'required,max=254' }
    TimeOfDay:
      type: string
      pattern: '^\d{2}:\d{2}$'
      x-oapi-codegen-extra-tags: { validate: 'omitnil,time_of_day' }
    RequiredID:
      type: string
      format: uuid
      x-oapi-codegen-extra-tags: { validate: required }
    RequiredDate:
      type: string
      format: date
      x-oapi-codegen-extra-tags: { validate: calendar_date }
    RequiredBoolean:
      type: boolean
      x-go-type: '*bool'
      x-oapi-codegen-extra-tags: { validate: required }
    ClearableID:
      type: string
      format: uuid
      nullable: true
      description: In a patch, null clears the value and an absent field keeps it.
      x-go-type: nullable.Nullable[openapi_types.UUID]
      x-go-type-import: { path: github.com/oapi-codegen/nullable }
      x-go-type-skip-optional-pointer: true
    Position:
      type: object
      required: [at, lat, lng, accuracy_m]
      properties:
        at: { type: string, format: date-time }
        lat: { type: number }
        lng: { type: number }
        accuracy_m: { type: number }

    # system
    ServerInfo:
      type: object
      required: [email_enabled]
      properties:
        email_enabled: { type: boolean }

    # auth
    AuthSession:
      type: object
      required: [token, member, organisation]
      properties:
        token: { type: string }
        member: { $ref: '#/components/schemas/Member' }
        organisation: { $ref: '#/components/schemas/Organisation' }
    RegisterInput:
      type: object
      required: [email, password, name, organisation]
      properties:
        email: { $ref: '#/components/schemas/EmailText' }
        password: { $ref: '#/components/schemas/NewPasswordText' }
        name: { $ref: '#/components/schemas/NameText' }
        organisation: { $ref: '#/components/schemas/OrganisationInput' }
    LoginInput:
      type: object
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/RequiredText' }
        password: { $ref: '#/components/schemas/RequiredText' }
    ChangePasswordInput:
      type: object
      required: [current_password, new_password]
      properties:
        current_password: { $ref: '#/components/schemas/RequiredText' }
        new_password: { $ref: '#/components/schemas/NewPasswordText' }
    PasswordResetRequestInput:
      type: object
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/EmailText' }
    PasswordResetInput:
      type: object
      required: [email, code, password]
      properties:
        email: { $ref: '#/components/schemas/EmailText' }
        code: { $ref: '#/components/schemas/RequiredText' }
        password: { $ref: '#/components/schemas/NewPasswordText' }
    ResetCode:
      type: object
      required: [code, expires_at]
      properties:
        code: { type: string }
        expires_at: { type: string, format: date-time }
    InviteInput:
      type: object
      required: [role]
      properties:
        id: { type: string, format: uuid }
        role: { $ref: '#/components/schemas/Role' }
        email: { $ref: '#/components/schemas/EmailText' }
        is_field: { type: boolean }
        manager_id: { type: string, format: uuid }
    Invite:
      type: object
      required: [id, code, role, email, is_field, manager_id, expires_at]
      properties:
        id: { type: string, format: uuid }
        code: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        email: { type: string, nullable: true }
        is_field: { type: boolean }
        manager_id: { type: string, format: uuid, nullable: true }
        expires_at: { type: string, format: date-time }
    InvitePage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Invite' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    AcceptInviteInput:
      type: object
      required: [code, email, password, name]
      properties:
        code: { $ref: '#/components/schemas/RequiredText' }
        email: { $ref: '#/components/schemas/EmailText' }
        password: { $ref: '#/components/schemas/NewPasswordText' }
        name: { $ref: '#/components/schemas/NameText' }

    # organisation
    Role:
      type: string
      enum: [employee, manager, admin]
      x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
    TimezoneName:
      type: string
      description: An IANA timezone name.
      x-oapi-codegen-extra-tags: { validate: 'omitnil,timezone' }
    CurrencyCode:
      type: string
      description: An ISO 4217 code.
      x-oapi-codegen-extra-tags: { validate: 'omitnil,currency' }
    OrganisationInput:
      type: object
      required: [name, timezone, currency]
      properties:
        name: { $ref: '#/components/schemas/NameText' }
        timezone: { $ref: '#/components/schemas/TimezoneName' }
        currency: { $ref: '#/components/schemas/CurrencyCode' }
    OrganisationPatch:
      type: object
      properties:
        name: { $ref: '#/components/schemas/NameText' }
        timezone: { $ref: '#/components/schemas/TimezoneName' }
        currency: { $ref: '#/components/schemas/CurrencyCode' }
    Organisation:
      type: object
      required: [id, name, timezone, currency, currency_exponent, created_at]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        timezone: { type: string }
        currency: { type: string }
        currency_exponent: { type: integer }
        created_at: { type: string, format: date-time }
    Me:
      type: object
      required: [member, organisation]
      properties:
        member: { $ref: '#/components/schemas/Member' }
        organisation: { $ref: '#/components/schemas/Organisation' }
    Member:
      type: object
      required: [id, org_id, user_id, name, email, role, manager_id, manager_name, is_field, active]
      properties:
        id: { type: string, format: uuid }
        org_id: { type: string, format: uuid }
        user_id: { type: string, format: uuid }
        name: { type: string }
        email: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        manager_id: { type: string, format: uuid, nullable: true }
        manager_name: { type: string, nullable: true }
        is_field: { type: boolean }
        active: { type: boolean }
    MemberPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Member' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    ProfilePatch:
      type: object
      properties:
        name: { $ref: '#/components/schemas/NameText' }
    MemberPatch:
      type: object
      properties:
        role: { $ref: '#/components/schemas/Role' }
        manager_id: { $ref: '#/components/schemas/ClearableID' }
        is_field: { type: boolean }
        active: { type: boolean }
    SiteInput:
      type: object
      required: [name, lat, lng, radius_m]
      properties:
        id: { type: string, format: uuid }
        name: { $ref: '#/components/schemas/NameText' }
        lat: { type: number, x-go-type: '*float64', x-oapi-codegen-extra-tags: { validate: 'required,min=-90,max=90' } }
        lng: { type: number, x-go-type: '*float64', x-oapi-codegen-extra-tags: { validate: 'required,min=-180,max=180' } }
        radius_m: { type: integer, x-oapi-codegen-extra-tags: { validate: 'min=50,max=1000' } }
    Site:
      type: object
      required: [id, name, lat, lng, radius_m]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        lat: { type: number }
        lng: { type: number }
        radius_m: { type: integer }
    SitePage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Site' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }

    # scheduling
    ShiftTemplateInput:
      type: object
      required: [name, start, end]
      properties:
        id: { type: string, format: uuid }
        name: { $ref: '#/components/schemas/NameText' }
        start: { $ref: '#/components/schemas/TimeOfDay' }
        end: { $ref: '#/components/schemas/TimeOfDay' }
        site_id: { type: string, format: uuid, nullable: true }
    ShiftTemplatePatch:
      type: object
      properties:
        name: { $ref: '#/components/schemas/NameText' }
        start: { $ref: '#/components/schemas/TimeOfDay' }
        end: { $ref: '#/components/schemas/TimeOfDay' }
        site_id: { $ref: '#/components/schemas/ClearableID' }
    ShiftTemplate:
      type: object
      description: A template whose `end` is not after its `start` ends the next day.
      required: [id, name, start, end, site_id, site_name]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        start: { $ref: '#/components/schemas/TimeOfDay' }
        end: { $ref: '#/components/schemas/TimeOfDay' }
        site_id: { type: string, format: uuid, nullable: true }
        site_name: { type: string, nullable: true }
    ShiftTemplatePage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ShiftTemplate' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    ShiftInput:
      type: object
      required: [member_id, date, template_id]
      properties:
        id: { type: string, format: uuid }
        member_id: { $ref: '#/components/schemas/RequiredID' }
        date: { $ref: '#/components/schemas/RequiredDate' }
        template_id: { $ref: '#/components/schemas/RequiredID' }
    ShiftPatch:
      type: object
      required: [template_id]
      properties:
        template_id: { $ref: '#/components/schemas/RequiredID' }
    Shift:
      type: object
      required: [id, member_id, date, template_id, name, starts_at, ends_at, site_id, site_name, late_grace_min, early_grace_min]
      properties:
        id: { type: string, format: uuid }
        member_id: { type: string, format: uuid }
        date: { type: string, format: date }
        template_id: { type: string, format: uuid }
        name: { type: string }
        starts_at: { type: string, format: date-time }
        ends_at: { type: string, format: date-time }
        site_id: { type: string, format: uuid, nullable: true }
        site_name: { type: string, nullable: true }
        late_grace_min: { type: integer }
        early_grace_min: { type: integer }
    ShiftPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Shift' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }

    # attendance
    AttendanceRuleInput:
      type: object
      required: [late_grace_min, early_grace_min, require_geofence]
      properties:
        late_grace_min: { type: integer, x-go-type: '*int', x-oapi-codegen-extra-tags: { validate: 'required,min=0,max=240' } }
        early_grace_min: { type: integer, x-go-type: '*int', x-oapi-codegen-extra-tags: { validate: 'required,min=0,max=240' } }
        require_geofence: { $ref: '#/components/schemas/RequiredBoolean' }
        exempt_field_members: { type: boolean, description: An absent field keeps the stored value. }
    AttendanceRule:
      type: object
      required: [late_grace_min, early_grace_min, require_geofence, exempt_field_members]
      properties:
        late_grace_min: { type: integer }
        early_grace_min: { type: integer }
        require_geofence: { type: boolean }
        exempt_field_members: { type: boolean }
    ClockType:
      type: string
      enum: [in, out]
      x-oapi-codegen-extra-tags: { validate: enum }
    ClockInput:
      type: object
      description: '`lat`, `lng` and `accuracy_m` are all present or all absent.'
      required: [type, at]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/ClockType' }
        at: { type: string, format: date-time, x-oapi-codegen-extra-tags: { validate: required } }
        lat: { type: number, x-oapi-codegen-extra-tags: { validate: 'required_with=Lng AccuracyM,omitnil,min=-90,max=90' } }
        lng: { type: number, x-oapi-codegen-extra-tags: { validate: 'required_with=Lat AccuracyM,omitnil,min=-180,max=180' } }
        accuracy_m: { type: number, x-oapi-codegen-extra-tags: { validate: 'required_with=Lat Lng,omitnil,min=0' } }
        is_mock: { type: boolean, description: The phone reported a mock location provider. }
        note: { $ref: '#/components/schemas/NoteText' }
        sent_at: { type: string, format: date-time, description: The phone's clock at upload. }
        tracking_enabled: { type: boolean, description: A field member's clock-in opens a track session with the record's id. }
    AttendanceFlag:
      type: string
      enum: [missing_clock_out, missing_clock_in, outside_site, no_location, mock_location, clock_skew, uploaded_late]
    ClockRecord:
      type: object
      description: Coordinates are absent when the record has none, or when the caller may not see the member's location.
      required: [id, member_id, type, at, in_fence, flags]
      properties:
        id: { type: string, format: uuid }
        member_id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/ClockType' }
        at: { type: string, format: date-time }
        device_at: { type: string, format: date-time, description: The phone's value. Present with `clock_skew`. }
        lat: { type: number }
        lng: { type: number }
        accuracy_m: { type: number }
        site_id: { type: string, format: uuid }
        site_name: { type: string }
        in_fence: { type: boolean }
        note: { type: string }
        flags: { type: array, items: { $ref: '#/components/schemas/AttendanceFlag' } }
    AttendanceStatus:
      type: string
      enum: [leave, absent, late, early, normal]
    AttendanceDay:
      type: object
      required: [date, status, flags, worked_min, late_min, early_min, records]
      properties:
        date: { type: string, format: date }
        status: { nullable: true, allOf: [{ $ref: '#/components/schemas/AttendanceStatus' }] }
        flags: { type: array, items: { $ref: '#/components/schemas/AttendanceFlag' } }
        worked_min: { type: integer }
        late_min: { type: integer }
        early_min: { type: integer }
        shift: { $ref: '#/components/schemas/Shift' }
        records: { type: array, items: { $ref: '#/components/schemas/ClockRecord' } }
    AttendanceMonth:
      type: object
      required: [days]
      properties:
        days: { type: array, items: { $ref: '#/components/schemas/AttendanceDay' } }
    Presence:
      type: string
      description: |
        `in` has an open clock-in; `out` has clocked out; `expected` has a shift whose grace has not passed;
        `missing` has a running shift past its grace and no clock-in; `absent` has the day status absent;
        `off` has no shift and no record.
      enum: [in, out, expected, missing, absent, 'off']
    TeamAttendance:
      type: object
      required: [member_id, name, presence, day]
      properties:
        member_id: { type: string, format: uuid }
        name: { type: string }
        presence: { $ref: '#/components/schemas/Presence' }
        day: { $ref: '#/components/schemas/AttendanceDay' }
    TeamAttendancePage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/TeamAttendance' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }

    # tracking
    TrackPointInput:
      type: object
      description: A point with a missing or out-of-range value is dropped; it does not fail the batch.
      required: [at, lat, lng, accuracy_m]
      properties:
        at: { type: string, format: date-time }
        lat: { type: number, x-go-type: '*float64' }
        lng: { type: number, x-go-type: '*float64' }
        accuracy_m: { type: number, x-go-type: '*float64' }
        speed: { type: number, nullable: true, description: Metres per second. }
    TrackBatchInput:
      type: object
      required: [session_id, points]
      properties:
        session_id: { $ref: '#/components/schemas/RequiredID' }
        points:
          type: array
          maxItems: 2000
          items: { $ref: '#/components/schemas/TrackPointInput' }
          x-oapi-codegen-extra-tags: { validate: 'required,max=2000' }
    TrackBatchResult:
      type: object
      required: [accepted_count, duplicate_count, dropped_count, session_open]
      properties:
        accepted_count: { type: integer }
        duplicate_count: { type: integer }
        dropped_count: { type: integer }
        session_open: { type: boolean, description: False tells the phone to stop collecting for this session. }
    TrackingEnabledInput:
      type: object
      required: [tracking_enabled]
      properties:
        tracking_enabled: { $ref: '#/components/schemas/RequiredBoolean' }
    RoutePoint:
      type: object
      required: [at, lat, lng, accuracy_m]
      properties:
        at: { type: string, format: date-time }
        lat: { type: number }
        lng: { type: number }
        accuracy_m: { type: number }
        is_outlier:
          type: boolean
          description: The point is unreachable from its neighbours. It adds no distance and is not drawn.
          x-go-type-skip-optional-pointer: true
    TrackSession:
      type: object
      required: [id, started_at, ended_at, distance_m]
      properties:
        id: { type: string, format: uuid }
        started_at: { type: string, format: date-time }
        ended_at: { type: string, format: date-time, nullable: true }
        distance_m: { type: number }
    TrackingStatus:
      type: string
      enum: [active, ended, 'off']
    Route:
      type: object
      required: [date, tracking_status, points, distance_m, duration_s, sessions, records]
      properties:
        date: { type: string, format: date }
        tracking_status: { $ref: '#/components/schemas/TrackingStatus' }
        points: { type: array, items: { $ref: '#/components/schemas/RoutePoint' } }
        distance_m: { type: number }
        duration_s: { type: integer }
        sessions: { type: array, items: { $ref: '#/components/schemas/TrackSession' } }
        records: { type: array, items: { $ref: '#/components/schemas/ClockRecord' } }
    LocationStatus:
      type: string
      description: |
        `on_duty` is clocked in: tracked with a point under 15 minutes old, or not field staff;
        `no_signal` is tracked with no such point; `tracking_off` is a clocked-in field member who is not tracked.
      enum: [on_duty, no_signal, tracking_off, off_duty]
    TeamLocation:
      type: object
      required: [member_id, name, is_field, status, point]
      properties:
        member_id: { type: string, format: uuid }
        name: { type: string }
        is_field: { type: boolean }
        status: { $ref: '#/components/schemas/LocationStatus' }
        clocked_in_at: { type: string, format: date-time }
        point: { nullable: true, allOf: [{ $ref: '#/components/schemas/Position' }] }
    TeamLocationPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/TeamLocation' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }

    # portal
    SetupProgress:
      type: object
      required: [has_site, has_team, has_shift]
      properties:
        has_site: { type: boolean }
        has_team: { type: boolean, description: The organisation has an invite or a second member. }
        has_shift: { type: boolean }
    TeamSummary:
      type: object
      required: [member_count, in_count, late_count, absent_count]
      properties:
        member_count: { type: integer }
        in_count: { type: integer }
        late_count: { type: integer }
        absent_count: { type: integer, description: Members whose presence is `missing` or `absent`. }
    Portal:
      type: object
      required: [member, organisation, rule, sites, shifts, today, distance_m]
      properties:
        member: { $ref: '#/components/schemas/Member' }
        organisation: { $ref: '#/components/schemas/Organisation' }
        rule: { $ref: '#/components/schemas/AttendanceRule' }
        sites: { type: array, items: { $ref: '#/components/schemas/Site' } }
        shifts:
          type: array
          description: The caller's shifts from yesterday to 7 days ahead, by date.
          items: { $ref: '#/components/schemas/Shift' }
        today:
          description: The work date of the open clock-in, or else the one that a clock-in made now would belong to.
          allOf: [{ $ref: '#/components/schemas/AttendanceDay' }]
        last_record:
          description: The caller's latest clock record of the past 24 hours. A clock-in here is open.
          allOf: [{ $ref: '#/components/schemas/ClockRecord' }]
        distance_m: { type: number, description: The route distance of `today`. }
        setup: { description: Admins only., allOf: [{ $ref: '#/components/schemas/SetupProgress' }] }
        team: { description: Managers and admins with a team., allOf: [{ $ref: '#/components/schemas/TeamSummary' }] }
