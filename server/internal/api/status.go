package api

import (
	"context"
	"time"

	"dogear/server/internal/apperror"
)

const readinessTimeout = 2 * time.Second

func (h *handlers) GetHealth(context.Context, GetHealthRequestObject) (GetHealthResponseObject, error) {
	return GetHealth200JSONResponse{Status: "ok"}, nil
}

func (h *handlers) GetReadiness(ctx context.Context, _ GetReadinessRequestObject) (GetReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	if err := h.Pool.PingContext(ctx); err != nil {
		return nil, apperror.ErrUnavailable
	}
	return GetReadiness200JSONResponse{Status: "ok"}, nil
}

func (h *handlers) GetCampusConfig(context.Context, GetCampusConfigRequestObject) (GetCampusConfigResponseObject, error) {
	return GetCampusConfig200JSONResponse{
		UniversityDomain: h.Config.UniversityDomain,
		SupportEmail:     h.Config.SupportEmail,
		PublicURL:        h.Config.PublicURL,
		MeetupSpots:      h.Config.MeetupSpots,
	}, nil
}
