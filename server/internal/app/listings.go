package app

import (
	"time"

	"dogear/server/internal/api"
	"dogear/server/internal/catalog"
	"dogear/server/internal/jobs"
	"dogear/server/internal/listing"
	"dogear/server/internal/media"
)

func (a *App) wireListings(dependencies *api.Dependencies) error {
	dependencies.Listings = listing.NewService(a.db)
	dependencies.Catalog = catalog.NewService(a.db)
	dependencies.Media = media.NewService(a.db, a.bucket)
	jobs.Handle(a.jobs, media.DeleteFiles, jobs.Bulk, dependencies.Media.HandleDeleteFiles)
	jobs.HandlePeriodic(a.jobs, "uploads.delete_unclaimed", time.Hour, dependencies.Media.DeleteUnclaimed)
	return nil
}
