package files

import (
	"context"
	"errors"
	"fmt"
	"io"
	"mime"
	"os"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/optional"
)

var errNoThumbnail = apperror.NewInvalidField("thumbnail", "Only a photo has a preview.")

// DownloadFile is for those who may see the file's owner, or for the uploader of a file that has none.
func (s *Service) DownloadFile(ctx context.Context, request api.DownloadFileRequestObject) (api.DownloadFileResponseObject, error) {
	caller := organisation.GetCaller(ctx)
	file, err := s.database.GetFile(ctx, caller.OrgID, request.ID)
	if err != nil {
		return nil, err
	}
	isAllowed, err := s.canDownload(ctx, caller, file)
	if err != nil {
		return nil, err
	}
	if !isAllowed {
		return nil, apperror.ErrForbidden
	}
	path := s.storage.getPath(file.OrgID, file.StorageID)
	if optional.Get(request.Params.Thumbnail, false) {
		if !isPhoto(file) {
			return nil, errNoThumbnail
		}
		path += thumbnailSuffix
	}
	content, size, err := openContent(path)
	if err != nil {
		return nil, errors.Join(errStorageUnavailable, err)
	}
	return api.DownloadFile200AsteriskResponse{DownloadAsteriskResponse: api.DownloadAsteriskResponse{
		Body: content, ContentType: file.ContentType, ContentLength: size,
		Headers: api.DownloadResponseHeaders{ContentDisposition: formatDisposition(file)},
	}}, nil
}

// OpenContent opens the content of file. It checks no access.
func (s *Service) OpenContent(file db.File) (io.ReadCloser, error) {
	return os.Open(s.storage.getPath(file.OrgID, file.StorageID))
}

func (s *Service) canDownload(ctx context.Context, caller organisation.Caller, file db.File) (bool, error) {
	if file.OwnerID == nil {
		return file.CreatedBy == caller.MemberID, nil
	}
	canSee, ok := s.checksByOwnerType[*file.OwnerType]
	if !ok {
		return false, fmt.Errorf("owner type %q of file %s is not registered", *file.OwnerType, file.ID)
	}
	return canSee(ctx, caller, *file.OwnerID)
}

// formatDisposition lets a browser render only photos, whose bytes the server has encoded itself.
func formatDisposition(file db.File) string {
	disposition := "attachment"
	if isPhoto(file) {
		disposition = "inline"
	}
	return mime.FormatMediaType(disposition, map[string]string{"filename": file.Name})
}
