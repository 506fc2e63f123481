package workflow

import (
	"context"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/calendar"
	"daymark/backend/internal/platform/optional"
	"daymark/backend/internal/platform/postgres"
)

// Kind declares what one kind of request does. Every function is optional.
type Kind struct {
	Name api.RequestKind
	// Presets are the forms that a new organisation starts with.
	Presets []Preset
	// IsPresetOnly stops admins from creating further forms of this kind.
	IsPresetOnly bool
	// BuiltInKeys are the keys of `data` that the kind reads. A custom field cannot use one.
	BuiltInKeys []string
	// ViewerPermission, if set, lets its holders see every submitted request of this kind.
	ViewerPermission api.Permission

	// Evaluate checks content for a preview, a draft or a submission, and writes nothing. Content may be incomplete:
	// it reports invalid values through content.Data, and returns an error only for a failure.
	// queries is a step of a pipeline, so it is valid only until Evaluate returns.
	// For a submission it is in the transaction, which holds the lock on the submitter's member row.
	Evaluate func(ctx context.Context, queries *db.Queries, content Content) (Evaluation, error)
	// OnRelease undoes Evaluation.OnSubmit when a pending request is rejected, returned or withdrawn.
	OnRelease Hook
	// OnApprove applies the request, once, on its final approval. An error refuses the approval.
	OnApprove Hook
	// CanCancel reports whether caller may cancel an approved request. If it is nil, nobody may.
	CanCancel func(caller organisation.Caller, request Request, now time.Time) bool
	// OnCancel undoes OnApprove.
	OnCancel Hook
	// AddDetail adds the kind's context and labels for a caller who may see the request. It also runs for drafts.
	AddDetail func(ctx context.Context, queries *db.Queries, caller organisation.Caller, request Request, detail *api.RequestDetail) error
}

// Hook runs in the engine's transaction, which holds the lock on the submitter's member row.
// request is already in its new state. An error cancels the whole change.
type Hook func(ctx context.Context, tx *postgres.Tx, actor organisation.Caller, request Request) error

func (hook Hook) run(ctx context.Context, tx *postgres.Tx, actor organisation.Caller, request Request) error {
	if hook == nil {
		return nil
	}
	return hook(ctx, tx, actor, request)
}

// Preset is a form that uses the preset flow.
type Preset struct {
	Name   string
	Fields []api.FormField
}

// Content is what a member has entered.
type Content struct {
	Submitter organisation.Caller
	RequestID uuid.UUID
	Data      Values
	Items     []api.ExpenseItemInput
}

// Evaluation is what a kind derives from Content. Its functions are closures, so they reuse what Evaluate has read.
type Evaluation struct {
	// Title defaults to the first text value, and then to the form's name.
	Title string
	// TotalMinor defaults to the sum of the form's money fields.
	TotalMinor *int
	DayCount   *float64
	Dates      *calendar.Range
	// OnBehalfOfID is the member whose Dates the request affects, if not the submitter. The kind has checked that the submitter may name them.
	OnBehalfOfID *uuid.UUID
	// LeadingApproverID must approve before the steps of the flow. The kind has checked that this member is active.
	LeadingApproverID *uuid.UUID
	// FileIDsByPath maps field paths to the files that are attached to the request, beside those of its photo fields.
	FileIDsByPath map[string]uuid.UUID

	// AddPreview adds the kind's context. It runs only for a preview.
	AddPreview func(ctx context.Context, queries *db.Queries, preview *api.RequestPreview) error
	// OnSaveDraft runs after a draft has been stored, whether or not its content is valid.
	OnSaveDraft Hook
	// OnSubmit runs after valid content has been stored as a pending request, on every resubmission too.
	OnSubmit Hook
}

// Request is a stored request, as a kind sees it.
type Request struct {
	OrgID    uuid.UUID
	ID       uuid.UUID
	MemberID uuid.UUID
	// TemplateID is the form that the request was made on.
	TemplateID uuid.UUID
	// Fields are the custom fields that the request was made with.
	Fields []api.FormField
	State  api.RequestState
	Title  string
	Data   Values
	Dates  *calendar.Range
	// OnBehalfOfID is that of the request's Evaluation.
	OnBehalfOfID *uuid.UUID
}

// GetAffectedMemberID returns the member whose dates the request affects.
func (r Request) GetAffectedMemberID() uuid.UUID {
	return optional.Get(r.OnBehalfOfID, r.MemberID)
}

// Lookup returns the names of those ids that submitter may choose in a field. It omits every other id.
type Lookup func(ctx context.Context, queries *db.Queries, submitter organisation.Caller, ids []uuid.UUID) (map[uuid.UUID]string, error)

// RegisterKind adds a kind of request. The server calls it before the first request.
func (s *Service) RegisterKind(kind Kind) {
	s.kinds[kind.Name] = kind
}

// RegisterLookup adds a field type whose values are ids. The server calls it before the first request.
func (s *Service) RegisterLookup(fieldType api.FieldType, lookup Lookup) {
	s.lookups[fieldType] = lookup
}
