package app

import (
	"context"
	"time"

	"dogear/server/internal/account"
	"dogear/server/internal/api"
	"dogear/server/internal/jobs"
	"dogear/server/internal/ratelimit"
)

// wireFeatures builds the feature services and registers their jobs and event subscriptions.
func (a *App) wireFeatures() (api.Dependencies, error) {
	dependencies := api.Dependencies{
		Config:   a.config,
		Logger:   a.options.Logger,
		Metrics:  a.metrics,
		Pool:     a.pool,
		Sessions: account.NewSessions(a.db, a.config.JWTSecret),
	}
	for _, wire := range []func(*api.Dependencies) error{
		a.wireRateLimits,
		a.wireListings,
		a.wireAccounts,
		a.wireChat,
		a.wireSockets,
		a.wireNotifications,
	} {
		if err := wire(&dependencies); err != nil {
			return api.Dependencies{}, err
		}
	}
	return dependencies, nil
}

func (a *App) wireRateLimits(*api.Dependencies) error {
	jobs.HandlePeriodic(a.jobs, "rate_limits.delete_expired", time.Hour, func(ctx context.Context) error {
		return ratelimit.DeleteExpired(ctx, a.db)
	})
	return nil
}
