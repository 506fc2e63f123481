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
  - name: files
  - name: notifications
  - name: workflow
  - name: leave
  - name: expenses
  - name: timesheets
  - name: chat
  - name: projects
  - name: sales
  - name: hr
  - name: office
  - name: reports
  - name: audit
  - name: account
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
      summary: Unused, unexpired invites, newest first. An admin gets all of them, and hr those that they issued by import or renewal. `q` matches the member's name or the email.
      parameters: [{ $ref: '#/components/parameters/Search' }, { $ref: '#/components/parameters/Cursor' }, { $ref: '#/components/parameters/Limit' }]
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
      summary: Revokes an unused invite that the caller may list.
      parameters: [{ $ref: '#/components/parameters/ID' }]
      responses:
        '204': { description: Revoked. }
        default: { $ref: '#/components/responses/Error' }
  /invites/lookup:
    post:
      tags: [auth]
      operationId: lookUpInvite
      summary: Describes what a code joins, without using it. A bad code is 422 on `code`. It is a POST so that no URL holds the code.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/InviteLookupInput' } } }
      responses:
        '200':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/InviteLookup' } } }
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
  /members/{id}/invite:
    post:
      tags: [auth]
      operationId: renewMemberInvite
      summary: 'Issues a new code for an imported member who has not joined. For hr and admins; only an admin invites a manager, an admin or a member with a permission.'
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '201':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/Invite' } } }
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
          description: Only the caller and the members below them; everyone for hr and admins.
          schema: { type: boolean }
        - name: managers_only
          in: query
          description: Only managers and admins.
          schema: { type: boolean }
        - { name: department_id, in: query, schema: { type: string, format: uuid } }
        - { name: manager_id, in: query, description: Only this member's direct reports., schema: { type: string, format: uuid } }
        - { name: top_level_only, in: query, description: Only members without a manager., schema: { type: boolean } }
        - name: active
          in: query
          description: Defaults to true. Only hr and admins may pass false.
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
      summary: |
        Admin only, except that hr may change the profile fields and the field flag. The reports of a member who is
        deactivated or made an employee move to that member's manager.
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
  /departments:
    get:
      tags: [organisation]
      operationId: listDepartments
      summary: Departments by name.
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/DepartmentPage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      tags: [organisation]
      operationId: createDepartment
      summary: For hr and admins.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DepartmentInput' } } }
      responses:
        '201':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/Department' } } }
        default: { $ref: '#/components/responses/Error' }
  /departments/{id}:
    put:
      tags: [organisation]
      operationId: updateDepartment
      summary: For hr and admins.
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DepartmentInput' } } }
      responses:
        '200':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/Department' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      tags: [organisation]
      operationId: archiveDepartment
      summary: For hr and admins. Its members are left without a department.
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '204': { description: Done. }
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
  /schedule:
    get:
      tags: [scheduling]
      operationId: getSchedule
      summary: 'A week''s grid, by name. Managers see their team, hr and admins everyone; an employee sees their manager''s team.'
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
        - { $ref: '#/components/parameters/Search' }
        - { name: week_start, in: query, required: true, description: A Monday., schema: { type: string, format: date } }
        - { name: site_id, in: query, description: Only members with a shift at this site., schema: { type: string, format: uuid } }
        - { name: manager_id, in: query, description: Only this manager and their team. A manager may name their own manager., schema: { type: string, format: uuid } }
        - { name: member_id, in: query, description: Only this member., schema: { type: string, format: uuid } }
      responses:
        '200':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/ScheduleWeek' } } }
        default: { $ref: '#/components/responses/Error' }
  /schedule/options:
    get:
      tags: [scheduling]
      operationId: getShiftOptions
      summary: 'Every template, with the warnings that assigning it would raise. Permissions are those of createShift.'
      parameters:
        - { name: member_id, in: query, required: true, schema: { type: string, format: uuid } }
        - { name: date, in: query, required: true, schema: { type: string, format: date } }
      responses:
        '200':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/ShiftOptions' } } }
        default: { $ref: '#/components/responses/Error' }
  /schedule/autofill:
    post:
      tags: [scheduling]
      operationId: autofillSchedule
      summary: 'Fills empty cells. With unchanged data, applying gives what `dry_run` showed. Managers and admins.'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AutofillInput' } } }
      responses:
        '200':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/ScheduleBatch' } } }
        default: { $ref: '#/components/responses/Error' }
  /schedule/copy:
    post:
      tags: [scheduling]
      operationId: copyPreviousWeek
      summary: 'Copies the previous week into empty cells, within the limits of auto-fill. Managers and admins.'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CopyWeekInput' } } }
      responses:
        '200':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/ScheduleBatch' } } }
        default: { $ref: '#/components/responses/Error' }
  /schedule/batches/{id}:
    delete:
      tags: [scheduling]
      operationId: undoScheduleBatch
      summary: 'Deletes the batch''s shifts that are unchanged and have no clock record. For its author and admins.'
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '200':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/UndoResult' } } }
        default: { $ref: '#/components/responses/Error' }
  /schedule/settings:
    get:
      tags: [scheduling]
      operationId: getScheduleSettings
      summary: 'The organisation''s scheduling limits.'
      responses:
        '200':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/ScheduleSettings' } } }
        default: { $ref: '#/components/responses/Error' }
    put:
      tags: [scheduling]
      operationId: updateScheduleSettings
      summary: Admin only.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ScheduleSettings' } } }
      responses:
        '200':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/ScheduleSettings' } } }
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
      summary: Every date of a month, for the member, their manager chain and admins, and without coordinates for hr.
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
      summary: |
        One date for each active member of the caller's team, by name. Managers and admins; hr gets everyone.
        Without `date`, each member's current work date, so a night shift stays current after midnight.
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
  /route-views:
    get:
      tags: [tracking]
      operationId: listRouteViews
      summary: 'Who else viewed the caller''s routes, newest first.'
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/RouteViewPage' } } }
        default: { $ref: '#/components/responses/Error' }

  # files
  /files:
    post:
      tags: [files]
      operationId: uploadFile
      summary: Stores a photo or document of at most 10 MiB. Only the uploader sees it until a record refers to it.
      requestBody:
        required: true
        content: { multipart/form-data: { schema: { $ref: '#/components/schemas/FileUpload' } } }
      responses:
        '201':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/StoredFile' } } }
        default: { $ref: '#/components/responses/Error' }
  /files/{id}:
    get:
      tags: [files]
      operationId: downloadFile
      summary: 'The content, for those who may see the record that refers to it.'
      parameters:
        - { $ref: '#/components/parameters/ID' }
        - { name: thumbnail, in: query, description: A photo at most 320 px on its longest side., schema: { type: boolean } }
      responses:
        '200': { $ref: '#/components/responses/Download' }
        default: { $ref: '#/components/responses/Error' }

  # notifications
  /notifications:
    get:
      tags: [notifications]
      operationId: listNotifications
      summary: 'The caller''s inbox, newest first.'
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/NotificationPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /notifications/read:
    post:
      tags: [notifications]
      operationId: markNotificationsRead
      summary: 'Marks the caller''s entries read.'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NotificationsReadInput' } } }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Error' }
  /notification-settings:
    get:
      tags: [notifications]
      operationId: getNotificationSettings
      summary: The kinds that the caller gets no push for.
      responses:
        '200':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/NotificationSettings' } } }
        default: { $ref: '#/components/responses/Error' }
    put:
      tags: [notifications]
      operationId: updateNotificationSettings
      summary: A muted kind still reaches the inbox.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NotificationSettings' } } }
      responses:
        '200':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/NotificationSettings' } } }
        default: { $ref: '#/components/responses/Error' }
  /device:
    put:
      tags: [notifications]
      operationId: registerDevice
      summary: 'Binds a push token to the caller''s sign-in. It is removed when that sign-in ends.'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DeviceInput' } } }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Error' }

  # workflow
  /approval-flows:
    get:
      tags: [workflow]
      operationId: listApprovalFlows
      summary: 'Flows that are not archived, by name. Admin only.'
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/ApprovalFlowPage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      tags: [workflow]
      operationId: createApprovalFlow
      summary: Admin only.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ApprovalFlowInput' } } }
      responses:
        '201':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/ApprovalFlow' } } }
        default: { $ref: '#/components/responses/Error' }
  /approval-flows/{id}:
    put:
      tags: [workflow]
      operationId: updateApprovalFlow
      summary: Admin only. Submitted requests keep their steps.
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ApprovalFlowInput' } } }
      responses:
        '200':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/ApprovalFlow' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      tags: [workflow]
      operationId: archiveApprovalFlow
      summary: Admin only. 409 while a form uses the flow.
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Error' }
  /approval-flow-previews:
    post:
      tags: [workflow]
      operationId: previewApprovalFlow
      summary: Who would approve for a member. Admin only.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/FlowPreviewInput' } } }
      responses:
        '200':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/FlowPreview' } } }
        default: { $ref: '#/components/responses/Error' }
  /form-templates:
    get:
      tags: [workflow]
      operationId: listFormTemplates
      summary: 'Forms that are not archived, by name.'
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/FormTemplatePage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      tags: [workflow]
      operationId: createFormTemplate
      summary: 'Admin only. The kinds correction, overtime and swap have only their preset form.'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/FormTemplateInput' } } }
      responses:
        '201':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/FormTemplate' } } }
        default: { $ref: '#/components/responses/Error' }
  /form-templates/{id}:
    get:
      tags: [workflow]
      operationId: getFormTemplate
      summary: 'One form, archived or not.'
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '200':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/FormTemplate' } } }
        default: { $ref: '#/components/responses/Error' }
    put:
      tags: [workflow]
      operationId: updateFormTemplate
      summary: Admin only. The kind is fixed. Submitted requests keep their fields.
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/FormTemplateInput' } } }
      responses:
        '200':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/FormTemplate' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      tags: [workflow]
      operationId: archiveFormTemplate
      summary: Admin only. 409 for the last form of any kind but general.
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Error' }
  /requests:
    get:
      tags: [workflow]
      operationId: listRequests
      summary: '`mine` and `done` are newest first; `to_approve` and `all_pending` are longest waiting first.'
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
        - { $ref: '#/components/parameters/Search' }
        - { name: view, in: query, description: 'Defaults to `mine`.', schema: { $ref: '#/components/schemas/RequestView' }, x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' } }
        - { name: kinds, in: query, schema: { type: array, items: { $ref: '#/components/schemas/RequestKind' } }, x-oapi-codegen-extra-tags: { validate: 'omitnil,dive,enum' } }
        - { name: state, in: query, schema: { $ref: '#/components/schemas/RequestState' }, x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' } }
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/RequestPage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      tags: [workflow]
      operationId: submitRequest
      summary: 'Submits a request. The id of the caller''s draft submits that draft with this content.'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RequestInput' } } }
      responses:
        '201':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/Request' } } }
        default: { $ref: '#/components/responses/Error' }
  /request-previews:
    post:
      tags: [workflow]
      operationId: previewRequest
      summary: What submitting would do. Incomplete content is allowed and nothing is stored.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RequestInput' } } }
      responses:
        '200':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/RequestPreview' } } }
        default: { $ref: '#/components/responses/Error' }
  /requests/{id}:
    get:
      tags: [workflow]
      operationId: getRequest
      summary: 'One request, with `detail`.'
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '200':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/Request' } } }
        default: { $ref: '#/components/responses/Error' }
  /requests/{id}/draft:
    put:
      tags: [workflow]
      operationId: saveDraft
      summary: 'Creates or replaces a draft, which only its author sees. Incomplete content is allowed.'
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RequestInput' } } }
      responses:
        '200':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/Request' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      tags: [workflow]
      operationId: deleteDraft
      summary: 'Deletes the caller''s draft.'
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Error' }
  /requests/{id}/actions:
    post:
      tags: [workflow]
      operationId: actOnRequest
      summary: 'For a current approver. 409 when `step` or `revision` is no longer current.'
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RequestActionInput' } } }
      responses:
        '200':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/Request' } } }
        default: { $ref: '#/components/responses/Error' }
  /requests/{id}/withdraw:
    post:
      tags: [workflow]
      operationId: withdrawRequest
      summary: 'For the submitter, while pending.'
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '200':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/Request' } } }
        default: { $ref: '#/components/responses/Error' }
  /requests/{id}/resubmit:
    post:
      tags: [workflow]
      operationId: resubmitRequest
      summary: For the submitter of a returned request. It takes the current form and flow and restarts at step 0.
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RequestContentInput' } } }
      responses:
        '200':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/Request' } } }
        default: { $ref: '#/components/responses/Error' }
  /requests/{id}/cancel:
    post:
      tags: [workflow]
      operationId: cancelRequest
      summary: 'Cancels approved leave (the member before it starts; hr and admins at any time) or approved overtime (the member or an admin).'
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CommentInput' } } }
      responses:
        '200':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/Request' } } }
        default: { $ref: '#/components/responses/Error' }
  /requests/{id}/reassign:
    post:
      tags: [workflow]
      operationId: reassignRequest
      summary: Gives the current step to another member. Admin only.
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReassignInput' } } }
      responses:
        '200':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/Request' } } }
        default: { $ref: '#/components/responses/Error' }
  /requests/{id}/comments:
    post:
      tags: [workflow]
      operationId: commentOnRequest
      summary: For anyone who may see the request.
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RequestCommentInput' } } }
      responses:
        '201':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/RequestEvent' } } }
        default: { $ref: '#/components/responses/Error' }

  # leave
  /leave/types:
    get:
      tags: [leave]
      operationId: listLeaveTypes
      summary: 'Types that are not archived, by name.'
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/LeaveTypePage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      tags: [leave]
      operationId: createLeaveType
      summary: For hr and admins.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/LeaveTypeInput' } } }
      responses:
        '201':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/LeaveType' } } }
        default: { $ref: '#/components/responses/Error' }
  /leave/types/{id}:
    put:
      tags: [leave]
      operationId: updateLeaveType
      summary: For hr and admins. A changed allowance applies from the current year on.
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/LeaveTypeInput' } } }
      responses:
        '200':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/LeaveType' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      tags: [leave]
      operationId: archiveLeaveType
      summary: For hr and admins. 409 for the default type.
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Error' }
  /leave/working-days:
    get:
      tags: [leave]
      operationId: getWorkingDays
      summary: The weekdays that count as leave in a week without shifts.
      responses:
        '200':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/WorkingDays' } } }
        default: { $ref: '#/components/responses/Error' }
    put:
      tags: [leave]
      operationId: updateWorkingDays
      summary: For hr and admins.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/WorkingDays' } } }
      responses:
        '200':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/WorkingDays' } } }
        default: { $ref: '#/components/responses/Error' }
  /holidays:
    get:
      tags: [leave]
      operationId: listHolidays
      summary: Holidays by date.
      parameters:
        - { $ref: '#/components/parameters/From' }
        - { $ref: '#/components/parameters/To' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/HolidayPage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      tags: [leave]
      operationId: createHoliday
      summary: For hr and admins.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/HolidayInput' } } }
      responses:
        '201':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/Holiday' } } }
        default: { $ref: '#/components/responses/Error' }
  /holidays/{id}:
    delete:
      tags: [leave]
      operationId: deleteHoliday
      summary: For hr and admins.
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Error' }
  /leave/balances:
    get:
      tags: [leave]
      operationId: getLeaveBalances
      summary: 'For the member, their manager chain, hr and admins.'
      parameters:
        - { $ref: '#/components/parameters/MemberID' }
        - { name: year, in: query, description: Defaults to the current year., schema: { type: integer }, x-oapi-codegen-extra-tags: { validate: 'omitnil,min=2000,max=2200' } }
      responses:
        '200':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/LeaveBalances' } } }
        default: { $ref: '#/components/responses/Error' }
  /leave/entries:
    get:
      tags: [leave]
      operationId: listLeaveEntries
      summary: 'The ledger of one balance, newest first. Permissions are those of getLeaveBalances.'
      parameters:
        - { $ref: '#/components/parameters/MemberID' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
        - { name: leave_type_id, in: query, required: true, schema: { type: string, format: uuid } }
        - { name: year, in: query, required: true, schema: { type: integer }, x-oapi-codegen-extra-tags: { validate: 'min=2000,max=2200' } }
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/LeaveEntryPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /leave/adjustments:
    post:
      tags: [leave]
      operationId: createLeaveAdjustment
      summary: For hr and admins.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/LeaveAdjustmentInput' } } }
      responses:
        '201':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/LeaveEntry' } } }
        default: { $ref: '#/components/responses/Error' }
  /leave/absences:
    get:
      tags: [leave]
      operationId: listAbsences
      summary: 'Pending and approved leave in the caller''s scope, and the approved leave of colleagues with the same manager, by start date.'
      parameters:
        - { $ref: '#/components/parameters/From' }
        - { $ref: '#/components/parameters/To' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/AbsencePage' } } }
        default: { $ref: '#/components/responses/Error' }

  # expenses
  /expense-categories:
    get:
      tags: [expenses]
      operationId: listExpenseCategories
      summary: 'Categories that are not archived, by name.'
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/ExpenseCategoryPage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      tags: [expenses]
      operationId: createExpenseCategory
      summary: For finance and admins.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ExpenseCategoryInput' } } }
      responses:
        '201':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/ExpenseCategory' } } }
        default: { $ref: '#/components/responses/Error' }
  /expense-categories/{id}:
    put:
      tags: [expenses]
      operationId: updateExpenseCategory
      summary: For finance and admins.
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ExpenseCategoryInput' } } }
      responses:
        '200':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/ExpenseCategory' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      tags: [expenses]
      operationId: archiveExpenseCategory
      summary: For finance and admins. 409 for the last one.
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Error' }
  /claims:
    get:
      tags: [expenses]
      operationId: listClaims
      summary: 'The caller''s claims, newest first.'
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
        - { $ref: '#/components/parameters/Search' }
        - { name: everyone, in: query, description: Every submitted claim. For finance and admins., schema: { type: boolean } }
        - { name: status, in: query, schema: { $ref: '#/components/schemas/ClaimStatus' }, x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' } }
        - { name: member_id, in: query, description: 'Only the submitted claims of this member. For their manager chain, finance and admins.', schema: { type: string, format: uuid } }
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/RequestPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /claims/totals:
    get:
      tags: [expenses]
      operationId: getClaimTotals
      summary: 'Open claims by status, and the claims paid this year.'
      parameters:
        - { name: everyone, in: query, description: For finance and admins., schema: { type: boolean } }
        - { name: member_id, in: query, description: 'Only the submitted claims of this member. For their manager chain, finance and admins.', schema: { type: string, format: uuid } }
      responses:
        '200':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/ClaimTotals' } } }
        default: { $ref: '#/components/responses/Error' }
  /claims/payments:
    post:
      tags: [expenses]
      operationId: payClaims
      summary: 'Marks approved claims paid, all or none. 409 when one is already paid. For finance and admins.'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PaymentInput' } } }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Error' }
  /claims/export:
    get:
      tags: [expenses]
      operationId: exportClaims
      summary: One row a claim line. For finance and admins.
      parameters:
        - { name: format, in: query, required: true, schema: { $ref: '#/components/schemas/ExportFormat' }, x-oapi-codegen-extra-tags: { validate: enum } }
        - { name: status, in: query, required: true, schema: { $ref: '#/components/schemas/ClaimStatus' }, x-oapi-codegen-extra-tags: { validate: enum } }
        - { name: from, in: query, description: 'The first submission date, or payment date of paid claims.', schema: { type: string, format: date } }
        - { name: to, in: query, schema: { type: string, format: date } }
      responses:
        '200': { $ref: '#/components/responses/Download' }
        default: { $ref: '#/components/responses/Error' }
  /mileage/settings:
    get:
      tags: [expenses]
      operationId: getMileageSettings
      summary: 'The organisation''s rate and unit.'
      responses:
        '200':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/MileageSettings' } } }
        default: { $ref: '#/components/responses/Error' }
    put:
      tags: [expenses]
      operationId: updateMileageSettings
      summary: For finance and admins.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MileageSettings' } } }
      responses:
        '200':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/MileageSettings' } } }
        default: { $ref: '#/components/responses/Error' }
  /mileage/quote:
    get:
      tags: [expenses]
      operationId: getMileageQuote
      summary: 'A claim line for each of the caller''s finished, unclaimed track sessions of a work date.'
      parameters:
        - { $ref: '#/components/parameters/Date' }
      responses:
        '200':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/MileageQuote' } } }
        default: { $ref: '#/components/responses/Error' }

  # timesheets
  /timesheets:
    get:
      tags: [timesheets]
      operationId: listTimesheets
      summary: 'Totals for each member, by name. Locked dates give their locked figures. Managers see their team, hr and admins everyone.'
      parameters:
        - { $ref: '#/components/parameters/From' }
        - { $ref: '#/components/parameters/To' }
        - { $ref: '#/components/parameters/Search' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/TimesheetPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /timesheets/members/{id}:
    get:
      tags: [timesheets]
      operationId: getTimesheet
      summary: 'One member''s days, for the member, their manager chain, hr and admins.'
      parameters:
        - { $ref: '#/components/parameters/ID' }
        - { $ref: '#/components/parameters/From' }
        - { $ref: '#/components/parameters/To' }
      responses:
        '200':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/TimesheetDetail' } } }
        default: { $ref: '#/components/responses/Error' }
  /timesheets/exceptions:
    get:
      tags: [timesheets]
      operationId: listTimesheetExceptions
      x-long-running: true
      summary: 'What to resolve before locking, by member name and date. Scope is that of listTimesheets.'
      parameters:
        - { $ref: '#/components/parameters/From' }
        - { $ref: '#/components/parameters/To' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/TimesheetExceptionPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /timesheets/adjustments:
    get:
      tags: [timesheets]
      operationId: listTimesheetAdjustments
      x-long-running: true
      summary: Locked days whose figures have since changed. Scope is that of listTimesheets.
      parameters:
        - { $ref: '#/components/parameters/From' }
        - { $ref: '#/components/parameters/To' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/TimesheetAdjustmentPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /timesheets/export:
    get:
      tags: [timesheets]
      operationId: exportTimesheets
      summary: Scope is that of listTimesheets.
      parameters:
        - { $ref: '#/components/parameters/From' }
        - { $ref: '#/components/parameters/To' }
        - { name: format, in: query, required: true, schema: { $ref: '#/components/schemas/ExportFormat' }, x-oapi-codegen-extra-tags: { validate: enum } }
        - { name: per_day, in: query, schema: { type: boolean } }
      responses:
        '200': { $ref: '#/components/responses/Download' }
        default: { $ref: '#/components/responses/Error' }
  /timesheets/locks:
    get:
      tags: [timesheets]
      operationId: listTimesheetLocks
      summary: 'Locks, released ones included, latest period first. Managers, hr and admins.'
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/TimesheetLockPage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      tags: [timesheets]
      operationId: lockTimesheets
      x-long-running: true
      summary: Freezes the figures of a period that has ended. 409 when it overlaps a lock. For hr and admins.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TimesheetLockInput' } } }
      responses:
        '201':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/TimesheetLock' } } }
        default: { $ref: '#/components/responses/Error' }
  /timesheets/locks/{id}/unlock:
    post:
      tags: [timesheets]
      operationId: unlockTimesheets
      summary: For hr and admins.
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UnlockInput' } } }
      responses:
        '200':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/TimesheetLock' } } }
        default: { $ref: '#/components/responses/Error' }

  # chat
  /threads:
    get:
      tags: [chat]
      operationId: listThreads
      summary: 'The caller''s threads, latest activity first.'
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
        - { $ref: '#/components/parameters/Search' }
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/ThreadPage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      tags: [chat]
      operationId: createThread
      summary: 'The caller is a member. One other member and no title gives the pair''s only direct thread.'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ThreadInput' } } }
      responses:
        '201':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/Thread' } } }
        default: { $ref: '#/components/responses/Error' }
  /threads/{id}:
    get:
      tags: [chat]
      operationId: getThread
      summary: 'One thread, with `members`. Every thread operation is 404 outside the thread, for admins too.'
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '200':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/Thread' } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      tags: [chat]
      operationId: renameThread
      summary: For any member of a group.
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ThreadPatch' } } }
      responses:
        '200':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/Thread' } } }
        default: { $ref: '#/components/responses/Error' }
  /threads/{id}/members:
    post:
      tags: [chat]
      operationId: addThreadMembers
      summary: For any member of a group.
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ThreadMembersInput' } } }
      responses:
        '200':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/Thread' } } }
        default: { $ref: '#/components/responses/Error' }
  /threads/{id}/members/{member_id}:
    delete:
      tags: [chat]
      operationId: removeThreadMember
      summary: Anyone may leave a group; its owner may remove others.
      parameters:
        - { $ref: '#/components/parameters/ID' }
        - { name: member_id, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Error' }
  /threads/{id}/mute:
    put:
      tags: [chat]
      operationId: muteThread
      summary: A muted thread sends a push only for a mention.
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MuteInput' } } }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Error' }
  /threads/{id}/read:
    put:
      tags: [chat]
      operationId: markThreadRead
      summary: 'Moves the caller''s read position forward, never back.'
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ThreadReadInput' } } }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Error' }
  /threads/{id}/messages:
    get:
      tags: [chat]
      operationId: listMessages
      summary: 'Consecutive messages, newest first. The first given of `around_id`, `after_sequence` and `cursor` selects the page; without one it is the latest.'
      parameters:
        - { $ref: '#/components/parameters/ID' }
        - { name: around_id, in: query, description: The page is centred on this message., schema: { type: string, format: uuid } }
        - { name: after_sequence, in: query, description: The page starts just after this sequence., schema: { type: integer }, x-oapi-codegen-extra-tags: { validate: 'omitempty,min=0' } }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/MessagePage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      tags: [chat]
      operationId: sendMessage
      summary: 'A message has a body, an image or a card.'
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MessageInput' } } }
      responses:
        '201':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/Message' } } }
        default: { $ref: '#/components/responses/Error' }
  /threads/{id}/changes:
    get:
      tags: [chat]
      operationId: listMessageChanges
      summary: 'Up to 200 messages that were sent or deleted after a version, lowest version first.'
      parameters:
        - { $ref: '#/components/parameters/ID' }
        - { name: after_version, in: query, required: true, schema: { type: integer }, x-oapi-codegen-extra-tags: { validate: min=0 } }
      responses:
        '200':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/MessageChanges' } } }
        default: { $ref: '#/components/responses/Error' }
  /threads/{id}/messages/{message_id}:
    delete:
      tags: [chat]
      operationId: deleteMessage
      summary: For its sender. The content is erased and a marker stays.
      parameters:
        - { $ref: '#/components/parameters/ID' }
        - { name: message_id, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Error' }

  # projects
  /projects:
    get:
      tags: [projects]
      operationId: listProjects
      summary: 'Projects by name. A project is visible to its owner, its members, their manager chains and admins.'
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
        - { $ref: '#/components/parameters/Search' }
        - { name: state, in: query, description: 'Defaults to `active`.', schema: { $ref: '#/components/schemas/ProjectState' }, x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' } }
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/ProjectPage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      tags: [projects]
      operationId: createProject
      summary: 'Open to every member, who becomes its owner.'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ProjectInput' } } }
      responses:
        '201':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/Project' } } }
        default: { $ref: '#/components/responses/Error' }
  /projects/{id}:
    get:
      tags: [projects]
      operationId: getProject
      summary: 'One project, with `members`.'
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '200':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/Project' } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      tags: [projects]
      operationId: updateProject
      summary: 'For its owner, the owner''s manager chain and admins.'
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ProjectPatch' } } }
      responses:
        '200':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/Project' } } }
        default: { $ref: '#/components/responses/Error' }
  /projects/{id}/costs:
    get:
      tags: [projects]
      operationId: listProjectCosts
      summary: 'The project''s approved claims, newest first.'
      parameters:
        - { $ref: '#/components/parameters/ID' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/CostPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /tasks:
    get:
      tags: [projects]
      operationId: listTasks
      summary: 'Tasks by due date, undated last; done tasks latest first.'
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
        - { $ref: '#/components/parameters/Search' }
        - { name: project_id, in: query, description: 'Without it, the tasks that are assigned to the caller.', schema: { type: string, format: uuid } }
        - { name: states, in: query, description: 'Defaults to `todo` and `doing`.', schema: { type: array, items: { $ref: '#/components/schemas/TaskState' } }, x-oapi-codegen-extra-tags: { validate: 'omitnil,dive,enum' } }
        - { name: member_id, in: query, description: 'Without `project_id`, the assignee in place of the caller. For their manager chain and admins.', schema: { type: string, format: uuid } }
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/TaskPage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      tags: [projects]
      operationId: createTask
      summary: For anyone who sees the project. Its assignee becomes a member of the project.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TaskInput' } } }
      responses:
        '201':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/Task' } } }
        default: { $ref: '#/components/responses/Error' }
  /tasks/{id}:
    get:
      tags: [projects]
      operationId: getTask
      summary: 'For those who see its project, its author and assignee, and admins.'
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '200':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/Task' } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      tags: [projects]
      operationId: updateTask
      summary: For anyone who sees the task. 409 in an archived project.
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TaskPatch' } } }
      responses:
        '200':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/Task' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      tags: [projects]
      operationId: deleteTask
      summary: 'For its author, and those who may change its project.'
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Error' }
  /tasks/{id}/comments:
    get:
      tags: [projects]
      operationId: listTaskComments
      summary: Newest first.
      parameters:
        - { $ref: '#/components/parameters/ID' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/TaskCommentPage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      tags: [projects]
      operationId: commentOnTask
      summary: For anyone who sees the task.
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TaskCommentInput' } } }
      responses:
        '201':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/TaskComment' } } }
        default: { $ref: '#/components/responses/Error' }

  # sales
  /customers:
    get:
      tags: [sales]
      operationId: listCustomers
      summary: 'Customers by name. A customer is visible to its owner, the members it is shared with, their manager chains and admins.'
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
        - { $ref: '#/components/parameters/Search' }
        - { name: mine_only, in: query, schema: { type: boolean } }
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/CustomerPage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      tags: [sales]
      operationId: createCustomer
      summary: Open to every member.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CustomerInput' } } }
      responses:
        '201':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/Customer' } } }
        default: { $ref: '#/components/responses/Error' }
  /customers/{id}:
    get:
      tags: [sales]
      operationId: getCustomer
      summary: 'One customer, with `contacts` and `members`.'
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '200':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/Customer' } } }
        default: { $ref: '#/components/responses/Error' }
    put:
      tags: [sales]
      operationId: updateCustomer
      summary: 'For anyone who sees it. Changing the owner or members is for the owner, their manager chain and admins.'
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CustomerInput' } } }
      responses:
        '200':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/Customer' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      tags: [sales]
      operationId: archiveCustomer
      summary: 'For its owner, their manager chain and admins.'
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Error' }
  /customers/{id}/position:
    put:
      tags: [sales]
      operationId: setCustomerPosition
      summary: For anyone who sees it. A stop that is saved this way becomes a visit.
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CustomerPosition' } } }
      responses:
        '200':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/Customer' } } }
        default: { $ref: '#/components/responses/Error' }
  /customers/{id}/costs:
    get:
      tags: [sales]
      operationId: listCustomerCosts
      summary: 'The customer''s approved claims, newest first.'
      parameters:
        - { $ref: '#/components/parameters/ID' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/CostPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /customers/{id}/activities:
    get:
      tags: [sales]
      operationId: listActivities
      summary: 'Newest first. A visit is listed only for those who may see its member''s route.'
      parameters:
        - { $ref: '#/components/parameters/ID' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/ActivityPage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      tags: [sales]
      operationId: createActivity
      summary: Logs a call or a note. For anyone who sees the customer.
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ActivityInput' } } }
      responses:
        '201':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/Activity' } } }
        default: { $ref: '#/components/responses/Error' }
  /visits/{id}/note:
    put:
      tags: [sales]
      operationId: setVisitNote
      summary: For the member who made the visit.
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/VisitNoteInput' } } }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Error' }
  /opportunities:
    get:
      tags: [sales]
      operationId: listOpportunities
      summary: Latest change first. An opportunity is visible to its owner, their manager chain, admins and those who see its customer.
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
        - { $ref: '#/components/parameters/Search' }
        - { name: stages, in: query, schema: { type: array, items: { $ref: '#/components/schemas/OpportunityStage' } }, x-oapi-codegen-extra-tags: { validate: 'omitnil,dive,enum' } }
        - { name: customer_id, in: query, schema: { type: string, format: uuid } }
        - { name: mine_only, in: query, schema: { type: boolean } }
        - { name: member_id, in: query, description: 'Only the opportunities that this member owns.', schema: { type: string, format: uuid } }
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/OpportunityPage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      tags: [sales]
      operationId: createOpportunity
      summary: For anyone who sees the customer.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/OpportunityInput' } } }
      responses:
        '201':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/Opportunity' } } }
        default: { $ref: '#/components/responses/Error' }
  /opportunities/{id}:
    get:
      tags: [sales]
      operationId: getOpportunity
      summary: One opportunity.
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '200':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/Opportunity' } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      tags: [sales]
      operationId: updateOpportunity
      summary: 'For anyone who sees it. A stage change is logged; `lost` needs a reason.'
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/OpportunityPatch' } } }
      responses:
        '200':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/Opportunity' } } }
        default: { $ref: '#/components/responses/Error' }
  /opportunities/{id}/activities:
    get:
      tags: [sales]
      operationId: listOpportunityActivities
      summary: Newest first.
      parameters:
        - { $ref: '#/components/parameters/ID' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/ActivityPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /opportunities/{id}/project:
    post:
      tags: [sales]
      operationId: createOpportunityProject
      summary: 'Creates the project and chat thread of a won opportunity, once.'
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '201':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/Project' } } }
        default: { $ref: '#/components/responses/Error' }
  /pipeline:
    get:
      tags: [sales]
      operationId: getPipeline
      summary: Totals by stage of the opportunities that the caller sees.
      parameters:
        - { name: mine_only, in: query, schema: { type: boolean } }
        - { name: member_id, in: query, description: 'Only the opportunities that this member owns.', schema: { type: string, format: uuid } }
      responses:
        '200':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/Pipeline' } } }
        default: { $ref: '#/components/responses/Error' }

  # hr
  /member-imports:
    post:
      tags: [hr]
      operationId: importMembers
      summary: 'Imports a CSV or XLSX file of at most 5 MiB and 10,000 rows, all or nothing. Rows match members by email. For hr and admins.'
      parameters:
        - { name: dry_run, in: query, schema: { type: boolean } }
      requestBody:
        required: true
        content: { multipart/form-data: { schema: { $ref: '#/components/schemas/MemberImportUpload' } } }
      responses:
        '200':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/MemberImport' } } }
        default: { $ref: '#/components/responses/Error' }
  /member-exports:
    get:
      tags: [hr]
      operationId: exportMembers
      summary: 'The active members in the import''s format. For hr and admins.'
      parameters:
        - { name: format, in: query, required: true, schema: { $ref: '#/components/schemas/ExportFormat' }, x-oapi-codegen-extra-tags: { validate: enum } }
        - { name: template_only, in: query, schema: { type: boolean } }
      responses:
        '200': { $ref: '#/components/responses/Download' }
        default: { $ref: '#/components/responses/Error' }
  /members/{id}/holdings:
    get:
      tags: [hr]
      operationId: getHoldings
      summary: What offboarding would hand over or release. Admin only.
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '200':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/Holdings' } } }
        default: { $ref: '#/components/responses/Error' }
  /members/{id}/offboard:
    post:
      tags: [hr]
      operationId: offboardMember
      summary: 'Hands the member''s holdings to a successor and deactivates them, in one transaction. Admin only.'
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/OffboardInput' } } }
      responses:
        '200':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/Member' } } }
        default: { $ref: '#/components/responses/Error' }

  # office
  /announcements:
    get:
      tags: [office]
      operationId: listAnnouncements
      summary: 'Pinned first, then newest. A member sees those addressed to them; authors, hr and admins see the rest too. `q` matches the title.'
      parameters:
        - { $ref: '#/components/parameters/Search' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/AnnouncementPage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      tags: [office]
      operationId: createAnnouncement
      summary: 'For hr and admins, and for a manager addressing their own team.'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AnnouncementInput' } } }
      responses:
        '201':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/Announcement' } } }
        default: { $ref: '#/components/responses/Error' }
  /announcements/{id}:
    get:
      tags: [office]
      operationId: getAnnouncement
      summary: One announcement.
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '200':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/Announcement' } } }
        default: { $ref: '#/components/responses/Error' }
    put:
      tags: [office]
      operationId: updateAnnouncement
      summary: 'For its author, hr and admins.'
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AnnouncementInput' } } }
      responses:
        '200':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/Announcement' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      tags: [office]
      operationId: deleteAnnouncement
      summary: 'For its author, hr and admins.'
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Error' }
  /announcements/{id}/acknowledge:
    post:
      tags: [office]
      operationId: acknowledgeAnnouncement
      summary: Records that the caller has read it.
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '200':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/Announcement' } } }
        default: { $ref: '#/components/responses/Error' }
  /announcements/{id}/unread-members:
    get:
      tags: [office]
      operationId: listUnreadMembers
      summary: 'The audience that has not acknowledged it, by name. For its author, hr and admins.'
      parameters:
        - { $ref: '#/components/parameters/ID' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/MemberRefPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /resources:
    get:
      tags: [office]
      operationId: listResources
      summary: 'Rooms and vehicles that are not archived, by name.'
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/ResourcePage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      tags: [office]
      operationId: createResource
      summary: Admin only.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ResourceInput' } } }
      responses:
        '201':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/Resource' } } }
        default: { $ref: '#/components/responses/Error' }
  /resources/{id}:
    put:
      tags: [office]
      operationId: updateResource
      summary: Admin only.
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ResourceInput' } } }
      responses:
        '200':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/Resource' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      tags: [office]
      operationId: archiveResource
      summary: Admin only. Future bookings are cancelled and their holders notified.
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Error' }
  /bookings:
    get:
      tags: [office]
      operationId: listBookings
      summary: 'The bookings that overlap a date, by start.'
      parameters:
        - { $ref: '#/components/parameters/Date' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/BookingPage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      tags: [office]
      operationId: createBooking
      summary: 'Open to every member. 409 `slot_taken` on an overlap.'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/BookingInput' } } }
      responses:
        '201':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/Booking' } } }
        default: { $ref: '#/components/responses/Error' }
  /bookings/{id}:
    delete:
      tags: [office]
      operationId: cancelBooking
      summary: For its holder and admins.
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Error' }
  /assets:
    get:
      tags: [office]
      operationId: listAssets
      summary: Assets by name. hr and admins see all; others see those that they hold.
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
        - { $ref: '#/components/parameters/Search' }
        - { name: holder_id, in: query, schema: { type: string, format: uuid } }
        - { name: is_issued, in: query, schema: { type: boolean } }
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/AssetPage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      tags: [office]
      operationId: createAsset
      summary: For hr and admins.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AssetInput' } } }
      responses:
        '201':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/Asset' } } }
        default: { $ref: '#/components/responses/Error' }
  /assets/{id}:
    get:
      tags: [office]
      operationId: getAsset
      summary: 'One asset, with `history`. For its holder, hr and admins.'
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '200':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/Asset' } } }
        default: { $ref: '#/components/responses/Error' }
    put:
      tags: [office]
      operationId: updateAsset
      summary: For hr and admins.
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AssetInput' } } }
      responses:
        '200':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/Asset' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      tags: [office]
      operationId: archiveAsset
      summary: For hr and admins. 409 while it is issued.
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Error' }
  /assets/{id}/issue:
    post:
      tags: [office]
      operationId: issueAsset
      summary: For hr and admins. 409 while someone else holds it.
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AssetIssueInput' } } }
      responses:
        '200':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/Asset' } } }
        default: { $ref: '#/components/responses/Error' }
  /assets/{id}/return:
    post:
      tags: [office]
      operationId: returnAsset
      summary: For hr and admins.
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CommentInput' } } }
      responses:
        '200':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/Asset' } } }
        default: { $ref: '#/components/responses/Error' }
  /documents:
    get:
      tags: [office]
      operationId: listDocuments
      summary: Policy documents by title. Open to every member.
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
        - { $ref: '#/components/parameters/Search' }
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/DocumentPage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      tags: [office]
      operationId: createDocument
      summary: For hr and admins.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DocumentInput' } } }
      responses:
        '201':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/Document' } } }
        default: { $ref: '#/components/responses/Error' }
  /documents/{id}:
    put:
      tags: [office]
      operationId: updateDocument
      summary: For hr and admins.
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DocumentInput' } } }
      responses:
        '200':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/Document' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      tags: [office]
      operationId: deleteDocument
      summary: For hr and admins.
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Error' }

  # reports
  /reports:
    get:
      tags: [reports]
      operationId: getReport
      x-long-running: true
      summary: 'A manager gets their team; hr everyone''s attendance and leave; finance everyone''s expenses; an admin all.'
      parameters:
        - { $ref: '#/components/parameters/From' }
        - { $ref: '#/components/parameters/To' }
        - { name: type, in: query, required: true, schema: { $ref: '#/components/schemas/ReportType' }, x-oapi-codegen-extra-tags: { validate: enum } }
        - { name: manager_id, in: query, description: Only this manager and their team., schema: { type: string, format: uuid } }
        - { name: for_export, in: query, description: Returns every row and records an export in the audit log., schema: { type: boolean } }
      responses:
        '200':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/Report' } } }
        default: { $ref: '#/components/responses/Error' }
  /reports/export:
    get:
      tags: [reports]
      operationId: exportReport
      summary: 'The report''s rows as XLSX. Scope is that of getReport.'
      parameters:
        - { $ref: '#/components/parameters/From' }
        - { $ref: '#/components/parameters/To' }
        - { name: type, in: query, required: true, schema: { $ref: '#/components/schemas/ReportType' }, x-oapi-codegen-extra-tags: { validate: enum } }
        - { name: manager_id, in: query, schema: { type: string, format: uuid } }
      responses:
        '200': { $ref: '#/components/responses/Download' }
        default: { $ref: '#/components/responses/Error' }

  # audit
  /audit-entries:
    get:
      tags: [audit]
      operationId: listAuditEntries
      summary: Newest first. Admin only.
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
        - { name: category, in: query, schema: { $ref: '#/components/schemas/AuditCategory' }, x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' } }
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/AuditEntryPage' } } }
        default: { $ref: '#/components/responses/Error' }

  # account
  /subscription:
    get:
      tags: [account]
      operationId: getSubscription
      summary: Admin only.
      responses:
        '200':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/Subscription' } } }
        default: { $ref: '#/components/responses/Error' }
  /organisation/export:
    get:
      tags: [account]
      operationId: exportOrganisation
      summary: 'A ZIP file of every record and upload, without passwords, tokens or chat threads that the caller is outside of. Admin only.'
      responses:
        '200': { $ref: '#/components/responses/Download' }
        default: { $ref: '#/components/responses/Error' }
  /organisation/delete:
    post:
      tags: [account]
      operationId: deleteOrganisation
      summary: Deletes the organisation with all of its records and uploads. Admin only.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DeleteOrganisationInput' } } }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Error' }
  /me/delete:
    post:
      tags: [account]
      operationId: deleteAccount
      summary: 'Deletes the caller''s login, profile and locations. Payroll records stay under a neutral name. 422 for the last admin.'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DeleteAccountInput' } } }
      responses:
        '204': { description: Done. }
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
  /attention:
    get:
      tags: [portal]
      operationId: getAttention
      summary: 'What needs the caller, up to 20 of each kind.'
      responses:
        '200':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/Attention' } } }
        default: { $ref: '#/components/responses/Error' }
  /search:
    get:
      tags: [portal]
      operationId: search
      summary: 'Up to 10 matches of each kind that the caller may open, without regard to case or accents. One or two letters match only at the start of a word.'
      parameters:
        - { name: q, in: query, required: true, schema: { type: string }, x-oapi-codegen-extra-tags: { validate: 'notblank,max=200' } }
      responses:
        '200':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/SearchResults' } } }
        default: { $ref: '#/components/responses/Error' }

components:
  securitySchemes:
    bearer: { type: http, scheme: bearer, bearerFormat: JWT }

  responses:
    Download:
      description: A file.
      headers:
        Content-Disposition: { required: true, schema: { type: string } }
      content: { '*/*': { schema: { type: string, format: binary } } }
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
      description: Text to find, without regard to case or accents. One or two letters match only at the start of a word.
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
    ClearableDate:
      type: string
      format: date
      nullable: true
      description: In a patch, null clears the value and an absent field keeps it.
      x-go-type: nullable.Nullable[openapi_types.Date]
      x-go-type-import: { path: github.com/oapi-codegen/nullable }
      x-go-type-skip-optional-pointer: true
    PhoneText:
      type: string
      x-oapi-codegen-extra-tags: { validate: 'omitnil,max=40' }
    Position:
      type: object
      required: [at, lat, lng, accuracy_m]
      properties:
        at: { type: string, format: date-time }
        lat: { type: number }
        lng: { type: number }
        accuracy_m: { type: number }
    ExportFormat:
      type: string
      enum: [csv, xlsx]
      x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }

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
        member_name: { type: string, description: Present when the invite is bound to an imported member. }
    InvitePage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Invite' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    InviteLookupInput:
      type: object
      required: [code]
      properties:
        code: { $ref: '#/components/schemas/RequiredText' }
    InviteLookup:
      type: object
      description: '`name` and `email` are present when the invite is bound to an imported member.'
      required: [organisation_name, role]
      properties:
        organisation_name: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        name: { type: string }
        email: { type: string }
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
      required: [id, org_id, user_id, name, email, role, manager_id, manager_name, is_field, active, permissions, title, phone, employee_number, department_id, department_name, photo_file_id, hire_date, report_count]
      properties:
        id: { type: string, format: uuid }
        org_id: { type: string, format: uuid }
        user_id: { type: string, format: uuid, nullable: true, description: Null until an imported member joins. }
        name: { type: string }
        email: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        manager_id: { type: string, format: uuid, nullable: true }
        manager_name: { type: string, nullable: true }
        is_field: { type: boolean }
        active: { type: boolean }
        permissions: { type: array, items: { $ref: '#/components/schemas/Permission' } }
        title: { type: string }
        phone: { type: string }
        employee_number: { type: string }
        department_id: { type: string, format: uuid, nullable: true }
        department_name: { type: string, nullable: true }
        photo_file_id: { type: string, format: uuid, nullable: true }
        hire_date: { type: string, format: date, nullable: true }
        report_count: { type: integer }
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
        phone: { $ref: '#/components/schemas/PhoneText' }
        photo_file_id: { $ref: '#/components/schemas/ClearableID' }
        shortcut_keys:
          type: array
          items: { type: string }
          description: 'The caller''s Portal shortcuts. Empty restores the defaults.'
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=11,unique,dive,required,max=64' }
    MemberPatch:
      type: object
      properties:
        role: { $ref: '#/components/schemas/Role' }
        manager_id: { $ref: '#/components/schemas/ClearableID' }
        is_field: { type: boolean }
        active: { type: boolean }
        permissions:
          type: array
          items: { $ref: '#/components/schemas/Permission' }
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=50,unique,dive,enum' }
        name: { $ref: '#/components/schemas/NameText' }
        title: { type: string, x-oapi-codegen-extra-tags: { validate: 'omitnil,max=200' } }
        phone: { $ref: '#/components/schemas/PhoneText' }
        employee_number: { type: string, x-oapi-codegen-extra-tags: { validate: 'omitnil,max=64' } }
        department_id: { $ref: '#/components/schemas/ClearableID' }
        hire_date: { $ref: '#/components/schemas/ClearableDate' }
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
    Permission:
      type: string
      enum: [hr, finance]
      x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
    DepartmentInput:
      type: object
      required: [name]
      properties:
        id: { type: string, format: uuid }
        name: { $ref: '#/components/schemas/NameText' }
    Department:
      type: object
      required: [id, name, member_count]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        member_count: { type: integer }
    DepartmentPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Department' } }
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
        required_headcount:
          type: array
          items: { type: integer }
          description: Monday first. All zero means no requirement.
          x-oapi-codegen-extra-tags: { validate: 'omitnil,len=7,dive,min=0,max=10000' }
    ShiftTemplatePatch:
      type: object
      properties:
        name: { $ref: '#/components/schemas/NameText' }
        start: { $ref: '#/components/schemas/TimeOfDay' }
        end: { $ref: '#/components/schemas/TimeOfDay' }
        site_id: { $ref: '#/components/schemas/ClearableID' }
        required_headcount:
          type: array
          items: { type: integer }
          x-oapi-codegen-extra-tags: { validate: 'omitnil,len=7,dive,min=0,max=10000' }
    ShiftTemplate:
      type: object
      description: A template whose `end` is not after its `start` ends the next day.
      required: [id, name, start, end, site_id, site_name, required_headcount]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        start: { $ref: '#/components/schemas/TimeOfDay' }
        end: { $ref: '#/components/schemas/TimeOfDay' }
        site_id: { type: string, format: uuid, nullable: true }
        site_name: { type: string, nullable: true }
        required_headcount: { type: array, items: { type: integer } }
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
    DayShift:
      type: object
      description: What an attendance day is judged against.
      required: [date, name, starts_at, ends_at, site_name, late_grace_min, early_grace_min]
      properties:
        date: { type: string, format: date }
        name: { type: string }
        starts_at: { type: string, format: date-time }
        ends_at: { type: string, format: date-time }
        site_name: { type: string, nullable: true }
        late_grace_min: { type: integer }
        early_grace_min: { type: integer }
    ShiftPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Shift' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    ScheduleSettings:
      type: object
      required: [min_rest_hours]
      properties:
        min_rest_hours: { type: integer, x-go-type: '*int', x-oapi-codegen-extra-tags: { validate: 'required,min=0,max=24' } }
    ScheduleRow:
      type: object
      required: [member_id, name, can_edit, shifts, leave_dates]
      properties:
        member_id: { type: string, format: uuid }
        name: { type: string }
        can_edit: { type: boolean }
        shifts: { type: array, items: { $ref: '#/components/schemas/Shift' } }
        leave_dates:
          type: array
          items: { type: string, format: date }
          description: Dates with approved leave. A shift on one of them needs cover.
    DayCoverage:
      type: object
      description: 'Counts cover every member that the filters match, without those on leave. Only the first page has them.'
      required: [date, assigned_count, required_count]
      properties:
        date: { type: string, format: date }
        assigned_count: { type: integer }
        required_count: { type: integer }
        holiday_name: { type: string }
    ScheduleWeek:
      type: object
      required: [items, next_cursor, coverage, templates]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ScheduleRow' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
        coverage: { type: array, items: { $ref: '#/components/schemas/DayCoverage' } }
        templates: { type: array, items: { $ref: '#/components/schemas/ShiftTemplate' } }
    ShiftWarning:
      type: string
      enum: [on_leave, short_rest, seventh_shift]
      x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
    ShiftOption:
      type: object
      required: [template, warnings]
      properties:
        template: { $ref: '#/components/schemas/ShiftTemplate' }
        warnings: { type: array, items: { $ref: '#/components/schemas/ShiftWarning' } }
    ShiftOptions:
      type: object
      required: [options]
      properties:
        options: { type: array, items: { $ref: '#/components/schemas/ShiftOption' } }
    AutofillInput:
      type: object
      required: [week_start]
      properties:
        id: { type: string, format: uuid }
        week_start: { $ref: '#/components/schemas/RequiredDate' }
        template_ids:
          type: array
          items: { type: string, format: uuid }
          x-oapi-codegen-extra-tags: { validate: 'omitnil,min=1,max=200,unique' }
        member_ids:
          type: array
          items: { type: string, format: uuid }
          x-oapi-codegen-extra-tags: { validate: 'omitnil,min=1,max=10000,unique' }
        dry_run: { type: boolean }
    CopyWeekInput:
      type: object
      required: [week_start]
      properties:
        id: { type: string, format: uuid }
        week_start: { $ref: '#/components/schemas/RequiredDate' }
        member_ids:
          type: array
          items: { type: string, format: uuid }
          x-oapi-codegen-extra-tags: { validate: 'omitnil,min=1,max=10000,unique' }
        dry_run: { type: boolean }
    UnfilledReason:
      type: string
      enum: [weekly_limit_reached, on_leave, short_rest, already_scheduled, no_members]
      x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
    UnfilledPosition:
      type: object
      description: One open position.
      required: [date, template_id, template_name, reason, message]
      properties:
        date: { type: string, format: date }
        template_id: { type: string, format: uuid }
        template_name: { type: string }
        reason: { $ref: '#/components/schemas/UnfilledReason' }
        message: { type: string, description: 'The reason in the user''s words.' }
    ScheduleBatch:
      type: object
      required: [id, shifts, unfilled_positions, members]
      properties:
        id: { type: string, format: uuid }
        shifts: { type: array, items: { $ref: '#/components/schemas/Shift' } }
        unfilled_positions: { type: array, items: { $ref: '#/components/schemas/UnfilledPosition' } }
        members: { type: array, items: { $ref: '#/components/schemas/MemberRef' }, description: 'The members of `shifts`.' }
    UndoResult:
      type: object
      required: [removed_count, kept_count]
      properties:
        removed_count: { type: integer }
        kept_count: { type: integer }
    SwapContext:
      type: object
      required: [colleague, shift, warnings]
      properties:
        colleague: { $ref: '#/components/schemas/MemberRef' }
        shift: { $ref: '#/components/schemas/Shift' }
        colleague_shift: { $ref: '#/components/schemas/Shift' }
        warnings: { type: array, items: { $ref: '#/components/schemas/ShiftWarning' } }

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
      enum: [missing_clock_out, missing_clock_in, outside_site, no_location, mock_location, clock_skew, uploaded_late, corrected, half_day_leave, holiday, worked_on_leave]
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
        correction:
          allOf: [{ $ref: '#/components/schemas/Correction' }]
          description: Present when an approved correction added the record.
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
        shift: { $ref: '#/components/schemas/DayShift' }
        records: { type: array, items: { $ref: '#/components/schemas/ClockRecord' } }
        leave: { type: array, items: { $ref: '#/components/schemas/DayLeave' } }
        holiday_name: { type: string }
        overtime_min: { type: integer, description: Approved overtime. }
        replaced_records:
          type: array
          items: { $ref: '#/components/schemas/ClockRecord' }
          description: Originals that a correction replaced. They count for nothing.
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
        `leave` has the day status leave; `off` has no shift and no record.
      enum: [in, out, expected, missing, absent, 'off', leave]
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
    DayLeave:
      type: object
      required: [request_id, leave_type_id, leave_type_name, day_count]
      properties:
        request_id: { type: string, format: uuid }
        leave_type_id: { type: string, format: uuid }
        leave_type_name: { type: string }
        half_day_period: { $ref: '#/components/schemas/HalfDayPeriod' }
        day_count: { type: number, description: The days charged for this date. }
    Correction:
      type: object
      required: [request_id, approver_name, approved_at]
      properties:
        request_id: { type: string, format: uuid }
        approver_name: { type: string }
        approved_at: { type: string, format: date-time }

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
      required: [date, tracking_status, points, distance_m, duration_s, sessions, records, visits, can_claim_mileage]
      properties:
        date: { type: string, format: date }
        tracking_status: { $ref: '#/components/schemas/TrackingStatus' }
        points: { type: array, items: { $ref: '#/components/schemas/RoutePoint' } }
        distance_m: { type: number }
        duration_s: { type: integer }
        sessions: { type: array, items: { $ref: '#/components/schemas/TrackSession' } }
        records: { type: array, items: { $ref: '#/components/schemas/ClockRecord' } }
        visits: { type: array, items: { $ref: '#/components/schemas/Visit' } }
        can_claim_mileage: { type: boolean, description: 'The caller''s own route has a finished, unclaimed session, and mileage is on.' }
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
        visit: { allOf: [{ $ref: '#/components/schemas/Visit' }], description: The visit that the latest point belongs to. }
    TeamLocationPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/TeamLocation' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    VisitType:
      type: string
      enum: [site, customer, stop]
      x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
    Visit:
      type: object
      description: '`customer_id` and `name` of a customer are present only when the caller may open it. The position is absent after 90 days.'
      required: [id, type, arrived_at, departed_at, duration_s]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/VisitType' }
        name: { type: string }
        site_id: { type: string, format: uuid }
        customer_id: { type: string, format: uuid }
        lat: { type: number }
        lng: { type: number }
        arrived_at: { type: string, format: date-time }
        departed_at: { type: string, format: date-time }
        duration_s: { type: integer }
        note: { type: string }
    RouteView:
      type: object
      required: [viewer, route_date, at]
      properties:
        viewer: { $ref: '#/components/schemas/MemberRef' }
        route_date: { type: string, format: date }
        at: { type: string, format: date-time }
    RouteViewPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/RouteView' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }

    # files
    FileUpload:
      type: object
      description: 'The optional `id` part precedes the `file` part.'
      required: [file]
      properties:
        id: { type: string, format: uuid }
        file: { type: string, format: binary }
    StoredFile:
      type: object
      required: [id, name, content_type, size_bytes]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        content_type: { type: string }
        size_bytes: { type: integer }
        width: { type: integer }
        height: { type: integer }

    # notifications
    NotificationKind:
      type: string
      enum: [approval, request_update, schedule, reminder, chat, task, sales, announcement]
      x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
    LinkType:
      type: string
      enum: [request, schedule, clock, thread, task, project, customer, opportunity, announcement, bookings, assets]
      x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
    Link:
      type: object
      description: 'The screen that a notification opens. A push carries it as `data.body`.'
      required: [type]
      properties:
        type: { $ref: '#/components/schemas/LinkType' }
        id: { type: string, format: uuid }
        date: { type: string, format: date }
    Notification:
      type: object
      required: [id, kind, title, body, at, is_read]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/NotificationKind' }
        title: { type: string }
        body: { type: string }
        at: { type: string, format: date-time }
        is_read: { type: boolean }
        link: { $ref: '#/components/schemas/Link' }
    NotificationPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Notification' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    NotificationsReadInput:
      type: object
      properties:
        ids:
          type: array
          items: { type: string, format: uuid }
          description: Absent means every entry.
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=200' }
        link:
          description: Marks only the entries that have this link, such as that of a tapped push.
          allOf: [{ $ref: '#/components/schemas/Link' }]
    NotificationSettings:
      type: object
      required: [muted_kinds]
      properties:
        muted_kinds:
          type: array
          items: { $ref: '#/components/schemas/NotificationKind' }
          x-oapi-codegen-extra-tags: { validate: 'required,max=50,unique,dive,enum' }
    DevicePlatform:
      type: string
      enum: [ios, android]
      x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
    DeviceInput:
      type: object
      required: [token, platform]
      properties:
        token: { type: string, x-oapi-codegen-extra-tags: { validate: 'required,max=4096' } }
        platform: { $ref: '#/components/schemas/DevicePlatform' }
    LiveTopic:
      type: string
      enum: [ready, requests, notifications, schedule, chat, tasks, sales]
      x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
    LiveEvent:
      type: object
      description: 'A message of the WebSocket at /live, whose client first sends {"token": "..."}. It is only a hint to refetch. `ready` follows authentication, any gap in delivery, and a change of the member''s access. Close code 4401 means that the token has ended.'
      required: [topic]
      properties:
        topic: { $ref: '#/components/schemas/LiveTopic' }
        id: { type: string, format: uuid }

    # workflow
    StepType:
      type: string
      enum: [manager, role, member]
      x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
    FlowStep:
      type: object
      description: 'With both conditions, the step applies when either is met.'
      required: [type]
      properties:
        type: { $ref: '#/components/schemas/StepType' }
        ref:
          type: string
          description: 'The role or permission of a `role` step, or the member id of a `member` step.'
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=200' }
        ref_name: { type: string, description: 'The name of a `member` step''s member. Ignored in requests.' }
        min_amount_minor: { type: integer, x-oapi-codegen-extra-tags: { validate: 'omitnil,min=1,max=500000000' } }
        min_days: { type: number, x-oapi-codegen-extra-tags: { validate: 'omitnil,min=0.5,max=366' } }
    ApprovalFlowInput:
      type: object
      required: [name, steps]
      properties:
        id: { type: string, format: uuid }
        name: { $ref: '#/components/schemas/NameText' }
        steps:
          type: array
          items: { $ref: '#/components/schemas/FlowStep' }
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=10,dive' }
    ApprovalFlow:
      type: object
      required: [id, name, steps, form_names]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        steps: { type: array, items: { $ref: '#/components/schemas/FlowStep' } }
        form_names: { type: array, items: { type: string } }
    ApprovalFlowPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ApprovalFlow' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    FlowPreviewInput:
      type: object
      required: [steps, member_id]
      properties:
        steps:
          type: array
          items: { $ref: '#/components/schemas/FlowStep' }
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=10,dive' }
        member_id: { $ref: '#/components/schemas/RequiredID' }
        amount_minor: { type: integer }
        day_count: { type: number }
    FlowPreview:
      type: object
      required: [chain]
      properties:
        chain: { type: array, items: { $ref: '#/components/schemas/ChainStep' } }
    MemberRef:
      type: object
      required: [id, name]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
    ChainStepState:
      type: string
      enum: [approved, rejected, returned, current, waiting, skipped]
      x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
    ApproverFallback:
      type: string
      description: 'Why the approvers differ from those that the step names. `manager` means that conditions skipped every step.'
      enum: [none, admins, sole_admin, manager, reassigned]
      x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
    ChainStep:
      type: object
      required: [type, state, fallback, approvers, approver_count]
      properties:
        type: { $ref: '#/components/schemas/StepType' }
        ref: { type: string }
        state: { $ref: '#/components/schemas/ChainStepState' }
        fallback: { $ref: '#/components/schemas/ApproverFallback' }
        approvers: { type: array, items: { $ref: '#/components/schemas/MemberRef' }, description: At most 10 of them. }
        approver_count: { type: integer }
        actor: { $ref: '#/components/schemas/MemberRef' }
        acted_at: { type: string, format: date-time }
    FieldType:
      type: string
      description: 'In `data`, text, multiline, choice, date and time are strings; number is a number; money is integer minor units; multiple_choice is an array of strings; yes_no is a boolean; the other types are ids.'
      enum: [text, multiline, number, money, date, time, choice, multiple_choice, yes_no, photo, member, customer, project]
      x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
    FormField:
      type: object
      required: [key, label, type, required]
      properties:
        key: { type: string, x-oapi-codegen-extra-tags: { validate: 'required,max=64' } }
        label: { $ref: '#/components/schemas/NameText' }
        type: { $ref: '#/components/schemas/FieldType' }
        required: { type: boolean }
        options:
          type: array
          items: { type: string }
          description: Required for choice and multiple_choice.
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=50,unique,dive,notblank,max=200' }
    RequestKind:
      type: string
      description: 'Built-in keys of `data`. leave: leave_type_id?, start_date, end_date, half_day_period? (am, pm). expense: title?, project_id?, customer_id?. correction: date (the work date), clock_in_at? and clock_out_at? (instants, at least one), replaced_record_ids?, reason, member_id? (a deactivated member whose day hr or an admin corrects). overtime: date, minutes, reason?. swap: shift_id, colleague_id, colleague_shift_id?.'
      enum: [leave, expense, general, correction, overtime, swap, service]
      x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
    FormTemplateInput:
      type: object
      required: [name, kind, flow_id, fields]
      properties:
        id: { type: string, format: uuid }
        name: { $ref: '#/components/schemas/NameText' }
        kind: { $ref: '#/components/schemas/RequestKind' }
        flow_id: { $ref: '#/components/schemas/RequiredID' }
        fields:
          type: array
          items: { $ref: '#/components/schemas/FormField' }
          description: Custom fields only.
          x-oapi-codegen-extra-tags: { validate: 'max=50,unique=Key,dive' }
        fulfiller_id:
          type: string
          format: uuid
          description: 'Who gets the task of an approved `service` request. Without one, its final approver does.'
    FormTemplate:
      type: object
      required: [id, name, kind, flow_id, flow_name, fields, archived]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        kind: { $ref: '#/components/schemas/RequestKind' }
        flow_id: { type: string, format: uuid }
        flow_name: { type: string }
        fields: { type: array, items: { $ref: '#/components/schemas/FormField' } }
        archived: { type: boolean }
        fulfiller: { $ref: '#/components/schemas/MemberRef' }
    FormTemplatePage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/FormTemplate' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    RequestState:
      type: string
      enum: [draft, pending, approved, rejected, returned, withdrawn, cancelled]
      x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
    RequestView:
      type: string
      description: '`done` holds the requests that the caller has acted on. `all_pending` is for admins.'
      enum: [mine, to_approve, done, all_pending]
      x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
    RequestInput:
      type: object
      required: [template_id]
      properties:
        id: { type: string, format: uuid }
        template_id: { $ref: '#/components/schemas/RequiredID' }
        data: { type: object, additionalProperties: true }
        items:
          type: array
          items: { $ref: '#/components/schemas/ExpenseItemInput' }
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=50' }
    RequestContentInput:
      type: object
      properties:
        data: { type: object, additionalProperties: true }
        items:
          type: array
          items: { $ref: '#/components/schemas/ExpenseItemInput' }
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=50' }
    ApprovalActionType:
      type: string
      enum: [approve, reject, return]
      x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
    RequestActionInput:
      type: object
      required: [action, step]
      properties:
        action: { $ref: '#/components/schemas/ApprovalActionType' }
        step: { type: integer, x-go-type: '*int', x-oapi-codegen-extra-tags: { validate: 'required,min=0' } }
        revision: { type: integer }
        comment: { $ref: '#/components/schemas/NoteText' }
    CommentInput:
      type: object
      properties:
        comment: { $ref: '#/components/schemas/NoteText' }
    RequestCommentInput:
      type: object
      required: [comment]
      properties:
        id: { type: string, format: uuid }
        comment: { type: string, x-oapi-codegen-extra-tags: { validate: 'notblank,max=4000' } }
    ReassignInput:
      type: object
      required: [member_id, step]
      properties:
        member_id: { $ref: '#/components/schemas/RequiredID' }
        step: { type: integer, x-go-type: '*int', x-oapi-codegen-extra-tags: { validate: 'required,min=0' } }
    Request:
      type: object
      required: [id, template_id, template_name, kind, member_id, member_name, title, state, step, step_number, step_count, revision, total_minor, approver_names, updated_at]
      properties:
        id: { type: string, format: uuid }
        template_id: { type: string, format: uuid }
        template_name: { type: string }
        kind: { $ref: '#/components/schemas/RequestKind' }
        member_id: { type: string, format: uuid }
        member_name: { type: string }
        title: { type: string, description: 'The leave type as in "Annual leave", the claim''s title or the first text value; otherwise the form''s name.' }
        state: { $ref: '#/components/schemas/RequestState' }
        step: { type: integer, description: 'The index of the current or last step in the chain, which includes skipped steps.' }
        step_number: { type: integer, description: 'The position of `step`, from 1, among the steps that are not skipped.' }
        step_count: { type: integer, description: The number of steps that are not skipped. }
        decision_comment: { type: string, description: The approver's comment on a returned or rejected request. }
        revision: { type: integer, description: The number of submissions. }
        total_minor: { type: integer, description: 'The sum of a claim''s lines, or of a form''s money fields.' }
        day_count: { type: number }
        start_date: { type: string, format: date }
        end_date: { type: string, format: date }
        approver_names: { type: array, items: { type: string }, description: Up to 3 current approvers. }
        waiting_since: { type: string, format: date-time }
        submitted_at: { type: string, format: date-time }
        updated_at: { type: string, format: date-time }
        paid_on: { type: string, format: date }
        detail: { allOf: [{ $ref: '#/components/schemas/RequestDetail' }], description: Only from getRequest. }
    RequestPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Request' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    RequestEventType:
      type: string
      enum: [submit, approve, reject, return, withdraw, cancel, reassign, comment]
      x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
    RequestEvent:
      type: object
      required: [id, type, actor, at]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/RequestEventType' }
        actor: { $ref: '#/components/schemas/MemberRef' }
        comment: { type: string }
        at: { type: string, format: date-time }
    RequestOperation:
      type: string
      enum: [decide, withdraw, edit, cancel, reassign, pay]
      x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
    RequestDetail:
      type: object
      required: [fields, data, labels, items, chain, history, allowed_operations]
      properties:
        fields: { type: array, items: { $ref: '#/components/schemas/FormField' } }
        data: { type: object, additionalProperties: true }
        labels: { type: object, additionalProperties: { type: string }, description: 'The names of the ids in `data`.' }
        items: { type: array, items: { $ref: '#/components/schemas/ExpenseItem' } }
        chain: { type: array, items: { $ref: '#/components/schemas/ChainStep' } }
        history: { type: array, items: { $ref: '#/components/schemas/RequestEvent' } }
        allowed_operations: { type: array, items: { $ref: '#/components/schemas/RequestOperation' } }
        leave: { $ref: '#/components/schemas/LeaveContext' }
        payment: { $ref: '#/components/schemas/Payment' }
        route:
          allOf: [{ $ref: '#/components/schemas/Route' }]
          description: 'The route of a submitted claim''s first mileage line, for those who may see it. It counts as a view of the route.'
        day:
          allOf: [{ $ref: '#/components/schemas/AttendanceDay' }]
          description: 'The work date of a correction or overtime request, without coordinates.'
        swap: { $ref: '#/components/schemas/SwapContext' }
        task: { allOf: [{ $ref: '#/components/schemas/TaskSummary' }], description: The task of an approved service request. }
    RequestPreview:
      type: object
      required: [chain, total_minor, duplicate_item_indexes, fields]
      properties:
        chain: { type: array, items: { $ref: '#/components/schemas/ChainStep' } }
        total_minor: { type: integer }
        day_count: { type: number }
        leave: { $ref: '#/components/schemas/LeaveContext' }
        swap: { $ref: '#/components/schemas/SwapContext' }
        duplicate_item_indexes: { type: array, items: { type: integer } }
        fields: { type: object, additionalProperties: { type: string }, description: The field errors that submitting would get. }
    TaskSummary:
      type: object
      description: '`id` is present only when the caller may open the task.'
      required: [state]
      properties:
        id: { type: string, format: uuid }
        state: { $ref: '#/components/schemas/TaskState' }
        assignee_name: { type: string }

    # leave
    LeaveTypeInput:
      type: object
      required: [name]
      properties:
        id: { type: string, format: uuid }
        name: { $ref: '#/components/schemas/NameText' }
        allowance_days:
          type: number
          nullable: true
          description: Null or absent means no limit. Days are multiples of 0.5.
          x-oapi-codegen-extra-tags: { validate: 'omitnil,min=0,max=366' }
        carry_over_cap_days: { type: number, x-oapi-codegen-extra-tags: { validate: 'omitnil,min=0,max=366' } }
        is_default: { type: boolean }
    LeaveType:
      type: object
      required: [id, name, allowance_days, carry_over_cap_days, is_default]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        allowance_days: { type: number, nullable: true }
        carry_over_cap_days: { type: number }
        is_default: { type: boolean }
    LeaveTypePage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/LeaveType' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    WorkingDays:
      type: object
      required: [weekdays]
      properties:
        weekdays:
          type: array
          items: { type: integer }
          description: 1 is Monday and 7 is Sunday.
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=7,unique,dive,min=1,max=7' }
    HolidayInput:
      type: object
      required: [date, name]
      properties:
        id: { type: string, format: uuid }
        date: { $ref: '#/components/schemas/RequiredDate' }
        name: { $ref: '#/components/schemas/NameText' }
    Holiday:
      type: object
      required: [id, date, name]
      properties:
        id: { type: string, format: uuid }
        date: { type: string, format: date }
        name: { type: string }
    HolidayPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Holiday' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    LeaveBalance:
      type: object
      required: [leave_type, year, allowance_days, carried_over_days, adjusted_days, taken_days, pending_days, remaining_days]
      properties:
        leave_type: { $ref: '#/components/schemas/LeaveType' }
        year: { type: integer }
        allowance_days: { type: number, nullable: true }
        carried_over_days: { type: number }
        adjusted_days: { type: number }
        taken_days: { type: number }
        pending_days: { type: number }
        remaining_days: { type: number, nullable: true }
    LeaveBalances:
      type: object
      required: [balances]
      properties:
        balances: { type: array, items: { $ref: '#/components/schemas/LeaveBalance' } }
    LeaveEntryType:
      type: string
      enum: [reserve, release, adjustment]
      x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
    LeaveEntry:
      type: object
      required: [id, type, days, actor_name, at]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/LeaveEntryType' }
        days: { type: number, description: The signed change of the remaining days. }
        request_id: { type: string, format: uuid }
        start_date: { type: string, format: date }
        end_date: { type: string, format: date }
        note: { type: string }
        actor_name: { type: string }
        at: { type: string, format: date-time }
    LeaveEntryPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/LeaveEntry' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    LeaveAdjustmentInput:
      type: object
      required: [member_id, leave_type_id, year, days, note]
      properties:
        id: { type: string, format: uuid }
        member_id: { $ref: '#/components/schemas/RequiredID' }
        leave_type_id: { $ref: '#/components/schemas/RequiredID' }
        year: { type: integer, x-oapi-codegen-extra-tags: { validate: 'min=2000,max=2200' } }
        days: { type: number, x-oapi-codegen-extra-tags: { validate: 'required,min=-366,max=366' } }
        note: { type: string, x-oapi-codegen-extra-tags: { validate: 'notblank,max=4000' } }
    HalfDayPeriod:
      type: string
      enum: [am, pm]
      x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
    Absence:
      type: object
      description: '`request_id` and `leave_type_name` are present only when the caller may open the request.'
      required: [member_id, member_name, start_date, end_date, is_pending]
      properties:
        member_id: { type: string, format: uuid }
        member_name: { type: string }
        start_date: { type: string, format: date }
        end_date: { type: string, format: date }
        half_day_period: { $ref: '#/components/schemas/HalfDayPeriod' }
        is_pending: { type: boolean }
        request_id: { type: string, format: uuid }
        leave_type_name: { type: string }
    AbsencePage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Absence' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    LeaveContext:
      type: object
      required: [balances, shifts, others_away]
      properties:
        balances:
          type: array
          items: { $ref: '#/components/schemas/LeaveBalance' }
          description: 'One for each year that the leave touches, with this request counted while it holds days. A preview counts it unless it would be refused.'
        shifts: { type: array, items: { $ref: '#/components/schemas/Shift' } }
        others_away: { type: array, items: { $ref: '#/components/schemas/Absence' } }

    # expenses
    ExpenseCategoryInput:
      type: object
      required: [name]
      properties:
        id: { type: string, format: uuid }
        name: { $ref: '#/components/schemas/NameText' }
        requires_receipt: { type: boolean }
    ExpenseCategory:
      type: object
      required: [id, name, requires_receipt]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        requires_receipt: { type: boolean }
    ExpenseCategoryPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ExpenseCategory' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    ExpenseItemInput:
      type: object
      description: 'Lines are validated on submission, so that a draft can hold an incomplete one.'
      required: [category, amount_minor, date]
      properties:
        category: { type: string, description: The name of a category. }
        amount_minor: { type: integer }
        date: { type: string, format: date }
        note: { type: string }
        receipt_file_id: { type: string, format: uuid }
        mileage: { $ref: '#/components/schemas/MileageInput' }
    ExpenseItem:
      type: object
      required: [category, amount_minor, date, is_duplicate]
      properties:
        category: { type: string }
        amount_minor: { type: integer }
        date: { type: string, format: date }
        note: { type: string }
        receipt_file_id: { type: string, format: uuid }
        is_duplicate:
          type: boolean
          description: 'Another open or approved claim of the member has a line with this date, category and amount.'
        mileage: { $ref: '#/components/schemas/Mileage' }
    ClaimStatus:
      type: string
      description: '`closed` is rejected or withdrawn.'
      enum: [draft, pending, returned, to_pay, paid, closed]
      x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
    ClaimTotal:
      type: object
      required: [status, claim_count, total_minor]
      properties:
        status: { $ref: '#/components/schemas/ClaimStatus' }
        claim_count: { type: integer }
        total_minor: { type: integer }
    ClaimTotals:
      type: object
      required: [totals]
      properties:
        totals: { type: array, items: { $ref: '#/components/schemas/ClaimTotal' } }
    PaymentInput:
      type: object
      required: [request_ids, paid_on, reference]
      properties:
        id: { type: string, format: uuid }
        request_ids:
          type: array
          items: { type: string, format: uuid }
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=200,unique' }
        paid_on: { $ref: '#/components/schemas/RequiredDate' }
        reference: { $ref: '#/components/schemas/NameText' }
    Payment:
      type: object
      required: [paid_on, reference, paid_by_name]
      properties:
        paid_on: { type: string, format: date }
        reference: { type: string }
        paid_by_name: { type: string }
    DistanceUnit:
      type: string
      enum: [km, mi]
      x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
    MileageSettings:
      type: object
      required: [unit, rate_minor]
      properties:
        unit: { $ref: '#/components/schemas/DistanceUnit' }
        rate_minor:
          type: number
          x-go-type: '*float64'
          description: 'Minor units for each unit of distance, with up to 2 decimals. Zero turns mileage off.'
          x-oapi-codegen-extra-tags: { validate: 'required,min=0,max=100000' }
    MileageInput:
      type: object
      description: 'The server computes the line''s amount from `distance_m`, rounding half up. A session is claimed once.'
      required: [session_id, distance_m]
      properties:
        session_id: { type: string, format: uuid }
        distance_m: { type: number }
        reason: { type: string, description: 'Required when `distance_m` exceeds the recorded distance.' }
    Mileage:
      type: object
      required: [session_id, distance_m, recorded_distance_m, unit, rate_minor]
      properties:
        session_id: { type: string, format: uuid }
        distance_m: { type: number }
        recorded_distance_m: { type: number }
        unit: { $ref: '#/components/schemas/DistanceUnit' }
        rate_minor: { type: number }
        reason: { type: string }
    MileageQuote:
      type: object
      required: [items, customers]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ExpenseItem' } }
        customers:
          type: array
          items: { $ref: '#/components/schemas/CustomerRef' }
          description: The visited customers that the caller may open.
    Cost:
      type: object
      description: Only the date and amount are present when the caller may not open the claim.
      required: [date, total_minor, is_paid]
      properties:
        date: { type: string, format: date }
        total_minor: { type: integer }
        is_paid: { type: boolean }
        request_id: { type: string, format: uuid }
        title: { type: string }
        member_name: { type: string }
    CostPage:
      type: object
      required: [items, next_cursor, total_minor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Cost' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
        total_minor: { type: integer, description: The sum over every page. }

    # timesheets
    LeaveTotal:
      type: object
      required: [leave_type_id, leave_type_name, day_count]
      properties:
        leave_type_id: { type: string, format: uuid }
        leave_type_name: { type: string }
        day_count: { type: number }
    TimesheetFigures:
      type: object
      required: [scheduled_min, worked_min, overtime_min, late_min, early_min, absent_day_count, holiday_min, worked_on_leave_min, leave]
      properties:
        scheduled_min: { type: integer }
        worked_min: { type: integer }
        overtime_min: { type: integer }
        late_min: { type: integer }
        early_min: { type: integer }
        absent_day_count: { type: number }
        holiday_min: { type: integer, description: 'The part of `worked_min` that was worked on holidays.' }
        worked_on_leave_min:
          type: integer
          description: 'Time clocked during leave. It is not part of `worked_min`, so it is never paid twice.'
        leave: { type: array, items: { $ref: '#/components/schemas/LeaveTotal' } }
    Timesheet:
      type: object
      required: [member_id, name, figures, exception_count]
      properties:
        member_id: { type: string, format: uuid }
        name: { type: string }
        figures: { $ref: '#/components/schemas/TimesheetFigures' }
        exception_count: { type: integer }
    TimesheetPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Timesheet' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    TimesheetDay:
      type: object
      required: [date, status, flags, figures, is_locked]
      properties:
        date: { type: string, format: date }
        status: { allOf: [{ $ref: '#/components/schemas/AttendanceStatus' }], nullable: true }
        flags: { type: array, items: { $ref: '#/components/schemas/AttendanceFlag' } }
        figures: { $ref: '#/components/schemas/TimesheetFigures' }
        is_locked: { type: boolean }
    TimesheetDetail:
      type: object
      required: [timesheet, days]
      properties:
        timesheet: { $ref: '#/components/schemas/Timesheet' }
        days: { type: array, items: { $ref: '#/components/schemas/TimesheetDay' } }
    ExceptionType:
      type: string
      enum: [missing_clock_out, missing_clock_in, absent, worked_on_leave, pending_request, mock_location]
      x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
    TimesheetException:
      type: object
      required: [member_id, name, date, type]
      properties:
        member_id: { type: string, format: uuid }
        name: { type: string }
        date: { type: string, format: date }
        type: { $ref: '#/components/schemas/ExceptionType' }
        request_id: { type: string, format: uuid }
    TimesheetExceptionPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/TimesheetException' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    TimesheetAdjustment:
      type: object
      required: [member_id, name, date, locked, current]
      properties:
        member_id: { type: string, format: uuid }
        name: { type: string }
        date: { type: string, format: date }
        locked: { $ref: '#/components/schemas/TimesheetFigures' }
        current: { $ref: '#/components/schemas/TimesheetFigures' }
    TimesheetAdjustmentPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/TimesheetAdjustment' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    TimesheetLockInput:
      type: object
      required: [from, to]
      properties:
        id: { type: string, format: uuid }
        from: { $ref: '#/components/schemas/RequiredDate' }
        to: { $ref: '#/components/schemas/RequiredDate' }
    UnlockInput:
      type: object
      required: [reason]
      properties:
        reason: { type: string, x-oapi-codegen-extra-tags: { validate: 'notblank,max=4000' } }
    TimesheetLock:
      type: object
      required: [id, from, to, locked_by_name, locked_at]
      properties:
        id: { type: string, format: uuid }
        from: { type: string, format: date }
        to: { type: string, format: date }
        locked_by_name: { type: string }
        locked_at: { type: string, format: date-time }
        unlocked_by_name: { type: string }
        unlocked_at: { type: string, format: date-time }
        unlock_reason: { type: string }
    TimesheetLockPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/TimesheetLock' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }

    # chat
    ThreadInput:
      type: object
      required: [member_ids]
      properties:
        id: { type: string, format: uuid }
        member_ids: { type: array, items: { type: string, format: uuid }, x-oapi-codegen-extra-tags: { validate: 'required,max=500' } }
        title: { $ref: '#/components/schemas/NameText' }
    ThreadPatch:
      type: object
      required: [title]
      properties:
        title: { $ref: '#/components/schemas/NameText' }
    ThreadMembersInput:
      type: object
      required: [member_ids]
      properties:
        member_ids: { type: array, items: { type: string, format: uuid }, x-oapi-codegen-extra-tags: { validate: 'min=1,max=500' } }
    MuteInput:
      type: object
      required: [is_muted]
      properties:
        is_muted: { $ref: '#/components/schemas/RequiredBoolean' }
    ThreadReadInput:
      type: object
      required: [sequence]
      properties:
        sequence: { type: integer, x-oapi-codegen-extra-tags: { validate: min=0 } }
    ThreadMember:
      type: object
      required: [id, name, active, read_sequence]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        active: { type: boolean }
        read_sequence: { type: integer }
    Thread:
      type: object
      required: [id, title, is_direct, name, member_ids, owner_id, is_muted, unread_count, has_unread_mention, version, updated_at]
      properties:
        id: { type: string, format: uuid }
        title: { type: string, nullable: true }
        is_direct: { type: boolean }
        name: { type: string, description: 'The title, or the names of the other members.' }
        member_ids: { type: array, items: { type: string, format: uuid } }
        owner_id: { type: string, format: uuid }
        project_id: { type: string, format: uuid }
        is_muted: { type: boolean }
        unread_count: { type: integer }
        has_unread_mention: { type: boolean }
        version: { type: integer, description: Increases with every message that is sent or deleted. }
        last_message: { $ref: '#/components/schemas/Message' }
        updated_at: { type: string, format: date-time }
        members: { type: array, items: { $ref: '#/components/schemas/ThreadMember' }, description: Absent in lists. }
    ThreadPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Thread' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    CardType:
      type: string
      enum: [request, task, opportunity]
      x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
    CardInput:
      type: object
      required: [type, id]
      properties:
        type: { $ref: '#/components/schemas/CardType' }
        id: { $ref: '#/components/schemas/RequiredID' }
    Card:
      type: object
      description: 'A record''s current state. Only `type` and `is_available` are present when the reader may not open it.'
      required: [type, is_available]
      properties:
        type: { $ref: '#/components/schemas/CardType' }
        is_available: { type: boolean }
        id: { type: string, format: uuid }
        title: { type: string }
        subtitle: { type: string }
        amount_minor: { type: integer }
        request_state: { $ref: '#/components/schemas/RequestState' }
        task_state: { $ref: '#/components/schemas/TaskState' }
        stage: { $ref: '#/components/schemas/OpportunityStage' }
    MessageInput:
      type: object
      properties:
        id: { type: string, format: uuid }
        body: { $ref: '#/components/schemas/NoteText' }
        image_file_id: { type: string, format: uuid }
        reply_to_id: { type: string, format: uuid }
        mention_ids: { type: array, items: { type: string, format: uuid }, x-oapi-codegen-extra-tags: { validate: 'omitnil,max=50' } }
        card: { $ref: '#/components/schemas/CardInput' }
    MessageQuote:
      type: object
      required: [id, sender_name, body, has_image, is_deleted]
      properties:
        id: { type: string, format: uuid }
        sender_name: { type: string }
        body: { type: string }
        has_image: { type: boolean }
        is_deleted: { type: boolean }
    Message:
      type: object
      required: [id, thread_id, sequence, version, sender_id, sender_name, body, at, is_deleted, mention_ids]
      properties:
        id: { type: string, format: uuid }
        thread_id: { type: string, format: uuid }
        sequence: { type: integer }
        version: { type: integer }
        sender_id: { type: string, format: uuid }
        sender_name: { type: string }
        body: { type: string }
        at: { type: string, format: date-time }
        is_deleted: { type: boolean }
        image: { $ref: '#/components/schemas/StoredFile' }
        reply_to: { $ref: '#/components/schemas/MessageQuote' }
        mention_ids: { type: array, items: { type: string, format: uuid } }
        card: { $ref: '#/components/schemas/Card' }
    MessagePage:
      type: object
      required: [items, next_cursor, has_newer, version]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Message' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
        has_newer: { type: boolean, description: The thread has a message after this page. }
        version: { type: integer, description: The items reflect every change up to this version of the thread. }
    MessageChanges:
      type: object
      required: [items, has_more]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Message' } }
        has_more: { type: boolean }

    # projects
    ProjectState:
      type: string
      enum: [active, archived]
      x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
    ProjectInput:
      type: object
      required: [name]
      properties:
        id: { type: string, format: uuid }
        name: { $ref: '#/components/schemas/NameText' }
        description: { $ref: '#/components/schemas/NoteText' }
        member_ids: { type: array, items: { type: string, format: uuid }, x-oapi-codegen-extra-tags: { validate: 'omitnil,max=500' } }
    ProjectPatch:
      type: object
      properties:
        name: { $ref: '#/components/schemas/NameText' }
        description: { $ref: '#/components/schemas/NoteText' }
        owner_id: { type: string, format: uuid }
        member_ids: { type: array, items: { type: string, format: uuid }, x-oapi-codegen-extra-tags: { validate: 'omitnil,max=500' } }
        state: { $ref: '#/components/schemas/ProjectState' }
    Project:
      type: object
      description: '`opportunity_id` and `thread_id` are present only when the caller may open them.'
      required: [id, name, description, state, owner_id, owner_name, todo_count, doing_count, done_count, overdue_count, can_edit]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        description: { type: string }
        state: { $ref: '#/components/schemas/ProjectState' }
        owner_id: { type: string, format: uuid }
        owner_name: { type: string }
        todo_count: { type: integer }
        doing_count: { type: integer }
        done_count: { type: integer }
        overdue_count: { type: integer }
        can_edit: { type: boolean }
        members: { type: array, items: { $ref: '#/components/schemas/MemberRef' } }
        opportunity_id: { type: string, format: uuid }
        thread_id: { type: string, format: uuid }
    ProjectPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Project' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    TaskState:
      type: string
      enum: [todo, doing, done]
      x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
    TaskInput:
      type: object
      required: [title]
      properties:
        id: { type: string, format: uuid }
        project_id: { type: string, format: uuid }
        title: { $ref: '#/components/schemas/NameText' }
        description: { $ref: '#/components/schemas/NoteText' }
        assignee_id: { type: string, format: uuid }
        due: { type: string, format: date, x-oapi-codegen-extra-tags: { validate: 'omitnil,calendar_date' } }
        state: { $ref: '#/components/schemas/TaskState' }
        thread_id: { type: string, format: uuid, description: The thread of the message that the task was made from. }
    TaskPatch:
      type: object
      properties:
        title: { $ref: '#/components/schemas/NameText' }
        description: { $ref: '#/components/schemas/NoteText' }
        assignee_id: { $ref: '#/components/schemas/ClearableID' }
        due: { $ref: '#/components/schemas/ClearableDate' }
        state: { $ref: '#/components/schemas/TaskState' }
    Task:
      type: object
      description: '`thread_id` and `request_id` name its origin, and are present only when the caller may open them.'
      required: [id, project_id, project_name, title, description, assignee_id, assignee_name, due, state, comment_count, can_delete, is_archived]
      properties:
        id: { type: string, format: uuid }
        project_id: { type: string, format: uuid, nullable: true }
        project_name: { type: string, nullable: true }
        title: { type: string }
        description: { type: string }
        assignee_id: { type: string, format: uuid, nullable: true }
        assignee_name: { type: string, nullable: true }
        due: { type: string, format: date, nullable: true }
        state: { $ref: '#/components/schemas/TaskState' }
        comment_count: { type: integer }
        can_delete: { type: boolean }
        is_archived: { type: boolean, description: 'Its project is archived, so the task is read-only.' }
        thread_id: { type: string, format: uuid }
        request_id: { type: string, format: uuid }
    TaskPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Task' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    TaskCommentInput:
      type: object
      required: [body]
      properties:
        id: { type: string, format: uuid }
        body: { type: string, x-oapi-codegen-extra-tags: { validate: 'notblank,max=4000' } }
    TaskComment:
      type: object
      required: [id, author, body, at]
      properties:
        id: { type: string, format: uuid }
        author: { $ref: '#/components/schemas/MemberRef' }
        body: { type: string }
        at: { type: string, format: date-time }
    TaskCommentPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/TaskComment' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }

    # sales
    CustomerRef:
      type: object
      required: [id, name]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
    Contact:
      type: object
      required: [name]
      properties:
        name: { $ref: '#/components/schemas/NameText' }
        title: { type: string, x-oapi-codegen-extra-tags: { validate: 'omitnil,max=200' } }
        phone: { $ref: '#/components/schemas/PhoneText' }
        email: { $ref: '#/components/schemas/EmailText' }
    CustomerPosition:
      type: object
      required: [lat, lng, radius_m]
      properties:
        lat: { type: number, x-go-type: '*float64', x-oapi-codegen-extra-tags: { validate: 'required,min=-90,max=90' } }
        lng: { type: number, x-go-type: '*float64', x-oapi-codegen-extra-tags: { validate: 'required,min=-180,max=180' } }
        radius_m: { type: integer, x-oapi-codegen-extra-tags: { validate: 'min=50,max=1000' } }
    CustomerInput:
      type: object
      required: [name]
      properties:
        id: { type: string, format: uuid }
        name: { $ref: '#/components/schemas/NameText' }
        address: { type: string, x-oapi-codegen-extra-tags: { validate: 'omitnil,max=200' } }
        owner_id: { type: string, format: uuid, description: 'Defaults to the caller, or keeps the stored owner.' }
        member_ids:
          type: array
          items: { type: string, format: uuid }
          description: The members it is shared with.
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=100' }
        contacts:
          type: array
          items: { $ref: '#/components/schemas/Contact' }
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=50,dive' }
        position: { $ref: '#/components/schemas/CustomerPosition' }
    Customer:
      type: object
      required: [id, name, address, owner_id, owner_name, can_manage, is_archived]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        address: { type: string }
        owner_id: { type: string, format: uuid }
        owner_name: { type: string }
        position: { $ref: '#/components/schemas/CustomerPosition' }
        can_manage: { type: boolean }
        is_archived: { type: boolean }
        contacts: { type: array, items: { $ref: '#/components/schemas/Contact' } }
        members: { type: array, items: { $ref: '#/components/schemas/MemberRef' } }
    CustomerPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Customer' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    OpportunityStage:
      type: string
      enum: [lead, qualified, proposal, won, lost]
      x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
    OpportunityInput:
      type: object
      required: [customer_id, title, amount_minor]
      properties:
        id: { type: string, format: uuid }
        customer_id: { $ref: '#/components/schemas/RequiredID' }
        title: { $ref: '#/components/schemas/NameText' }
        stage: { $ref: '#/components/schemas/OpportunityStage' }
        amount_minor: { type: integer, x-oapi-codegen-extra-tags: { validate: 'min=0,max=1000000000000' } }
        owner_id: { type: string, format: uuid }
        expected_close_date: { type: string, format: date, x-oapi-codegen-extra-tags: { validate: 'omitnil,calendar_date' } }
        follow_up_date: { type: string, format: date, x-oapi-codegen-extra-tags: { validate: 'omitnil,calendar_date' } }
        lost_reason: { $ref: '#/components/schemas/NoteText' }
    OpportunityPatch:
      type: object
      properties:
        title: { $ref: '#/components/schemas/NameText' }
        stage: { $ref: '#/components/schemas/OpportunityStage' }
        amount_minor: { type: integer, x-oapi-codegen-extra-tags: { validate: 'omitnil,min=0,max=1000000000000' } }
        owner_id: { type: string, format: uuid }
        expected_close_date: { $ref: '#/components/schemas/ClearableDate' }
        follow_up_date: { $ref: '#/components/schemas/ClearableDate' }
        lost_reason: { $ref: '#/components/schemas/NoteText' }
    Opportunity:
      type: object
      required: [id, customer_id, customer_name, title, stage, amount_minor, owner_id, owner_name, expected_close_date, follow_up_date, lost_reason, has_project, is_archived, updated_at]
      properties:
        id: { type: string, format: uuid }
        customer_id: { type: string, format: uuid }
        customer_name: { type: string }
        title: { type: string }
        stage: { $ref: '#/components/schemas/OpportunityStage' }
        amount_minor: { type: integer }
        owner_id: { type: string, format: uuid }
        owner_name: { type: string }
        expected_close_date: { type: string, format: date, nullable: true }
        follow_up_date: { type: string, format: date, nullable: true }
        lost_reason: { type: string, nullable: true }
        has_project: { type: boolean }
        is_archived: { type: boolean, description: 'Its customer is archived, so it is read-only.' }
        updated_at: { type: string, format: date-time }
        project_id: { type: string, format: uuid, description: Present when the caller may open the project. }
    OpportunityPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Opportunity' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    StageTotal:
      type: object
      required: [stage, opportunity_count, total_minor]
      properties:
        stage: { $ref: '#/components/schemas/OpportunityStage' }
        opportunity_count: { type: integer }
        total_minor: { type: integer }
    Pipeline:
      type: object
      required: [stages]
      properties:
        stages: { type: array, items: { $ref: '#/components/schemas/StageTotal' } }
    ActivityType:
      type: string
      enum: [call, note, visit, stage_change]
      x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
    ActivityInput:
      type: object
      required: [type, body]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/ActivityType', x-oapi-codegen-extra-tags: { validate: oneof=call note } }
        body: { type: string, x-oapi-codegen-extra-tags: { validate: 'notblank,max=4000' } }
        opportunity_id: { type: string, format: uuid }
    VisitNoteInput:
      type: object
      required: [note]
      properties:
        note: { $ref: '#/components/schemas/NoteText' }
    Activity:
      type: object
      description: 'The id of a `visit` activity is the visit''s.'
      required: [id, type, member, body, at]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/ActivityType' }
        member: { $ref: '#/components/schemas/MemberRef' }
        body: { type: string }
        at: { type: string, format: date-time }
        opportunity_id: { type: string, format: uuid }
        opportunity_title: { type: string }
        stage: { $ref: '#/components/schemas/OpportunityStage' }
        duration_s: { type: integer }
        work_date: { type: string, format: date }
    ActivityPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Activity' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }

    # hr
    MemberImportUpload:
      type: object
      required: [file]
      properties:
        file: { type: string, format: binary }
    ImportAction:
      type: string
      enum: [create, update, unchanged]
      x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
    ImportRow:
      type: object
      required: [row_number, name, email, action, changed_columns]
      properties:
        row_number: { type: integer }
        name: { type: string }
        email: { type: string }
        action: { $ref: '#/components/schemas/ImportAction' }
        changed_columns: { type: array, items: { type: string } }
    ImportProblem:
      type: object
      description: Row numbers are those that a spreadsheet shows.
      required: [message]
      properties:
        row_number: { type: integer }
        column: { type: string }
        message: { type: string }
    MemberImport:
      type: object
      description: 'Nothing is applied when there is a problem. `rows` and `problems` hold the first 200 of each.'
      required: [is_applied, created_count, updated_count, unchanged_count, problem_count, rows, problems, ignored_columns]
      properties:
        is_applied: { type: boolean }
        created_count: { type: integer }
        updated_count: { type: integer }
        unchanged_count: { type: integer }
        problem_count: { type: integer }
        rows: { type: array, items: { $ref: '#/components/schemas/ImportRow' } }
        problems: { type: array, items: { $ref: '#/components/schemas/ImportProblem' } }
        ignored_columns: { type: array, items: { type: string } }
    Holdings:
      type: object
      required: [report_count, approval_count, task_count, project_count, customer_count, opportunity_count, asset_count, shift_count, booking_count]
      properties:
        report_count: { type: integer }
        approval_count: { type: integer }
        task_count: { type: integer }
        project_count: { type: integer }
        customer_count: { type: integer }
        opportunity_count: { type: integer }
        asset_count: { type: integer }
        shift_count: { type: integer }
        booking_count: { type: integer }
    OffboardInput:
      type: object
      required: [successor_id]
      properties:
        successor_id: { $ref: '#/components/schemas/RequiredID' }

    # office
    MemberRefPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/MemberRef' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    AnnouncementInput:
      type: object
      description: 'The audience is one department, one manager''s team, or everyone when both are absent.'
      required: [title, body]
      properties:
        id: { type: string, format: uuid }
        title: { $ref: '#/components/schemas/NameText' }
        body: { type: string, x-oapi-codegen-extra-tags: { validate: 'notblank,max=4000' } }
        is_pinned: { type: boolean }
        department_id: { type: string, format: uuid }
        manager_id: { type: string, format: uuid }
    Announcement:
      type: object
      description: The counts are present for those who may edit it, and never in a list.
      required: [id, title, body, at, author, is_pinned, is_acknowledged, can_edit]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        body: { type: string }
        at: { type: string, format: date-time }
        author: { $ref: '#/components/schemas/MemberRef' }
        is_pinned: { type: boolean }
        department_id: { type: string, format: uuid }
        manager_id: { type: string, format: uuid }
        audience_name: { type: string }
        is_acknowledged: { type: boolean }
        can_edit: { type: boolean }
        audience_count: { type: integer }
        acknowledged_count: { type: integer }
    AnnouncementPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Announcement' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    ResourceType:
      type: string
      enum: [room, vehicle]
      x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
    ResourceInput:
      type: object
      required: [name, type]
      properties:
        id: { type: string, format: uuid }
        name: { $ref: '#/components/schemas/NameText' }
        type: { $ref: '#/components/schemas/ResourceType' }
        description: { type: string, x-oapi-codegen-extra-tags: { validate: 'omitnil,max=200' } }
    Resource:
      type: object
      required: [id, name, type, description]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        type: { $ref: '#/components/schemas/ResourceType' }
        description: { type: string }
    ResourcePage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Resource' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    BookingInput:
      type: object
      required: [resource_id, title, starts_at, ends_at]
      properties:
        id: { type: string, format: uuid }
        resource_id: { $ref: '#/components/schemas/RequiredID' }
        title: { $ref: '#/components/schemas/NameText' }
        starts_at: { type: string, format: date-time, x-oapi-codegen-extra-tags: { validate: required } }
        ends_at: { type: string, format: date-time, x-oapi-codegen-extra-tags: { validate: required } }
    Booking:
      type: object
      required: [id, resource_id, title, member, starts_at, ends_at, can_cancel]
      properties:
        id: { type: string, format: uuid }
        resource_id: { type: string, format: uuid }
        title: { type: string }
        member: { $ref: '#/components/schemas/MemberRef' }
        starts_at: { type: string, format: date-time }
        ends_at: { type: string, format: date-time }
        can_cancel: { type: boolean }
    BookingPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Booking' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    AssetInput:
      type: object
      required: [name]
      properties:
        id: { type: string, format: uuid }
        name: { $ref: '#/components/schemas/NameText' }
        tag: { type: string, x-oapi-codegen-extra-tags: { validate: 'omitnil,max=64' } }
        note: { $ref: '#/components/schemas/NoteText' }
    AssetIssueInput:
      type: object
      required: [member_id]
      properties:
        member_id: { $ref: '#/components/schemas/RequiredID' }
    AssetLoan:
      type: object
      required: [member, issued_at]
      properties:
        member: { $ref: '#/components/schemas/MemberRef' }
        issued_at: { type: string, format: date-time }
        returned_at: { type: string, format: date-time }
        return_note: { type: string }
    Asset:
      type: object
      required: [id, name, tag, note]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        tag: { type: string }
        note: { type: string }
        holder: { $ref: '#/components/schemas/MemberRef' }
        issued_at: { type: string, format: date-time }
        history: { type: array, items: { $ref: '#/components/schemas/AssetLoan' }, description: The latest 50 loans. }
    AssetPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Asset' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    DocumentInput:
      type: object
      required: [title, file_id]
      properties:
        id: { type: string, format: uuid }
        title: { $ref: '#/components/schemas/NameText' }
        file_id: { $ref: '#/components/schemas/RequiredID' }
    Document:
      type: object
      required: [id, title, file, updated_at]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        file: { $ref: '#/components/schemas/StoredFile' }
        updated_at: { type: string, format: date-time }
    DocumentPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Document' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }

    # reports
    ReportType:
      type: string
      enum: [attendance, leave, expenses, field, tasks, pipeline]
      x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
    ReportUnit:
      type: string
      description: Money is in minor units.
      enum: [count, minutes, days, money, metres, percent]
      x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
    ReportMetric:
      type: object
      required: [label, value, unit]
      properties:
        label: { type: string }
        value: { type: number }
        unit: { $ref: '#/components/schemas/ReportUnit' }
    ReportPoint:
      type: object
      description: A trend has dates and a breakdown has labels.
      required: [value]
      properties:
        date: { type: string, format: date }
        label: { type: string }
        value: { type: number }
    ChartType:
      type: string
      enum: [trend, breakdown]
      x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
    ReportChart:
      type: object
      required: [title, type, unit, points]
      properties:
        title: { type: string }
        type: { $ref: '#/components/schemas/ChartType' }
        unit: { $ref: '#/components/schemas/ReportUnit' }
        points: { type: array, items: { $ref: '#/components/schemas/ReportPoint' } }
    ReportColumn:
      type: object
      required: [label, unit]
      properties:
        label: { type: string }
        unit: { $ref: '#/components/schemas/ReportUnit' }
    ReportRow:
      type: object
      required: [member_id, name, values]
      properties:
        member_id: { type: string, format: uuid }
        name: { type: string }
        values: { type: array, items: { type: number } }
        last_date: { type: string, format: date, description: 'The date of the member''s latest record in the period.' }
    Report:
      type: object
      required: [metrics, charts, columns, row_count, rows]
      properties:
        metrics: { type: array, items: { $ref: '#/components/schemas/ReportMetric' } }
        charts: { type: array, items: { $ref: '#/components/schemas/ReportChart' } }
        columns: { type: array, items: { $ref: '#/components/schemas/ReportColumn' } }
        row_count: { type: integer }
        rows:
          type: array
          items: { $ref: '#/components/schemas/ReportRow' }
          description: 'The first 200 by the first column, descending.'

    # audit
    AuditCategory:
      type: string
      enum: [access, rules, flows, balances, locks, payments, exports]
      x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
    AuditEntry:
      type: object
      required: [id, category, actor_name, summary, at]
      properties:
        id: { type: string, format: uuid }
        category: { $ref: '#/components/schemas/AuditCategory' }
        actor_name: { type: string }
        summary: { type: string }
        at: { type: string, format: date-time }
    AuditEntryPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AuditEntry' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }

    # account
    Subscription:
      type: object
      description: 'Without a plan there is no limit. After `paid_through`, writes other than clocking and uploads get 403 `subscription_expired`.'
      required: [plan, seat_limit, paid_through, used_seat_count, is_expired]
      properties:
        plan: { type: string, nullable: true }
        seat_limit: { type: integer, nullable: true }
        paid_through: { type: string, format: date, nullable: true }
        used_seat_count: { type: integer }
        is_expired: { type: boolean }
    DeleteOrganisationInput:
      type: object
      required: [password, name]
      properties:
        password: { $ref: '#/components/schemas/RequiredText' }
        name: { allOf: [{ $ref: '#/components/schemas/RequiredText' }], description: 'The organisation''s name, as a confirmation.' }
    DeleteAccountInput:
      type: object
      required: [password]
      properties:
        password: { $ref: '#/components/schemas/RequiredText' }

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
      required: [member_count, in_count, late_count, absent_count, leave_count, leave_names]
      properties:
        member_count: { type: integer }
        in_count: { type: integer }
        late_count: { type: integer }
        absent_count: { type: integer, description: Members whose presence is `missing` or `absent`. }
        leave_count: { type: integer }
        leave_names: { type: array, items: { type: string }, description: 'The first 3 members on leave, by name.' }
    Portal:
      type: object
      required: [member, organisation, rule, sites, shifts, today, distance_m, distance_unit, pending_approval_count, unread_notification_count, unread_chat_count, tasks, announcements, shortcut_keys, is_read_only]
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
        distance_unit: { $ref: '#/components/schemas/DistanceUnit' }
        setup: { description: Admins only., allOf: [{ $ref: '#/components/schemas/SetupProgress' }] }
        team: { description: Managers and admins with a team., allOf: [{ $ref: '#/components/schemas/TeamSummary' }] }
        pending_approval_count: { type: integer }
        unread_notification_count: { type: integer }
        unread_chat_count: { type: integer, description: Unread messages outside muted threads. }
        tasks: { type: array, items: { $ref: '#/components/schemas/Task' }, description: 'The caller''s 3 most urgent open tasks.' }
        announcements: { type: array, items: { $ref: '#/components/schemas/Announcement' }, description: The first 3 for the caller. }
        shortcut_keys: { type: array, items: { type: string } }
        is_read_only: { type: boolean }
    Attention:
      type: object
      required: [approvals, tasks, mentions, follow_ups, visits]
      properties:
        approvals: { type: array, items: { $ref: '#/components/schemas/Request' } }
        tasks: { type: array, items: { $ref: '#/components/schemas/Task' } }
        mentions: { type: array, items: { $ref: '#/components/schemas/MessageMatch' } }
        follow_ups: { type: array, items: { $ref: '#/components/schemas/Opportunity' } }
        visits:
          type: array
          items: { $ref: '#/components/schemas/Visit' }
          description: 'The caller''s recent customer visits that have no note.'
    MessageMatch:
      type: object
      required: [message, thread_name]
      properties:
        message: { $ref: '#/components/schemas/Message' }
        thread_name: { type: string }
    SearchResults:
      type: object
      required: [members, requests, tasks, customers, messages]
      properties:
        members: { type: array, items: { $ref: '#/components/schemas/Member' } }
        requests: { type: array, items: { $ref: '#/components/schemas/Request' } }
        tasks: { type: array, items: { $ref: '#/components/schemas/Task' } }
        customers: { type: array, items: { $ref: '#/components/schemas/Customer' } }
        messages: { type: array, items: { $ref: '#/components/schemas/MessageMatch' } }
