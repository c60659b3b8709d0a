package api

import (
	"context"
	"errors"
	"io"

	"dogear/server/internal/apperror"
	"dogear/server/internal/media"
)

const photoCacheControl = "private, max-age=31536000, immutable"

func (h *handlers) UploadPhoto(ctx context.Context, request UploadPhotoRequestObject) (UploadPhotoResponseObject, error) {
	for {
		part, err := request.Body.NextPart()
		if errors.Is(err, io.EOF) {
			return nil, apperror.NewFieldError("file", "Choose a photo.")
		}
		if err != nil {
			return nil, errors.Join(errMalformedBody, err)
		}
		if part.FormName() == "file" {
			key, err := h.Media.Upload(ctx, getSession(ctx).UserID, part)
			return UploadPhoto201JSONResponse{Key: key}, err
		}
	}
}

func (h *handlers) GetPhoto(ctx context.Context, request GetPhotoRequestObject) (GetPhotoResponseObject, error) {
	response, err := h.openPhoto(ctx, request.Key, media.SizeFull)
	return GetPhoto200ImageJpegResponse{response}, err
}

func (h *handlers) GetThumbnail(ctx context.Context, request GetThumbnailRequestObject) (GetThumbnailResponseObject, error) {
	response, err := h.openPhoto(ctx, request.Key, media.SizeThumbnail)
	return GetThumbnail200ImageJpegResponse{response}, err
}

func (h *handlers) openPhoto(ctx context.Context, key string, size media.Size) (PhotoImageJpegResponse, error) {
	reader, err := h.Media.Open(ctx, key, size)
	if err != nil {
		return PhotoImageJpegResponse{}, err
	}
	return PhotoImageJpegResponse{
		Body:          reader,
		ContentLength: reader.Size(),
		Headers:       PhotoResponseHeaders{CacheControl: photoCacheControl},
	}, nil
}
