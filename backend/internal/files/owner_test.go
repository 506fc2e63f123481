package files_test

import (
	"context"
	"errors"
	"io"
	"log/slog"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
	"daymark/backend/internal/files"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/jobs"
	"daymark/backend/internal/platform/postgres"
)

func newOwner() files.Owner {
	return files.Owner{Type: "note", ID: uuid.New()}
}

func attachFiles(client *apitest.Client, owner files.Owner, fileIDs []uuid.UUID, photoIDs ...uuid.UUID) error {
	ctx, caller := client.Env.T.Context(), client.GetCaller()
	return client.Env.Database.RunInTx(ctx, func(tx *postgres.Tx) error {
		return files.Attach(ctx, tx, caller, owner, fileIDs, photoIDs...)
	})
}

func requireRefused(t *testing.T, err error, fileID uuid.UUID) {
	t.Helper()
	refused, ok := errors.AsType[*files.RefusedError](err)
	require.True(t, ok, "error: %v", err)
	require.Equal(t, fileID, refused.FileID)
}

func TestOnlyTheUploaderDownloadsAnUnownedFile(t *testing.T) {
	env := apitest.New(t)
	admin := env.Register()
	ben := admin.AddMember("Ben", nil)
	file := ben.UploadPhoto()

	ben.Download(file.ID).RequireSuccess()
	admin.Download(file.ID).RequireError(403, "forbidden")
	env.Register().Download(file.ID).RequireError(404, "not_found")
	env.NewAnonymousClient().Download(file.ID).RequireError(401, "unauthenticated")
}

func TestOwnerAloneDecidesWhoDownloadsItsFile(t *testing.T) {
	env := apitest.New(t)
	admin := env.Register()
	ben, owner := admin.AddMember("Ben", nil), newOwner()
	file := ben.UploadPhoto()
	require.NoError(t, attachFiles(ben, owner, []uuid.UUID{file.ID}))
	queue, err := jobs.NewQueue(env.Database, slog.New(slog.DiscardHandler))
	require.NoError(t, err)
	service := files.NewService(env.Database, env.Clock.Now, queue, env.UploadDir)
	service.RegisterOwner(owner.Type, func(_ context.Context, caller organisation.Caller, ownerID uuid.UUID) (bool, error) {
		return caller.IsAdmin() && ownerID == owner.ID, nil
	})
	request := api.DownloadFileRequestObject{ID: file.ID}

	response, adminErr := service.DownloadFile(organisation.WithCaller(t.Context(), admin.GetCaller()), request)
	_, uploaderErr := service.DownloadFile(organisation.WithCaller(t.Context(), ben.GetCaller()), request)

	require.NoError(t, adminErr)
	require.NoError(t, response.(api.DownloadFile200AsteriskResponse).Body.(io.Closer).Close())
	require.ErrorIs(t, uploaderErr, apperror.ErrForbidden)
}

func TestAttachRefusesFilesThatAreNotTheCallersToGive(t *testing.T) {
	env := apitest.New(t)
	admin := env.Register()
	ownedID := admin.UploadPhoto().ID
	require.NoError(t, attachFiles(admin, newOwner(), []uuid.UUID{ownedID}))

	for _, fileID := range []uuid.UUID{ownedID, admin.AddMember("Ben", nil).UploadPhoto().ID, env.Register().UploadPhoto().ID, uuid.New()} {
		requireRefused(t, attachFiles(admin, newOwner(), []uuid.UUID{fileID}), fileID)
	}
}

func TestAttachAcceptsTheOwnersFilesFromAnotherMember(t *testing.T) {
	admin := apitest.New(t).Register()
	owner, fileIDs := newOwner(), []uuid.UUID{admin.UploadPhoto().ID}
	require.NoError(t, attachFiles(admin, owner, fileIDs))

	require.NoError(t, attachFiles(admin.AddMember("Ben", nil), owner, fileIDs))
}

func TestAttachCanRequirePhotos(t *testing.T) {
	admin := apitest.New(t).Register()
	photoID, documentID := admin.UploadPhoto().ID, admin.UploadDocument().ID
	fileIDs := []uuid.UUID{photoID, documentID}

	requireRefused(t, attachFiles(admin, newOwner(), fileIDs, fileIDs...), documentID)
	require.NoError(t, attachFiles(admin, newOwner(), fileIDs, photoID))
}

func TestAttachReleasesFilesThatAreNoLongerListed(t *testing.T) {
	admin := apitest.New(t).Register()
	owner, fileIDs := newOwner(), []uuid.UUID{admin.UploadPhoto().ID}
	require.NoError(t, attachFiles(admin, owner, fileIDs))

	require.NoError(t, attachFiles(admin, owner, nil))

	require.NoError(t, attachFiles(admin, newOwner(), fileIDs))
}
